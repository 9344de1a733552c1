from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.errors import ConflictError
from pennant.family.ending import end_membership_as_member
from pennant.family.notifications import publish_family_update
from pennant.members.family import lock_family_if_exists
from pennant.members.models import Person


async def transfer_person(session: AsyncSession, club: Club, person: Person, user: User) -> None:
    """Make `person` the user's own Person, in place of an application that was never approved."""
    if family := await lock_family_if_exists(session, club, user.id):
        if family.manager.membership.number is not None:
            raise ConflictError(
                "membership_exists", f"the user already has a membership in club_id={club.id}"
            )
        await end_membership_as_member(session, family, family.manager)
        family.manager.person.anonymize()
        publish_family_update(session, family)
        # The unique (user_id, club_id) pair must be free before `person` takes it.
        await session.flush()
    person.assign_user(user)
