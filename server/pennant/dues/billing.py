"""Creates periodic dues. `Membership.billed_until` only advances, so no day is billed twice."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.dues.families import (
    APPROVED_STATUSES,
    BilledMember,
    Family,
    extend_validity,
    list_covered_memberships,
    lock_families,
    publish_family_update,
)
from pennant.dues.models import Due
from pennant.dues.periods import Period, get_next_period
from pennant.members.models import MembershipStatus
from pennant.notifications.schemas import LiveTopic


async def generate_dues(session: AsyncSession, membership_ids: Collection[UUID]) -> None:
    """Bill every period that has started, for these memberships and their families."""
    for family in await lock_families(session, membership_ids):
        for member in family:
            if member.membership.status in APPROVED_STATUSES and not member.has_family_cover:
                _bill_member(session, family, member)
                _advance_covered_memberships(family, member)
    await session.flush()


def _bill_member(session: AsyncSession, family: Family, member: BilledMember) -> None:
    is_billable = member.club.active and member.membership.status == MembershipStatus.ACTIVE
    while period := _find_started_period(family, member):
        if is_billable:
            _bill_period(session, family, member, period)
        elif period.end >= member.club.get_current_date():
            # A period that ends while billing is paused is skipped. This one can still be billed.
            return
        member.membership.billed_until = period.end


def _find_started_period(family: Family, member: BilledMember) -> Period | None:
    membership = member.membership
    # A scheduled plan change sets the price of the next period, so it must be applied first.
    if membership.billing_start_date is None or membership.next_plan_id:
        return None
    period = get_next_period(
        membership.billing_start_date, membership.billed_until, member.plan.interval
    )
    last_start_dates = [
        member.club.get_current_date(),
        membership.ends_on,
        *(relative.membership.ends_on for relative in family if relative.is_manager),
    ]
    return period if period.start <= min(filter(None, last_start_dates)) else None


def _bill_period(
    session: AsyncSession, family: Family, member: BilledMember, period: Period
) -> None:
    if member.plan.amount_cents == 0:
        extend_validity(session, family, member, period.end)
        return
    session.add(
        Due(
            membership_id=member.membership.id,
            title=member.plan.name,
            amount_cents=member.plan.amount_cents,
            due_date=period.start,
            period_start=period.start,
            period_end=period.end,
        )
    )
    publish_family_update(session, member, LiveTopic.DUES)


def _advance_covered_memberships(family: Family, member: BilledMember) -> None:
    """A dependant who later loses family cover is billed from the end of the covered period."""
    if billed_until := member.membership.billed_until:
        for membership in list_covered_memberships(family, member):
            if membership.next_plan_id is None and membership.ends_on is None:
                membership.billed_until = max(membership.billed_until or billed_until, billed_until)
