"""An adult dependant takes over their Person with a code that is bound to one e-mail address."""

import hmac
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.codes import generate_code, send_code_email
from pennant.auth.hashing import compute_keyed_hash
from pennant.auth.models import User
from pennant.auth.rate_limits import RateLimit, enforce_rate_limit
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.core.errors import BadRequestError, ConflictError
from pennant.core.settings import Settings
from pennant.family.applications import lock_account
from pennant.family.messages import INVITATION, INVITATION_ACCEPTED
from pennant.family.models import Invitation
from pennant.family.notifications import publish_family_update, render_message
from pennant.family.transfer import detach_dependant, transfer_member
from pennant.members.family import Family, Member, lock_family, lock_family_of_member
from pennant.members.models import Membership
from pennant.members.responses import get_membership_response
from pennant.members.schemas import MembershipResponse
from pennant.members.scope import ClubScope, MemberScope
from pennant.notifications.emails import queue_email

INVITATION_LIFETIME = timedelta(days=7)
INVITATION_LIMIT = RateLimit("invitation", 10, timedelta(days=1))


class InvalidInvitationError(BadRequestError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_invitation", "code matches no valid invitation to the user's email"
        )


def hash_invitation_code(settings: Settings, person_id: UUID, code: str) -> str:
    return compute_keyed_hash(settings, "invitation", str(person_id), code)


async def lock_adult_dependant(
    session: AsyncSession, scope: MemberScope, person_id: UUID
) -> tuple[Family, Member]:
    family = await lock_family(session, scope.club, scope.user_id)
    dependant = family.get_current_dependant(person_id)
    if not dependant.person.is_adult_on(scope.club.get_current_date()):
        raise ConflictError("dependant_not_adult", f"person_id={person_id} is under 18")
    return family, dependant


async def send_invitation(
    session: AsyncSession, context: AppContext, scope: MemberScope, person_id: UUID, email: str
) -> None:
    """Replace the dependant's invitation. If the mail fails, the earlier one stays valid."""
    family, dependant = await lock_adult_dependant(session, scope, person_id)
    manager = await session.get_one(User, scope.user_id)
    if email == manager.email:
        raise ConflictError("invitation_to_own_email", "email is the manager's own address")
    # This commits, so no row is locked while the mail server answers.
    await enforce_rate_limit(session, context.settings, INVITATION_LIMIT, scope.user_id)

    code = generate_code()
    expires_at = get_current_time() + INVITATION_LIFETIME
    text = render_message(
        INVITATION, family, dependant, code=code, expires_at=scope.club.to_local_time(expires_at)
    )
    await send_code_email(context, email, text[manager.locale])

    await lock_adult_dependant(session, scope, person_id)
    await session.merge(
        Invitation(
            person_id=person_id,
            email=email,
            code_hash=hash_invitation_code(context.settings, person_id, code),
            attempt_count=0,
            expires_at=expires_at,
        )
    )
    publish_family_update(session, family)


async def revoke_invitation(session: AsyncSession, scope: MemberScope, person_id: UUID) -> None:
    family = await lock_family(session, scope.club, scope.user_id)
    dependant = family.get_current_dependant(person_id)
    await session.execute(delete(Invitation).where(Invitation.person_id == dependant.person.id))
    publish_family_update(session, family)


async def find_invitation(
    session: AsyncSession, settings: Settings, club_id: UUID, user: User, code: str
) -> tuple[Invitation, UUID]:
    """Return the invitation with `code` and its membership_id, or count a wrong attempt."""
    rows = await session.execute(
        select(Invitation, Membership.id)
        .join(Membership, Membership.person_id == Invitation.person_id)
        .where(Membership.club_id == club_id, Invitation.email == user.email)
    )
    person_ids = []
    for invitation, membership_id in rows:
        code_hash = hash_invitation_code(settings, invitation.person_id, code)
        if invitation.is_valid and hmac.compare_digest(invitation.code_hash, code_hash):
            return invitation, membership_id
        person_ids.append(invitation.person_id)

    await session.execute(
        update(Invitation)
        .where(Invitation.person_id.in_(person_ids))
        .values(attempt_count=Invitation.attempt_count + 1)
    )
    # The error rolls the request back, and attempt_count must survive that.
    await session.commit()
    raise InvalidInvitationError


async def consume_invitation(session: AsyncSession, invitation: Invitation) -> None:
    """Fails if the manager revoked or replaced the invitation before their family was locked."""
    deleted_person_id = await session.scalar(
        delete(Invitation)
        .where(
            Invitation.person_id == invitation.person_id,
            Invitation.code_hash == invitation.code_hash,
        )
        .returning(Invitation.person_id)
    )
    if deleted_person_id is None:
        raise InvalidInvitationError


async def accept_invitation(
    session: AsyncSession, settings: Settings, scope: ClubScope, code: str
) -> MembershipResponse:
    # The account lock also serializes attempts, so that parallel guesses are all counted.
    user = await lock_account(session, scope.user_id)
    invitation, membership_id = await find_invitation(session, settings, scope.club.id, user, code)
    family, dependant = await lock_family_of_member(session, scope.club, membership_id)
    await consume_invitation(session, invitation)

    # Only this address received the code.
    user.email_verified_at = user.email_verified_at or get_current_time()
    await detach_dependant(session, family, dependant)
    await transfer_member(session, scope.club, dependant, user)
    text = render_message(INVITATION_ACCEPTED, family, dependant)
    await queue_email(session, [family.user_id], text, about_user_id=user.id)
    publish_family_update(session, family)
    return await get_membership_response(session, scope.club, membership_id)
