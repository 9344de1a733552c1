import asyncio
from datetime import timedelta

from sqlalchemy import delete

from pennant.auth.models import User
from pennant.core.localization import Locale
from pennant.notifications.emails import queue_email
from pennant.notifications.jobs import delete_expired_notifications, send_queued_emails
from pennant.notifications.models import QueuedEmail
from tests.locks import commit_during_request
from tests.notifications.factories import GREETING


async def queue_greeting(context, *users):
    async with context.session_factory.begin() as session:
        await queue_email(session, [user.id for user in users], GREETING)


async def test_email_uses_the_users_locale(context, factory, outbox):
    user = await factory.create_user(locale=Locale.DE)

    await queue_greeting(context, user)

    assert [email.subject for email in await outbox.list_emails(user.email)] == ["Hallo"]


async def test_rolled_back_email_is_not_sent(context, factory, outbox):
    user = await factory.create_user()

    async with context.session_factory() as session:
        await queue_email(session, [user.id], GREETING)
        await session.flush()
        await session.rollback()

    assert await outbox.list_emails(user.email) == []


async def test_user_without_address_is_skipped(context, factory):
    await queue_greeting(context, await factory.create_user(email=None))

    assert await factory.list_rows(QueuedEmail) == []


async def test_user_who_is_deleted_meanwhile_is_skipped(context, factory):
    user = await factory.create_user()

    async with context.session_factory() as session:
        await session.execute(delete(User))
        await commit_during_request(session, queue_greeting(context, user))

    assert await factory.list_rows(QueuedEmail) == []


async def test_sent_email_is_not_stored(context, factory):
    await queue_greeting(context, await factory.create_user())

    await send_queued_emails(context)

    assert await factory.list_rows(QueuedEmail) == []


async def test_parallel_jobs_send_each_email_once(context, factory, mailer):
    await queue_greeting(context, *[await factory.create_user() for _ in range(10)])

    await asyncio.gather(*(send_queued_emails(context) for _ in range(3)))

    assert len(mailer.sent_emails) == 10


async def test_failed_email_is_retried(context, factory, mailer, outbox, clock):
    user = await factory.create_user()
    await queue_greeting(context, user)
    mailer.is_available = False
    await send_queued_emails(context)

    mailer.is_available = True
    clock.shift(timedelta(minutes=2))

    assert [email.subject for email in await outbox.list_emails(user.email)] == ["Hello"]


async def test_undeliverable_email_is_dropped_after_7_days(context, factory, mailer, clock):
    await queue_greeting(context, await factory.create_user())
    mailer.is_available = False
    await send_queued_emails(context)
    clock.shift(timedelta(days=7))

    await delete_expired_notifications(context)

    assert await factory.list_rows(QueuedEmail) == []
