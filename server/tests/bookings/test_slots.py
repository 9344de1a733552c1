from datetime import UTC, date, datetime, time, timedelta

import pytest

from pennant.bookings.models import Resource
from pennant.bookings.slots import add_club_days, find_slot, generate_slots
from pennant.clubs.models import Club

CLUB = Club(time_zone="Europe/Berlin")


def build_resource(open_from, open_to, slot_minutes=60):
    return Resource(open_from=time(open_from), open_to=time(open_to), slot_minutes=slot_minutes)


@pytest.mark.parametrize(
    ("day", "expected_first_start"),
    [
        (date(2027, 3, 28), datetime(2027, 3, 28, 7, tzinfo=UTC)),
        (date(2027, 10, 31), datetime(2027, 10, 31, 8, tzinfo=UTC)),
    ],
)
def test_generate_slots_follows_wall_clock_on_clock_change(day, expected_first_start):
    slots = generate_slots(CLUB, build_resource(9, 22), day)

    assert len(slots) == 13
    assert slots[0].start == expected_first_start


@pytest.mark.parametrize(
    ("day", "expected_count"), [(date(2027, 3, 28), 23), (date(2027, 10, 31), 25)]
)
def test_generate_slots_keeps_duration_when_open_during_clock_change(day, expected_count):
    slots = generate_slots(CLUB, build_resource(0, 0), day)

    assert [slot.end - slot.start for slot in slots] == [timedelta(hours=1)] * expected_count


def test_generate_slots_reads_midnight_as_end_of_day():
    slots = generate_slots(CLUB, build_resource(8, 0), date(2027, 5, 15))

    assert len(slots) == 16
    assert slots[-1].end == datetime(2027, 5, 15, 22, tzinfo=UTC)


def test_generate_slots_drops_partial_last_slot():
    slots = generate_slots(CLUB, build_resource(8, 12, slot_minutes=90), date(2027, 5, 15))

    assert [CLUB.to_local_time(slot.end).time() for slot in slots] == [time(9, 30), time(11)]


@pytest.mark.parametrize("utc_hour", [0, 1])
def test_find_slot_distinguishes_both_occurrences_of_repeated_hour(utc_hour):
    start = datetime(2027, 10, 31, utc_hour, tzinfo=UTC)

    assert find_slot(CLUB, build_resource(0, 0), start) == (start, start + timedelta(hours=1))


def test_add_club_days_keeps_wall_clock_time_across_clock_change():
    timestamp = datetime(2027, 3, 25, 9, tzinfo=UTC)

    assert add_club_days(CLUB, timestamp, 7) == datetime(2027, 4, 1, 8, tzinfo=UTC)
