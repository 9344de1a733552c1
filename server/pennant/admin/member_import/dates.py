"""Parses dates as people type them, and refuses those with more than one reading."""

import re
from datetime import date
from enum import StrEnum

from babel.dates import get_month_names


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


MONTH_NUMBERS = {
    name.casefold().rstrip("."): number
    for locale in ("en", "de")
    for number, name in [
        *get_month_names("wide", locale=locale).items(),
        *get_month_names("abbreviated", locale=locale).items(),
        *get_month_names("abbreviated", "stand-alone", locale).items(),
    ]
}
# Any other time of day may be a midnight in another time zone, and so another date.
MIDNIGHT_SUFFIX = re.compile(r"[ T](0?0:00(:00(\.0+)?)?(Z|[+-]\d\d:\d\d)?|12:00(:00)? AM)$")


def parse_date(text: str, date_order: DateOrder | None = None) -> date:
    """`date_order` applies to 03/04/1980 and 03-04-1980; with dots, the day is always first."""
    year, month, day = _split_date(MIDNIGHT_SUFFIX.sub("", text), date_order)
    try:
        return date(year, month, day)
    except ValueError:
        raise ValueError(f"'{text}' is not a calendar date") from None


def _split_date(text: str, date_order: DateOrder | None) -> tuple[int, int, int]:
    if match := re.fullmatch(r"(\d{4})[-/.](\d\d?)[-/.](\d\d?)", text):
        return int(match[1]), int(match[2]), int(match[3])
    if match := re.fullmatch(r"(\d\d?)\. ?(\d\d?)\. ?(\d{4})", text):
        return int(match[3]), int(match[2]), int(match[1])
    if match := re.fullmatch(r"(\d\d?)[-/](\d\d?)[-/](\d{4})", text):
        first, second, year = map(int, match.groups())
        if (date_order or _infer_date_order(text, first, second)) is DateOrder.DAY_FIRST:
            return year, second, first
        return year, first, second
    match = re.fullmatch(
        r"(?P<day>\d\d?)(?:st|nd|rd|th)?[-. ]+(?P<month>\w+)[-. ]+(?P<year>\d{4})", text
    ) or re.fullmatch(r"(?P<month>\w+)\.? (?P<day>\d\d?),? (?P<year>\d{4})", text)
    if match and (month := MONTH_NUMBERS.get(match["month"].casefold())):
        return int(match["year"]), month, int(match["day"])
    raise ValueError(
        f"'{text}' is not a date with a four-digit year, such as 1980-04-23 or 23.04.1980"
    )


def _infer_date_order(text: str, first: int, second: int) -> DateOrder:
    if first > 12 or first == second:
        return DateOrder.DAY_FIRST
    if second > 12:
        return DateOrder.MONTH_FIRST
    raise ValueError(
        f"'{text}' is ambiguous; write it as YYYY-MM-DD, "
        "or set the date order to day-first or month-first"
    )
