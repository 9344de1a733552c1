import asyncio
from datetime import date

import pytest

from pennant.dues.models import Due
from tests.api import get_error, send_request
from tests.family.requests import (
    approve_application,
    change_status,
    reject_application,
    send_application,
)


@pytest.fixture
async def admin(factory):
    return await factory.create_admin(user=await factory.create_user(first_name="Petra"))


async def create_applicant(factory, club, **user_values):
    user = await factory.create_user(**user_values)
    return await factory.create_member(club, user=user, status="pending")


async def test_list_has_pending_members_and_dependants_of_the_club(client, factory, admin):
    await create_applicant(factory, admin.club, first_name="Lea")
    await factory.create_dependant(admin, first_name="Mia", status="pending")
    await create_applicant(factory, await factory.create_club(), first_name="Tom")

    response = await send_request(client, admin, "GET", "/admin/applications")

    assert {item["first_name"] for item in response.json()["items"]} == {"Lea", "Mia"}


async def test_approval_defaults_to_next_number_and_today(client, factory, admin):
    await factory.update_row(admin.membership, number="0099")
    applicant = await create_applicant(factory, admin.club)

    member = (await approve_application(client, admin, applicant)).json()

    assert (member["status"], member["number"]) == ("active", "0100")
    assert (member["billing_start_date"], member["valid_until"]) == ("2027-05-14", "2027-05-14")


async def test_approval_ignores_numbers_that_are_not_numeric(client, factory, admin):
    await factory.update_row(admin.membership, number="B-7")
    applicant = await create_applicant(factory, admin.club)

    assert (await approve_application(client, admin, applicant)).json()["number"] == "00001"


async def test_approval_sets_the_boards_values(client, factory, admin):
    plan = await factory.create_plan(admin.club, name="Student")
    padel = await factory.create_section(admin.club, "Padel")
    values = {"number": "A-17", "valid_until": "2027-12-31", "billing_start_date": "2028-01-01"}
    applicant = await create_applicant(factory, admin.club)

    response = await approve_application(
        client, admin, applicant, plan_id=str(plan.id), section_ids=[str(padel.id)], **values
    )

    member = response.json()
    assert member.items() >= values.items()
    assert (member["plan"]["name"], member["sections"][0]["name"]) == ("Student", "Padel")


async def test_approval_bills_the_first_period(client, factory, admin):
    await approve_application(client, admin, await create_applicant(factory, admin.club))

    [due] = await factory.list_rows(Due)
    assert (due.period_start, due.period_end) == (date(2027, 5, 14), date(2028, 5, 13))


async def test_returning_member_is_not_billed_again_for_billed_days(client, factory, admin):
    plan = await factory.create_plan(admin.club)
    member = await factory.create_member(admin.club, plan=plan)
    await change_status(client, admin, member, "end")
    await send_application(client, member, plan)

    response = await approve_application(client, admin, member)

    assert response.json()["status"] == "active"
    assert [due.period_start for due in await factory.list_rows(Due)] == [date(2027, 1, 1)]


async def test_approval_refuses_billing_start_more_than_a_year_ago(client, factory, admin):
    applicant = await create_applicant(factory, admin.club)

    response = await approve_application(client, admin, applicant, billing_start_date="2017-05-14")

    assert get_error(response) == (422, "billing_start_too_early")


async def test_approval_tells_the_applicant(client, factory, admin, outbox, live_updates):
    applicant = await create_applicant(factory, admin.club)

    await approve_application(client, admin, applicant, number="00412")

    bodies = {email.subject: email.body for email in await outbox.list_emails(applicant.user.email)}
    assert set(bodies) == {"Welcome to TC Example", "Membership fee at TC Example: €120.00"}
    assert "Membership number: 00412" in bodies["Welcome to TC Example"]
    assert "membership" in await live_updates.list_topics(applicant.user.id)


async def test_approval_needs_verified_email(client, factory, admin):
    applicant = await create_applicant(factory, admin.club, email_verified_at=None)

    response = await approve_application(client, admin, applicant)

    assert get_error(response) == (409, "email_not_verified")


async def test_approval_refuses_a_number_in_use(client, factory, admin):
    applicant = await create_applicant(factory, admin.club)

    response = await approve_application(client, admin, applicant, number=admin.membership.number)

    assert get_error(response) == (409, "number_taken")


async def test_simultaneous_approvals_get_distinct_numbers(client, factory, admin):
    await factory.update_row(admin.membership, number="7")
    applicants = [await create_applicant(factory, admin.club, first_name=name) for name in "ABC"]

    responses = await asyncio.gather(
        *(approve_application(client, admin, applicant) for applicant in applicants)
    )

    assert {response.json()["number"] for response in responses} == {"8", "9", "10"}


@pytest.mark.parametrize("last_name", ["Müller", "MÜLLER", "Mueller"])
async def test_approval_refuses_duplicate_name_and_date_of_birth(client, factory, admin, last_name):
    imported_user = await factory.create_user(email=None, last_name="Müller")
    await factory.create_member(admin.club, user=imported_user)
    applicant = await create_applicant(factory, admin.club, last_name=last_name)

    response = await approve_application(client, admin, applicant)

    assert get_error(response) == (409, "duplicate_member")


async def test_board_can_confirm_a_duplicate(client, factory, admin):
    await factory.create_member(admin.club, user=await factory.create_user(last_name="Müller"))
    applicant = await create_applicant(factory, admin.club, last_name="Müller")

    response = await approve_application(client, admin, applicant, confirm_duplicate=True)

    assert response.json()["status"] == "active"


async def test_covered_dependant_gets_the_managers_validity_and_no_due(client, factory, admin):
    plan = await factory.create_plan(admin.club, family=True)
    manager = await factory.create_member(admin.club, plan=plan)
    child = await factory.create_dependant(manager, status="pending")

    response = await approve_application(client, admin, child)

    assert response.json()["valid_until"] == "2027-12-31"
    assert await factory.list_rows(Due, Due.membership_id == child.membership.id) == []


async def test_dependant_cannot_get_a_family_plan_that_the_manager_lacks(client, factory, admin):
    plan = await factory.create_plan(admin.club, family=True)
    child = await factory.create_dependant(admin, status="pending")

    response = await approve_application(client, admin, child, plan_id=str(plan.id))

    assert get_error(response) == (409, "family_plan_mismatch")


async def test_rejection_ends_the_membership_and_tells_the_applicant(
    client, factory, admin, outbox
):
    applicant = await create_applicant(factory, admin.club)

    response = await reject_application(client, admin, applicant)

    assert response.json()["status"] == "ended"
    [email] = await outbox.list_emails(applicant.user.email)
    assert email.subject == "Your application to TC Example was declined"


@pytest.mark.parametrize("send_decision", [approve_application, reject_application])
async def test_decision_needs_a_pending_membership(client, factory, admin, send_decision):
    response = await send_decision(client, admin, await factory.create_member(admin.club))

    assert get_error(response) == (409, "membership_status_conflict")


@pytest.mark.parametrize("send_decision", [approve_application, reject_application])
async def test_decision_on_application_to_other_club_returns_404(
    client, factory, admin, send_decision
):
    response = await send_decision(client, admin, await factory.create_member(status="pending"))

    assert get_error(response) == (404, "membership_not_found")
