"""Family cover: a dependant has a family plan only while it is their manager's plan."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import FeePlan
from pennant.clubs.service import get_plan
from pennant.core.errors import ConflictError
from pennant.dues.announcements import announce_dues
from pennant.dues.billing import generate_dues
from pennant.members.family import Family, Member
from pennant.members.models import MembershipStatus


async def get_default_plan(session: AsyncSession, club_id: UUID) -> FeePlan:
    """Return the default plan, or the cheapest individual plan of a club that has chosen none."""
    plans = await session.scalars(
        select(FeePlan)
        .where(FeePlan.club_id == club_id)
        .order_by(FeePlan.family, FeePlan.is_default.desc(), FeePlan.amount_cents, FeePlan.name)
        .limit(1)
    )
    return plans.one()


async def get_new_dependant_plan(session: AsyncSession, family: Family) -> FeePlan:
    manager_plan = await session.get_one(FeePlan, family.manager.membership.plan_id)
    return manager_plan if manager_plan.family else await get_default_plan(session, family.club.id)


async def get_assignable_plan(
    session: AsyncSession, family: Family, member: Member, plan_id: UUID
) -> FeePlan:
    plan = await get_plan(session, family.club.id, plan_id)
    if member.is_dependant and plan.family and plan.id != family.manager.membership.plan_id:
        raise ConflictError(
            "family_plan_mismatch", f"plan_id={plan_id} is a family plan that the manager is not on"
        )
    return plan


def schedule_plan(member: Member, plan: FeePlan) -> None:
    """Make `plan` the plan of the next billing period. A pending member has no current period."""
    membership = member.membership
    if membership.status == MembershipStatus.PENDING:
        membership.plan_id = plan.id
    membership.next_plan_id = None if plan.id == membership.plan_id else plan.id


async def end_family_cover(session: AsyncSession, member: Member) -> None:
    """Schedule the default plan unless an individual plan applies to the next period."""
    upcoming_plan = await session.get_one(FeePlan, member.membership.upcoming_plan_id)
    if not upcoming_plan.family:
        return
    # A member whose cover was only scheduled keeps their individual plan.
    plan = await session.get_one(FeePlan, member.membership.plan_id)
    schedule_plan(member, await get_default_plan(session, plan.club_id) if plan.family else plan)


def inherit_validity(family: Family, member: Member, plan: FeePlan) -> None:
    """Extend a newly covered dependant's card to the period that the manager has settled."""
    if member.is_dependant and plan.family:
        member.membership.extend_validity(family.manager.membership.valid_until)


async def apply_scheduled_plans(session: AsyncSession, family: Family) -> None:
    """Switch every member whose billed period is over to their next plan."""
    today = family.club.get_current_date()
    # The manager comes first, because their change schedules the dependants' changes.
    for member in family.members:
        membership = member.membership
        if not membership.is_plan_change_due(today) or membership.is_termination_due(today):
            continue
        previous_plan = await session.get_one(FeePlan, membership.plan_id)
        plan = await session.get_one(FeePlan, membership.next_plan_id)
        membership.plan_id = plan.id
        membership.next_plan_id = None
        inherit_validity(family, member, plan)
        if not member.is_dependant:
            await update_family_cover(session, family, previous_plan, plan)


async def update_family_cover(
    session: AsyncSession, family: Family, previous_plan: FeePlan, plan: FeePlan
) -> None:
    for dependant in family.current_dependants:
        if not plan.family:
            await end_family_cover(session, dependant)
        elif not previous_plan.family or dependant.membership.upcoming_plan_id == previous_plan.id:
            # Between two family plans, a dependant on an individual plan keeps it.
            schedule_plan(dependant, plan)


async def extend_family_cover(session: AsyncSession, family: Family) -> None:
    """Count the manager's billed days for a dependant whose cover began within a period."""
    manager_membership = family.manager.membership
    plan = await session.get_one(FeePlan, manager_membership.plan_id)
    covered_until = manager_membership.last_billed_date
    if not plan.family or covered_until is None:
        return
    for dependant in family.current_dependants:
        membership = dependant.membership
        is_covered = membership.plan_id == plan.id and membership.status != MembershipStatus.PENDING
        # Extending the cover would postpone a scheduled plan change.
        if is_covered and membership.next_plan_id is None:
            membership.billed_until = max(membership.billed_until or covered_until, covered_until)


async def update_billing(session: AsyncSession, family: Family) -> None:
    """Do at once for this family what the jobs would do today.

    Call it before a change that stops or reprices billing: a period that has begun is owed at the
    old price, whether or not a job has reached it yet.
    """
    # The first call bills the dependants' periods that began before their manager's change.
    dues = await generate_dues(session, family)
    await apply_scheduled_plans(session, family)
    dues += await generate_dues(session, family)
    await extend_family_cover(session, family)
    await announce_dues(session, family, dues)
