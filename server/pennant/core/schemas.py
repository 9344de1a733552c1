"""Base classes and field types shared by all request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
    field_validator,
)

ItemT = TypeVar("ItemT")

SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"


class RequestModel(BaseModel):
    model_config = ConfigDict(str_strip_whitespace=True, use_attribute_docstrings=True)

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        # PostgreSQL cannot store NUL in a text column.
        if isinstance(value, str) and "\x00" in value:
            raise ValueError("must not contain a NUL character")
        return value


class ResponseModel(BaseModel):
    model_config = ConfigDict(from_attributes=True, use_attribute_docstrings=True)


class ItemList(ResponseModel, Generic[ItemT]):
    items: list[ItemT]


class ErrorResponse(ResponseModel):
    code: str
    detail: str


def convert_to_utc(timestamp: datetime) -> datetime:
    return timestamp.astimezone(UTC)


EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
SearchQuery = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=2, max_length=100, pattern=SINGLE_LINE_PATTERN
    ),
]
# The bounds keep date arithmetic on input values from overflowing.
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
