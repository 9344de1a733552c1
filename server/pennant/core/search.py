"""Text search that ignores case and accents."""

import unicodedata

from sqlalchemy import ColumnElement, and_, or_, true
from sqlalchemy.orm import InstrumentedAttribute

UMLAUT_TRANSCRIPTIONS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})
# Unicode defines no decomposition for these letters.
BASE_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "æ": "ae", "œ": "oe"})


def remove_accents(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text.translate(BASE_LETTERS))
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def list_spellings(text: str) -> list[str]:
    """Return the searchable spellings of `text`: "Grün" gives "gruen" and "grun"."""
    folded = unicodedata.normalize("NFC", text.casefold())
    return sorted({remove_accents(folded), remove_accents(folded.translate(UMLAUT_TRANSCRIPTIONS))})


def build_search_text(*fields: str) -> str:
    return " ".join(list_spellings(" ".join(fields)))


def build_search_condition(column: InstrumentedAttribute[str], query: str) -> ColumnElement[bool]:
    """Match rows whose `column`, filled by build_search_text, contains every word of `query`."""
    word_conditions = [
        or_(*(column.contains(spelling, autoescape=True) for spelling in list_spellings(word)))
        for word in query.split()
    ]
    return and_(true(), *word_conditions)
