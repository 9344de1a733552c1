"""The dependency that scopes a request under /clubs/{club_id} and checks the membership."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.dependencies import AccessClaims
from pennant.auth.models import AuthSession
from pennant.auth.sessions import SessionEndedError
from pennant.auth.tokens import SessionClaims
from pennant.clubs.models import Club
from pennant.core.context import DatabaseSession
from pennant.core.errors import ForbiddenError, NotFoundError
from pennant.members.models import Membership, MembershipStatus, Person, Role

# Built once, because every request under /clubs/{club_id} runs it.
SCOPE_QUERY = (
    select(Club, Person, Membership)
    .select_from(AuthSession)
    .outerjoin(Club, Club.id == bindparam("club_id"))
    .outerjoin(Person, and_(Person.club_id == Club.id, Person.user_id == AuthSession.user_id))
    .outerjoin(Membership, Membership.person_id == Person.id)
    .where(AuthSession.id == bindparam("session_id"))
)
# Matches a member and their dependants; execute it with MemberScope.family_parameters.
IS_FAMILY_PERSON = and_(
    Person.manager_user_id == bindparam("user_id"), Person.club_id == bindparam("club_id")
)


@dataclass(frozen=True)
class ClubScope:
    """A signed-in user in one club, with or without a membership."""

    user_id: str
    club: Club
    person: Person | None
    membership: Membership | None


@dataclass(frozen=True)
class MemberScope(ClubScope):
    person: Person
    membership: Membership

    @property
    def is_active(self) -> bool:
        return self.membership.status == MembershipStatus.ACTIVE

    @property
    def family_parameters(self) -> dict[str, object]:
        return {"user_id": self.user_id, "club_id": self.club.id}


async def load_scope(session: AsyncSession, claims: SessionClaims, club_id: UUID) -> ClubScope:
    parameters = {"club_id": club_id, "session_id": claims.session_id}
    row = (await session.execute(SCOPE_QUERY, parameters)).first()
    if row is None:
        raise SessionEndedError
    club, person, membership = row
    if club is None:
        raise NotFoundError("club_not_found", f"club_id={club_id} does not exist")
    return ClubScope(claims.user_id, club, person, membership)


def require_membership(scope: ClubScope) -> MemberScope:
    if scope.person is None or scope.membership is None:
        raise ForbiddenError(
            "membership_required", f"the user has no membership in club_id={scope.club.id}"
        )
    return MemberScope(scope.user_id, scope.club, scope.person, scope.membership)


def require_active_status(scope: MemberScope) -> None:
    if not scope.is_active:
        raise ForbiddenError(
            "membership_not_active", f"membership status={scope.membership.status} is not active"
        )


async def get_club_scope(
    session: DatabaseSession, claims: AccessClaims, club_id: UUID
) -> ClubScope:
    scope = await load_scope(session, claims, club_id)
    if not scope.club.active:
        raise ForbiddenError("club_inactive", f"club_id={club_id} is deactivated")
    return scope


async def get_member_scope(
    session: DatabaseSession, claims: AccessClaims, club_id: UUID
) -> MemberScope:
    return require_membership(await get_club_scope(session, claims, club_id))


async def get_active_member_scope(
    session: DatabaseSession, claims: AccessClaims, club_id: UUID
) -> MemberScope:
    scope = await get_member_scope(session, claims, club_id)
    require_active_status(scope)
    return scope


async def get_admin_scope(
    session: DatabaseSession, claims: AccessClaims, club_id: UUID
) -> MemberScope:
    """Also succeeds in a deactivated club, which its board must be able to set up and activate."""
    scope = require_membership(await load_scope(session, claims, club_id))
    if scope.membership.role != Role.ADMIN:
        raise ForbiddenError("admin_required", f"role={scope.membership.role} is not admin")
    require_active_status(scope)
    return scope


ClubUser = Annotated[ClubScope, Depends(get_club_scope)]
AnyMember = Annotated[MemberScope, Depends(get_member_scope)]
ActiveMember = Annotated[MemberScope, Depends(get_active_member_scope)]
Admin = Annotated[MemberScope, Depends(get_admin_scope)]
