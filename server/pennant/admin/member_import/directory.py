"""Finds the stored member that a row describes."""

from collections import defaultdict
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.errors import RowError
from pennant.admin.member_import.member_index import get_identity
from pennant.admin.member_import.rows import MemberRow
from pennant.auth.models import User
from pennant.clubs.models import Section
from pennant.dues.coverage import APPROVED_STATUSES
from pennant.members.family import Member
from pennant.members.models import Membership, Person, SectionMembership


class MemberDirectory:
    """The stored users and families that the rows of one batch refer to."""

    def __init__(
        self, members: list[Member], users: Sequence[User], sections: dict[UUID, set[Section]]
    ) -> None:
        self.members = set(members)
        self.members_by_number = {member.membership.number: member for member in members}
        self.users_by_id: dict[str | None, User] = {user.id: user for user in users}
        self.users_by_email: dict[str | None, User] = {
            user.email: user for user in users if user.email
        }
        self._sections = sections
        self._account_holders: dict[str | None, Member] = {}
        self._dependants: dict[str | None, list[Member]] = defaultdict(list)
        for member in members:
            if member.is_dependant:
                self._dependants[member.person.manager_user_id].append(member)
            else:
                self._account_holders[member.person.user_id] = member

    def has_membership(self, user: User) -> bool:
        return user.id in self._account_holders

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
        person = member.person
        has_other_name = person.first_name.casefold() != row.first_name.casefold()
        if has_other_name and person.date_of_birth != row.date_of_birth:
            raise RowError("number", f"{row.number} belongs to another member, {person.full_name}")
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
        row_identity = get_identity(row.first_name, row.last_name, row.date_of_birth)
        for member in self.list_dependants(manager):
            person = member.person
            identity = get_identity(person.first_name, person.last_name, person.date_of_birth)
            if member.membership.number is None and identity == row_identity:
                return member
        return None


async def lock_families(session: AsyncSession, club_id: UUID, user_ids: Collection[str]) -> None:
    """Lock the users, then their own memberships, then those of their dependants."""
    await session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    await session.execute(
        _select_members(club_id, user_ids)
        .with_only_columns(Membership.id)
        .order_by(Person.user_id.is_(None), Membership.id)
        .with_for_update(key_share=True)
    )


async def load_directory(
    session: AsyncSession, club_id: UUID, user_ids: Collection[str], sections: Iterable[Section]
) -> MemberDirectory:
    users = (await session.scalars(select(User).where(User.id.in_(user_ids)))).all()
    # The request's scope loaded the admin's own rows before they were locked.
    member_query = _select_members(club_id, user_ids).execution_options(populate_existing=True)
    members = [Member(*row) for row in await session.execute(member_query)]
    sections_by_id = {section.id: section for section in sections}
    member_sections = defaultdict(set)
    for membership_id, section_id in await session.execute(
        select(SectionMembership.membership_id, SectionMembership.section_id).where(
            SectionMembership.membership_id.in_([member.membership.id for member in members])
        )
    ):
        member_sections[membership_id].add(sections_by_id[section_id])
    return MemberDirectory(members, users, member_sections)


def _select_members(club_id: UUID, user_ids: Collection[str]) -> Select[Person, Membership]:
    return (
        select(Person, Membership)
        .join_from(Person, Membership)
        .where(Person.club_id == club_id, Person.manager_user_id.in_(user_ids))
    )
