"""Makes a club's first admin. A board appoints further ones in its member routes."""

from collections.abc import Sequence
from itertools import count

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.club.schemas import AdminGrantRequest
from pennant.auth.models import User
from pennant.auth.schemas import NewUserFields
from pennant.auth.service import insert_user, lock_user
from pennant.clubs.models import Club
from pennant.core.errors import ConflictError, InvalidInputError
from pennant.family.plans import get_default_plan
from pennant.members.family import lock_family_if_exists, lock_member_list
from pennant.members.models import Membership, MembershipStatus, Person, Role


async def list_admin_clubs(session: AsyncSession, user_id: str) -> Sequence[Club]:
    clubs = await session.scalars(
        select(Club)
        .join(Membership, Membership.club_id == Club.id)
        .join(Person, Person.id == Membership.person_id)
        .where(
            Person.user_id == user_id,
            Membership.role == Role.ADMIN,
            Membership.status == MembershipStatus.ACTIVE,
        )
        .order_by(Club.name)
    )
    return clubs.all()


async def grant_admin(session: AsyncSession, club: Club, request: AdminGrantRequest) -> Membership:
    await lock_member_list(session, club.id)
    user = await lock_user(session, request.email)
    if user is None:
        membership = await _create_membership(session, club, await _create_user(session, request))
    else:
        membership = await _get_or_create_membership(session, club, user)
    membership.number = membership.number or await _generate_provisional_number(session, club)
    membership.status = MembershipStatus.ACTIVE
    membership.role = Role.ADMIN
    return membership


async def _create_user(session: AsyncSession, request: AdminGrantRequest) -> User:
    if not (request.first_name and request.last_name and request.date_of_birth):
        raise InvalidInputError(
            "user_not_found",
            "the address has no account; pass --first-name, --last-name and --date-of-birth",
        )
    return await insert_user(session, request.email, NewUserFields(**request.model_dump()))


async def _get_or_create_membership(session: AsyncSession, club: Club, user: User) -> Membership:
    family = await lock_family_if_exists(session, club, user.id)
    # An unverified account may be controlled by whoever registered it, or by the board of another
    # club, which can correct the address of a member whom it imported.
    if not user.is_email_verified and (user.has_password or family is None):
        raise ConflictError(
            "email_not_verified",
            "the account is unverified; its owner must sign in by e-mail code once",
        )
    if family is None:
        return await _create_membership(session, club, user)
    if family.manager.has_ended:
        family.manager.membership.ends_on = None
        family.manager.membership.billing_start_date = None
    return family.manager.membership


async def _create_membership(session: AsyncSession, club: Club, user: User) -> Membership:
    """The membership is not billed until an import gives it a billing_start_date."""
    person = Person(club_id=club.id)
    person.assign_user(user)
    session.add(person)
    await session.flush()
    plan = await get_default_plan(session, club.id)
    membership = Membership(person_id=person.id, club_id=club.id, plan_id=plan.id)
    session.add(membership)
    return membership


async def _generate_provisional_number(session: AsyncSession, club: Club) -> str:
    """A number from the club's own series could collide with its member list."""
    query = select(Membership.number).where(Membership.club_id == club.id)
    used_numbers = set(await session.scalars(query))
    candidates = (f"ADMIN-{index}" for index in count(1))
    return next(number for number in candidates if number not in used_numbers)
