from dataclasses import dataclass
from datetime import datetime, time, timedelta
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import load_tables
from dev.seed.sample_club import SampleClub
from pennant.events.models import Event, EventKind, EventRegistration, RegistrationStatus


@dataclass(frozen=True)
class EventProfile:
    title: str
    kind: str
    day_offset: int
    weekday: int
    start_time: time
    duration_hours: float
    location: str
    description: str = ""
    section: str | None = None
    week_count: int = 1
    capacity: int | None = None
    registration_count: int = 0
    waitlist_count: int = 0
    is_first_child_registered: bool = False


def build_event(sample: SampleClub, profile: EventProfile, week_index: int) -> Event:
    start_date = sample.club.get_current_date() + relativedelta(
        days=profile.day_offset, weeks=week_index, weekday=profile.weekday
    )
    start = datetime.combine(start_date, profile.start_time, sample.club.zone_info)
    return Event(
        id=uuid4(),
        club_id=sample.club.id,
        section_id=sample.sections[profile.section].id if profile.section else None,
        kind=EventKind(profile.kind),
        title=profile.title,
        description=profile.description,
        location=profile.location,
        start=start,
        end=start + timedelta(hours=profile.duration_hours),
        capacity=profile.capacity,
    )


def build_registrations(
    sample: SampleClub, profile: EventProfile, event: Event
) -> list[EventRegistration]:
    registered_members = sample.other_members[: profile.registration_count]
    if profile.is_first_child_registered:
        registered_members.append(sample.children[0])
    remaining_members = sample.other_members[profile.registration_count :]
    members_by_status = {
        RegistrationStatus.REGISTERED: registered_members,
        RegistrationStatus.WAITLISTED: remaining_members[: profile.waitlist_count],
    }
    return [
        EventRegistration(event_id=event.id, person_id=member.person.id, status=status)
        for status, members in members_by_status.items()
        for member in members
    ]


async def seed_events(session: AsyncSession, sample: SampleClub) -> None:
    registrations = []
    for table in load_tables("events.toml")["events"]:
        profile = EventProfile(**table)
        for week_index in range(profile.week_count):
            event = build_event(sample, profile, week_index)
            session.add(event)
            registrations += build_registrations(sample, profile, event)
    await session.flush()
    session.add_all(registrations)
