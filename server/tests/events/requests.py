from tests.api import send_request


async def get_event(client, member, event):
    return (await send_request(client, member, "GET", f"/events/{event.id}")).json()


async def register_person(client, member, event, participant=None):
    body = {"person_id": str((participant or member).person.id)}
    return await send_request(client, member, "POST", f"/events/{event.id}/registrations", body)


async def join_waitlist(client, member, event):
    body = {"person_id": str(member.person.id)}
    return await send_request(client, member, "POST", f"/events/{event.id}/waitlist", body)


async def unregister_person(client, member, event, participant=None):
    path = f"/events/{event.id}/registrations/{(participant or member).person.id}"
    return await send_request(client, member, "DELETE", path)
