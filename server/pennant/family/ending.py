"""Ending memberships, with everything that follows in the other features."""

import logging

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.localization import MessageTemplate
from pennant.family.models import Invitation
from pennant.family.notifications import notify_manager, publish_family_update
from pennant.members.family import Family, Member
from pennant.members.models import MembershipStatus, Role
from pennant.members.service import delete_change_request, select_admin_user_ids

logger = logging.getLogger(__name__)


async def end_membership(session: AsyncSession, family: Family, member: Member) -> None:
    """End the membership at once. A manager's end also ends their dependants' memberships."""
    members = [member] if member.is_dependant else [member, *family.current_dependants]
    person_ids = [ending.person.id for ending in members]
    was_admin = member.membership.role == Role.ADMIN
    today = family.club.get_current_date()
    last_day = min(member.membership.ends_on or today, today)
    for ending in members:
        membership = ending.membership
        membership.status = MembershipStatus.ENDED
        membership.ends_on = last_day
        membership.next_plan_id = None
        # The row is reused by a new application, whose approval must not restore the role.
        membership.role = Role.MEMBER
        await delete_change_request(session, membership)

    await session.execute(delete(Invitation).where(Invitation.person_id.in_(person_ids)))
    publish_family_update(session, family)
    if was_admin and not await session.scalar(
        select(select_admin_user_ids(family.club.id).exists())
    ):
        logger.warning("club_id=%s has no admin left; run `pennant grant-admin`", family.club.id)


async def end_membership_for_club(
    session: AsyncSession, family: Family, member: Member, template: MessageTemplate
) -> None:
    await end_membership(session, family, member)
    await notify_manager(session, family, member, template)
