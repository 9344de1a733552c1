"""Decides which User an imported account holder gets, and what the import may change in it."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.member_import.directory import MemberDirectory
from pennant.admin.member_import.rows import MemberRow
from pennant.auth.models import User

PROFILE_COLUMNS = (
    "first_name",
    "last_name",
    "date_of_birth",
    "phone",
    "street",
    "postcode",
    "town",
)


async def list_email_owner_ids(session: AsyncSession, rows: list[MemberRow]) -> set[str]:
    emails = [row.email for row in rows if row.email]
    return set(await session.scalars(select(User.id).where(User.email.in_(emails))))


def is_unclaimed(user: User) -> bool:
    """True for a user that the club created and that nobody has signed in to."""
    return not user.is_email_verified and not user.has_password


def can_link_account(user: User, row: MemberRow, directory: MemberDirectory) -> bool:
    is_created_by_club = is_unclaimed(user) and directory.has_membership(user)
    is_trusted = user.is_email_verified or is_created_by_club
    return is_trusted and user.date_of_birth == row.date_of_birth


def update_account(user: User, row: MemberRow, email_owner: User | None) -> str | None:
    """Copy the row into an unclaimed user. Return a warning if the row's address is not used."""
    if is_unclaimed(user):
        for column in PROFILE_COLUMNS:
            if value := getattr(row, column):
                setattr(user, column, value)
        if row.email and email_owner is None:
            user.email = row.email

    if row.email in (None, user.email):
        return None
    if is_unclaimed(user):
        return (
            "the address is left out: it belongs to an account that is unverified, "
            "has another date of birth, or was registered after the member's first import"
        )
    return "the member signs in with another address, which is kept"
