"""The e-mail outbox: rows are written in the causing transaction and sent by a job."""

from collections.abc import Collection

from sqlalchemy import SelectBase, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.core.localization import LocalizedText
from pennant.notifications.models import QueuedEmail


async def queue_email(
    session: AsyncSession,
    user_ids: Collection[str] | SelectBase,
    text: LocalizedText,
    about_user_id: str | None = None,
) -> None:
    """Queue `text` for each user who has an address.

    Pass `about_user_id` if `text` names another user or their dependants.
    """
    recipients = await session.execute(
        select(User.id, User.email, User.locale)
        .where(User.id.in_(user_ids), User.email.is_not(None))
        # FOR KEY SHARE skips a user who is deleted meanwhile and would violate the foreign key.
        .with_for_update(read=True, key_share=True)
    )
    session.add_all(
        QueuedEmail(
            recipient=email,
            subject=text[locale].title,
            body=text[locale].body,
            recipient_user_id=user_id,
            about_user_id=about_user_id,
        )
        for user_id, email, locale in recipients
    )
