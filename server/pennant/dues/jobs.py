from sqlalchemy import or_, select

from pennant.clubs.models import Club
from pennant.core.context import AppContext
from pennant.dues.billing import generate_dues
from pennant.dues.coverage import APPROVED_STATUSES
from pennant.members.models import Membership


async def generate_periodic_dues(context: AppContext) -> None:
    """Runs hourly, so that each club is billed once a day, soon after its own midnight."""
    async with context.session_factory() as session:
        clubs = (await session.scalars(select(Club))).all()
    for club in clubs:
        await _bill_club(context, club)


async def _bill_club(context: AppContext, club: Club) -> None:
    today = club.get_current_date()
    query = select(Membership.id).where(
        Membership.club_id == club.id,
        Membership.status.in_(APPROVED_STATUSES),
        Membership.billing_start_date <= today,
        or_(Membership.billed_until.is_(None), Membership.billed_until < today),
    )
    async with context.session_factory() as session:
        membership_ids = (await session.scalars(query)).all()
    for membership_id in membership_ids:
        # One transaction per membership keeps its locks short.
        async with context.session_factory.begin() as session:
            await generate_dues(session, [membership_id])
