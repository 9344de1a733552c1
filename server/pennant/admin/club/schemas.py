from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from babel.numbers import get_currency_precision, is_currency
from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from pennant.admin.schemas import AdminRequest, FeeCents, Name
from pennant.auth.schemas import DateOfBirth, PersonName
from pennant.clubs.models import BillingInterval
from pennant.core.schemas import EmailAddress

list_time_zones = cache(available_timezones)


def validate_currency(code: str) -> str:
    if not is_currency(code) or get_currency_precision(code) != 2:
        raise ValueError("must be the ISO 4217 code of a currency with two decimals, such as EUR")
    return code


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("must be an IANA time zone, such as Europe/Berlin")
    return name


Currency = Annotated[str, StringConstraints(to_upper=True), AfterValidator(validate_currency)]
TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]


class ClubCreateRequest(AdminRequest):
    name: Name
    city: Name
    contact_email: EmailAddress
    currency: Currency
    time_zone: TimeZoneName


class AdminGrantRequest(AdminRequest):
    """The name and date of birth are used only if the address has no account."""

    email: EmailAddress
    first_name: PersonName | None
    last_name: PersonName | None
    date_of_birth: DateOfBirth | None


class ClubUpdateRequest(AdminRequest):
    """A field that is omitted or null keeps its value."""

    model_config = ConfigDict(
        json_schema_extra={
            "examples": [
                {"booking_window_days": 7, "cancel_cutoff_hours": 2, "max_active_bookings": 2}
            ]
        }
    )

    name: Name | None = None
    city: Name | None = None
    contact_email: EmailAddress | None = None
    postal_address: Annotated[str, StringConstraints(min_length=1, max_length=200)] | None = None
    """Printed on receipts."""
    currency: Currency | None = None
    """Cannot change once the club has a due or a payment."""
    time_zone: TimeZoneName | None = None
    booking_window_days: Annotated[int, Field(ge=1, le=90)] | None = None
    cancel_cutoff_hours: Annotated[int, Field(ge=0, le=720)] | None = None
    max_active_bookings: Annotated[int, Field(ge=1, le=100)] | None = None


class SectionRequest(AdminRequest):
    name: Name = Field(examples=["Tennis"])


class PlanCreateRequest(AdminRequest):
    name: Name = Field(examples=["Youth"])
    amount_cents: FeeCents = Field(examples=[6000])
    interval: BillingInterval = Field(examples=[BillingInterval.YEARLY])
    family: bool = False
    """A family plan is billed once, to the manager, and covers their dependants."""


class PlanUpdateRequest(AdminRequest):
    """A field that is omitted or null keeps its value."""

    model_config = ConfigDict(
        json_schema_extra={
            "examples": [{"name": "Adult", "amount_cents": 12000, "interval": "yearly"}]
        }
    )

    name: Name | None = None
    amount_cents: FeeCents | None = None
    """Applies to periods that are billed from now on."""
    interval: BillingInterval | None = None
    """Cannot change once a member has been billed for the plan."""
    is_default: Literal[True] | None = None
    """Members who lose family cover move to the default plan."""
