from datetime import UTC, date, datetime

import pytest

from pennant.family.jobs import apply_membership_changes
from tests.api import get_error
from tests.family.requests import (
    get_membership,
    list_dependants,
    request_termination,
    withdraw_termination,
)

# Midnight in Europe/Berlin after the factory's billing period, which is the year 2027.
END_OF_PERIOD = datetime(2027, 12, 31, 23, 0, tzinfo=UTC)


async def test_notice_is_for_the_end_of_the_current_period(client, factory):
    member = await factory.create_member()

    await request_termination(client, member, member)

    membership = await get_membership(client, member)
    assert (membership["status"], membership["ends_on"]) == ("active", "2027-12-31")


async def test_membership_announces_the_end_date_before_notice(client, factory):
    member = await factory.create_member()
    await factory.update_row(member.membership, billed_until=date(2027, 6, 30))

    assert (await get_membership(client, member))["earliest_end_date"] == "2027-06-30"


async def test_notice_of_suspended_member_without_billed_period_is_for_today(client, factory):
    member = await factory.create_member(status="suspended")

    await request_termination(client, member, member)

    assert (await get_membership(client, member))["ends_on"] == "2027-05-14"


async def test_repeated_notice_emails_member_and_board_once(client, factory, outbox):
    admin = await factory.create_admin()
    member = await factory.create_member(admin.club)
    await factory.update_row(member.membership, billed_until=date(2027, 12, 31))

    await request_termination(client, member, member)
    await request_termination(client, member, member)

    [member_email] = await outbox.list_emails(member.user.email)
    [board_email] = await outbox.list_emails(admin.user.email)
    assert "ends on 31 December 2027" in member_email.body
    assert board_email.subject == "Notice given at TC Example"


@pytest.mark.parametrize("status", ["pending", "ended"])
async def test_notice_needs_an_approved_membership(client, factory, status):
    member = await factory.create_member(status=status)

    response = await request_termination(client, member, member)

    assert get_error(response) == (409, "membership_status_conflict")


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [(datetime(2027, 12, 31, 22, 59, tzinfo=UTC), "active"), (END_OF_PERIOD, "ended")],
)
async def test_job_ends_membership_at_midnight_in_club_time(
    client, context, factory, clock, now, expected_status
):
    member = await factory.create_member()
    await request_termination(client, member, member)

    clock.move_to(now)
    await apply_membership_changes(context)

    membership = await get_membership(client, member)
    assert (membership["status"], membership["ends_on"]) == (expected_status, "2027-12-31")


async def test_job_uses_the_date_of_a_club_behind_utc(client, context, factory, clock):
    member = await factory.create_member(time_zone="America/New_York")
    await request_termination(client, member, member)

    clock.move_to(datetime(2028, 1, 1, 4, 59, tzinfo=UTC))
    await apply_membership_changes(context)

    assert (await get_membership(client, member))["status"] == "active"


async def test_withdrawn_notice_does_not_end_membership(client, context, factory, clock):
    member = await factory.create_member()
    await request_termination(client, member, member)

    await withdraw_termination(client, member)
    clock.move_to(END_OF_PERIOD)
    await apply_membership_changes(context)

    membership = await get_membership(client, member)
    assert (membership["status"], membership["ends_on"]) == ("active", None)


async def test_notice_cannot_be_withdrawn_after_the_end(client, factory):
    response = await withdraw_termination(client, await factory.create_member(status="ended"))

    assert get_error(response) == (409, "membership_status_conflict")


async def test_notice_for_dependant_leaves_manager_active(client, context, factory, clock):
    manager = await factory.create_member()
    await request_termination(client, manager, await factory.create_dependant(manager))

    clock.move_to(END_OF_PERIOD)
    await apply_membership_changes(context)

    assert await list_dependants(client, manager) == []
    assert (await get_membership(client, manager))["status"] == "active"
