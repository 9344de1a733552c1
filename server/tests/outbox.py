"""Reads what the server sent: e-mails, push messages and live updates."""

import json
from contextlib import asynccontextmanager

import psycopg

from pennant.core.signals import CHANNEL
from pennant.notifications.devices import list_queued_messages
from pennant.notifications.jobs import send_queued_emails


class Outbox:
    def __init__(self, context):
        self.context = context

    async def list_emails(self, recipient):
        """Run the outbox job, then return the e-mails sent to `recipient`, newest first."""
        await send_queued_emails(self.context)
        return self.context.integrations.mailer.list_emails(recipient)

    async def list_pushes(self, device):
        """Return the PushMessages queued for `device`, oldest first."""
        async with self.context.session_factory() as session:
            return await list_queued_messages(session, device.user_id, device.token)


class UpdateListener:
    def __init__(self, connection):
        self.connection = connection
        self.signals = []
        connection.add_notify_handler(lambda event: self.signals.append(json.loads(event.payload)))

    async def list_topics(self, user_id=None):
        """Return the topics published to `user_id`, or with None the club-wide ones."""
        # A round trip delivers every notification that was committed before it.
        await self.connection.execute("SELECT")
        return {
            signal["update"]["topic"]
            for signal in self.signals
            if signal["type"] == "update" and signal["user_id"] == user_id
        }


@asynccontextmanager
async def open_update_listener(context):
    database_url = context.settings.database_url
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        yield UpdateListener(connection)
