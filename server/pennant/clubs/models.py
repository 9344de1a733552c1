from datetime import date, datetime
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Connection, ForeignKey, Index, UniqueConstraint, event, text
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey
from pennant.core.search import build_search_text


class BillingInterval(StrEnum):
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class Club(Base):
    __tablename__ = "clubs"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    city: Mapped[str]
    search_text: Mapped[str] = mapped_column(deferred=True)
    logo_key: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=False)
    currency: Mapped[str] = mapped_column(default="EUR")
    time_zone: Mapped[str] = mapped_column(default="Europe/Berlin")
    booking_window_days: Mapped[int] = mapped_column(default=7)
    cancel_cutoff_hours: Mapped[int] = mapped_column(default=2)
    max_active_bookings: Mapped[int] = mapped_column(default=2)
    contact_email: Mapped[str]
    postal_address: Mapped[str | None]
    payment_account_id: Mapped[str | None]

    @property
    def logo_url(self) -> str | None:
        # The version parameter changes with the file, so clients can cache the URL indefinitely.
        return f"/clubs/{self.id}/logo?version={self.logo_key}" if self.logo_key else None

    @property
    def accepts_payments(self) -> bool:
        return self.payment_account_id is not None

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    def to_local_time(self, timestamp: datetime) -> datetime:
        return timestamp.astimezone(self.zone_info)

    def get_current_date(self) -> date:
        return self.to_local_time(get_current_time()).date()


@event.listens_for(Club, "before_insert")
@event.listens_for(Club, "before_update")
def update_search_text(mapper: Mapper[Club], connection: Connection, club: Club) -> None:
    club.search_text = build_search_text(club.name, club.city)


class Section(Base):
    __tablename__ = "sections"
    __table_args__ = (UniqueConstraint("club_id", "name"),)

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    name: Mapped[str]


class FeePlan(Base):
    __tablename__ = "fee_plans"
    __table_args__ = (
        UniqueConstraint("club_id", "name"),
        Index("uq_fee_plans_default", "club_id", unique=True, postgresql_where=text("is_default")),
    )

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    name: Mapped[str]
    amount_cents: Mapped[int]
    interval: Mapped[BillingInterval]
    family: Mapped[bool] = mapped_column(default=False)
    # The plan of a person who loses family cover.
    is_default: Mapped[bool] = mapped_column(default=False)
