from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from pennant.clubs.models import Club
from pennant.core.errors import NotFoundError
from pennant.members.models import ChangeRequest, Membership
from pennant.members.schemas import (
    ChangeRequestResponse,
    MembershipResponse,
    ScheduledChangeResponse,
)
from pennant.members.scope import ClubScope

# Loads what build_membership_response reads. Its result needs unique().
MEMBERSHIP_DETAILS_QUERY: Select[Membership] = (
    select(Membership)
    .join(Membership.person)
    .options(
        contains_eager(Membership.person),
        joinedload(Membership.plan),
        joinedload(Membership.next_plan),
        joinedload(Membership.sections),
        joinedload(Membership.change_request).options(
            joinedload(ChangeRequest.plan), joinedload(ChangeRequest.sections)
        ),
    )
    .execution_options(populate_existing=True)
)
MEMBERSHIP_BY_ID_QUERY = MEMBERSHIP_DETAILS_QUERY.where(Membership.id == bindparam("membership_id"))


def build_membership_response(club: Club, membership: Membership) -> MembershipResponse:
    today = club.get_current_date()
    scheduled_change = None
    if membership.next_plan is not None:
        scheduled_change = ScheduledChangeResponse(
            plan=membership.next_plan, starts_on=max(membership.first_unbilled_date or today, today)
        )
    change_request = None
    if request := membership.change_request:
        plan = request.plan or membership.next_plan or membership.plan
        change_request = ChangeRequestResponse(id=request.id, plan=plan, sections=request.sections)
    return MembershipResponse(
        id=membership.id,
        person_id=membership.person_id,
        first_name=membership.person.first_name,
        last_name=membership.person.last_name,
        status=membership.status,
        role=membership.role,
        number=membership.number,
        valid_until=membership.valid_until,
        plan=membership.plan,
        sections=membership.sections,
        change_request=change_request,
        scheduled_change=scheduled_change,
        earliest_end_date=membership.get_earliest_end_date(today),
        ends_on=membership.ends_on,
    )


async def get_membership_response(
    session: AsyncSession, club: Club, membership_id: UUID
) -> MembershipResponse:
    memberships = await session.scalars(MEMBERSHIP_BY_ID_QUERY, {"membership_id": membership_id})
    return build_membership_response(club, memberships.unique().one())


async def get_own_membership(session: AsyncSession, scope: ClubScope) -> MembershipResponse:
    if scope.membership is None:
        raise NotFoundError(
            "membership_not_found", f"the user has no membership in club_id={scope.club.id}"
        )
    return await get_membership_response(session, scope.club, scope.membership.id)
