"""Splits a list into batches of whole families, so that no batch depends on another."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.errors import RowError
from pennant.admin.member_import.rows import MemberRow
from pennant.admin.member_import.table import Row
from pennant.members.models import Membership, Person

# Small enough that other requests on the same worker do not notice a batch.
BATCH_SIZE = 250

Identity = tuple[str, str, date | None]


def get_identity(first_name: str, last_name: str, date_of_birth: date | None) -> Identity:
    return first_name.casefold(), last_name.casefold(), date_of_birth


@dataclass
class MemberIndex:
    """The few columns that the import needs of all numbered members at once."""

    manager_user_ids_by_number: dict[str | None, str] = field(default_factory=dict)
    # A namesake whose own number is also in the file is a different person.
    unlisted_numbers_by_identity: dict[Identity, str] = field(default_factory=dict)

    def split_into_batches(self, rows: list[Row]) -> Iterator[list[Row]]:
        families = defaultdict(list)
        for row in rows:
            number = row.manager_number or row.number
            families[self.manager_user_ids_by_number.get(number, number)].append(row)
        batch: list[Row] = []
        for family_rows in families.values():
            if len(batch) >= BATCH_SIZE:
                yield batch
                batch = []
            batch += family_rows
        yield batch

    def list_manager_user_ids(self, rows: list[MemberRow]) -> set[str]:
        user_ids = self.manager_user_ids_by_number
        numbers = (number for row in rows for number in (row.number, row.manager_number))
        return {user_ids[number] for number in numbers if number in user_ids}

    def reject_duplicate(self, row: MemberRow) -> None:
        identity = get_identity(row.first_name, row.last_name, row.date_of_birth)
        if number := self.unlisted_numbers_by_identity.get(identity):
            raise RowError("number", f"member {number} has the same name and date of birth")


async def load_member_index(
    session: AsyncSession, club_id: UUID, file_numbers: Collection[str]
) -> MemberIndex:
    members = await session.stream(
        select(
            Membership.number,
            Person.manager_user_id,
            Person.first_name,
            Person.last_name,
            Person.date_of_birth,
        )
        .join_from(Membership, Person)
        .where(Membership.club_id == club_id)
        .execution_options(yield_per=BATCH_SIZE)
    )
    index = MemberIndex()
    async for number, manager_user_id, first_name, last_name, date_of_birth in members:
        if number and manager_user_id:
            index.manager_user_ids_by_number[number] = manager_user_id
            if number not in file_numbers:
                identity = get_identity(first_name, last_name, date_of_birth)
                index.unlisted_numbers_by_identity[identity] = number
    return index
