from pennant.bookings.jobs import delete_past_alerts
from pennant.bookings.models import SlotAlert
from tests.api import get_error, get_json, send_request
from tests.bookings.api import get_slots, post_alert, post_booking, reschedule_booking
from tests.bookings.factories import (
    build_time,
    create_alert,
    create_block,
    create_booking,
)


async def test_alert_is_listed_and_marks_only_subscribers_grid(
    client, factory, member, other_member, admin, court
):
    await create_booking(factory, other_member, court, start=build_time(16))

    alert = (await post_alert(client, member, court, build_time(16))).json()

    assert alert == {
        "id": alert["id"],
        "scope": "resource",
        "resource_id": str(court.id),
        "resource_name": "Court 1",
        "section_name": None,
        "start": "2027-05-15T16:00:00+02:00",
        "end": "2027-05-15T17:00:00+02:00",
    }
    assert await get_json(client, member, "/slot-alerts") == {"items": [alert]}
    assert (await get_slots(client, member, court))["16:00"]["alert_id"] == alert["id"]
    assert "alert_id" not in (await get_slots(client, admin, court))["16:00"]


async def test_section_alert_marks_occupied_slots_of_section(
    client, factory, member, other_member, court, tennis_courts
):
    for resource in (court, tennis_courts[0], tennis_courts[1]):
        await create_booking(factory, other_member, resource)

    alert = (await post_alert(client, member, tennis_courts[0], scope="section")).json()

    assert [
        (await get_slots(client, member, resource))["16:00"].get("alert_id")
        for resource in (court, *tennis_courts)
    ] == [None, alert["id"], alert["id"], None]


async def test_repeated_alert_changes_scope(client, factory, member, other_member, tennis_courts):
    await create_booking(factory, other_member, tennis_courts[0])
    await post_alert(client, member, tennis_courts[0], scope="resource")

    await post_alert(client, member, tennis_courts[0], scope="section")

    [alert] = (await get_json(client, member, "/slot-alerts"))["items"]
    assert (alert["scope"], alert["section_name"]) == ("section", "Tennis")


async def test_alert_returns_409_for_free_slot(client, member, court):
    assert get_error(await post_alert(client, member, court)) == (409, "slot_free")


async def test_section_alert_returns_422_without_section(client, factory, member, court):
    await create_block(factory, court)

    response = await post_alert(client, member, court, scope="section")

    assert get_error(response) == (422, "resource_without_section")


async def test_delete_alert(client, factory, member, court):
    alert = await create_alert(factory, member, court)

    response = await send_request(client, member, "DELETE", f"/slot-alerts/{alert.id}")

    assert response.status_code == 204
    assert await factory.reload_row(alert) is None


async def test_delete_alert_returns_404_for_other_member(
    client, factory, member, other_member, court
):
    alert = await create_alert(factory, other_member, court)

    response = await send_request(client, member, "DELETE", f"/slot-alerts/{alert.id}")

    assert get_error(response) == (404, "alert_not_found")


async def test_alert_ends_when_its_time_passes(client, context, factory, member, court):
    await create_alert(factory, member, court, build_time(10, day=14))
    future_alert = await create_alert(factory, member, court, build_time(11, day=14))

    listed_alerts = (await get_json(client, member, "/slot-alerts"))["items"]
    await delete_past_alerts(context)

    assert [alert["id"] for alert in listed_alerts] == [str(future_alert.id)]
    assert [alert.id for alert in await factory.list_rows(SlotAlert)] == [future_alert.id]


async def test_booking_ends_only_own_alerts_that_cover_slot(
    client, factory, member, other_member, tennis_courts
):
    booked_court, second_court, third_court = tennis_courts
    child = await factory.create_dependant(member)
    await create_alert(factory, member, booked_court)
    await create_alert(factory, member, second_court, section_id=second_court.section_id)
    unaffected_alerts = [
        await create_alert(factory, member, third_court),
        await create_alert(factory, member, booked_court, build_time(17)),
        await create_alert(factory, other_member, booked_court),
    ]

    await post_booking(client, member, booked_court, person=child.person)

    remaining_ids = {alert.id for alert in await factory.list_rows(SlotAlert)}
    assert remaining_ids == {alert.id for alert in unaffected_alerts}


async def test_reschedule_ends_alert_for_new_slot(client, factory, member, court):
    booking = await create_booking(factory, member, court, start=build_time(9))
    alert = await create_alert(factory, member, court, build_time(16))

    await reschedule_booking(client, member, booking.id, court, build_time(16))

    assert await factory.reload_row(alert) is None
