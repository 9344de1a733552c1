from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey


class EventKind(StrEnum):
    EVENT = "event"
    APPOINTMENT = "appointment"


class RegistrationStatus(StrEnum):
    REGISTERED = "registered"
    WAITLISTED = "waitlisted"


class Event(Base):
    __tablename__ = "events"
    # Lists select by `end`, because an event stays listed while it is running.
    __table_args__ = (Index(None, "club_id", "end"),)

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    section_id: Mapped[UUID | None] = mapped_column(ForeignKey("sections.id"), index=True)
    kind: Mapped[EventKind]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    location: Mapped[str]
    start: Mapped[datetime]
    end: Mapped[datetime]
    # Null is unlimited.
    capacity: Mapped[int | None]

    @property
    def is_registration_open(self) -> bool:
        return self.kind == EventKind.EVENT and self.start > get_current_time()

    def get_remaining_capacity(self, registration_count: int) -> int | None:
        return None if self.capacity is None else max(self.capacity - registration_count, 0)


class EventRegistration(Base):
    """A person's place at an event or on its waitlist. Writers hold the lock on the Event."""

    __tablename__ = "event_registrations"
    __table_args__ = (Index(None, "event_id", "status", "sequence_number"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("events.id", ondelete="CASCADE"), primary_key=True
    )
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True, index=True)
    status: Mapped[RegistrationStatus] = mapped_column(default=RegistrationStatus.REGISTERED)
    # Orders the waitlist; unlike created_at, it does not depend on the clocks of several hosts.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
