from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.account.schemas import OwnClubResponse, ProfileUpdateRequest
from pennant.auth.schemas import UserResponse
from pennant.clubs.models import Club
from pennant.clubs.schemas import ClubSummary
from pennant.family.applications import lock_account
from pennant.members.family import lock_members
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update

CLUB_MEMBERSHIPS_QUERY = (
    select(Club, Membership.status)
    .join(Membership, Membership.club_id == Club.id)
    .join(Person, Person.id == Membership.person_id)
    .where(Person.user_id == bindparam("user_id"))
    .order_by(Club.search_text, Club.id)
)


async def update_profile(
    session: AsyncSession, user_id: str, request: ProfileUpdateRequest
) -> UserResponse:
    user = await lock_account(session, user_id)
    for field_name, value in request.model_dump(exclude_unset=True).items():
        setattr(user, field_name, value)
    for member in await lock_members(session, Person.user_id == user_id):
        member.person.assign_user(user)
        if session.is_modified(member.person):
            publish_user_update(session, member.person.club_id, LiveTopic.MEMBERSHIP, [user_id])
    return UserResponse.model_validate(user)


async def list_club_memberships(
    session: AsyncSession, user_id: str
) -> list[tuple[Club, MembershipStatus]]:
    rows = await session.execute(CLUB_MEMBERSHIPS_QUERY, {"user_id": user_id})
    return [(club, status) for club, status in rows]


async def list_own_clubs(session: AsyncSession, user_id: str) -> list[OwnClubResponse]:
    return [
        OwnClubResponse(**ClubSummary.model_validate(club).model_dump(), membership_status=status)
        for club, status in await list_club_memberships(session, user_id)
    ]
