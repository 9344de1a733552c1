import pytest

from tests.api import get_error, get_json, send_request
from tests.bookings.api import get_slots
from tests.bookings.factories import build_time, create_block, create_booking, create_resource


async def post_resource(client, admin, **fields):
    body = {"name": "Court 1", "slot_minutes": 60, "open_from": "08:00", "open_to": "22:00"}
    return await send_request(client, admin, "POST", "/admin/resources", json=body | fields)


async def patch_resource(client, admin, resource, **fields):
    return await send_request(
        client, admin, "PATCH", f"/admin/resources/{resource.id}", json=fields
    )


async def test_created_resource_appears_in_availability(client, factory, member, admin):
    section = await factory.create_section(admin.club, "Padel")

    await post_resource(client, admin, section_id=str(section.id), open_to="00:00", price_cents=50)

    [item] = (await get_json(client, member, "/availability"))["items"]
    assert (item["resource"]["section_name"], item["resource"]["price_cents"]) == ("Padel", 50)
    assert len(item["slots"]) == 16


async def test_resources_are_listed_in_order_of_creation(client, admin):
    for name in ("Court 9", "Court 10"):
        await post_resource(client, admin, name=name)

    resources = (await get_json(client, admin, "/admin/resources"))["items"]

    assert [resource["name"] for resource in resources] == ["Court 9", "Court 10"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"price_cents": 49}, "validation_failed"),
        ({"slot_minutes": 0}, "validation_failed"),
        ({"open_from": "08:00+02:00"}, "validation_failed"),
        ({"open_from": "08:00:30"}, "validation_failed"),
        ({"open_to": "07:00"}, "invalid_opening_hours"),
        ({"open_to": "08:59"}, "invalid_opening_hours"),
    ],
)
async def test_create_resource_returns_422(client, admin, fields, expected_code):
    assert get_error(await post_resource(client, admin, **fields)) == (422, expected_code)


async def test_section_of_other_club_returns_404(client, factory, admin, court):
    section_id = str((await factory.create_section(await factory.create_club())).id)

    created = await post_resource(client, admin, section_id=section_id)
    updated = await patch_resource(client, admin, court, section_id=section_id)

    assert get_error(created) == get_error(updated) == (404, "section_not_found")


async def test_update_resource_keeps_omitted_fields(client, admin, tennis_courts):
    resource = (await patch_resource(client, admin, tennis_courts[0], name="Centre")).json()

    assert (resource["name"], resource["section_name"]) == ("Centre", "Tennis")


async def test_update_resource_removes_section_with_null(client, admin, tennis_courts):
    resource = (await patch_resource(client, admin, tennis_courts[0], section_id=None)).json()

    assert (resource["section_id"], resource["section_name"]) == (None, None)


async def test_update_resource_keeps_time_and_price_of_booking(
    client, factory, member, admin, court
):
    booking = await create_booking(factory, member, court, start=build_time(16))

    await patch_resource(client, admin, court, slot_minutes=90, price_cents=800)

    booking = await factory.reload_row(booking)
    assert (booking.status, booking.end, booking.price_cents) == ("confirmed", build_time(17), 0)


async def test_update_resource_publishes_availability(client, live_updates, admin, court):
    await patch_resource(client, admin, court, price_cents=800)

    assert await live_updates.list_topics() == {"availability"}


async def test_blocking_resource_cancels_upcoming_bookings(
    client, factory, outbox, member, admin, court
):
    await create_booking(factory, member, court, start=build_time(16))
    await create_booking(factory, member, court, start=build_time(16, day=13))

    await patch_resource(client, admin, court, blocked=True)

    [email] = await outbox.list_emails(member.user.email)
    assert email.body == "Court 1, Sat 15 May, 16:00. Reason: Closed until further notice."
    assert (await get_slots(client, member, court))["16:00"]["state"] == "blocked"


async def test_delete_resource_removes_its_blocks(client, factory, admin, court):
    block = await create_block(factory, court)

    await send_request(client, admin, "DELETE", f"/admin/resources/{court.id}")

    assert await factory.reload_row(court) is None
    assert await factory.reload_row(block) is None


async def test_delete_resource_returns_409_if_it_was_booked(client, factory, admin, court):
    await create_booking(factory, admin, court, start=build_time(9, day=1))

    response = await send_request(client, admin, "DELETE", f"/admin/resources/{court.id}")

    assert get_error(response) == (409, "resource_in_use")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
async def test_resource_of_other_club_returns_404(client, factory, admin, method):
    resource = await create_resource(factory, await factory.create_club())

    response = await send_request(client, admin, method, f"/admin/resources/{resource.id}", json={})

    assert get_error(response) == (404, "resource_not_found")
