from datetime import datetime
from uuid import UUID

from pennant.core.schemas import RequestModel, ResponseModel
from pennant.events.models import EventKind, RegistrationStatus


class EventRegistrationRequest(RequestModel):
    person_id: UUID


class EventSummary(ResponseModel):
    id: UUID
    section_id: UUID | None
    section_name: str | None
    kind: EventKind
    title: str
    description: str
    location: str
    start: datetime
    end: datetime
    capacity: int | None
    remaining_capacity: int | None
    """Null if the capacity is unlimited."""
    registration_count: int
    waitlist_count: int
    is_registration_open: bool


class EventParticipant(ResponseModel):
    person_id: UUID
    first_name: str
    last_name: str
    is_self: bool
    can_register: bool
    """True if the person may take a free place or join the waitlist."""
    status: RegistrationStatus | None
    waitlist_position: int | None
    """Starts at 1."""


class EventResponse(EventSummary):
    participants: list[EventParticipant]
    """The caller's own family; empty for an appointment."""


class EventRegistrationExport(ResponseModel):
    club_id: UUID
    event_id: UUID
    title: str
    start: datetime
    person_id: UUID
    status: RegistrationStatus
    created_at: datetime
