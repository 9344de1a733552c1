from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.members.schemas import MemberResponse
from pennant.admin.members.search import get_member
from pennant.auth.models import User
from pennant.auth.service import lock_user
from pennant.clubs.models import Club
from pennant.core.errors import ConflictError
from pennant.family.transfer import transfer_member
from pennant.members.family import Family, lock_family_of_member, lock_member_list


async def link_existing_account(
    session: AsyncSession, family: Family, imported_user: User, account: User
) -> None:
    if not account.is_email_verified or account.date_of_birth != imported_user.date_of_birth:
        raise ConflictError(
            "email_taken",
            "email belongs to an account that is unverified or has another date_of_birth",
        )
    await transfer_member(session, family.club, family.manager, account)
    for dependant in family.dependants:
        dependant.person.manager_user_id = account.id
    await session.flush()
    await session.delete(imported_user)


async def set_email(session: AsyncSession, user: User, email: str) -> None:
    user.email = email
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("email_taken", "email was registered during this request") from error


async def add_missing_email(
    session: AsyncSession, club: Club, membership_id: UUID, email: str
) -> MemberResponse:
    await lock_member_list(session, club.id)
    account = await lock_user(session, email)
    family, member = await lock_family_of_member(session, club, membership_id)
    if member.is_dependant:
        raise ConflictError("dependant_has_no_login", "a dependant has no email of their own")
    user = await session.get_one(User, family.user_id)
    # Replacing an address would let a board take over an account that other clubs share.
    if user.email is not None:
        raise ConflictError("email_already_set", f"membership_id={membership_id} has an email")

    if account is None:
        await set_email(session, user, email)
    else:
        await link_existing_account(session, family, user, account)
    return await get_member(session, club, membership_id)
