from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pennant.core.csv_export import build_csv_response, escape_text, unescape_text


def test_response_is_a_utf8_attachment_with_byte_order_mark():
    response = build_csv_response("members.csv", ["name"], [["Zoë"]], "comma")

    assert response.body == b'\xef\xbb\xbf"name"\r\n"Zo\xc3\xab"\r\n'
    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="members.csv"'


@pytest.mark.parametrize(
    ("delimiter", "expected_line"),
    [
        ("semicolon", '"-12,50";"2027-05-15";"7";""'),
        ("comma", '"-12.50","2027-05-15","7",""'),
    ],
)
def test_decimal_separator_follows_delimiter(delimiter, expected_line):
    row = [Decimal("-12.5"), date(2027, 5, 15), 7, None]

    response = build_csv_response("ledger.csv", ["a", "b", "c", "d"], [row], delimiter)

    assert response.body.decode().splitlines()[1] == expected_line


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1+1", "'+1+1"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("\t=1+1", "'\t=1+1"),
        ("00917", '="00917"'),
        ("+49 351 5550101", '="+49 351 5550101"'),
        ("3-4", '="3-4"'),
        ("O'Connor", "O'Connor"),
        ("'t Hart", "'t Hart"),
    ],
)
def test_escape_text_keeps_spreadsheets_from_converting_it(text, expected_cell):
    assert escape_text(text) == expected_cell


@given(st.text(alphabet="'=\"+-@ 01a"))
@settings(derandomize=True, database=None, deadline=None)
def test_unescape_text_inverts_escape_text(text):
    assert unescape_text(escape_text(text)) == text
