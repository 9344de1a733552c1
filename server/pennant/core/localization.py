"""Templates and formats for text that members read in e-mails, pushes and receipts."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime, time
from decimal import Decimal
from enum import StrEnum

from babel.dates import format_date, format_datetime
from babel.numbers import format_currency


class Locale(StrEnum):
    EN = "en"
    DE = "de"


DATE_PATTERNS = {Locale.EN: "d MMMM y", Locale.DE: "d. MMMM y"}
DATE_TIME_PATTERNS = {Locale.EN: "EEE d MMM, HH:mm", Locale.DE: "EEE, d. MMM, HH:mm 'Uhr'"}


@dataclass(frozen=True)
class Amount:
    cents: int
    currency: str


@dataclass(frozen=True)
class MessageText:
    title: str
    body: str


LocalizedText = Mapping[Locale, MessageText]
TemplateValue = str | int | datetime | date | time | Amount | Mapping[Locale, str]


def format_value(value: TemplateValue, locale: Locale) -> str:
    """Format `value` for `locale`. A datetime keeps its time zone, so pass it in club time."""
    match value:
        case datetime():
            return format_datetime(value, DATE_TIME_PATTERNS[locale], locale=locale)
        case date():
            return format_date(value, DATE_PATTERNS[locale], locale=locale)
        case time():
            return f"{value:%H:%M}"
        case Amount():
            return format_currency(Decimal(value.cents) / 100, value.currency, locale=locale)
        case Mapping():
            return value[locale]
        case _:
            return str(value)


@dataclass(frozen=True)
class MessageTemplate:
    """A message in every locale, with `str.format` placeholders."""

    en: MessageText
    de: MessageText

    def render_text(self, **values: TemplateValue) -> LocalizedText:
        localized_text = {}
        for locale, template in ((Locale.EN, self.en), (Locale.DE, self.de)):
            formatted = {name: format_value(value, locale) for name, value in values.items()}
            localized_text[locale] = MessageText(
                template.title.format_map(formatted), template.body.format_map(formatted)
            )
        return localized_text
