import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from tests.api import get_error, send_request
from tests.bookings.factories import create_booking
from tests.family.requests import (
    accept_invitation,
    invite_dependant,
    list_dependants,
    send_invitation,
)

EMAIL = "mia@example.org"
INVALID_INVITATION = (400, "invalid_invitation")


@pytest.fixture
async def manager(factory):
    return await factory.create_member()


@pytest.fixture
async def adult(factory, manager):
    return await factory.create_dependant(manager, date_of_birth=date(2008, 2, 29))


@pytest.fixture
async def invitee(factory):
    return await factory.sign_in_user(await factory.create_user(email=EMAIL, first_name="Mia"))


@pytest.fixture
async def code(client, mailer, manager, adult):
    return await invite_dependant(client, mailer, manager, adult, EMAIL)


@pytest.mark.parametrize(
    ("now", "can_be_invited"),
    [
        (datetime(2026, 2, 28, 22, 59, tzinfo=UTC), False),
        (datetime(2026, 2, 28, 23, 0, tzinfo=UTC), True),
    ],
)
async def test_person_born_on_29_february_is_18_on_1_march_in_club_time(
    client, clock, manager, adult, now, can_be_invited
):
    clock.move_to(now)

    [dependant] = await list_dependants(client, manager)

    assert dependant["can_be_invited"] is can_be_invited


async def test_minor_cannot_be_invited(client, factory, manager):
    minor = await factory.create_dependant(manager, date_of_birth=date(2009, 5, 15))

    response = await send_invitation(client, manager, minor, EMAIL)

    assert get_error(response) == (409, "dependant_not_adult")


async def test_manager_cannot_invite_own_address(client, manager, adult):
    response = await send_invitation(client, manager, adult, manager.user.email.upper())

    assert get_error(response) == (409, "invitation_to_own_email")


async def test_dependant_shows_open_invitation(client, manager, code):
    [dependant] = await list_dependants(client, manager)

    assert dependant["invitation"] == {"email": EMAIL, "expires_at": "2027-05-21T10:00:00+02:00"}


async def test_acceptance_keeps_person_number_and_status(client, manager, adult, invitee, code):
    membership = (await accept_invitation(client, invitee, manager.club, code)).json()

    assert membership["person_id"] == str(adult.person.id)
    assert (membership["number"], membership["status"]) == (adult.membership.number, "active")


async def test_acceptance_moves_bookings_from_manager_to_invitee(
    client, factory, manager, adult, invitee, code
):
    booking = await create_booking(factory, manager, person=adult.person)
    url = f"/clubs/{manager.club_id}/bookings/{booking.id}"

    await accept_invitation(client, invitee, manager.club, code)

    assert (await client.get(url, headers=invitee.auth_headers)).status_code == 200
    assert (await client.get(url, headers=manager.auth_headers)).status_code == 404


async def test_acceptance_removes_dependant_and_tells_manager(
    client, manager, invitee, code, outbox
):
    await accept_invitation(client, invitee, manager.club, code)

    assert await list_dependants(client, manager) == []
    bodies = {email.subject: email.body for email in await outbox.list_emails(manager.user.email)}
    assert bodies["Invitation accepted at TC Example"].startswith("Mia Keller now has their own")


async def test_acceptance_verifies_the_address(client, factory, manager, invitee, code):
    await factory.update_row(invitee.user, email_verified_at=None)

    await accept_invitation(client, invitee, manager.club, code)

    assert (await factory.reload_row(invitee.user)).is_email_verified


async def test_acceptance_replaces_the_invitees_own_application(
    client, factory, manager, adult, invitee, code
):
    applicant = await factory.create_member(manager.club, user=invitee.user, status="pending")

    response = await accept_invitation(client, invitee, manager.club, code)

    assert response.json()["person_id"] == str(adult.person.id)
    assert (await factory.reload_row(applicant.membership)).status == "ended"


async def test_existing_member_cannot_accept(client, factory, manager, invitee, code):
    await factory.create_member(manager.club, user=invitee.user)

    response = await accept_invitation(client, invitee, manager.club, code)

    assert get_error(response) == (409, "membership_exists")
    assert len(await list_dependants(client, manager)) == 1


async def test_code_is_single_use(client, manager, invitee, code):
    responses = await asyncio.gather(
        *(accept_invitation(client, invitee, manager.club, code) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_is_bound_to_the_invited_address(client, factory, manager, code):
    response = await accept_invitation(client, await factory.sign_in_user(), manager.club, code)

    assert get_error(response) == INVALID_INVITATION


async def test_code_expires_after_seven_days(client, clock, manager, invitee, code):
    clock.shift(timedelta(days=7))

    response = await accept_invitation(client, invitee, manager.club, code)

    assert get_error(response) == INVALID_INVITATION


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_is_void_after_five_wrong_attempts(
    client, manager, invitee, code, attempt_count, expected_status
):
    wrong_code = f"{(int(code) + 1) % 1_000_000:06d}"
    await asyncio.gather(
        *(
            accept_invitation(client, invitee, manager.club, wrong_code)
            for _ in range(attempt_count)
        )
    )

    response = await accept_invitation(client, invitee, manager.club, code)

    assert response.status_code == expected_status


@pytest.mark.parametrize("path", ["/dependants/{}/invitation", "/dependants/{}"])
async def test_revocation_and_removal_void_the_code(client, manager, adult, invitee, code, path):
    await send_request(client, manager, "DELETE", path.format(adult.person.id))

    response = await accept_invitation(client, invitee, manager.club, code)

    assert get_error(response) == INVALID_INVITATION


async def test_new_invitation_voids_the_earlier_code(client, manager, adult, invitee, code):
    await send_invitation(client, manager, adult, "other@example.org")

    response = await accept_invitation(client, invitee, manager.club, code)

    assert get_error(response) == INVALID_INVITATION


async def test_mail_failure_keeps_the_earlier_invitation(client, mailer, manager, adult, code):
    mailer.is_available = False

    response = await send_invitation(client, manager, adult, "other@example.org")

    assert get_error(response) == (503, "mail_unavailable")
    assert (await list_dependants(client, manager))[0]["invitation"]["email"] == EMAIL


async def test_eleventh_invitation_of_a_day_returns_429(client, manager, adult):
    responses = [await send_invitation(client, manager, adult, EMAIL) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]
