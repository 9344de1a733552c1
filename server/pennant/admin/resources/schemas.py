from datetime import datetime, time
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from pennant.admin.schemas import AdminRequest, FeeCents, Name
from pennant.bookings.models import MAX_SLOT_MINUTES
from pennant.bookings.schemas import ResourceResponse
from pennant.core.schemas import CalendarDate, ItemList, ResponseModel, Timestamp


def validate_wall_clock_time(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("must be hours and minutes without an offset, such as 08:00")
    return value


WallClockTime = Annotated[time, AfterValidator(validate_wall_clock_time)]
SlotMinutes = Annotated[int, Field(ge=15, le=MAX_SLOT_MINUTES)]
SortIndex = Annotated[int, Field(ge=0, le=10_000)]


class ResourceCreateRequest(AdminRequest):
    name: Name = Field(examples=["Court 1"])
    section_id: UUID | None = None
    slot_minutes: SlotMinutes = Field(examples=[60])
    open_from: WallClockTime = Field(examples=["08:00"])
    open_to: WallClockTime = Field(examples=["22:00"])
    """00:00 is the end of the day."""
    price_cents: FeeCents = 0
    blocked: bool = False


class ResourceUpdateRequest(AdminRequest):
    """A field that is omitted or null keeps its value, but a null section_id is stored."""

    model_config = ConfigDict(json_schema_extra={"examples": [{"name": "Court 1"}]})

    name: Name | None = None
    section_id: UUID | None = None
    slot_minutes: SlotMinutes | None = None
    open_from: WallClockTime | None = None
    open_to: WallClockTime | None = None
    price_cents: FeeCents | None = None
    blocked: bool | None = None
    sort_index: SortIndex | None = None
    """Members see resources in ascending order of sort_index, then by name."""


class AdminResourceResponse(ResourceResponse):
    sort_index: int


class ResourceBlockRequest(AdminRequest):
    resource_id: UUID
    start: Timestamp = Field(examples=["2027-05-15T13:00:00+02:00"])
    end: Timestamp = Field(examples=["2027-05-15T15:00:00+02:00"])
    reason: Name = Field(examples=["Junior training"])
    """Members see it on the slot and in the message about a cancelled booking."""
    repeat_weekly_until: CalendarDate | None = None
    """The last date on which a weekly closure may start. Omit it for a single closure."""

    @model_validator(mode="after")
    def validate_period(self) -> Self:
        if self.end <= self.start:
            raise ValueError("end must be after start")
        return self


class ResourceBlockResponse(ResponseModel):
    id: UUID
    series_id: UUID
    """Shared by the weeks of a weekly closure."""
    resource_id: UUID
    start: datetime
    end: datetime
    reason: str


class CreatedResourceBlocks(ItemList[ResourceBlockResponse]):
    cancelled_booking_count: int
