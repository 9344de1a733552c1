"""A writer for the subset of iCalendar (RFC 5545) that a subscribed feed needs."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, datetime

MAX_LINE_OCTETS = 75
REFRESH_INTERVAL = "PT1H"

_LINE_BREAK = re.compile(r"\r\n|\r|\n")
_SPECIAL_CHARACTER = re.compile(r"([\\;,])")
_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


@dataclass(frozen=True)
class CalendarEntry:
    uid: str
    summary: str
    start: datetime
    end: datetime
    location: str


def render_calendar(name: str, entries: Iterable[CalendarEntry], generated_at: datetime) -> str:
    lines = [
        "BEGIN:VCALENDAR",
        "VERSION:2.0",
        "PRODID:-//Pennant//Calendar feed//EN",
        "METHOD:PUBLISH",
        # NAME and REFRESH-INTERVAL are RFC 7986; Apple, Google and Outlook read the X- forms.
        f"NAME:{escape_text(name)}",
        f"X-WR-CALNAME:{escape_text(name)}",
        f"REFRESH-INTERVAL;VALUE=DURATION:{REFRESH_INTERVAL}",
        f"X-PUBLISHED-TTL:{REFRESH_INTERVAL}",
    ]
    for entry in entries:
        lines += [
            "BEGIN:VEVENT",
            f"UID:{escape_text(entry.uid)}",
            f"DTSTAMP:{format_timestamp(generated_at)}",
            f"DTSTART:{format_timestamp(entry.start)}",
            f"DTEND:{format_timestamp(entry.end)}",
            f"SUMMARY:{escape_text(entry.summary)}",
            f"LOCATION:{escape_text(entry.location)}",
            "END:VEVENT",
        ]
    lines.append("END:VCALENDAR")
    return "".join(f"{fold_line(line)}\r\n" for line in lines)


def format_timestamp(timestamp: datetime) -> str:
    return timestamp.astimezone(UTC).strftime("%Y%m%dT%H%M%SZ")


def escape_text(text: str) -> str:
    """Escape a TEXT value and drop the control characters that section 3.3.11 forbids."""
    escaped_text = _SPECIAL_CHARACTER.sub(r"\\\1", text)
    return _CONTROL_CHARACTER.sub("", _LINE_BREAK.sub(r"\\n", escaped_text))


def fold_line(line: str) -> str:
    """Fold line at MAX_LINE_OCTETS without splitting a UTF-8 sequence."""
    if len(line.encode()) <= MAX_LINE_OCTETS:
        return line
    segments = [""]
    for character in line:
        if len((segments[-1] + character).encode()) > MAX_LINE_OCTETS:
            segments.append(" ")
        segments[-1] += character
    return "\r\n".join(segments)
