"""A family's memberships, which are billed and settled under one set of row locks."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pennant.clubs.models import Club, FeePlan
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update

APPROVED_STATUSES = (MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED)


@dataclass(frozen=True)
class BilledMember:
    club: Club
    person: Person
    membership: Membership
    plan: FeePlan

    @property
    def is_manager(self) -> bool:
        return self.person.user_id is not None

    @property
    def has_family_cover(self) -> bool:
        return self.plan.family and not self.is_manager


Family = list[BilledMember]


async def lock_families(session: AsyncSession, membership_ids: Collection[UUID]) -> list[Family]:
    """Lock the given memberships and those of their families, each manager's first."""
    relative = aliased(Person)
    person_ids = (
        # A person whose account was deleted has no manager and therefore no relative.
        select(func.coalesce(relative.id, Person.id))
        .join_from(Membership, Person)
        .outerjoin(
            relative,
            and_(
                relative.manager_user_id == Person.manager_user_id,
                relative.club_id == Person.club_id,
            ),
        )
        .where(Membership.id.in_(membership_ids))
        .correlate(None)
    )
    member_query = (
        select(Person, Membership)
        .join(Membership)
        .where(Person.id.in_(person_ids))
        .order_by(Person.user_id.is_(None), Membership.id)
        .with_for_update(of=Membership, key_share=True)
        .execution_options(populate_existing=True)
    )
    member_rows = (await session.execute(member_query)).all()
    # Joined to the locking query, the plan would drop a row whose plan_id changed during the wait.
    plan_rows = await session.execute(
        select(FeePlan, Club)
        .join(Club)
        .where(FeePlan.id.in_({membership.plan_id for _, membership in member_rows}))
    )
    plans = {plan.id: (plan, club) for plan, club in plan_rows}

    families: dict[tuple[UUID, str | UUID], Family] = defaultdict(list)
    for person, membership in member_rows:
        plan, club = plans[membership.plan_id]
        family_key = (club.id, person.manager_user_id or person.id)
        families[family_key].append(BilledMember(club, person, membership, plan))
    return list(families.values())


def list_covered_memberships(family: Family, member: BilledMember) -> list[Membership]:
    """Return the approved memberships that a period of `member`'s plan pays for."""
    covered = [member]
    if member.is_manager and member.plan.family:
        covered += [relative for relative in family if relative.has_family_cover]
    memberships = [covered_member.membership for covered_member in covered]
    return [membership for membership in memberships if membership.status in APPROVED_STATUSES]


def extend_validity(
    session: AsyncSession, family: Family, member: BilledMember, period_end: date
) -> None:
    for membership in list_covered_memberships(family, member):
        membership.valid_until = max(membership.valid_until or period_end, period_end)
    publish_family_update(session, member, LiveTopic.MEMBERSHIP)


def publish_family_update(session: AsyncSession, member: BilledMember, topic: LiveTopic) -> None:
    publish_user_update(session, member.club.id, topic, [member.person.manager_user_id])
