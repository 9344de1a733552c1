from datetime import datetime, time, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, literal_column, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennant.clubs.models import Club, Section
from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey
from pennant.members.models import Person

MAX_SLOT_MINUTES = 24 * 60
MAX_CLOCK_CHANGE = timedelta(hours=2)
# Turns a lower bound on Booking.end into one on Booking.start, which is indexed.
MAX_SLOT_DURATION = timedelta(minutes=MAX_SLOT_MINUTES) + MAX_CLOCK_CHANGE


class BookingStatus(StrEnum):
    AWAITING_PAYMENT = "awaiting_payment"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class CancellationReason(StrEnum):
    MEMBER_REQUEST = "member_request"
    RESOURCE_BLOCKED = "resource_blocked"
    MEMBERSHIP_ENDED = "membership_ended"


class Resource(Base):
    __tablename__ = "resources"

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    section_id: Mapped[UUID | None] = mapped_column(ForeignKey("sections.id"))
    name: Mapped[str]
    slot_minutes: Mapped[int]
    # Wall-clock times in the club's time zone. open_to=00:00 is the end of the day.
    open_from: Mapped[time]
    open_to: Mapped[time]
    price_cents: Mapped[int] = mapped_column(default=0)
    blocked: Mapped[bool] = mapped_column(default=False)
    sort_index: Mapped[int] = mapped_column(default=0)

    section: Mapped[Section | None] = relationship(lazy="raise_on_sql")

    @property
    def section_name(self) -> str | None:
        return self.section.name if self.section else None


class ResourceBlock(Base):
    """One closed period. A weekly closure has one row per week, with the same series_id."""

    __tablename__ = "resource_blocks"
    __table_args__ = (Index(None, "resource_id", "end"),)

    id: Mapped[UuidPrimaryKey]
    series_id: Mapped[UUID] = mapped_column(index=True)
    resource_id: Mapped[UUID] = mapped_column(ForeignKey("resources.id", ondelete="CASCADE"))
    start: Mapped[datetime]
    end: Mapped[datetime]
    reason: Mapped[str]


class Booking(Base):
    __tablename__ = "bookings"
    __table_args__ = (
        ExcludeConstraint(
            ("resource_id", "="),
            (literal_column('tstzrange(start, "end")'), "&&"),
            where=text("status IN ('confirmed', 'awaiting_payment')"),
            name="ex_bookings_overlap",
        ),
        CheckConstraint(
            "(status = 'awaiting_payment') = (hold_expires_at IS NOT NULL)", name="hold_expiry"
        ),
        UniqueConstraint("booked_by", "request_id"),
        Index(None, "resource_id", "start"),
        Index(None, "person_id", "start"),
        Index(None, "hold_expires_at", postgresql_where=text("hold_expires_at IS NOT NULL")),
        Index(None, "remind_at", postgresql_where=text("is_reminder_pending")),
    )

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    resource_id: Mapped[UUID] = mapped_column(ForeignKey("resources.id"))
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"))
    booked_by: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    request_id: Mapped[UUID]
    start: Mapped[datetime]
    end: Mapped[datetime]
    # A hold stays awaiting_payment for a few seconds after it expires; see get_status.
    status: Mapped[BookingStatus]
    price_cents: Mapped[int]
    hold_expires_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    is_reminder_pending: Mapped[bool] = mapped_column(default=False)
    cancellation_reason: Mapped[CancellationReason | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    club: Mapped[Club] = relationship(lazy="raise_on_sql")
    resource: Mapped[Resource] = relationship(lazy="raise_on_sql")
    person: Mapped[Person] = relationship(lazy="raise_on_sql")

    @property
    def title(self) -> str:
        """The resource's name, followed by the first name if the booking is a dependant's."""
        if self.person.user_id is None:
            return f"{self.resource.name} ({self.person.first_name})"
        return self.resource.name

    @property
    def paid_cents(self) -> int:
        return self.price_cents if self.status == BookingStatus.CONFIRMED else 0

    def get_status(self, now: datetime) -> BookingStatus:
        if self.hold_expires_at and self.hold_expires_at <= now:
            return BookingStatus.EXPIRED
        return self.status


class SlotAlert(Base):
    __tablename__ = "slot_alerts"
    __table_args__ = (UniqueConstraint("person_id", "start", "resource_id"),)

    id: Mapped[UuidPrimaryKey]
    # The subscribing account holder, never a dependant.
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"))
    resource_id: Mapped[UUID] = mapped_column(ForeignKey("resources.id", ondelete="CASCADE"))
    # If set, the alert also covers the other resources of this section.
    section_id: Mapped[UUID | None] = mapped_column(ForeignKey("sections.id", ondelete="SET NULL"))
    start: Mapped[datetime] = mapped_column(index=True)
    end: Mapped[datetime]

    resource: Mapped[Resource] = relationship(lazy="raise_on_sql")
    section: Mapped[Section | None] = relationship(lazy="raise_on_sql")
