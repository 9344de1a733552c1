"""Messages between workers over PostgreSQL's LISTEN/NOTIFY."""

import asyncio
import logging
from collections.abc import Awaitable, Callable

import psycopg
from psycopg import sql
from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, bindparam, event, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session, SessionTransaction

from pennant.core.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

CHANNEL = "pennant_signals"
PENDING_SIGNALS_KEY = "pending_signals"
RECONNECT_DELAY_SECONDS = 1
KEEPALIVE_SECONDS = 10

NOTIFY_QUERY = select(
    func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


def emit_signal(session: AsyncSession, signal: BaseModel) -> None:
    """Deliver `signal` to every worker if the session's transaction commits."""
    session.info.setdefault(PENDING_SIGNALS_KEY, []).append(signal.model_dump_json())


@event.listens_for(Session, "before_commit")
def send_pending_signals(session: Session) -> None:
    # One statement per transaction, however many signals it emitted.
    if payloads := session.info.pop(PENDING_SIGNALS_KEY, None):
        session.connection().execute(NOTIFY_QUERY, {"payloads": payloads})


@event.listens_for(Session, "after_transaction_end")
def discard_pending_signals(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_SIGNALS_KEY, None)


async def listen_for_signals(
    database_url: str,
    on_connect: Callable[[], None],
    on_signal: Callable[[str], Awaitable[None]],
) -> None:
    """Pass each signal's JSON to `on_signal` until cancelled, reconnecting after any failure.

    Signals that were emitted before a call of `on_connect` are lost.
    """
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                database_url,
                autocommit=True,
                connect_timeout=CONNECT_TIMEOUT_SECONDS,
                keepalives_idle=KEEPALIVE_SECONDS,
                keepalives_interval=KEEPALIVE_SECONDS,
            ) as connection:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANNEL)))
                on_connect()
                async for notification in connection.notifies():
                    await on_signal(notification.payload)
        except Exception as error:
            logger.warning("signal listener failed with %s; reconnecting", type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
