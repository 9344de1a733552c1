from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.members.schemas import MemberResponse
from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.core.search import build_search_condition
from pennant.members.family import MembershipNotFoundError
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.responses import MEMBERSHIP_DETAILS_QUERY, build_membership_response


def build_member_response(club: Club, membership: Membership, user: User) -> MemberResponse:
    return MemberResponse(
        **dict(build_membership_response(club, membership)),
        date_of_birth=membership.person.date_of_birth,
        relation=membership.person.relation,
        joined_at=club.to_local_time(membership.joined_at),
        billing_start_date=membership.billing_start_date,
        billed_until=membership.billed_until,
        account_holder=user,
    )


async def list_members(
    session: AsyncSession, club: Club, page: PageRequest, condition: ColumnElement[bool]
) -> Page[MemberResponse]:
    # The inner join leaves out the anonymised persons of deleted accounts.
    query = (
        MEMBERSHIP_DETAILS_QUERY.add_columns(User)
        .join(User, User.id == Person.manager_user_id)
        .where(Membership.club_id == club.id, condition)
    )
    rows = await session.execute(paginate_query(query, page, Membership.joined_at, Membership.id))
    members = [build_member_response(club, membership, user) for membership, user in rows.unique()]
    return build_page(members, page, lambda member: (member.joined_at, member.id))


async def search_members(
    session: AsyncSession,
    club: Club,
    page: PageRequest,
    query: str | None,
    status: MembershipStatus | None,
) -> Page[MemberResponse]:
    conditions = [
        or_(
            build_search_condition(Person.search_text, word),
            Membership.number.icontains(word, autoescape=True),
            User.email.icontains(word, autoescape=True),
        )
        for word in (query or "").split()
    ]
    if status is not None:
        conditions.append(Membership.status == status)
    return await list_members(session, club, page, and_(true(), *conditions))


async def list_applications(
    session: AsyncSession, club: Club, page: PageRequest
) -> Page[MemberResponse]:
    return await list_members(session, club, page, Membership.status == MembershipStatus.PENDING)


async def list_change_requests(
    session: AsyncSession, club: Club, page: PageRequest
) -> Page[MemberResponse]:
    return await list_members(session, club, page, Membership.change_request.has())


async def get_member(session: AsyncSession, club: Club, membership_id: UUID) -> MemberResponse:
    page = await list_members(session, club, PageRequest(), Membership.id == membership_id)
    if not page.items:
        raise MembershipNotFoundError(membership_id)
    return page.items[0]
