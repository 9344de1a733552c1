"""Finds the stored member that a row describes."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.errors import RowError
from pennant.admin.member_import.rows import MemberRow
from pennant.auth.models import User
from pennant.clubs.models import Section
from pennant.dues.coverage import APPROVED_STATUSES
from pennant.members.family import Member, lock_members
from pennant.members.models import Membership, Person, SectionMembership

Identity = tuple[str, str, date | None]


def get_identity(person: Person | MemberRow) -> Identity:
    return person.first_name.casefold(), person.last_name.casefold(), person.date_of_birth


class MemberDirectory:
    """The club's members as they were before the import."""

    def __init__(
        self, members: list[Member], users: Iterable[User], sections: dict[UUID, set[Section]]
    ) -> None:
        self.members = set(members)
        self.members_by_number = {member.membership.number: member for member in members}
        self.users_by_id: dict[str | None, User] = {user.id: user for user in users}
        self._sections = sections
        self._account_holders: dict[str | None, Member] = {}
        self._dependants: dict[str | None, list[Member]] = defaultdict(list)
        self._namesakes: dict[Identity, list[Member]] = defaultdict(list)
        for member in members:
            person = member.person
            self._namesakes[get_identity(person)].append(member)
            if person.user_id:
                self._account_holders[person.user_id] = member
            elif person.manager_user_id:
                self._dependants[person.manager_user_id].append(member)

    def has_left(self, number: str) -> bool:
        """True also if the former member has applied again, which the board must decide."""
        member = self.members_by_number.get(number)
        return member is not None and member.membership.status not in APPROVED_STATUSES

    def is_dependant(self, number: str) -> bool:
        return number in self.members_by_number and self.members_by_number[number].is_dependant

    def get_sections(self, membership: Membership) -> set[Section]:
        return self._sections.get(membership.id, set())

    def list_dependants(self, manager: Member) -> list[Member]:
        return self._dependants.get(manager.person.user_id, [])

    def find_manager(self, member: Member) -> Member | None:
        return self._account_holders[member.person.manager_user_id] if member.is_dependant else None

    def find_by_number(self, row: MemberRow) -> Member | None:
        member = self.members_by_number.get(row.number)
        if member is None:
            return None
        # One difference is a correction. The last name proves nothing within a family.
        first_name, _, date_of_birth = get_identity(member.person)
        if first_name != row.first_name.casefold() and date_of_birth != row.date_of_birth:
            raise RowError(
                "number", f"{row.number} belongs to another member, {member.person.full_name}"
            )
        return member

    def find_by_account(self, user: User) -> Member | None:
        """Return the account's application, or its membership from `pennant grant-admin`."""
        member = self._account_holders.get(user.id)
        if member is None or (number := member.membership.number) is None:
            return member
        if member.membership.billing_start_date or self.has_left(number):
            raise RowError("email", f"the address belongs to member {number}")
        return member

    def find_unapproved_dependant(self, row: MemberRow, manager: Member) -> Member | None:
        for member in self.list_dependants(manager):
            if member.membership.number is None and get_identity(member.person) == get_identity(
                row
            ):
                return member
        return None

    def reject_duplicate(self, row: MemberRow, file_numbers: Collection[str]) -> None:
        """A namesake whose own number is also in the file is a different person."""
        for member in self._namesakes.get(get_identity(row), []):
            number = member.membership.number
            if number and number not in file_numbers:
                raise RowError("number", f"member {number} has the same name and date of birth")


async def lock_directory(session: AsyncSession, club_id: UUID) -> MemberDirectory:
    is_in_club = Person.club_id == club_id
    users = await session.scalars(
        select(User)
        .join(Person, Person.user_id == User.id)
        .where(is_in_club)
        .order_by(User.id)
        .with_for_update(of=User, key_share=True)
    )
    managers = await lock_members(session, is_in_club, Person.user_id.is_not(None))
    dependants = await lock_members(session, is_in_club, Person.user_id.is_(None))
    sections = defaultdict(set)
    for membership_id, section in await session.execute(
        select(SectionMembership.membership_id, Section)
        .join_from(SectionMembership, Section)
        .where(Section.club_id == club_id)
    ):
        sections[membership_id].add(section)
    return MemberDirectory([*managers, *dependants], users, sections)
