"""Finds the member table in a CSV or xlsx file."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Iterator
from contextlib import suppress
from dataclasses import dataclass
from functools import lru_cache
from itertools import islice

import charset_normalizer

from pennant.admin.member_import.columns import REQUIRED_COLUMNS, map_columns, normalize_headings
from pennant.admin.member_import.errors import InvalidFileError
from pennant.admin.member_import.workbook import read_sheets
from pennant.core.csv_export import unescape_text
from pennant.core.file_types import ZIP_SIGNATURE

MAX_ROW_COUNT = 50_000
MAX_HEADER_LINE = 50
MIN_HEADER_MATCH_COUNT = 3
CELL_CACHE_SIZE = 10_000
CSV_DELIMITERS = ",;\t|"
EMPTY_VALUES = ("", "-", "–", "—")
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\x1a]")
MISSING_HEADER_MESSAGE = (
    f"no header row in the first {MAX_HEADER_LINE} lines; "
    f"expected the columns {', '.join(REQUIRED_COLUMNS)}"
)

NumberedCells = tuple[int, list[str]]


@dataclass(frozen=True, slots=True)
class Row:
    line: int
    values: dict[str, str]
    """The non-empty cells by column."""

    @property
    def number(self) -> str:
        return self.values.get("number", "")

    @property
    def manager_number(self) -> str | None:
        # Some lists mark a family's manager with their own number.
        manager_number = self.values.get("manager_number")
        return None if manager_number == self.number else manager_number


@dataclass(frozen=True)
class Table:
    headings: dict[str, str]
    """The file's own heading of each column."""
    ignored_headings: list[str]
    rows: list[Row]


def read_table(content: bytes) -> Table:
    if content.startswith(OLE_SIGNATURE):
        raise InvalidFileError(
            "the file is an xls or password-protected workbook; save it as plain xlsx or CSV"
        )
    if content.startswith(ZIP_SIGNATURE):
        return _read_workbook_table(content)
    return _read_csv_table(content)


def _read_workbook_table(content: bytes) -> Table:
    candidates = {}
    for title, sheet_rows in read_sheets(content).items():
        lines = enumerate(sheet_rows, start=1)
        if header := _find_header(lines):
            candidates[title] = (header, lines)
    if not candidates:
        raise InvalidFileError(MISSING_HEADER_MESSAGE)
    if len(candidates) > 1:
        raise InvalidFileError(
            f"several sheets hold a member list ({', '.join(candidates)}); hide all but one"
        )
    [(header, lines)] = candidates.values()
    return _build_table(header, lines)


def _read_csv_table(content: bytes) -> Table:
    # The default threshold takes a list with many symbols, such as € and „“, for binary data.
    decoded = charset_normalizer.from_bytes(
        content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=1.0
    ).best()
    if decoded is None:
        raise InvalidFileError("the file is neither xlsx nor text in UTF-8, UTF-16 or Windows-1252")
    for delimiter in CSV_DELIMITERS:
        lines = _parse_csv(io.StringIO(str(decoded), newline=""), delimiter)
        header = None
        # Quoted cells are a syntax error under every delimiter but the file's own.
        with suppress(InvalidFileError):
            header = _find_header(lines)
        if header:
            return _build_table(header, _reject_extra_cells(lines, len(header[1])))
    raise InvalidFileError(MISSING_HEADER_MESSAGE)


def _parse_csv(text_lines: Iterable[str], delimiter: str) -> Iterator[NumberedCells]:
    # Without `strict`, an unclosed quote would silently swallow all following members.
    reader = csv.reader(text_lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    line = 1
    try:
        for cells in reader:
            yield line, cells
            line = reader.line_num + 1
    except csv.Error as error:
        raise InvalidFileError(f"invalid CSV ({error}); check the quotation marks", line) from error


def _reject_extra_cells(lines: Iterable[NumberedCells], width: int) -> Iterator[NumberedCells]:
    for line, cells in lines:
        if "".join(cells[width:]).strip():
            raise InvalidFileError(
                f"the line has {len(cells)} cells and the header {width}; "
                "put values that contain the delimiter in quotation marks",
                line,
            )
        yield line, cells


def _find_header(lines: Iterator[NumberedCells]) -> NumberedCells | None:
    """Consume `lines` up to and including the header row."""
    for line, cells in islice(lines, MAX_HEADER_LINE):
        if len(map_columns(cells)) >= MIN_HEADER_MATCH_COUNT:
            return line, [_clean_cell(cell) for cell in cells]
    return None


def _build_table(header: NumberedCells, lines: Iterable[NumberedCells]) -> Table:
    header_line, header_cells = header
    indexes = map_columns(header_cells)
    headings = {column: header_cells[index] for column, index in indexes.items()}
    _validate_header(header, indexes)

    # Repeated cells share one string, which matters for memory in a long list.
    clean_cell = lru_cache(CELL_CACHE_SIZE)(_clean_cell)
    rows: list[Row] = []
    for line, cells in lines:
        values = {
            column: value
            for column, index in indexes.items()
            if index < len(cells) and (value := clean_cell(cells[index])) not in EMPTY_VALUES
        }
        # Lists that were joined or laid out for printing repeat their header.
        if values and values != headings:
            rows.append(Row(line, values))
        if len(rows) > MAX_ROW_COUNT:
            raise InvalidFileError(f"the list has more than {MAX_ROW_COUNT} rows", line)
    if not rows:
        raise InvalidFileError("no members follow the header row", header_line)

    ignored_headings = [cell for cell in header_cells if cell and cell not in headings.values()]
    return Table(headings, ignored_headings, rows)


def _validate_header(header: NumberedCells, indexes: dict[str, int]) -> None:
    line, cells = header
    if missing_columns := [column for column in REQUIRED_COLUMNS if column not in indexes]:
        raise InvalidFileError(f"missing columns: {', '.join(missing_columns)}", line)
    names = normalize_headings(cells)
    for index in indexes.values():
        if names.count(names[index]) > 1:
            raise InvalidFileError(f"the column '{cells[index]}' appears more than once", line)


def _clean_cell(cell: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", cell))
    return unescape_text(" ".join(visible_text.split()))
