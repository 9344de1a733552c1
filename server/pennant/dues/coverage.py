"""The memberships that one member's dues pay for."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club, FeePlan
from pennant.members.family import Member, lock_members
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update

APPROVED_STATUSES = (MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED)


@dataclass(frozen=True)
class Coverage:
    club: Club
    member: Member
    plan: FeePlan
    # The approved ones among the member's own and those of the dependants with family cover.
    memberships: list[Membership]


async def lock_coverage(session: AsyncSession, membership_id: UUID) -> Coverage:
    [member] = await lock_members(session, Membership.id == membership_id)
    plan_query = select(FeePlan, Club).join(Club).where(FeePlan.id == member.membership.plan_id)
    plan, club = (await session.execute(plan_query)).one()
    memberships = [member.membership]
    if plan.family and not member.is_dependant:
        dependants = await lock_members(
            session,
            Person.manager_user_id == member.person.user_id,
            Person.user_id.is_(None),
            Membership.plan_id == plan.id,
        )
        memberships += [dependant.membership for dependant in dependants]
    approved = [membership for membership in memberships if membership.status in APPROVED_STATUSES]
    return Coverage(club, member, plan, approved)


def extend_validity(session: AsyncSession, coverage: Coverage, period_end: date) -> None:
    for membership in coverage.memberships:
        membership.extend_validity(period_end)
    publish_member_update(session, coverage.member, LiveTopic.MEMBERSHIP)


def publish_member_update(session: AsyncSession, member: Member, topic: LiveTopic) -> None:
    publish_user_update(session, member.person.club_id, topic, [member.person.manager_user_id])
