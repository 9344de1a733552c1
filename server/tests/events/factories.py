from datetime import timedelta

from pennant.events.models import Event, EventKind, EventRegistration, RegistrationStatus
from tests.factory import NOW

# Saturday 15 May, 10:00 in Europe/Berlin.
TOMORROW = NOW + timedelta(days=1)


async def create_event(factory, club, start=TOMORROW, **values):
    defaults = {
        "kind": EventKind.EVENT,
        "title": "Open day",
        "location": "Clubhouse",
        "end": start + timedelta(hours=2),
    }
    return await factory.save_row(Event(club_id=club.id, start=start, **defaults | values))


async def create_registration(factory, event, participant, **values):
    return await factory.save_row(
        EventRegistration(event_id=event.id, person_id=participant.person.id, **values)
    )


async def create_waitlist_entry(factory, event, participant):
    return await create_registration(
        factory, event, participant, status=RegistrationStatus.WAITLISTED
    )


async def create_full_event(factory, registered_member, **values):
    event = await create_event(factory, registered_member.club, capacity=1, **values)
    await create_registration(factory, event, registered_member)
    return event
