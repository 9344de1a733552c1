from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.family.board_messages import DEPENDANT_REMOVED
from pennant.family.dependants import get_dependant
from pennant.family.ending import end_membership_as_member, preview_ending
from pennant.family.notifications import notify_board
from pennant.family.plans import update_billing
from pennant.family.schemas import EndingPreview
from pennant.members.family import lock_family
from pennant.members.scope import MemberScope


async def preview_removal(
    session: AsyncSession, scope: MemberScope, person_id: UUID
) -> EndingPreview:
    dependant = await get_dependant(session, scope, person_id)
    return await preview_ending(session, [dependant.id])


async def remove_dependant(session: AsyncSession, scope: MemberScope, person_id: UUID) -> None:
    family = await lock_family(session, scope.club, scope.user_id)
    dependant = family.get_current_dependant(person_id)
    await update_billing(session, family)
    await end_membership_as_member(session, family, dependant)
    await notify_board(session, family, dependant, DEPENDANT_REMOVED)
