"""Tells a family's manager about new periodic dues."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.core.localization import Amount, Locale, format_value
from pennant.dues.coverage import publish_member_update
from pennant.dues.messages import PERIODIC_DUES_CREATED
from pennant.dues.models import Due
from pennant.members.family import Family
from pennant.notifications.emails import queue_email
from pennant.notifications.schemas import LiveTopic


async def announce_dues(session: AsyncSession, family: Family, dues: Sequence[Due]) -> None:
    if not dues:
        return
    publish_member_update(session, family.manager, LiveTopic.DUES)
    manager = await session.get_one(User, family.user_id)
    # An imported address can be mistyped, and its owner has not started to use the app.
    if not manager.is_email_verified:
        return
    text = PERIODIC_DUES_CREATED.render_text(
        club=family.club.name,
        contact_email=family.club.contact_email,
        total=Amount(sum(due.amount_cents for due in dues), family.club.currency),
        dues={
            locale: "\n".join(_format_due(family, due, locale) for due in dues) for locale in Locale
        },
    )
    await queue_email(session, [manager.id], text)


def _format_due(family: Family, due: Due, locale: Locale) -> str:
    name = family.get_member(due.membership_id).person.full_name
    days = [format_value(day, locale) for day in (due.period_start, due.period_end) if day]
    amount = format_value(Amount(due.amount_cents, family.club.currency), locale)
    return f"{name}, {due.title}, {' – '.join(days)}: {amount}"
