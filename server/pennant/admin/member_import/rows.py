"""Validates the cells of one row."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from typing import Self, TypeVar

from pydantic import (
    AliasChoices,
    ConfigDict,
    Field,
    ValidationError,
    ValidationInfo,
    field_validator,
    model_validator,
)

from pennant.admin.member_import.dates import DateOrder, parse_date
from pennant.admin.member_import.errors import CellMessages
from pennant.admin.member_import.table import Row
from pennant.admin.members.schemas import MembershipNumber
from pennant.auth.schemas import AddressLine, DateOfBirth, PersonName, PhoneNumber, Postcode
from pennant.clubs.models import FeePlan, Section
from pennant.clubs.service import normalize_name
from pennant.core.schemas import CalendarDate, EmailAddress, RequestModel
from pennant.members.models import MembershipStatus, Relation

ValueT = TypeVar("ValueT")

CONTACT_COLUMNS = ("email", "phone", "street", "postcode", "town")
PHONE_COLUMNS = ("phone", "mobile")
STATUS_NAMES = {
    # A passive member pays a lower fee, which is a plan and not a status here.
    **dict.fromkeys(["active", "current", "passive", "aktiv", "passiv"], MembershipStatus.ACTIVE),
    **dict.fromkeys(["suspended", "gesperrt", "ruhend"], MembershipStatus.SUSPENDED),
    **dict.fromkeys(
        ["ended", "lapsed", "resigned", "deceased", "beendet", "ausgetreten", "verstorben"],
        MembershipStatus.ENDED,
    ),
}
RELATION_NAMES = {
    **dict.fromkeys(["child", "son", "daughter", "kind", "sohn", "tochter"], Relation.CHILD),
    **dict.fromkeys(
        ["partner", "spouse", "wife", "husband", "partnerin", "ehepartner", "ehefrau", "ehemann"],
        Relation.PARTNER,
    ),
    **dict.fromkeys(["other", "sonstige"], Relation.OTHER),
}


@dataclass(frozen=True)
class RowContext:
    """Plans and sections are keyed by `normalize_name`."""

    plans: dict[str, FeePlan]
    sections: dict[str, Section]
    date_order: DateOrder | None
    today: date


def get_by_name(values: dict[str, ValueT], name: str, kind: str) -> ValueT:
    try:
        return values[normalize_name(name)]
    except KeyError:
        known_names = ", ".join(values) or "none"
        raise ValueError(f"unknown {kind} '{name.strip()}' (known: {known_names})") from None


class MemberRow(RequestModel):
    model_config = ConfigDict(arbitrary_types_allowed=True)

    line: int
    number: MembershipNumber
    first_name: PersonName
    last_name: PersonName
    date_of_birth: DateOfBirth
    email: EmailAddress | None = None
    phone: PhoneNumber | None = Field(None, validation_alias=AliasChoices(*PHONE_COLUMNS))
    street: AddressLine | None = None
    postcode: Postcode | None = None
    town: AddressLine | None = None
    plan: FeePlan
    sections: set[Section] = Field(default_factory=set)
    manager_number: str | None = None
    relation: Relation | None = None
    status: MembershipStatus | None = None
    leaving_date: CalendarDate | None = None
    billing_start_date: CalendarDate | None = None

    @model_validator(mode="after")
    def apply_past_leaving_date(self, info: ValidationInfo[RowContext]) -> Self:
        # Clubs keep former members in their list, often with their last status.
        if self.leaving_date and self.leaving_date < info.context.today:
            self.status = MembershipStatus.ENDED
        return self

    @field_validator("date_of_birth", "leaving_date", "billing_start_date", mode="before")
    @classmethod
    def parse_date_cell(cls, text: str, info: ValidationInfo[RowContext]) -> date:
        return parse_date(text, info.context.date_order)

    @field_validator("phone", mode="before")
    @classmethod
    def remove_phone_punctuation(cls, text: str) -> str:
        # The trunk prefix in "+49 (0)351" is not dialled.
        without_trunk_prefix = re.sub(r"(?<=\d) ?\(0\)", " ", text)
        return " ".join(re.sub(r"[-–/().]", " ", without_trunk_prefix).split())

    @field_validator("plan", mode="before")
    @classmethod
    def get_plan(cls, text: str, info: ValidationInfo[RowContext]) -> FeePlan:
        return get_by_name(info.context.plans, text, "plan")

    @field_validator("sections", mode="before")
    @classmethod
    def get_sections(cls, text: str, info: ValidationInfo[RowContext]) -> set[Section]:
        sections = info.context.sections
        return {get_by_name(sections, name, "section") for name in _split_names(text, sections)}

    @field_validator("relation", mode="before")
    @classmethod
    def get_relation(cls, text: str) -> Relation:
        return get_by_name(RELATION_NAMES, text, "relation")

    @field_validator("status", mode="before")
    @classmethod
    def get_status(cls, text: str) -> MembershipStatus:
        return get_by_name(STATUS_NAMES, text, "status")


def _split_names(text: str, known_names: Iterable[str]) -> list[str]:
    """Split at `,;|/`, except inside a known name such as "Ski/Hiking"."""
    known_name = "|".join(map(re.escape, sorted(known_names, key=len, reverse=True)))
    parts = re.findall(f" ?((?:{known_name})(?= ?[,;|/]|$)|[^,;|/]+)", normalize_name(text))
    return [part for part in parts if part.strip()]


def parse_rows(rows: list[Row], context: RowContext, errors: CellMessages) -> list[MemberRow]:
    """Return the valid rows, and add every invalid cell to `errors`."""
    member_rows = []
    for row in rows:
        try:
            member_rows.append(MemberRow.model_validate(_build_fields(row), context=context))
        except ValidationError as validation_error:
            _add_cell_errors(row, validation_error, errors)
    return member_rows


def _build_fields(row: Row) -> dict[str, int | str | None]:
    values = row.values
    fields = {**values, "line": row.line, "manager_number": row.manager_number}
    for column, separator in (("house_number", " "), ("address_line_2", ", ")):
        if "street" in values and column in values:
            fields["street"] = f"{fields['street']}{separator}{values[column]}"
    return fields


def _add_cell_errors(row: Row, validation_error: ValidationError, errors: CellMessages) -> None:
    for error in validation_error.errors():
        column = str(error["loc"][0])
        match error["type"]:
            case "missing":
                message = "the cell is empty"
            case "value_error":
                message = error["msg"].removeprefix("Value error, ")
            case "string_pattern_mismatch" if column in PHONE_COLUMNS:
                message = f"'{row.values[column]}' is not one phone number of 6 to 20 characters"
            case "string_pattern_mismatch":
                message = f"{row.values[column]!r} contains a control character"
            case _:
                message = f"{row.values[column][:100]!r} is invalid: {error['msg']}"
        errors.add_message(row.line, column, message)
