"""Requests for another plan or other sections, and notice."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.errors import ConflictError
from pennant.family.board_messages import (
    CHANGE_REQUESTED,
    TERMINATION_RECEIVED,
    TERMINATION_WITHDRAWN,
)
from pennant.family.messages import TERMINATION_CONFIRMED
from pennant.family.notifications import (
    format_section_names,
    notify_board,
    notify_manager,
    publish_family_update,
)
from pennant.family.plans import get_assignable_plan, update_billing
from pennant.family.schemas import PlanSelection
from pennant.members.family import lock_family
from pennant.members.models import ChangeRequest, MembershipStatus
from pennant.members.scope import MemberScope
from pennant.members.service import delete_change_request, get_section_ids, get_sections


async def request_change(
    session: AsyncSession, scope: MemberScope, membership_id: UUID, selection: PlanSelection
) -> None:
    """Replace the open request under a new id, so the board never approves an unseen version."""
    family = await lock_family(session, scope.club, scope.user_id)
    member = family.get_member(membership_id)
    member.require_status(MembershipStatus.ACTIVE)
    plan = await get_assignable_plan(session, family, member, selection.plan_id)
    sections = await get_sections(session, scope.club.id, selection.section_ids)
    current_section_ids = await get_section_ids(session, member.membership)
    new_plan_id = None if plan.id == member.membership.upcoming_plan_id else plan.id
    if new_plan_id is None and selection.section_ids == current_section_ids:
        raise ConflictError("nothing_to_change", "plan_id and section_ids are the current values")

    await delete_change_request(session, member.membership)
    session.add(ChangeRequest(membership_id=membership_id, plan_id=new_plan_id, sections=sections))
    await notify_board(
        session,
        family,
        member,
        CHANGE_REQUESTED,
        plan=plan.name,
        sections=format_section_names(sections),
    )
    publish_family_update(session, family)


async def withdraw_change_request(
    session: AsyncSession, scope: MemberScope, membership_id: UUID
) -> None:
    family = await lock_family(session, scope.club, scope.user_id)
    await delete_change_request(session, family.get_member(membership_id).membership)
    publish_family_update(session, family)


async def request_termination(
    session: AsyncSession, scope: MemberScope, membership_id: UUID
) -> None:
    family = await lock_family(session, scope.club, scope.user_id)
    member = family.get_member(membership_id)
    member.require_status(MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED)
    if member.membership.ends_on is not None:
        return

    await update_billing(session, family)
    today = scope.club.get_current_date()
    ends_on = member.membership.ends_on = member.membership.get_earliest_end_date(today)
    await notify_manager(
        session, family, member, TERMINATION_CONFIRMED, today=today, ends_on=ends_on
    )
    await notify_board(session, family, member, TERMINATION_RECEIVED, ends_on=ends_on)
    publish_family_update(session, family)


async def withdraw_termination(
    session: AsyncSession, scope: MemberScope, membership_id: UUID
) -> None:
    family = await lock_family(session, scope.club, scope.user_id)
    member = family.get_member(membership_id)
    member.require_status(MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED)
    if member.membership.ends_on is None:
        return

    member.membership.ends_on = None
    await update_billing(session, family)
    await notify_board(session, family, member, TERMINATION_WITHDRAWN)
    publish_family_update(session, family)
