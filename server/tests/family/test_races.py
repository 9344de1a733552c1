"""A write that races with the end of a membership is either refused or undone by it."""

import asyncio
from uuid import uuid4

import pytest

from pennant.bookings.models import Booking
from pennant.events.models import EventRegistration
from pennant.payments.models import Payment
from tests.api import send_request
from tests.bookings.factories import build_time, create_resource
from tests.dues.factories import create_one_off_due
from tests.events.factories import create_event
from tests.family.requests import change_status

WRITE_COUNT = 4


@pytest.fixture
async def admin(factory):
    return await factory.create_admin(max_active_bookings=WRITE_COUNT)


@pytest.fixture
async def manager(factory, admin):
    return await factory.create_member(admin.club)


@pytest.fixture
async def child(factory, manager):
    return await factory.create_dependant(manager)


@pytest.fixture(params=["board", "removal", "deletion"])
def end_membership(request, client, admin, manager, child):
    return {
        "board": lambda: change_status(client, admin, manager, "end"),
        "removal": lambda: send_request(
            client, manager, "DELETE", f"/dependants/{child.person.id}"
        ),
        "deletion": lambda: client.delete("/me", headers=manager.auth_headers),
    }[request.param]


async def test_no_booking_outlives_the_membership(client, factory, manager, child, end_membership):
    resource = await create_resource(factory, manager.club)
    bodies = [
        {
            "resource_id": str(resource.id),
            "person_id": str(child.person.id),
            "start": build_time(9 + index).isoformat(),
            "expected_price_cents": 0,
            "request_id": str(uuid4()),
        }
        for index in range(WRITE_COUNT)
    ]

    responses = await asyncio.gather(
        *(send_request(client, manager, "POST", "/bookings", body) for body in bodies),
        end_membership(),
    )

    assert {response.status_code for response in responses[:-1]} <= {201, 401, 403, 404}
    assert await factory.list_rows(Booking, Booking.status != "cancelled") == []


async def test_no_registration_outlives_the_membership(
    client, factory, manager, child, end_membership
):
    events = [await create_event(factory, manager.club) for _ in range(WRITE_COUNT)]
    paths = [f"/events/{event.id}/registrations" for event in events]
    body = {"person_id": str(child.person.id)}

    responses = await asyncio.gather(
        *(send_request(client, manager, "POST", path, body) for path in paths), end_membership()
    )

    assert {response.status_code for response in responses[:-1]} <= {201, 401, 403, 404}
    assert await factory.list_rows(EventRegistration) == []


async def test_payment_started_during_deletion_keeps_no_name(client, factory, manager, child):
    dues = [await create_one_off_due(factory, child) for _ in range(WRITE_COUNT)]

    responses = await asyncio.gather(
        *(send_request(client, manager, "POST", f"/dues/{due.id}/payment") for due in dues),
        client.delete("/me", headers=manager.auth_headers),
    )

    assert not any(response.is_server_error for response in responses)
    payments = await factory.list_rows(Payment)
    assert not any(payment.payer_name or payment.person_name for payment in payments)
