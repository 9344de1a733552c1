"""Nobody reads, edits, books or pays for another family's dependant, not even an admin."""

from datetime import date
from uuid import uuid4

import pytest

from pennant.payments.models import Payment
from tests.api import send_request
from tests.bookings.factories import create_booking, create_hold
from tests.dues.factories import create_due, create_one_off_due
from tests.family.factories import create_event_registration
from tests.family.requests import MIA
from tests.payments.clients import Payer

SLOT = {"resource_id": "{resource_id}", "start": "2027-05-15T09:00:00+02:00"}
NEW_BOOKING = {"person_id": "{person_id}", "expected_price_cents": 0, "request_id": str(uuid4())}
REQUESTS = [
    ("PUT", "/dependants/{person_id}", MIA),
    ("DELETE", "/dependants/{person_id}", None),
    ("GET", "/dependants/{person_id}/removal-preview", None),
    ("PUT", "/dependants/{person_id}/invitation", {"email": "mia@example.org"}),
    ("DELETE", "/dependants/{person_id}/invitation", None),
    (
        "PUT",
        "/memberships/{membership_id}/change-request",
        {"plan_id": "{plan_id}", "section_ids": []},
    ),
    ("DELETE", "/memberships/{membership_id}/change-request", None),
    ("PUT", "/memberships/{membership_id}/termination", None),
    ("DELETE", "/memberships/{membership_id}/termination", None),
    ("POST", "/bookings", SLOT | NEW_BOOKING),
    ("GET", "/bookings/{booking_id}", None),
    ("PATCH", "/bookings/{booking_id}", SLOT),
    ("POST", "/bookings/{booking_id}/cancel", None),
    ("POST", "/bookings/{hold_id}/payment", None),
    ("GET", "/dues/{due_id}", None),
    ("POST", "/dues/{due_id}/payment", None),
    ("GET", "/payments/{payment_id}", None),
    ("GET", "/payments/{payment_id}/receipt", None),
    ("POST", "/events/{event_id}/registrations", {"person_id": "{person_id}"}),
    ("DELETE", "/events/{event_id}/registrations/{person_id}", None),
]


@pytest.fixture
async def manager(factory):
    return await factory.create_member(max_active_bookings=3)


@pytest.fixture
async def other_member(factory, manager):
    return await factory.create_admin(manager.club)


@pytest.fixture
async def dependant_ids(client, factory, payment_provider, manager):
    dependant = await factory.create_dependant(
        manager, first_name="Wilhelmine", date_of_birth=date(2005, 1, 1)
    )
    booking = await create_booking(factory, manager, person=dependant.person)
    paid_due = await create_one_off_due(factory, dependant)
    await Payer(client, manager, payment_provider).complete_payment(paid_due)
    return {
        "person_id": dependant.person.id,
        "membership_id": dependant.membership.id,
        "plan_id": (await factory.create_plan(manager.club)).id,
        "resource_id": booking.resource_id,
        "booking_id": booking.id,
        "hold_id": (await create_hold(factory, manager, person=dependant.person)).id,
        "due_id": (await create_due(factory, dependant)).id,
        "payment_id": (await factory.list_rows(Payment))[0].id,
        "event_id": (await create_event_registration(factory, manager.club, dependant)).event_id,
    }


@pytest.mark.parametrize(("method", "path", "body"), REQUESTS)
async def test_request_that_works_for_the_manager_returns_404_for_others(
    client, manager, other_member, dependant_ids, method, path, body
):
    path = path.format_map(dependant_ids)
    body = body and {
        name: value.format_map(dependant_ids) if isinstance(value, str) else value
        for name, value in body.items()
    }

    assert (await send_request(client, other_member, method, path, body)).status_code == 404
    assert (await send_request(client, manager, method, path, body)).is_success


@pytest.mark.parametrize(
    "url",
    [
        "/clubs/{club_id}/dependants",
        "/clubs/{club_id}/bookings",
        "/clubs/{club_id}/dues",
        "/clubs/{club_id}/payments",
        "/clubs/{club_id}/events/{event_id}",
        "/me/export",
        "/me/deletion-preview",
    ],
)
async def test_only_the_managers_lists_name_the_dependant(
    client, manager, other_member, dependant_ids, url
):
    url = url.format(club_id=manager.club_id, **dependant_ids)

    own_response = await client.get(url, headers=manager.auth_headers)
    other_response = await client.get(url, headers=other_member.auth_headers)

    assert "Wilhelmine" in own_response.text
    assert "Wilhelmine" not in other_response.raise_for_status().text
