import asyncio

import pytest

from pennant.core.localization import Locale
from pennant.members.models import MembershipStatus, Person
from tests.api import get_error
from tests.family.requests import get_membership, send_application


async def test_get_membership_returns_404_before_an_application(client, factory):
    club = await factory.create_club()
    visitor = await factory.sign_in_user()

    response = await client.get(f"/clubs/{club.id}/membership", headers=visitor.auth_headers)

    assert get_error(response) == (404, "membership_not_found")


@pytest.mark.parametrize("status", list(MembershipStatus))
async def test_member_reads_own_membership_in_every_status(client, factory, status):
    member = await factory.create_member(status=status)

    membership = await get_membership(client, member)

    assert (membership["person_id"], membership["status"]) == (str(member.person.id), status)


async def test_application_creates_pending_membership_with_plan_and_sections(client, factory):
    club = await factory.create_club()
    plan = await factory.create_plan(club, name="Adult")
    tennis = await factory.create_section(club, "Tennis")

    response = await send_application(client, await factory.sign_in_user(), plan, [tennis])

    assert response.status_code == 201
    membership = response.json()
    assert (membership["status"], membership["number"]) == ("pending", None)
    assert membership["plan"]["name"] == "Adult"
    assert [section["name"] for section in membership["sections"]] == ["Tennis"]


async def test_application_emails_applicant_and_board_in_their_locales(client, factory, outbox):
    admin = await factory.create_admin(user=await factory.create_user(locale=Locale.DE))
    applicant = await factory.sign_in_user(await factory.create_user(first_name="Lea"))

    await send_application(client, applicant, await factory.create_plan(admin.club, name="Adult"))

    [applicant_email] = await outbox.list_emails(applicant.user.email)
    [board_email] = await outbox.list_emails(admin.user.email)
    assert applicant_email.subject == "Your application to TC Example"
    assert board_email.body == "Für Lea Keller liegt ein Aufnahmeantrag vor, Tarif Adult."


@pytest.mark.parametrize("status", ["pending", "active", "suspended"])
async def test_second_application_returns_409(client, factory, status):
    member = await factory.create_member(status=status)

    response = await send_application(client, member, await factory.create_plan(member.club))

    assert get_error(response) == (409, "membership_exists")


async def test_simultaneous_applications_create_one_membership(client, factory):
    plan = await factory.create_plan(await factory.create_club())
    applicant = await factory.sign_in_user()

    responses = await asyncio.gather(*(send_application(client, applicant, plan) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_ended_member_applies_again_as_the_same_person(client, factory):
    member = await factory.create_member(status="ended")

    response = await send_application(client, member, await factory.create_plan(member.club))

    assert response.json()["status"] == "pending"
    assert response.json()["person_id"] == str(member.person.id)


async def test_application_with_section_of_other_club_writes_nothing(client, factory):
    plan = await factory.create_plan(await factory.create_club())
    foreign_section = await factory.create_section(await factory.create_club())

    response = await send_application(client, await factory.sign_in_user(), plan, [foreign_section])

    assert get_error(response) == (404, "section_not_found")
    assert await factory.list_rows(Person) == []


async def test_application_to_deactivated_club_returns_403(client, factory):
    plan = await factory.create_plan(await factory.create_club(active=False))

    response = await send_application(client, await factory.sign_in_user(), plan)

    assert get_error(response) == (403, "club_inactive")
