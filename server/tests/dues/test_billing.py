"""Today is 2027-05-14, and the factory's memberships are billed from 2027-01-01."""

import asyncio
from datetime import UTC, date, datetime

import pytest

from pennant.clubs.models import BillingInterval
from pennant.dues.jobs import generate_periodic_dues
from pennant.dues.models import Due


@pytest.fixture
async def club(factory):
    return await factory.create_club()


@pytest.fixture
async def plan(factory, club):
    return await factory.create_plan(
        club, name="Adult", amount_cents=6000, interval=BillingInterval.QUARTERLY
    )


@pytest.fixture
async def member(factory, club, plan):
    return await factory.create_member(club, plan=plan)


async def list_period_starts(factory, member):
    dues = await factory.list_rows(Due, Due.membership_id == member.membership.id)
    return sorted(str(due.period_start) for due in dues)


async def test_job_creates_due_for_each_started_period(context, factory, member):
    await generate_periodic_dues(context)

    assert await list_period_starts(factory, member) == ["2027-01-01", "2027-04-01"]


async def test_concurrent_jobs_bill_each_period_once(context, factory, member):
    await asyncio.gather(*(generate_periodic_dues(context) for _ in range(4)))

    assert await list_period_starts(factory, member) == ["2027-01-01", "2027-04-01"]


async def test_due_keeps_amount_and_name_when_plan_is_edited(context, factory, member, plan):
    await generate_periodic_dues(context)
    await factory.update_row(plan, name="Senior", amount_cents=9900)

    await generate_periodic_dues(context)

    dues = await factory.list_rows(Due)
    assert {(due.title, due.amount_cents) for due in dues} == {("Adult", 6000)}


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [(datetime(2027, 6, 30, 21, 59, tzinfo=UTC), 2), (datetime(2027, 6, 30, 22, tzinfo=UTC), 3)],
)
async def test_period_starts_at_club_midnight(context, factory, clock, member, now, expected_count):
    clock.move_to(now)

    await generate_periodic_dues(context)

    assert len(await factory.list_rows(Due)) == expected_count


async def test_no_due_before_billing_start_date(context, factory, member):
    await factory.update_row(member.membership, billing_start_date=date(2027, 5, 15))

    await generate_periodic_dues(context)

    assert await factory.list_rows(Due) == []


@pytest.mark.parametrize("status", ["pending", "suspended", "ended"])
async def test_no_due_for_membership_that_is_not_active(context, factory, member, status):
    await factory.update_row(member.membership, status=status)

    await generate_periodic_dues(context)

    assert await factory.list_rows(Due) == []


async def test_no_due_in_deactivated_club(context, factory, club, member):
    await factory.update_row(club, active=False)

    await generate_periodic_dues(context)

    assert await factory.list_rows(Due) == []


async def test_first_activation_bills_from_billing_start_date(context, factory, club, member):
    await factory.update_row(club, active=False)
    await generate_periodic_dues(context)
    await factory.update_row(club, active=True)

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, member) == ["2027-01-01", "2027-04-01"]


async def test_reactivated_club_bills_only_current_period(context, factory, club, member):
    await factory.update_row(member.membership, billed_until=date(2026, 12, 31))
    await factory.update_row(club, active=False)
    await generate_periodic_dues(context)
    await factory.update_row(club, active=True)

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, member) == ["2027-04-01"]


async def test_free_plan_renews_without_due(context, factory, member, plan):
    await factory.update_row(plan, amount_cents=0)
    await factory.update_row(member.membership, valid_until=date(2027, 3, 31))

    await generate_periodic_dues(context)

    assert await factory.list_rows(Due) == []
    assert (await factory.reload_row(member.membership)).valid_until == date(2027, 6, 30)


async def test_family_plan_is_billed_to_manager_only(context, factory, member, plan):
    await factory.update_row(plan, family=True)
    child = await factory.create_dependant(member)

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, member) == ["2027-01-01", "2027-04-01"]
    assert await list_period_starts(factory, child) == []


async def test_dependant_on_individual_plan_is_billed(context, factory, member):
    child = await factory.create_dependant(member)

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, child) == ["2027-01-01", "2027-04-01"]


async def test_dependant_is_billed_from_end_of_family_cover(context, factory, clock, member, plan):
    await factory.update_row(plan, family=True)
    child = await factory.create_dependant(member)
    await generate_periodic_dues(context)
    junior_plan = await factory.create_plan(member.club)
    await factory.update_row(child.membership, plan_id=junior_plan.id)
    clock.move_to(datetime(2027, 7, 1, 8, tzinfo=UTC))

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, child) == ["2027-07-01"]


async def test_family_period_does_not_postpone_plan_change_of_dependant(
    context, factory, member, plan
):
    await factory.update_row(plan, family=True)
    child = await factory.create_dependant(member)
    junior_plan = await factory.create_plan(member.club)
    await factory.update_row(
        child.membership, billed_until=date(2027, 3, 31), next_plan_id=junior_plan.id
    )

    await generate_periodic_dues(context)

    assert (await factory.reload_row(child.membership)).billed_until == date(2027, 3, 31)


async def test_no_due_at_old_price_while_plan_change_is_scheduled(context, factory, member):
    next_plan = await factory.create_plan(member.club)
    await factory.update_row(
        member.membership, billed_until=date(2027, 3, 31), next_plan_id=next_plan.id
    )

    await generate_periodic_dues(context)

    assert await factory.list_rows(Due) == []


async def test_dependant_is_not_billed_before_plan_change_of_manager(context, factory, member):
    child = await factory.create_dependant(member)
    family_plan = await factory.create_plan(member.club, family=True)
    await factory.update_row(
        member.membership, billed_until=date(2027, 3, 31), next_plan_id=family_plan.id
    )

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, child) == ["2027-01-01"]


async def test_notice_stops_billing_of_manager_and_dependants(context, factory, member):
    child = await factory.create_dependant(member)
    await factory.update_row(member.membership, ends_on=date(2027, 3, 31))

    await generate_periodic_dues(context)

    assert await list_period_starts(factory, member) == ["2027-01-01"]
    assert await list_period_starts(factory, child) == ["2027-01-01"]


async def test_new_due_publishes_live_update(context, member, live_updates):
    await generate_periodic_dues(context)

    assert await live_updates.list_topics(member.user.id) == {"dues"}
