from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.members.roles import protect_last_admin
from pennant.admin.members.schemas import MemberResponse
from pennant.admin.members.search import get_member
from pennant.clubs.models import Club
from pennant.events.capacity import promote_skipped_persons
from pennant.family.ending import end_membership_as_club
from pennant.family.messages import MEMBERSHIP_ENDED, MEMBERSHIP_REINSTATED, MEMBERSHIP_SUSPENDED
from pennant.family.notifications import notify_manager, publish_family_update
from pennant.family.plans import update_billing
from pennant.members.family import lock_family_of_member, lock_member_list
from pennant.members.models import MembershipStatus


async def suspend_membership(
    session: AsyncSession, club: Club, membership_id: UUID
) -> MemberResponse:
    await lock_member_list(session, club.id)
    family, member = await lock_family_of_member(session, club, membership_id)
    member.require_status(MembershipStatus.ACTIVE)
    await protect_last_admin(session, member)

    await update_billing(session, family)
    member.membership.status = MembershipStatus.SUSPENDED
    await notify_manager(session, family, member, MEMBERSHIP_SUSPENDED)
    publish_family_update(session, family)
    return await get_member(session, club, membership_id)


async def reinstate_membership(
    session: AsyncSession, club: Club, membership_id: UUID
) -> MemberResponse:
    family, member = await lock_family_of_member(session, club, membership_id)
    member.require_status(MembershipStatus.SUSPENDED)

    # While the status is suspended, billing skips the periods that are over.
    await update_billing(session, family)
    member.membership.status = MembershipStatus.ACTIVE
    await notify_manager(session, family, member, MEMBERSHIP_REINSTATED)
    await promote_skipped_persons(session, club, family.person_ids)
    await update_billing(session, family)
    publish_family_update(session, family)
    return await get_member(session, club, membership_id)


async def end_membership(session: AsyncSession, club: Club, membership_id: UUID) -> MemberResponse:
    await lock_member_list(session, club.id)
    family, member = await lock_family_of_member(session, club, membership_id)
    member.require_status(MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED)
    await protect_last_admin(session, member)

    await update_billing(session, family)
    await end_membership_as_club(session, family, member, MEMBERSHIP_ENDED)
    return await get_member(session, club, membership_id)
