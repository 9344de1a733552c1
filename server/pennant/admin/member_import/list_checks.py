"""Checks that compare the rows of a file with each other."""

import re
from collections.abc import Iterator

from pennant.admin.member_import.errors import CellMessages
from pennant.admin.member_import.rows import CONTACT_COLUMNS
from pennant.admin.member_import.table import Row

SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/A|NV|[A-Z/0]+[!?]|#+)")
# What UTF-8, Mac OS Roman and DOS umlauts become in Windows-1252, and the replacement character.
WRONG_ENCODING_PATTERN = re.compile(r"Ã[^\x00-\x7f]|[A-Za-z][ŸŠ§„”][a-z]|\ufffd")


def drop_note_rows(rows: list[Row], warnings: CellMessages) -> list[Row]:
    """A row with a single cell is a subheading, a total or a note."""
    for row in rows:
        if len(row.values) == 1:
            [column] = row.values
            warnings.add_message(row.line, column, "the line has no other cell and is ignored")
    return [row for row in rows if len(row.values) > 1]


def check_rows(rows: list[Row], errors: CellMessages, warnings: CellMessages) -> None:
    for row, first_line in _find_duplicates(rows, "number"):
        errors.add_message(
            row.line, "number", f"duplicate number {row.number}, as in line {first_line}"
        )
    for row, first_line in _find_duplicates(rows, "first_name", "last_name", "date_of_birth"):
        warnings.add_message(
            row.line, "first_name", f"line {first_line} has the same name and date of birth"
        )
    _check_spreadsheet_errors(rows, errors)
    _check_encoding(rows, warnings)
    _check_postcodes(rows, warnings)
    _check_dependant_contacts(rows, warnings)


def _find_duplicates(rows: list[Row], *columns: str) -> Iterator[tuple[Row, int]]:
    first_lines: dict[tuple[str, ...], int] = {}
    for row in rows:
        key = tuple(row.values.get(column, "").casefold() for column in columns)
        first_line = first_lines.setdefault(key, row.line)
        if all(key) and first_line != row.line:
            yield row, first_line


def _check_spreadsheet_errors(rows: list[Row], errors: CellMessages) -> None:
    for row in rows:
        for column, value in row.values.items():
            if SPREADSHEET_ERROR_PATTERN.fullmatch(value):
                errors.add_message(row.line, column, f"the cell holds the formula error {value}")


def _check_encoding(rows: list[Row], warnings: CellMessages) -> None:
    for row in rows:
        for column, value in row.values.items():
            if WRONG_ENCODING_PATTERN.search(value):
                warnings.add_message(
                    row.line, column, f"'{value}' looks wrongly encoded; save the list as xlsx"
                )


def _check_postcodes(rows: list[Row], warnings: CellMessages) -> None:
    postcodes = {row.line: row.values.get("postcode", "") for row in rows}
    short_lines = [line for line, code in postcodes.items() if re.fullmatch(r"\d{4}", code)]
    long_count = sum(len(code) == 5 for code in postcodes.values())
    if long_count >= len(short_lines):
        for line in short_lines:
            warnings.add_message(line, "postcode", f"{postcodes[line]} may have lost a leading 0")


def _check_dependant_contacts(rows: list[Row], warnings: CellMessages) -> None:
    cells = [
        (row.line, column)
        for row in rows
        for column in CONTACT_COLUMNS
        if row.manager_number and column in row.values
    ]
    if cells:
        warnings.add_message(
            *cells[0],
            "contact details of dependants are not stored, here or in later lines; "
            "leave the manager's number empty to give a person their own login",
        )
