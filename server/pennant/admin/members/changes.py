from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from pennant.admin.members.roles import set_role
from pennant.admin.members.schemas import MemberResponse, MemberUpdateRequest
from pennant.admin.members.search import get_member
from pennant.clubs.models import Club
from pennant.core.errors import NotFoundError
from pennant.events.capacity import promote_skipped_persons
from pennant.family.messages import CHANGE_APPROVED, CHANGE_REJECTED
from pennant.family.notifications import format_section_names, notify_manager, publish_family_update
from pennant.family.plans import get_assignable_plan, schedule_plan, update_billing
from pennant.members.family import Family, Member, lock_family_of_member, lock_member_list
from pennant.members.models import ChangeRequest, Membership, MembershipStatus
from pennant.members.service import (
    delete_change_request,
    get_section_ids,
    get_sections,
    replace_sections,
)


async def change_plan_and_sections(
    session: AsyncSession,
    family: Family,
    member: Member,
    plan_id: UUID,
    section_ids: Collection[UUID],
) -> None:
    sections = await get_sections(session, family.club.id, section_ids)
    await update_billing(session, family)
    plan = await get_assignable_plan(session, family, member, plan_id)
    schedule_plan(member, plan)
    await replace_sections(session, member.membership, section_ids)
    await promote_skipped_persons(session, family.club, family.person_ids)
    await update_billing(session, family)
    await notify_manager(
        session,
        family,
        member,
        CHANGE_APPROVED,
        plan=plan.name,
        sections=format_section_names(sections),
    )


async def update_member(
    session: AsyncSession, club: Club, membership_id: UUID, request: MemberUpdateRequest
) -> MemberResponse:
    await lock_member_list(session, club.id)
    family, member = await lock_family_of_member(session, club, membership_id)
    member.require_status(MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED)
    if request.role is not None:
        await set_role(session, member, request.role)

    current_section_ids = await get_section_ids(session, member.membership)
    plan_id = request.plan_id or member.membership.upcoming_plan_id
    section_ids = current_section_ids if request.section_ids is None else request.section_ids
    if (plan_id, section_ids) != (member.membership.upcoming_plan_id, current_section_ids):
        await change_plan_and_sections(session, family, member, plan_id, section_ids)
    publish_family_update(session, family)
    return await get_member(session, club, membership_id)


async def get_change_request(session: AsyncSession, club: Club, request_id: UUID) -> ChangeRequest:
    change_request = await session.scalar(
        select(ChangeRequest)
        .join(Membership)
        .where(ChangeRequest.id == request_id, Membership.club_id == club.id)
        .options(selectinload(ChangeRequest.sections))
    )
    if change_request is None:
        raise NotFoundError(
            "change_request_not_found", f"request_id={request_id} is not an open change request"
        )
    return change_request


async def claim_change_request(
    session: AsyncSession, club: Club, request_id: UUID
) -> tuple[Family, Member, ChangeRequest]:
    change_request = await get_change_request(session, club, request_id)
    family, member = await lock_family_of_member(session, club, change_request.membership_id)
    # The member may have withdrawn or replaced the request before the lock was granted.
    change_request = await get_change_request(session, club, request_id)
    await delete_change_request(session, member.membership)
    publish_family_update(session, family)
    return family, member, change_request


async def approve_change_request(
    session: AsyncSession, club: Club, request_id: UUID
) -> MemberResponse:
    family, member, change_request = await claim_change_request(session, club, request_id)
    section_ids = [section.id for section in change_request.sections]
    plan_id = change_request.plan_id or member.membership.upcoming_plan_id
    await change_plan_and_sections(session, family, member, plan_id, section_ids)
    return await get_member(session, club, member.membership.id)


async def reject_change_request(
    session: AsyncSession, club: Club, request_id: UUID
) -> MemberResponse:
    family, member, _ = await claim_change_request(session, club, request_id)
    await notify_manager(session, family, member, CHANGE_REJECTED)
    return await get_member(session, club, member.membership.id)
