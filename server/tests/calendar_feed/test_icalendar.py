from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest

from pennant.calendar_feed.icalendar import (
    CalendarEntry,
    escape_text,
    fold_line,
    render_calendar,
)

BERLIN = ZoneInfo("Europe/Berlin")


def test_render_calendar_writes_entry_in_utc_with_crlf():
    entry = CalendarEntry(
        uid="booking-1@pennant",
        summary="Court 1",
        start=datetime(2027, 7, 1, 9, tzinfo=BERLIN),
        end=datetime(2027, 7, 1, 10, tzinfo=BERLIN),
        location="TC Blau-Weiß, Münster",
    )

    calendar = render_calendar("TC Blau-Weiß", [entry], datetime(2027, 6, 1, tzinfo=UTC))

    assert calendar.endswith(
        "BEGIN:VEVENT\r\n"
        "UID:booking-1@pennant\r\n"
        "DTSTAMP:20270601T000000Z\r\n"
        "DTSTART:20270701T070000Z\r\n"
        "DTEND:20270701T080000Z\r\n"
        "SUMMARY:Court 1\r\n"
        "LOCATION:TC Blau-Weiß\\, Münster\r\n"
        "END:VEVENT\r\n"
        "END:VCALENDAR\r\n"
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a,b;c", r"a\,b\;c"),
        ("C:\\new", r"C:\\new"),
        ("a\r\nb\nc\rd", r"a\nb\nc\nd"),
        ("a\r\nEND:VEVENT", r"a\nEND:VEVENT"),
        ("a\x07b\tc", "ab\tc"),
    ],
)
def test_escape_text(text, expected):
    assert escape_text(text) == expected


def test_fold_line_keeps_75_octets_on_one_line():
    assert fold_line("a" * 75) == "a" * 75


def test_fold_line_counts_leading_space_of_continuation():
    assert fold_line("a" * 150) == "a" * 75 + "\r\n " + "a" * 74 + "\r\n a"


def test_fold_line_does_not_split_multibyte_character():
    assert fold_line("a" * 74 + "ü") == "a" * 74 + "\r\n ü"
