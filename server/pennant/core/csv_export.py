"""CSV downloads that Excel opens without changing or evaluating a value."""

import csv
import io
import re
from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from typing import Annotated, Literal

from fastapi import Query, Response

CsvValue = str | int | Decimal | date | None
CsvDelimiter = Annotated[
    Literal["semicolon", "comma"],
    Query(description="`semicolon` where Excel writes 1,50 (as in Germany), `comma` for 1.50."),
]

DELIMITER_CHARACTERS = {"semicolon": ";", "comma": ","}
DECIMAL_SEPARATORS = {"semicolon": ",", "comma": "."}

# Text that Excel would convert to a number or a date, such as 00917, +49 351 555 or 3-4.
NUMERIC_TEXT = r"\+?[0-9][0-9 .,/:eE-]{0,60}"
FORMULA_TEXT = r"['\s]*[=+\-@]"


class CsvResponse(Response):
    media_type = "text/csv"


def build_csv_response(
    filename: str,
    header: Sequence[str],
    rows: Iterable[Sequence[CsvValue]],
    delimiter: CsvDelimiter,
) -> CsvResponse:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=DELIMITER_CHARACTERS[delimiter], quoting=csv.QUOTE_ALL)
    writer.writerow(header)
    writer.writerows([_format_value(value, delimiter) for value in row] for row in rows)
    return CsvResponse(
        # Without the byte order mark, Excel decodes the file in the system's code page.
        output.getvalue().encode("utf-8-sig"),
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )


def escape_text(text: str) -> str:
    if re.fullmatch(NUMERIC_TEXT, text):
        return f'="{text}"'
    if re.match(FORMULA_TEXT, text):
        return f"'{text}"
    return text


def unescape_text(cell: str) -> str:
    """Inverse of `escape_text`."""
    if re.fullmatch(f'="{NUMERIC_TEXT}"', cell):
        return cell[2:-1]
    if re.match(f"'{FORMULA_TEXT}", cell):
        return cell[1:]
    return cell


def _format_value(value: CsvValue, delimiter: CsvDelimiter) -> str:
    match value:
        case None:
            return ""
        case str():
            return escape_text(value)
        case Decimal():
            return f"{value:.2f}".replace(".", DECIMAL_SEPARATORS[delimiter])
        case _:
            return str(value)
