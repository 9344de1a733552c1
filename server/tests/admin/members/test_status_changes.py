from datetime import UTC, date, datetime

import pytest

from pennant.dues.models import Due
from tests.api import get_error
from tests.bookings.factories import create_booking
from tests.family.requests import change_status, update_member


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.mark.parametrize(
    ("status", "action", "expected_status", "expected_subject"),
    [
        ("active", "suspend", "suspended", "Membership suspended at TC Example"),
        ("suspended", "reinstate", "active", "Membership active again at TC Example"),
        ("active", "end", "ended", "Membership ended at TC Example"),
        ("suspended", "end", "ended", "Membership ended at TC Example"),
    ],
)
async def test_action_changes_status_and_tells_member(
    client, factory, admin, outbox, live_updates, status, action, expected_status, expected_subject
):
    member = await factory.create_member(admin.club, status=status)
    await factory.update_row(member.membership, billed_until=date(2027, 12, 31))

    response = await change_status(client, admin, member, action)

    assert response.json()["status"] == expected_status
    [email] = await outbox.list_emails(member.user.email)
    assert email.subject == expected_subject
    assert "membership" in await live_updates.list_topics(member.user.id)


@pytest.mark.parametrize(
    ("status", "action"),
    [
        ("pending", "suspend"),
        ("pending", "reinstate"),
        ("pending", "end"),
        ("active", "reinstate"),
        ("suspended", "suspend"),
        ("ended", "suspend"),
        ("ended", "reinstate"),
        ("ended", "end"),
    ],
)
async def test_other_transitions_return_409(client, factory, admin, status, action):
    member = await factory.create_member(admin.club, status=status)

    response = await change_status(client, admin, member, action)

    assert get_error(response) == (409, "membership_status_conflict")


async def test_suspension_keeps_bookings(client, factory, admin):
    member = await factory.create_member(admin.club)
    booking = await create_booking(factory, member)

    await change_status(client, admin, member, "suspend")

    assert (await factory.reload_row(booking)).status == "confirmed"


async def test_period_spent_suspended_is_never_billed(client, factory, clock, admin):
    member = await factory.create_member(admin.club)
    await change_status(client, admin, member, "suspend")
    clock.move_to(datetime(2029, 3, 1, tzinfo=UTC))

    await change_status(client, admin, member, "reinstate")

    assert sorted(due.period_start.year for due in await factory.list_rows(Due)) == [2027, 2029]


async def test_board_manages_members_of_a_deactivated_club(client, factory):
    admin = await factory.create_admin(active=False)
    member = await factory.create_member(admin.club)

    assert (await change_status(client, admin, member, "end")).json()["status"] == "ended"


async def test_board_removes_all_sections(client, factory, admin):
    tennis = await factory.create_section(admin.club)
    member = await factory.create_member(admin.club, sections=[tennis])

    assert (await update_member(client, admin, member, section_ids=[])).json()["sections"] == []
