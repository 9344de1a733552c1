import datetime
from enum import StrEnum
from typing import Annotated, Literal, NotRequired
from uuid import UUID

from pydantic import WithJsonSchema, with_config
from typing_extensions import TypedDict

from pennant.bookings.models import BookingStatus, CancellationReason
from pennant.core.schemas import RequestModel, ResponseModel, Timestamp
from pennant.notifications.schemas import PushMessage
from pennant.payments.schemas import PaymentSummary

# Formatted once for all resources that share a slot time.
FormattedTimestamp = Annotated[str, WithJsonSchema({"type": "string", "format": "date-time"})]
SlotState = Literal["free", "booked", "mine", "blocked"]


class BookingPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class SlotAlertScope(StrEnum):
    RESOURCE = "resource"
    SECTION = "section"


class ResourceResponse(ResponseModel):
    id: UUID
    name: str
    section_id: UUID | None
    section_name: str | None
    slot_minutes: int
    open_from: datetime.time
    open_to: datetime.time
    price_cents: int
    blocked: bool


# Not a model: a day view has hundreds of slots, and a dict is much cheaper to create.
@with_config(use_attribute_docstrings=True)
class SlotResponse(TypedDict):
    start: FormattedTimestamp
    end: FormattedTimestamp
    state: SlotState
    is_bookable: bool
    cancel_deadline: NotRequired[FormattedTimestamp]
    """Set on a bookable slot, unless the deadline has already passed."""
    bookable_from: NotRequired[FormattedTimestamp]
    """Set on a free slot that is beyond the booking window."""
    block_reason: NotRequired[str]
    """Set on a slot that a ResourceBlock covers."""
    booking_id: NotRequired[UUID]
    """Set if state is mine."""
    person_id: NotRequired[UUID]
    """Set if state is mine."""
    alert_id: NotRequired[UUID]
    """Set on a booked or blocked slot that one of the member's alerts covers."""


class ResourceAvailability(ResponseModel):
    resource: ResourceResponse
    slots: list[SlotResponse]


class AvailabilityResponse(ResponseModel):
    date: datetime.date
    first_date: datetime.date
    """Today in club time."""
    last_date: datetime.date
    """The day on which the booking window ends."""
    items: list[ResourceAvailability]


class BookablePerson(ResponseModel):
    person_id: UUID
    first_name: str
    last_name: str
    is_self: bool
    active_booking_count: int
    can_book: bool
    """False once active_booking_count has reached max_active_bookings."""


class BookablePersonList(ResponseModel):
    items: list[BookablePerson]
    max_active_bookings: int


class SlotRequest(RequestModel):
    resource_id: UUID
    start: Timestamp


class BookingRequest(SlotRequest):
    person_id: UUID
    expected_price_cents: int
    request_id: UUID
    """Repeating a request_id returns the booking that it created."""


class BookingResponse(ResponseModel):
    id: UUID
    club_id: UUID
    resource_id: UUID
    resource_name: str
    person_id: UUID
    person_first_name: str
    person_last_name: str
    is_self: bool
    start: datetime.datetime
    end: datetime.datetime
    status: BookingStatus
    cancellation_reason: CancellationReason | None
    price_cents: int
    hold_expires_at: datetime.datetime | None
    cancel_deadline: datetime.datetime
    remind_at: datetime.datetime | None
    can_cancel: bool
    """For a hold, whether it can be released."""
    can_pay: bool
    can_reschedule: bool
    payment: PaymentSummary | None


class RebookingSuggestion(ResponseModel):
    resource_id: UUID
    resource_name: str
    start: datetime.datetime
    end: datetime.datetime


class CancellationPreview(ResponseModel):
    booking_id: UUID
    resource_name: str
    person_first_name: str
    start: datetime.datetime
    paid_cents: int
    refund_cents: int


class SlotAlertRequest(SlotRequest):
    scope: SlotAlertScope


class SlotAlertResponse(ResponseModel):
    id: UUID
    scope: SlotAlertScope
    resource_id: UUID
    resource_name: str
    section_name: str | None
    """Set if scope is section."""
    start: datetime.datetime
    end: datetime.datetime


class ReminderResponse(ResponseModel):
    message: PushMessage
    remind_at: datetime.datetime


class BookingExport(ResponseModel):
    club_name: str
    resource_name: str
    person_name: str
    start: datetime.datetime
    end: datetime.datetime
    status: BookingStatus
    price_cents: int
    created_at: datetime.datetime
