from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.family.board_messages import DEPENDANT_REMOVED
from pennant.family.ending import end_membership
from pennant.family.notifications import notify_board
from pennant.members.family import lock_family
from pennant.members.scope import MemberScope


async def remove_dependant(session: AsyncSession, scope: MemberScope, person_id: UUID) -> None:
    family = await lock_family(session, scope.club, scope.user_id)
    dependant = family.get_current_dependant(person_id)
    await end_membership(session, family, dependant)
    await notify_board(session, family, dependant, DEPENDANT_REMOVED)
