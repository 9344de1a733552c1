from datetime import date

import pytest

from pennant.admin.member_import.dates import DateOrder, parse_date


@pytest.mark.parametrize(
    "text",
    [
        "1980-03-23",
        "1980/3/23",
        "1980-03-23 00:00:00",
        "1980-03-23T00:00:00Z",
        "23.03.1980",
        "23. 3. 1980",
        "23/03/1980",
        "3/23/1980",
        "23-Mar-1980",
        "23. März 1980",
        "March 23, 1980",
    ],
)
def test_parse_date_reads_unambiguous_spellings(text):
    assert parse_date(text) == date(1980, 3, 23)


@pytest.mark.parametrize(
    ("text", "date_order", "expected_date"),
    [
        ("03/04/1980", DateOrder.DAY_FIRST, date(1980, 4, 3)),
        ("03/04/1980", DateOrder.MONTH_FIRST, date(1980, 3, 4)),
        ("03.04.1980", DateOrder.MONTH_FIRST, date(1980, 4, 3)),
    ],
)
def test_date_order_applies_to_slashes_but_not_to_dots(text, date_order, expected_date):
    assert parse_date(text, date_order) == expected_date


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("03/04/1980", "is ambiguous"),
        ("03.04.80", "four-digit year"),
        ("29314", "four-digit year"),
        ("1980-04-02T22:00:00Z", "four-digit year"),
        ("29.02.2013", "is not a calendar date"),
    ],
)
def test_parse_date_refuses_to_guess(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_date(text)
