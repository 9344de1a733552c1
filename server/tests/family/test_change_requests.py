from datetime import date

import pytest

from tests.api import get_error, send_request
from tests.family.requests import (
    change_status,
    get_membership,
    list_dependants,
    request_change,
    update_member,
)


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def adult_plan(factory, admin):
    return await factory.create_plan(admin.club, name="Adult")


@pytest.fixture
async def student_plan(factory, admin):
    return await factory.create_plan(admin.club, name="Student")


@pytest.fixture
async def member(factory, admin, adult_plan):
    return await factory.create_member(admin.club, plan=adult_plan)


async def list_request_ids(client, admin):
    response = await send_request(client, admin, "GET", "/admin/change-requests")
    return [item["change_request"]["id"] for item in response.json()["items"]]


async def decide_request(client, admin, decision, request_id=None):
    request_id = request_id or (await list_request_ids(client, admin))[0]
    path = f"/admin/change-requests/{request_id}/{decision}"
    return await send_request(client, admin, "POST", path)


async def test_request_changes_nothing_before_the_decision(client, member, student_plan):
    await request_change(client, member, member, student_plan)

    membership = await get_membership(client, member)
    assert membership["change_request"]["plan"]["name"] == "Student"
    assert (membership["plan"]["name"], membership["scheduled_change"]) == ("Adult", None)


async def test_request_emails_the_board(client, factory, admin, member, student_plan, outbox):
    padel = await factory.create_section(admin.club, "Padel")

    await request_change(client, member, member, student_plan, [padel])

    [email] = await outbox.list_emails(admin.user.email)
    assert email.body.endswith("Plan: Student\nSections: Padel")


async def test_approval_changes_sections_at_once(client, factory, admin, member, adult_plan):
    padel = await factory.create_section(admin.club, "Padel")
    await request_change(client, member, member, adult_plan, [padel])

    await decide_request(client, admin, "approve")

    membership = await get_membership(client, member)
    assert [section["name"] for section in membership["sections"]] == ["Padel"]
    assert (membership["change_request"], membership["scheduled_change"]) == (None, None)


async def test_request_for_sections_keeps_plan_that_changed_meanwhile(
    client, factory, admin, member, adult_plan, student_plan
):
    padel = await factory.create_section(admin.club, "Padel")
    await request_change(client, member, member, adult_plan, [padel])
    await update_member(client, admin, member, plan_id=str(student_plan.id))

    response = await decide_request(client, admin, "approve")

    assert response.json()["scheduled_change"]["plan"]["name"] == "Student"


async def test_request_for_sections_shows_the_unchanged_plan(client, factory, member, adult_plan):
    padel = await factory.create_section(member.club, "Padel")

    await request_change(client, member, member, adult_plan, [padel])

    assert (await get_membership(client, member))["change_request"]["plan"]["name"] == "Adult"


async def test_approval_schedules_plan_after_the_billed_period(client, admin, member, student_plan):
    await request_change(client, member, member, student_plan)

    await decide_request(client, admin, "approve")

    membership = await get_membership(client, member)
    assert membership["plan"]["name"] == "Adult"
    assert membership["scheduled_change"]["plan"]["name"] == "Student"
    assert membership["scheduled_change"]["starts_on"] == "2028-01-01"


async def test_plan_of_imported_member_changes_at_billing_start_date(
    client, factory, admin, member, student_plan
):
    await factory.update_row(member.membership, billing_start_date=date(2027, 10, 1))
    await request_change(client, member, member, student_plan)

    response = await decide_request(client, admin, "approve")

    assert response.json()["scheduled_change"]["starts_on"] == "2027-10-01"


async def test_approved_return_to_current_plan_cancels_scheduled_change(
    client, factory, admin, member, adult_plan, student_plan
):
    await factory.update_row(
        member.membership, billed_until=date(2027, 12, 31), next_plan_id=student_plan.id
    )
    await request_change(client, member, member, adult_plan)

    response = await decide_request(client, admin, "approve")

    assert response.json()["scheduled_change"] is None


async def test_rejection_keeps_plan_and_tells_member(client, admin, member, student_plan, outbox):
    await request_change(client, member, member, student_plan)

    membership = (await decide_request(client, admin, "reject")).json()

    assert (membership["change_request"], membership["scheduled_change"]) == (None, None)
    [email] = await outbox.list_emails(member.user.email)
    assert email.subject == "Your change request at TC Example was declined"


async def test_replaced_request_cannot_be_approved(client, factory, admin, member, student_plan):
    await request_change(client, member, member, student_plan)
    [replaced_id] = await list_request_ids(client, admin)
    await request_change(client, member, member, await factory.create_plan(admin.club))

    response = await decide_request(client, admin, "approve", replaced_id)

    assert get_error(response) == (404, "change_request_not_found")


async def test_board_of_other_club_cannot_decide(client, factory, admin, member, student_plan):
    await request_change(client, member, member, student_plan)
    [request_id] = await list_request_ids(client, admin)

    response = await decide_request(client, await factory.create_admin(), "approve", request_id)

    assert get_error(response) == (404, "change_request_not_found")


async def test_member_withdraws_request(client, admin, member, student_plan):
    await request_change(client, member, member, student_plan)
    path = f"/memberships/{member.membership.id}/change-request"

    await send_request(client, member, "DELETE", path)

    assert await list_request_ids(client, admin) == []


async def test_end_of_membership_deletes_request(client, admin, member, student_plan):
    await request_change(client, member, member, student_plan)

    await change_status(client, admin, member, "end")

    assert await list_request_ids(client, admin) == []


async def test_request_for_current_values_returns_409(client, member, adult_plan):
    response = await request_change(client, member, member, adult_plan)

    assert get_error(response) == (409, "nothing_to_change")


async def test_manager_requests_change_for_dependant(client, factory, member, student_plan):
    await request_change(client, member, await factory.create_dependant(member), student_plan)

    [dependant] = await list_dependants(client, member)
    assert dependant["membership"]["change_request"]["plan"]["name"] == "Student"
