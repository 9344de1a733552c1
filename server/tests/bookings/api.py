"""Requests to the booking routes, as a given member."""

from uuid import uuid4

from tests.api import get_json, send_request
from tests.bookings.factories import DEFAULT_START


async def post_booking(client, member, resource, start=DEFAULT_START, *, person=None, **fields):
    body = {
        "resource_id": str(resource.id),
        "person_id": str((person or member.person).id),
        "start": start.isoformat(),
        "expected_price_cents": resource.price_cents,
        "request_id": str(uuid4()),
    }
    return await send_request(client, member, "POST", "/bookings", json=body | fields)


async def cancel_booking(client, member, booking_id):
    return await send_request(client, member, "POST", f"/bookings/{booking_id}/cancel")


async def reschedule_booking(client, member, booking_id, resource, start):
    body = {"resource_id": str(resource.id), "start": start.isoformat()}
    return await send_request(client, member, "PATCH", f"/bookings/{booking_id}", json=body)


async def post_payment(client, member, booking_id):
    return await send_request(client, member, "POST", f"/bookings/{booking_id}/payment")


async def start_payment(client, member, booking_id):
    """Return the id of the booking's payment intent."""
    response = await post_payment(client, member, booking_id)
    return response.raise_for_status().json()["payment_intent_id"]


async def pay_booking(client, payment_provider, member, booking_id):
    """Pay a hold and return the provider's intent."""
    intent_id = await start_payment(client, member, booking_id)
    payment_provider.succeed_intent(intent_id)
    await payment_provider.deliver_events(client)
    return payment_provider.intents[intent_id]


async def post_alert(client, member, resource, start=DEFAULT_START, scope="resource"):
    body = {"resource_id": str(resource.id), "start": start.isoformat(), "scope": scope}
    return await send_request(client, member, "POST", "/slot-alerts", json=body)


async def post_block(client, admin, resource, start, end, **fields):
    body = {
        "resource_id": str(resource.id),
        "start": start.isoformat(),
        "end": end.isoformat(),
        "reason": "Tournament",
    }
    return await send_request(client, admin, "POST", "/admin/resource-blocks", json=body | fields)


async def get_slots(client, member, resource, date="2027-05-15"):
    """Return the resource's slots by their start time, such as "16:00"."""
    availability = await get_json(client, member, "/availability", date=date)
    [item] = [item for item in availability["items"] if item["resource"]["id"] == str(resource.id)]
    return {slot["start"][11:16]: slot for slot in item["slots"]}
