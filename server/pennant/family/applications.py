from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.auth.sessions import SessionEndedError
from pennant.clubs.models import FeePlan
from pennant.clubs.service import get_plan
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError
from pennant.family.board_messages import APPLICATION_RECEIVED
from pennant.family.messages import APPLICATION_SENT
from pennant.family.notifications import notify_board, notify_manager, publish_family_update
from pennant.family.schemas import PlanSelection
from pennant.members.family import Family, Member, lock_family_if_exists
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.responses import get_membership_response
from pennant.members.schemas import MembershipResponse
from pennant.members.scope import ClubScope
from pennant.members.service import replace_sections


async def lock_account(session: AsyncSession, user_id: str) -> User:
    """Serialize the changes to a user's own Person rows, including their creation."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise SessionEndedError
    return user


async def create_member(session: AsyncSession, person: Person, plan: FeePlan) -> Member:
    session.add(person)
    await session.flush()
    membership = Membership(person_id=person.id, club_id=person.club_id, plan_id=plan.id)
    session.add(membership)
    await session.flush()
    return Member(person, membership)


async def submit_application(
    session: AsyncSession,
    family: Family,
    member: Member,
    plan: FeePlan,
    section_ids: Collection[UUID],
) -> None:
    membership = member.membership
    membership.status = MembershipStatus.PENDING
    membership.plan_id = plan.id
    membership.joined_at = get_current_time()
    membership.ends_on = None
    await replace_sections(session, membership, section_ids)
    await notify_manager(session, family, member, APPLICATION_SENT)
    await notify_board(session, family, member, APPLICATION_RECEIVED, plan=plan.name)
    publish_family_update(session, family)


async def apply_for_membership(
    session: AsyncSession, scope: ClubScope, selection: PlanSelection
) -> MembershipResponse:
    plan = await get_plan(session, scope.club.id, selection.plan_id)
    user = await lock_account(session, scope.user_id)
    family = await lock_family_if_exists(session, scope.club, user.id)
    if family is None:
        person = Person(club_id=scope.club.id)
        person.assign_user(user)
        family = Family(scope.club, user.id, await create_member(session, person, plan), [])
    elif not family.manager.has_ended:
        raise ConflictError(
            "membership_exists", f"the user already has a membership in club_id={scope.club.id}"
        )
    await submit_application(session, family, family.manager, plan, selection.section_ids)
    return await get_membership_response(session, scope.club, family.manager.membership.id)
