from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from pennant.admin.publications import ArticleText, PublicationRequest, TextLine
from pennant.core.schemas import ResponseModel, Timestamp
from pennant.events.models import EventKind, RegistrationStatus

Capacity = Annotated[int, Field(ge=1, le=100_000)]


class EventUpdateRequest(PublicationRequest):
    kind: EventKind
    """An `event` takes registrations; an `appointment` only appears in the calendar."""
    description: ArticleText
    location: TextLine
    start: Timestamp
    end: Timestamp
    capacity: Capacity | None
    """Null for no limit, and for an appointment."""

    @model_validator(mode="after")
    def validate_event(self) -> Self:
        if self.end <= self.start:
            raise ValueError("end must be after start")
        if self.kind == EventKind.APPOINTMENT and self.capacity is not None:
            raise ValueError("capacity must be null for kind=appointment")
        return self


class EventCreateRequest(EventUpdateRequest):
    section_id: UUID | None = None
    """Null for the whole club."""
    description: ArticleText = ""
    capacity: Capacity | None = None
    """Null for no limit, and for an appointment."""


class EventRegistrationResponse(ResponseModel):
    person_id: UUID
    first_name: str
    last_name: str
    membership_number: str | None
    status: RegistrationStatus
    created_at: datetime
