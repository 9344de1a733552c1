from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, and_, text
from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey


class DueStatus(StrEnum):
    OPEN = "open"
    PROCESSING = "processing"
    PAID = "paid"
    FAILED = "failed"


class VoidReason(StrEnum):
    CASH = "cash"
    WAIVER = "waiver"
    CANCELLED = "cancelled"


class Due(Base):
    __tablename__ = "dues"
    __table_args__ = (
        Index(
            "uq_dues_membership_period",
            "membership_id",
            "period_start",
            unique=True,
            postgresql_where=text("reversed_payment_id IS NULL"),
        ),
        CheckConstraint("amount_cents > 0", name="positive_amount"),
        CheckConstraint("paid_at IS NULL OR voided_at IS NULL", name="not_paid_and_voided"),
    )

    id: Mapped[UuidPrimaryKey]
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), index=True)
    title: Mapped[str]
    amount_cents: Mapped[int]
    due_date: Mapped[date]
    # Both days are included. Null for a one-off due.
    period_start: Mapped[date | None]
    period_end: Mapped[date | None]
    status: Mapped[DueStatus] = mapped_column(default=DueStatus.OPEN)
    payment_intent_id: Mapped[str | None]
    paid_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    void_reason: Mapped[VoidReason | None]
    # Set on the due that replaces a reversed payment.
    reversed_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @property
    def is_unpaid(self) -> bool:
        return self.paid_at is None and self.voided_at is None


UNPAID_CONDITION = and_(Due.paid_at.is_(None), Due.voided_at.is_(None))
