import logging
from datetime import timedelta

from sqlalchemy import delete, select

from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.integrations.mail import Email, MailDeliveryError
from pennant.notifications.models import QueuedEmail, QueuedPush

logger = logging.getLogger(__name__)

# Longer than an SMTP exchange, so that no other worker claims an e-mail while it is being sent.
RETRY_DELAY_STEP = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(minutes=30)
MAX_EMAIL_AGE = timedelta(days=7)


async def claim_next_email(context: AppContext) -> QueuedEmail | None:
    """Schedule the next attempt in advance, so that a crash during delivery causes a retry."""
    now = get_current_time()
    async with context.session_factory.begin() as session:
        email = await session.scalar(
            select(QueuedEmail)
            .where(QueuedEmail.next_attempt_at <= now)
            .order_by(QueuedEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if email:
            email.attempt_count += 1
            retry_delay = min(RETRY_DELAY_STEP * email.attempt_count, MAX_RETRY_DELAY)
            email.next_attempt_at = now + retry_delay
        return email


async def send_queued_emails(context: AppContext) -> None:
    mailer = context.integrations.mailer
    while email := await claim_next_email(context):
        try:
            await mailer.send_email(Email(email.recipient, email.subject, email.body))
        except MailDeliveryError as error:
            logger.warning("email_id=%s attempt_count=%d: %s", email.id, email.attempt_count, error)
            continue
        async with context.session_factory.begin() as session:
            await session.execute(delete(QueuedEmail).where(QueuedEmail.id == email.id))


async def delete_expired_notifications(context: AppContext) -> None:
    now = get_current_time()
    async with context.session_factory.begin() as session:
        await session.execute(delete(QueuedPush).where(QueuedPush.expires_at <= now))
        undelivered_ids = await session.scalars(
            delete(QueuedEmail)
            .where(QueuedEmail.created_at <= now - MAX_EMAIL_AGE, QueuedEmail.attempt_count > 0)
            .returning(QueuedEmail.id)
        )
        for email_id in undelivered_ids:
            logger.error("email_id=%s dropped: undeliverable for %s", email_id, MAX_EMAIL_AGE)
