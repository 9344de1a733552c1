"""Courts, a closure, a partly booked week, and the test members' own bookings."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from itertools import cycle, product
from random import Random
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.sample_club import SampleClub, SampleMember
from pennant.bookings.models import Booking, BookingStatus, Resource, ResourceBlock
from pennant.bookings.reminders import get_reminder_time, set_reminder
from pennant.bookings.slots import Period, combine_club_time, generate_slots, get_booking_window
from pennant.clubs.models import Club


@dataclass(frozen=True)
class ResourceProfile:
    name: str
    section_name: str | None
    price_cents: int = 0
    slot_minutes: int = 60
    open_from: time = time(8)
    blocked: bool = False


RESOURCE_PROFILES = (
    ResourceProfile("Centre Court", "Tennis"),
    ResourceProfile("Court 1", "Tennis"),
    ResourceProfile("Court 2", "Tennis"),
    ResourceProfile("Court 3", "Tennis", blocked=True),
    ResourceProfile("Padel 1", "Padel", price_cents=1200),
    ResourceProfile("Padel 2", "Padel", price_cents=1200),
    ResourceProfile("Five-a-side pitch", "Football", slot_minutes=90, open_from=time(10)),
    ResourceProfile("Club room", None, slot_minutes=120, open_from=time(10)),
)
# No other member books these hours, so tests and demos can rely on them.
UNBOOKED_HOURS = (8, 12, 15, 16, 20)
EVENING_START_HOUR = 17


def build_resource(sample: SampleClub, profile: ResourceProfile, sort_index: int) -> Resource:
    return Resource(
        id=uuid4(),
        club_id=sample.club.id,
        section_id=sample.sections[profile.section_name].id if profile.section_name else None,
        name=profile.name,
        slot_minutes=profile.slot_minutes,
        open_from=profile.open_from,
        open_to=time(22),
        price_cents=profile.price_cents,
        blocked=profile.blocked,
        sort_index=sort_index,
    )


def get_club_hour(club: Club, day_offset: int, hour: int) -> datetime:
    return combine_club_time(club, club.get_current_date() + timedelta(day_offset), time(hour))


def build_booking(member: SampleMember, resource: Resource, start: datetime) -> Booking:
    booking = Booking(
        club_id=resource.club_id,
        resource_id=resource.id,
        person_id=member.person.id,
        booked_by=member.manager_user_id,
        request_id=uuid4(),
        start=start,
        end=start + timedelta(minutes=resource.slot_minutes),
        status=BookingStatus.CONFIRMED,
        price_cents=resource.price_cents,
    )
    set_reminder(booking, get_reminder_time(start))
    return booking


def build_test_member_bookings(sample: SampleClub, resources: dict[str, Resource]) -> list[Booking]:
    member, second_member = sample.members["member"], sample.members["second_member"]
    first_child, second_child = sample.children
    return [
        build_booking(player, resources[name], get_club_hour(sample.club, day_offset, hour))
        for player, name, day_offset, hour in (
            (member, "Centre Court", 1, 15),
            (member, "Court 1", -3, 20),
            (first_child, "Court 2", -5, 16),
            (member, "Court 1", -10, 20),
            (second_child, "Court 2", -12, 15),
            (member, "Court 1", -17, 20),
            (second_member, "Centre Court", -2, 12),
            (second_member, "Centre Court", -9, 12),
        )
    ]


def build_weekly_blocks(club: Club, resource: Resource) -> list[ResourceBlock]:
    series_id = uuid4()
    return [
        ResourceBlock(
            series_id=series_id,
            resource_id=resource.id,
            start=get_club_hour(club, day_offset, 13),
            end=get_club_hour(club, day_offset, 15),
            reason="Junior training",
        )
        for day_offset in (1, 8, 15, 22)
    ]


def get_booking_probability(day_offset: int, hour: int) -> float:
    """Evenings fill first, and days further ahead are emptier."""
    if hour in UNBOOKED_HOURS:
        return 0
    if hour == EVENING_START_HOUR:
        return 1
    return (0.85 if hour > EVENING_START_HOUR else 0.6) * 0.7 ** max(day_offset - 1, 0)


def build_week_bookings(
    sample: SampleClub, resources: list[Resource], blocks: list[ResourceBlock]
) -> list[Booking]:
    club, random, players = sample.club, Random(1), cycle(sample.other_members)
    window = get_booking_window(club)
    bookings = []
    for day_offset, resource in product(range(club.booking_window_days + 1), resources):
        for slot in generate_slots(club, resource, club.get_current_date() + timedelta(day_offset)):
            probability = get_booking_probability(day_offset, club.to_local_time(slot.start).hour)
            is_booked = random.random() < probability and slot.start <= window.end
            if is_booked and not is_slot_blocked(resource, slot, blocks):
                bookings.append(build_booking(next(players), resource, slot.start))
    return bookings


def is_slot_blocked(resource: Resource, slot: Period, blocks: list[ResourceBlock]) -> bool:
    return resource.blocked or any(
        block.resource_id == resource.id and slot.overlaps(block.start, block.end)
        for block in blocks
    )


async def seed_bookings(session: AsyncSession, sample: SampleClub) -> None:
    resources = {
        profile.name: build_resource(sample, profile, sort_index)
        for sort_index, profile in enumerate(RESOURCE_PROFILES)
    }
    session.add_all(resources.values())
    await session.flush()
    blocks = build_weekly_blocks(sample.club, resources["Padel 1"])
    session.add_all(blocks)
    session.add_all(build_test_member_bookings(sample, resources))
    session.add_all(build_week_bookings(sample, list(resources.values()), blocks))
    await session.flush()


def seed_empty_courts(session: AsyncSession, sample: SampleClub) -> None:
    for sort_index, (section_name, number) in enumerate(product(sample.sections, (1, 2))):
        profile = ResourceProfile(f"{section_name} {number}", section_name)
        session.add(build_resource(sample, profile, sort_index))
