from datetime import timedelta

from tests.api import send_request
from tests.events.factories import create_event, create_registration, create_waitlist_entry
from tests.factory import NOW


async def test_removing_a_dependant_promotes_the_waitlist(client, factory):
    manager = await factory.create_member()
    child = await factory.create_dependant(manager)
    event = await create_event(factory, manager.club, capacity=1)
    await create_registration(factory, event, child)
    entry = await create_waitlist_entry(factory, event, await factory.create_member(manager.club))

    await send_request(client, manager, "DELETE", f"/dependants/{child.person.id}")

    assert (await factory.reload_row(entry)).status == "registered"


async def test_removing_a_dependant_keeps_a_past_registration(client, factory):
    manager = await factory.create_member()
    child = await factory.create_dependant(manager)
    past_event = await create_event(factory, manager.club, NOW - timedelta(days=1))
    registration = await create_registration(factory, past_event, child)

    response = await send_request(client, manager, "DELETE", f"/dependants/{child.person.id}")

    assert response.is_success
    assert await factory.reload_row(registration) is not None


async def test_account_deletion_gives_the_place_to_another_family(client, factory):
    manager = await factory.create_member()
    event = await create_event(factory, manager.club, capacity=1)
    await create_registration(factory, event, manager)
    await create_waitlist_entry(factory, event, await factory.create_dependant(manager))
    entry = await create_waitlist_entry(factory, event, await factory.create_member(manager.club))

    await client.delete("/me", headers=manager.auth_headers)

    assert (await factory.reload_row(entry)).status == "registered"


async def test_export_lists_only_the_familys_entries(client, factory):
    manager = await factory.create_member()
    child = await factory.create_dependant(manager)
    event = await create_event(factory, manager.club)
    await create_registration(factory, event, await factory.create_member(manager.club))
    await create_waitlist_entry(factory, event, child)

    export = (await client.get("/me/export", headers=manager.auth_headers)).json()

    [entry] = export["event_registrations"]
    assert (entry["person_id"], entry["status"]) == (str(child.person.id), "waitlisted")
