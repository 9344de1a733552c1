"""Creates periodic dues. `Membership.billed_until` only advances, so no day is billed twice."""

from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import FeePlan
from pennant.dues.coverage import (
    APPROVED_STATUSES,
    Coverage,
    extend_validity,
    lock_coverage,
    publish_member_update,
)
from pennant.dues.models import Due
from pennant.dues.periods import Period, generate_periods
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.notifications.schemas import LiveTopic


async def generate_dues(session: AsyncSession, membership_ids: Collection[UUID]) -> None:
    """Bill every period that has started. With several ids, the caller has locked their family."""
    for membership_id in membership_ids:
        coverage = await lock_coverage(session, membership_id)
        has_family_cover = coverage.plan.family and coverage.member.is_dependant
        if coverage.member.membership.status in APPROVED_STATUSES and not has_family_cover:
            await _bill_started_periods(session, coverage)
    await session.flush()


def build_periodic_due(membership: Membership, plan: FeePlan, period: Period) -> Due:
    return Due(
        membership_id=membership.id,
        title=plan.name,
        amount_cents=plan.amount_cents,
        due_date=period.start,
        period_start=period.start,
        period_end=period.end,
    )


async def _bill_started_periods(session: AsyncSession, coverage: Coverage) -> None:
    membership = coverage.member.membership
    last_start = await _get_last_start_date(session, coverage)
    for period in generate_periods(membership, coverage.plan.interval, last_start):
        if coverage.club.active and membership.status == MembershipStatus.ACTIVE:
            _bill_period(session, coverage, period)
        elif period.end >= coverage.club.get_current_date():
            # A period that ends while billing is paused is skipped. This one can still be billed.
            return
        _advance_billed_until(coverage, period)


async def _get_last_start_date(session: AsyncSession, coverage: Coverage) -> date:
    """Return today, or the last day before a notice or plan change takes effect.

    A plan change sets the price of the next period, so it must be applied first. Those of the
    manager count too, because they can end a dependant's membership or give it family cover.
    """
    managers = await session.scalars(
        select(Membership)
        .join(Person)
        .where(
            Person.user_id == coverage.member.person.manager_user_id,
            Person.club_id == coverage.club.id,
        )
    )
    last_dates = [coverage.club.get_current_date()]
    for membership in (coverage.member.membership, *managers):
        if membership.ends_on:
            last_dates.append(membership.ends_on)
        if membership.next_plan_id and membership.first_unbilled_date:
            last_dates.append(membership.first_unbilled_date - timedelta(days=1))
    return min(last_dates)


def _bill_period(session: AsyncSession, coverage: Coverage, period: Period) -> None:
    if coverage.plan.amount_cents == 0:
        extend_validity(session, coverage, period.end)
        return
    session.add(build_periodic_due(coverage.member.membership, coverage.plan, period))
    publish_member_update(session, coverage.member, LiveTopic.DUES)


def _advance_billed_until(coverage: Coverage, period: Period) -> None:
    for membership in coverage.memberships:
        # Advancing would postpone a dependant's own plan change or notice.
        ends_earlier = membership.ends_on is not None and membership.ends_on < period.start
        if membership.next_plan_id is None and not ends_earlier:
            membership.billed_until = max(membership.billed_until or period.end, period.end)
