import logging
from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.family.ending import end_membership_as_club
from pennant.family.messages import MEMBERSHIP_ENDED
from pennant.family.notifications import publish_family_update
from pennant.family.plans import update_billing
from pennant.members.family import lock_family_if_exists
from pennant.members.models import Membership, MembershipStatus, Person

logger = logging.getLogger(__name__)


async def list_families_with_due_changes(session: AsyncSession) -> set[tuple[UUID, str]]:
    # No club's date is more than one day ahead of this one.
    utc_date = get_current_time().date()
    rows = await session.execute(
        select(Club, Membership, User.id)
        .join_from(Membership, Club)
        .join(Person, Person.id == Membership.person_id)
        .join(User, User.id == Person.manager_user_id)
        .where(
            Membership.status != MembershipStatus.ENDED,
            or_(
                Membership.ends_on <= utc_date,
                and_(
                    Membership.next_plan_id.is_not(None),
                    func.coalesce(Membership.billed_until, utc_date) <= utc_date,
                ),
            ),
        )
    )
    return {
        (club.id, user_id)
        for club, membership, user_id in rows
        if membership.is_termination_due(club.get_current_date())
        or membership.is_plan_change_due(club.get_current_date())
    }


async def apply_family_changes(session: AsyncSession, club_id: UUID, user_id: str) -> None:
    club = await session.get_one(Club, club_id)
    family = await lock_family_if_exists(session, club, user_id)
    if family is None:
        return
    await update_billing(session, family)
    today = club.get_current_date()
    for member in family.members:
        if not member.has_ended and member.membership.is_termination_due(today):
            await end_membership_as_club(session, family, member, MEMBERSHIP_ENDED)
    publish_family_update(session, family)


async def apply_membership_changes(context: AppContext) -> None:
    """Apply the notices and plan changes whose billed period is over, in club time.

    Each family is checked again under its locks, so a second worker finds nothing to do.
    """
    async with context.session_factory() as session:
        families = await list_families_with_due_changes(session)
    for club_id, user_id in families:
        try:
            async with context.session_factory.begin() as session:
                await apply_family_changes(session, club_id, user_id)
        except SQLAlchemyError:
            logger.exception(
                "membership changes failed for club_id=%s user_id=%s", club_id, user_id
            )
