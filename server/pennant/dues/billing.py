"""Creates periodic dues. `Membership.billed_until` only advances, so no day is billed twice."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import FeePlan
from pennant.dues.coverage import APPROVED_STATUSES, Coverage, extend_validity, lock_coverage
from pennant.dues.models import Due
from pennant.dues.periods import Period, generate_periods
from pennant.members.family import Family
from pennant.members.models import Membership, MembershipStatus
from pennant.payments.schemas import MIN_CHARGE_CENTS


async def generate_dues(session: AsyncSession, family: Family) -> list[Due]:
    """Bill every period that has started. The caller passes the result to announce_dues."""
    dues = []
    for membership_id in family.membership_ids:
        coverage = await lock_coverage(session, membership_id)
        has_family_cover = coverage.plan.family and coverage.member.is_dependant
        if coverage.member.membership.status in APPROVED_STATUSES and not has_family_cover:
            last_date = await _get_last_billable_date(session, family, coverage.member.membership)
            dues += _bill_started_periods(session, coverage, last_date)
    session.add_all(dues)
    await session.flush()
    return dues


def build_periodic_due(membership: Membership, plan: FeePlan, period: Period) -> Due:
    return Due(
        membership_id=membership.id,
        title=plan.name,
        amount_cents=plan.amount_cents,
        due_date=period.start,
        period_start=period.start,
        period_end=period.end,
    )


async def _get_last_billable_date(
    session: AsyncSession, family: Family, membership: Membership
) -> date:
    """Return the last day on the current plan, or `date.max` if no change is scheduled.

    The manager's notice also ends a dependant's membership, and their change from an individual
    plan to a family plan gives it cover.
    """
    manager = family.manager.membership
    last_dates = [membership.ends_on, manager.ends_on]
    if membership.next_plan_id:
        last_dates.append(membership.last_billed_date)
    if manager.next_plan_id:
        plan = await session.get_one(FeePlan, manager.plan_id)
        next_plan = await session.get_one(FeePlan, manager.next_plan_id)
        if next_plan.family and not plan.family:
            last_dates.append(manager.last_billed_date)
    return min(filter(None, last_dates), default=date.max)


def _bill_started_periods(session: AsyncSession, coverage: Coverage, last_date: date) -> list[Due]:
    membership, plan = coverage.member.membership, coverage.plan
    last_start = min(last_date, coverage.club.get_current_date())
    is_paused = not coverage.club.active or membership.status != MembershipStatus.ACTIVE
    dues = []
    for full_period in generate_periods(membership, plan.interval, last_start):
        period = Period(full_period.start, min(full_period.end, last_date))
        if is_paused:
            if not _is_skipped_while_paused(coverage, period):
                break
        elif plan.amount_cents == 0:
            extend_validity(session, coverage, period.end)
        else:
            due = build_periodic_due(membership, plan, period)
            prorated_cents = plan.amount_cents * period.day_count // full_period.day_count
            due.amount_cents = max(prorated_cents, MIN_CHARGE_CENTS)
            dues.append(due)
        _advance_billed_until(coverage, period)
    return dues


def _is_skipped_while_paused(coverage: Coverage, period: Period) -> bool:
    # A club imports its members before its first activation, with their first unpaid day.
    awaits_activation = not coverage.club.active and coverage.member.membership.billed_until is None
    return period.end < coverage.club.get_current_date() and not awaits_activation


def _advance_billed_until(coverage: Coverage, period: Period) -> None:
    for membership in coverage.memberships:
        # Advancing would postpone a dependant's own plan change or notice.
        ends_earlier = membership.ends_on is not None and membership.ends_on < period.start
        if membership.next_plan_id is None and not ends_earlier:
            membership.billed_until = max(membership.billed_until or period.end, period.end)
