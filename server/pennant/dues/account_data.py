"""The dues' part in a user's data export and in account deletion."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.dues.models import Due
from pennant.dues.queries import DUES_QUERY, load_dues
from pennant.dues.schemas import DueResponse
from pennant.members.models import Person
from pennant.payments.account_data import ANONYMIZED_DESCRIPTION


async def export_dues(session: AsyncSession, user_id: str) -> list[DueResponse]:
    family_condition = Person.manager_user_id == user_id
    clubs = await session.scalars(
        select(Club).where(Club.id.in_(select(Person.club_id).where(family_condition)))
    )
    query = DUES_QUERY.where(family_condition).order_by(Due.due_date)
    return [due for club in clubs.all() for due in await load_dues(session, club, query)]


async def anonymize_dues(session: AsyncSession, membership_ids: Collection[UUID]) -> None:
    """Erase the titles of one-off dues, which are free text and can name a person."""
    await session.execute(
        update(Due)
        .where(Due.membership_id.in_(membership_ids), Due.period_start.is_(None))
        .values(title=ANONYMIZED_DESCRIPTION)
    )
