"""Prepares Arabic and Hebrew text for fpdf2, which draws isolated glyphs from left to right."""

import unicodedata

from fpdf.bidi import BidiParagraph


def convert_to_visual_order(text: str) -> str:
    joined_text = "".join(
        _select_form(text[index - 1 : index], letter, text[index + 1 : index + 2])
        for index, letter in enumerate(text)
    )
    return str(BidiParagraph(joined_text).get_reordered_string())


def _select_form(previous_letter: str, letter: str, next_letter: str) -> str:
    joins_previous = _find_form(previous_letter, "INITIAL") and _find_form(letter, "FINAL")
    joins_next = _find_form(letter, "INITIAL") and _find_form(next_letter, "FINAL")
    if joins_previous:
        return _find_form(letter, "MEDIAL" if joins_next else "FINAL") or letter
    if joins_next:
        return _find_form(letter, "INITIAL") or letter
    return letter


def _find_form(letter: str, position: str) -> str | None:
    """Return the Arabic presentation form of `letter` at `position`, if Unicode has one."""
    if not letter:
        return None
    try:
        return unicodedata.lookup(f"{unicodedata.name(letter, '')} {position} FORM")
    except KeyError:
        return None
