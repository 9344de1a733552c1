"""A notice, a plan change and family cover give the same dues in every order of the two jobs."""

import asyncio
from datetime import UTC, date, datetime

import pytest

from pennant.dues.jobs import generate_periodic_dues
from pennant.dues.models import Due
from pennant.family.jobs import apply_membership_changes
from tests.family.requests import (
    accept_invitation,
    approve_application,
    invite_dependant,
    request_termination,
    update_member,
)

START_OF_2028 = datetime(2028, 1, 1, tzinfo=UTC)
JOB_ORDERS = {
    "billing_first": [[generate_periodic_dues], [apply_membership_changes]],
    "changes_first": [[apply_membership_changes], [generate_periodic_dues]],
    "two_workers": [[generate_periodic_dues, apply_membership_changes] * 2],
}


@pytest.fixture(params=JOB_ORDERS)
def start_next_year(request, context, clock):
    async def run_jobs():
        await generate_periodic_dues(context)
        clock.move_to(START_OF_2028)
        for simultaneous_jobs in JOB_ORDERS[request.param]:
            await asyncio.gather(*(job(context) for job in simultaneous_jobs))

    return run_jobs


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def plans(factory, admin):
    values_by_name = {
        "Adult": {"is_default": True},
        "Junior": {"amount_cents": 6000},
        "Family": {"family": True},
        "Family plus": {"family": True},
    }
    return {
        name: await factory.create_plan(admin.club, name=name, **values)
        for name, values in values_by_name.items()
    }


async def list_billed_periods(factory, member):
    dues = await factory.list_rows(Due, Due.membership_id == member.membership.id)
    return sorted((due.period_start.isoformat(), due.title) for due in dues)


async def list_billed_amounts(factory, member):
    dues = await factory.list_rows(Due, Due.membership_id == member.membership.id)
    return sorted((str(due.period_start), str(due.period_end), due.amount_cents) for due in dues)


async def test_plan_change_bills_each_period_once_at_its_price(
    client, factory, admin, plans, start_next_year
):
    member = await factory.create_member(admin.club, plan=plans["Adult"])

    await update_member(client, admin, member, plan_id=str(plans["Junior"].id))
    await start_next_year()

    periods = await list_billed_periods(factory, member)
    assert periods == [("2027-01-01", "Adult"), ("2028-01-01", "Junior")]


async def test_managers_notice_stops_billing_of_the_whole_family(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Adult"])
    child = await factory.create_dependant(manager, plan=plans["Junior"])

    await request_termination(client, manager, manager)
    await start_next_year()

    assert await list_billed_periods(factory, manager) == [("2027-01-01", "Adult")]
    assert await list_billed_periods(factory, child) == [("2027-01-01", "Junior")]


async def test_notice_discards_scheduled_plan(client, factory, admin, plans, start_next_year):
    member = await factory.create_member(admin.club, plan=plans["Adult"])
    await update_member(client, admin, member, plan_id=str(plans["Junior"].id))

    await request_termination(client, member, member)
    await start_next_year()

    assert await list_billed_periods(factory, member) == [("2027-01-01", "Adult")]
    assert (await factory.reload_row(member.membership)).plan_id == plans["Adult"].id


@pytest.mark.parametrize(
    ("start_date", "expected_cents"), [("2027-10-20", 1196), ("2027-12-31", 50)]
)
async def test_dependant_pays_only_for_days_until_managers_notice(
    client, factory, admin, plans, start_next_year, start_date, expected_cents
):
    """73 of 366 days cost 11.96 EUR, and one day is raised to the minimum charge."""
    manager = await factory.create_member(admin.club, plan=plans["Adult"])
    child = await factory.create_dependant(manager, plan=plans["Junior"])
    await factory.update_row(child.membership, billing_start_date=date.fromisoformat(start_date))

    await request_termination(client, manager, manager)
    await start_next_year()

    assert await list_billed_amounts(factory, child) == [(start_date, "2027-12-31", expected_cents)]


async def test_dependant_pays_only_for_days_until_scheduled_family_plan(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Adult"])
    child = await factory.create_dependant(manager, plan=plans["Junior"])
    await factory.update_row(child.membership, billing_start_date=date(2027, 10, 20))

    await update_member(client, admin, manager, plan_id=str(plans["Family"].id))
    await start_next_year()

    assert await list_billed_amounts(factory, child) == [("2027-10-20", "2027-12-31", 1196)]
    assert (await factory.reload_row(child.membership)).plan_id == plans["Family"].id


async def test_managers_change_between_individual_plans_keeps_dependants_period(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Adult"])
    child = await factory.create_dependant(manager, plan=plans["Junior"])
    await factory.update_row(child.membership, billing_start_date=date(2027, 10, 20))

    await update_member(client, admin, manager, plan_id=str(plans["Junior"].id))
    await start_next_year()

    assert await list_billed_amounts(factory, child) == [("2027-10-20", "2028-10-19", 6000)]


async def test_dependant_who_loses_cover_pays_default_plan_from_next_period(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    child = await factory.create_dependant(manager)

    await update_member(client, admin, manager, plan_id=str(plans["Junior"].id))
    await start_next_year()

    assert await list_billed_periods(factory, child) == [("2028-01-01", "Adult")]


@pytest.mark.parametrize("manager_start", [date(2027, 1, 1), date(2028, 1, 1)])
async def test_dependant_approved_within_a_period_never_pays_for_covered_days(
    client, context, factory, admin, plans, start_next_year, manager_start
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    await factory.update_row(manager.membership, billing_start_date=manager_start)
    await generate_periodic_dues(context)
    child = await factory.create_dependant(manager, status="pending")
    await approve_application(client, admin, child)

    await update_member(client, admin, child, plan_id=str(plans["Junior"].id))
    await start_next_year()

    assert await list_billed_periods(factory, child) == [("2028-01-01", "Junior")]


async def test_cheapest_individual_plan_replaces_a_missing_default_plan(
    client, factory, admin, plans, start_next_year
):
    await factory.update_row(plans["Adult"], is_default=False)
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    child = await factory.create_dependant(manager)

    await update_member(client, admin, manager, plan_id=str(plans["Adult"].id))
    await start_next_year()

    assert await list_billed_periods(factory, child) == [("2028-01-01", "Junior")]


async def test_covered_dependant_changes_to_own_plan_from_next_period(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    child = await factory.create_dependant(manager)

    await update_member(client, admin, child, plan_id=str(plans["Junior"].id))
    await start_next_year()

    assert await list_billed_periods(factory, child) == [("2028-01-01", "Junior")]


async def test_managers_new_family_plan_covers_dependants_from_next_period(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Adult"])
    child = await factory.create_dependant(manager, plan=plans["Junior"])

    await update_member(client, admin, manager, plan_id=str(plans["Family"].id))
    await start_next_year()

    assert await list_billed_periods(factory, child) == [("2027-01-01", "Junior")]
    assert (await list_billed_periods(factory, manager))[1:] == [("2028-01-01", "Family")]


async def test_change_between_family_plans_keeps_cover_and_individual_plans(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    covered = await factory.create_dependant(manager)
    individual = await factory.create_dependant(manager, plan=plans["Junior"])

    await update_member(client, admin, manager, plan_id=str(plans["Family plus"].id))
    await start_next_year()

    assert (await factory.reload_row(covered.membership)).plan_id == plans["Family plus"].id
    assert (await factory.reload_row(individual.membership)).plan_id == plans["Junior"].id


async def test_dependant_keeps_own_plan_when_scheduled_cover_lapses(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    child = await factory.create_dependant(manager, plan=plans["Junior"])
    await factory.update_row(
        child.membership, billed_until=date(2028, 3, 31), next_plan_id=plans["Family"].id
    )

    await update_member(client, admin, manager, plan_id=str(plans["Adult"].id))
    await start_next_year()

    assert (await factory.reload_row(child.membership)).upcoming_plan_id == plans["Junior"].id


async def test_pending_dependant_loses_cover_with_the_family(
    client, factory, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    child = await factory.create_dependant(manager, status="pending")

    await update_member(client, admin, manager, plan_id=str(plans["Junior"].id))
    await start_next_year()

    assert (await factory.reload_row(child.membership)).plan_id == plans["Adult"].id


async def test_own_login_ends_family_cover_from_next_period(
    client, factory, mailer, admin, plans, start_next_year
):
    manager = await factory.create_member(admin.club, plan=plans["Family"])
    adult = await factory.create_dependant(manager, date_of_birth=date(2009, 1, 1))
    invitee = await factory.sign_in_user()
    code = await invite_dependant(client, mailer, manager, adult, invitee.user.email)

    await accept_invitation(client, invitee, admin.club, code)
    await start_next_year()

    assert await list_billed_periods(factory, adult) == [("2028-01-01", "Adult")]
