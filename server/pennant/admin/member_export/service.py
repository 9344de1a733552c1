"""The member list as CSV, in the columns that the import reads."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload, subqueryload

from pennant.admin.member_import.rows import CONTACT_COLUMNS
from pennant.auth.models import User
from pennant.core.csv_export import CsvValue
from pennant.members.models import Membership, MembershipStatus, Person

EXPORT_COLUMNS = (
    "number",
    "first_name",
    "last_name",
    "date_of_birth",
    *CONTACT_COLUMNS,
    "plan",
    "sections",
    "manager_number",
    "relation",
    "status",
    "leaving_date",
    "billing_start_date",
)


async def list_export_rows(session: AsyncSession, club_id: UUID) -> list[list[CsvValue]]:
    result = await session.execute(
        select(Membership, User)
        .join(Membership.person)
        # The inner join leaves out the anonymised persons of deleted accounts.
        .join(User, User.id == Person.manager_user_id)
        .where(
            Membership.club_id == club_id,
            Membership.number.is_not(None),
            Membership.status != MembershipStatus.PENDING,
        )
        .options(
            contains_eager(Membership.person),
            joinedload(Membership.plan),
            subqueryload(Membership.sections),
        )
        .order_by(Membership.number)
    )
    rows = result.all()
    numbers = {membership.person.user_id: membership.number for membership, _ in rows}
    return [_build_row(membership, user, numbers.get(user.id)) for membership, user in rows]


def _build_row(membership: Membership, user: User, manager_number: str | None) -> list[CsvValue]:
    person = membership.person
    is_dependant = person.user_id is None
    return [
        membership.number,
        person.first_name,
        person.last_name,
        person.date_of_birth,
        *(None if is_dependant else getattr(user, column) for column in CONTACT_COLUMNS),
        membership.plan.name,
        ", ".join(section.name for section in membership.sections),
        manager_number if is_dependant else None,
        person.relation if is_dependant else None,
        membership.status,
        membership.ends_on,
        membership.first_unbilled_date,
    ]
