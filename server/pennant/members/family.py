"""A family is an account holder and their dependants in one club.

Locks are taken in this order: member list, manager, dependants, then other features' rows.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.errors import ConflictError, ForbiddenError, NotFoundError
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope

MEMBER_LOCK_QUERY = (
    select(Person, Membership)
    .join_from(Person, Membership)
    .order_by(Membership.id)
    .with_for_update(key_share=True)
    # The request's scope may have loaded these rows before the lock was granted.
    .execution_options(populate_existing=True)
)
PARTICIPANT_LOCK_QUERY = MEMBER_LOCK_QUERY.where(
    IS_FAMILY_PERSON, Person.id == bindparam("person_id")
)


@dataclass(frozen=True)
class Member:
    person: Person
    membership: Membership

    @property
    def is_dependant(self) -> bool:
        return self.person.user_id is None

    @property
    def has_ended(self) -> bool:
        return self.membership.status == MembershipStatus.ENDED

    def require_status(self, *statuses: MembershipStatus) -> None:
        if self.membership.status not in statuses:
            raise ConflictError(
                "membership_status_conflict",
                f"membership status={self.membership.status} is not {' or '.join(statuses)}",
            )


class MembershipNotFoundError(NotFoundError):
    def __init__(self, membership_id: UUID) -> None:
        super().__init__("membership_not_found", f"membership_id={membership_id} does not exist")


class PersonNotFoundError(NotFoundError):
    def __init__(self, person_id: UUID) -> None:
        super().__init__("person_not_found", f"person_id={person_id} is not in the user's family")


@dataclass(frozen=True)
class Family:
    club: Club
    user_id: str
    manager: Member
    # Includes former dependants, whose membership has ended.
    dependants: list[Member]

    @property
    def members(self) -> list[Member]:
        return [self.manager, *self.dependants]

    @property
    def current_dependants(self) -> list[Member]:
        return [dependant for dependant in self.dependants if not dependant.has_ended]

    @property
    def person_ids(self) -> list[UUID]:
        return [member.person.id for member in self.members]

    @property
    def membership_ids(self) -> list[UUID]:
        return [member.membership.id for member in self.members]

    def get_member(self, membership_id: UUID) -> Member:
        for member in self.members:
            if member.membership.id == membership_id:
                return member
        raise MembershipNotFoundError(membership_id)

    def get_current_dependant(self, person_id: UUID) -> Member:
        for dependant in self.current_dependants:
            if dependant.person.id == person_id:
                return dependant
        raise PersonNotFoundError(person_id)


async def lock_member_list(session: AsyncSession, club_id: UUID) -> None:
    """Serialize the checks that span a club's members: numbers, duplicates and the last admin."""
    lock_key = func.hashtextextended(f"member_list:{club_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def lock_members(session: AsyncSession, *conditions: ColumnElement[bool]) -> list[Member]:
    rows = await session.execute(MEMBER_LOCK_QUERY.where(*conditions))
    return [Member(person, membership) for person, membership in rows]


async def lock_family_if_exists(session: AsyncSession, club: Club, user_id: str) -> Family | None:
    managers = await lock_members(session, Person.club_id == club.id, Person.user_id == user_id)
    if not managers:
        return None
    # A second statement also sees a dependant who was added while the first one waited.
    dependants = await lock_members(
        session,
        Person.club_id == club.id,
        Person.manager_user_id == user_id,
        Person.user_id.is_(None),
    )
    return Family(club, user_id, managers[0], dependants)


async def lock_family(session: AsyncSession, club: Club, user_id: str) -> Family:
    family = await lock_family_if_exists(session, club, user_id)
    if family is None:
        raise NotFoundError(
            "membership_not_found", f"the user has no membership in club_id={club.id}"
        )
    return family


async def lock_family_of_member(
    session: AsyncSession, club: Club, membership_id: UUID
) -> tuple[Family, Member]:
    manager_user_id = await session.scalar(
        select(Person.manager_user_id)
        .join_from(Person, Membership)
        .where(Membership.id == membership_id, Membership.club_id == club.id)
    )
    if manager_user_id is None:
        raise MembershipNotFoundError(membership_id)
    family = await lock_family(session, club, manager_user_id)
    return family, family.get_member(membership_id)


async def lock_participant(session: AsyncSession, scope: MemberScope, person_id: UUID) -> Person:
    """Lock the person that a booking or registration is for, so that their status holds."""
    parameters = scope.family_parameters | {"person_id": person_id}
    row = (await session.execute(PARTICIPANT_LOCK_QUERY, parameters)).first()
    if row is None:
        raise PersonNotFoundError(person_id)
    member = Member(*row)
    status = member.membership.status
    is_pending_dependant = member.is_dependant and status == MembershipStatus.PENDING
    if status != MembershipStatus.ACTIVE and not is_pending_dependant:
        raise ForbiddenError(
            "person_not_eligible", f"person_id={person_id} has membership status={status}"
        )
    return member.person
