"""Reads the visible sheets of an xlsx file as the text that a spreadsheet shows."""

import io
import re
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from itertools import islice
from xml.etree.ElementTree import ParseError

import openpyxl
from openpyxl.worksheet.worksheet import Worksheet

from pennant.admin.member_import.errors import InvalidFileError

# A list of 50,000 members with 20 columns expands to about 50 MB.
MAX_EXPANDED_BYTES = 100 * 1024 * 1024
MAX_SHEET_ROW_COUNT = 1_048_576
# openpyxl has no exception type of its own for damaged content.
DAMAGED_FILE_ERRORS = (
    zipfile.BadZipFile,
    zlib.error,
    ParseError,
    AttributeError,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    TypeError,
    ValueError,
)


def read_sheets(content: bytes) -> dict[str, Iterator[list[str]]]:
    """Return the rows of each sheet by its title."""
    with _translate_errors():
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            expanded_bytes = sum(entry.file_size for entry in archive.infolist())
        if expanded_bytes > MAX_EXPANDED_BYTES:
            raise InvalidFileError(
                f"the workbook expands to {expanded_bytes} bytes, the limit is {MAX_EXPANDED_BYTES}"
            )
        workbook = openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=True)
    return {
        sheet.title: _read_rows(sheet)
        for sheet in workbook.worksheets
        if sheet.sheet_state == "visible"
    }


def _read_rows(sheet: Worksheet) -> Iterator[list[str]]:
    # Some programs store wrong dimensions, to which openpyxl would truncate the sheet.
    sheet.reset_dimensions()
    with _translate_errors():
        for cells in islice(sheet.iter_rows(), MAX_SHEET_ROW_COUNT):
            yield [_format_cell(cell.value, cell.number_format) for cell in cells]


def _format_cell(value: object, number_format: str) -> str:
    match value:
        case None:
            return ""
        case datetime():
            return value.date().isoformat()
        case float() if value.is_integer():
            return _format_cell(int(value), number_format)
        case int() if re.fullmatch("0+", number_format):
            return str(value).zfill(len(number_format))
        case _:
            return str(value)


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except DAMAGED_FILE_ERRORS as error:
        raise InvalidFileError(
            "the file is damaged or is not an xlsx workbook; save it as xlsx or CSV"
        ) from error
