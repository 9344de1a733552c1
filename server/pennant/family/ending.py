"""Ending a membership at once, with everything that follows in the other features."""

import logging
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.cancellation import (
    cancel_future_bookings_as_club,
    cancel_future_bookings_as_member,
    preview_member_cancellation,
)
from pennant.core.localization import MessageTemplate
from pennant.dues.models import UNPAID_CONDITION, Due
from pennant.events.account_data import cancel_future_registrations, count_future_registrations
from pennant.family.models import Invitation
from pennant.family.notifications import notify_manager, publish_family_update
from pennant.family.schemas import EndingPreview
from pennant.members.family import Family, Member
from pennant.members.models import Membership, MembershipStatus, Role
from pennant.members.service import delete_change_request, select_admin_user_ids

logger = logging.getLogger(__name__)

UNPAID_TOTAL_QUERY = (
    select(func.sum(Due.amount_cents))
    .join(Membership)
    .where(Membership.person_id.in_(bindparam("person_ids")), UNPAID_CONDITION)
)


async def warn_if_no_admin_remains(session: AsyncSession, club_id: UUID) -> None:
    if await session.scalar(select_admin_user_ids(club_id).limit(1)) is None:
        logger.warning("club_id=%s has no admin left; run `pennant grant-admin`", club_id)


async def close_memberships(session: AsyncSession, family: Family, member: Member) -> list[UUID]:
    """End the member's membership, with a manager's dependants, and return their person_ids."""
    members = [member] if member.is_dependant else [member, *family.current_dependants]
    was_admin = member.membership.role == Role.ADMIN
    today = family.club.get_current_date()
    last_day = min(member.membership.ends_on or today, today)
    for ending_member in members:
        membership = ending_member.membership
        membership.status = MembershipStatus.ENDED
        membership.ends_on = last_day
        membership.next_plan_id = None
        # A new application reuses the row, and its approval must not restore the role.
        membership.role = Role.MEMBER
        await delete_change_request(session, membership)
    if was_admin:
        await warn_if_no_admin_remains(session, family.club.id)

    person_ids = [ending_member.person.id for ending_member in members]
    await session.execute(delete(Invitation).where(Invitation.person_id.in_(person_ids)))
    await cancel_future_registrations(session, family.club, person_ids)
    publish_family_update(session, family)
    return person_ids


async def end_membership_as_club(
    session: AsyncSession, family: Family, member: Member, template: MessageTemplate
) -> None:
    """For a rejection, the board's decision or a notice: every paid booking is refunded."""
    person_ids = await close_memberships(session, family, member)
    await cancel_future_bookings_as_club(session, person_ids)
    await notify_manager(session, family, member, template)


async def end_membership_as_member(session: AsyncSession, family: Family, member: Member) -> None:
    """For a removal or an account deletion: the cancellation cutoff decides each refund."""
    person_ids = await close_memberships(session, family, member)
    await cancel_future_bookings_as_member(session, person_ids)


async def preview_ending(session: AsyncSession, person_ids: Collection[UUID]) -> EndingPreview:
    """Describe what end_membership_as_member would do to these persons of one club."""
    unpaid_cents = await session.scalar(UNPAID_TOTAL_QUERY, {"person_ids": list(person_ids)})
    return EndingPreview(
        bookings=await preview_member_cancellation(session, person_ids),
        registration_count=await count_future_registrations(session, person_ids),
        unpaid_cents=unpaid_cents or 0,
    )
