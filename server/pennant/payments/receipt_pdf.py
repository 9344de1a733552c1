"""Draws a receipt on an A5 page, which stays readable at a phone's width. Lengths are in mm."""

import unicodedata
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

from fpdf import FPDF

from pennant.payments.visual_text import convert_to_visual_order

FONT_DIRECTORY = Path(__file__).parent / "fonts"
FALLBACK_FONT_NAMES = ("DejaVuSans", "NotoSansThai-Regular", "DroidSansFallback")
MARGIN = 14
PADDING = 7
LABEL_WIDTH = 38
AMOUNT_CARD_HEIGHT = 31
LINE_HEIGHT_PER_POINT = 0.52

TEXT_COLOR = "#16181b"
SECONDARY_TEXT_COLOR = "#55575c"
CARD_COLOR = "#1b1d21"
ACCENT_COLOR = "#bcdc64"
DIVIDER_COLOR = "#e4e4e8"


@dataclass(frozen=True)
class TextStyle:
    size: int
    color: str
    emphasis: str = ""


CLUB_STYLE = TextStyle(13, TEXT_COLOR, "B")
TITLE_STYLE = TextStyle(22, TEXT_COLOR, "B")
STATUS_STYLE = TextStyle(10, ACCENT_COLOR, "B")
AMOUNT_STYLE = TextStyle(26, "#ffffff", "B")
WARNING_STYLE = TextStyle(10, "#b43938", "B")
LABEL_STYLE = TextStyle(10, SECONDARY_TEXT_COLOR)
VALUE_STYLE = TextStyle(10, TEXT_COLOR)
CAPTION_STYLE = TextStyle(8, SECONDARY_TEXT_COLOR)


@dataclass(frozen=True)
class ReceiptContent:
    language: str
    club_name: str
    club_contact: str
    title: str
    status: str
    amount: str
    warnings: list[str]
    rows: list[tuple[str, str]]
    footer: str

    @property
    def full_text(self) -> str:
        header = (self.club_name, self.club_contact, self.title, self.status, self.amount)
        return " ".join(chain(header, self.warnings, *self.rows, [self.footer]))


def render_receipt(content: ReceiptContent) -> bytes:
    pdf = _create_document(content)
    _draw_text(pdf, content.club_name, CLUB_STYLE)
    _draw_text(pdf, content.club_contact, CAPTION_STYLE)
    pdf.ln(9)
    _draw_text(pdf, content.title, TITLE_STYLE)
    pdf.ln(3)
    _draw_amount_card(pdf, content)
    for warning in content.warnings:
        _draw_text(pdf, warning, WARNING_STYLE)
        pdf.ln(1)
    for label, value in content.rows:
        _draw_row(pdf, label, value)
    pdf.ln(6)
    _draw_text(pdf, content.footer, CAPTION_STYLE)
    return bytes(pdf.output())


def _create_document(content: ReceiptContent) -> FPDF:
    pdf = FPDF(format="A5")
    pdf.set_title(content.title)
    pdf.set_author(content.club_name)
    pdf.set_lang(content.language)
    pdf.add_font("Poppins", fname=FONT_DIRECTORY / "Poppins-Regular.ttf")
    pdf.add_font("Poppins", style="B", fname=FONT_DIRECTORY / "Poppins-SemiBold.ttf")
    _add_fallback_fonts(pdf, _normalize_text(content.full_text))
    pdf.set_margin(MARGIN)
    pdf.c_margin = 0
    pdf.add_page()
    return pdf


def _add_fallback_fonts(pdf: FPDF, text: str) -> None:
    """Add fonts only until `text` is covered, because parsing them dominates the rendering time."""
    # Poppins is listed too, so that get_fallback_font also reports its glyphs.
    font_names = ["Poppins"]
    pdf.set_fallback_fonts(font_names, exact_match=False)
    for font_name in FALLBACK_FONT_NAMES:
        if all(pdf.get_fallback_font(character) for character in text):
            return
        pdf.add_font(font_name, fname=FONT_DIRECTORY / f"{font_name}.ttf")
        font_names.append(font_name)
        pdf.set_fallback_fonts(font_names, exact_match=False)


def _normalize_text(text: str) -> str:
    return convert_to_visual_order(" ".join(unicodedata.normalize("NFC", text).split()))


def _draw_amount_card(pdf: FPDF, content: ReceiptContent) -> None:
    top = pdf.get_y()
    # FPDF.rect composes rounded corners from several shapes, whose seams are visible.
    with pdf.new_path() as path:
        path.style.fill_color = CARD_COLOR
        path.style.stroke_color = None
        path.rectangle(MARGIN, top, pdf.epw, AMOUNT_CARD_HEIGHT, rx=5, ry=5)
    pdf.set_y(top + PADDING)
    _draw_text(pdf, content.status, STATUS_STYLE, indent=PADDING)
    _draw_text(pdf, content.amount, AMOUNT_STYLE, indent=PADDING)
    pdf.set_y(top + AMOUNT_CARD_HEIGHT + 4)


def _draw_row(pdf: FPDF, label: str, value: str) -> None:
    pdf.ln(2.5)
    _draw_text(pdf, label, LABEL_STYLE)
    pdf.ln(-LABEL_STYLE.size * LINE_HEIGHT_PER_POINT)
    _draw_text(pdf, value, VALUE_STYLE, indent=LABEL_WIDTH)
    pdf.ln(2.5)
    pdf.set_draw_color(DIVIDER_COLOR)
    pdf.line(MARGIN, pdf.get_y(), MARGIN + pdf.epw, pdf.get_y())


def _draw_text(pdf: FPDF, text: str, style: TextStyle, indent: float = 0) -> None:
    printable_text = "".join(
        character if pdf.get_fallback_font(character) else "\N{REPLACEMENT CHARACTER}"
        for character in _normalize_text(text)
    )
    pdf.set_font("Poppins", style.emphasis, style.size)
    pdf.set_text_color(style.color)
    pdf.set_x(MARGIN + indent)
    pdf.multi_cell(0, style.size * LINE_HEIGHT_PER_POINT, printable_text, align="L")
