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
    ("day", "slot_minutes", "expected_minutes"),
    [
        (date(2027, 3, 28), 30, [30, 30, 30, 30]),
        (date(2027, 3, 28), 60, [60, 60]),
        (date(2027, 10, 31), 60, [60, 120, 60]),
    ],
)
def test_generate_slots_covers_clock_change_without_overlap(day, slot_minutes, expected_minutes):
    slots = generate_slots(CLUB, build_resource(1, 4, slot_minutes), day)

    assert [(slot.end - slot.start) / timedelta(minutes=1) for slot in slots] == expected_minutes


@pytest.mark.parametrize("day", [date(2027, 3, 28), date(2027, 10, 31)])
def test_generate_slots_keeps_daytime_grid_after_clock_change(day):
    slots = generate_slots(CLUB, build_resource(0, 0, slot_minutes=90), day)

    assert CLUB.to_local_time(slots[-1].start).time() == time(22, 30)


@pytest.mark.parametrize(
    ("day", "expected_hours"), [(date(2027, 3, 28), 23), (date(2027, 10, 31), 25)]
)
def test_whole_day_slot_spans_day_of_clock_change(day, expected_hours):
    [slot] = generate_slots(CLUB, build_resource(0, 0, slot_minutes=1440), day)

    assert slot.end - slot.start == timedelta(hours=expected_hours)


def test_generate_slots_reads_midnight_as_end_of_day():
    slots = generate_slots(CLUB, build_resource(8, 0), date(2027, 5, 15))

    assert len(slots) == 16
    assert slots[-1].end == datetime(2027, 5, 15, 22, tzinfo=UTC)


def test_generate_slots_drops_partial_last_slot():
    slots = generate_slots(CLUB, build_resource(8, 12, slot_minutes=90), date(2027, 5, 15))

    assert [CLUB.to_local_time(slot.end).time() for slot in slots] == [time(9, 30), time(11)]


def test_find_slot_refuses_second_occurrence_of_repeated_hour():
    start = datetime(2027, 10, 31, 1, tzinfo=UTC)

    assert find_slot(CLUB, build_resource(0, 0), start) is None


def test_add_club_days_keeps_wall_clock_time_across_clock_change():
    timestamp = datetime(2027, 3, 25, 9, tzinfo=UTC)

    assert add_club_days(CLUB, timestamp, 7) == datetime(2027, 4, 1, 8, tzinfo=UTC)
