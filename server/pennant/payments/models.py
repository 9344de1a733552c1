from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey
from pennant.integrations.payment_provider import (
    PaymentFailureReason,
    ProviderEventKind,
    RefundStatus,
)


class PaymentPurpose(StrEnum):
    DUE = "due"
    BOOKING = "booking"


class PaymentStatus(StrEnum):
    INCOMPLETE = "incomplete"
    # The provider is processing a debit.
    SUBMITTED = "submitted"
    # A read of the intent reported success, but the success event has not arrived.
    SETTLING = "settling"
    FAILED = "failed"
    SUCCEEDED = "succeeded"
    CANCELLED = "cancelled"


IN_PROGRESS_STATUSES = (PaymentStatus.SUBMITTED, PaymentStatus.SETTLING)
FINAL_STATUSES = (PaymentStatus.SUCCEEDED, PaymentStatus.CANCELLED)


class ProviderCallMixin:
    """A row for which a job calls the provider at `next_attempt_at`."""

    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)


class Payment(ProviderCallMixin, Base):
    """One intent. It is live until its status is final. Its scheduled call cancels the intent."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(
            "uq_payments_live_reference",
            "reference_id",
            unique=True,
            postgresql_where=text("status NOT IN ('succeeded', 'cancelled')"),
        ),
        UniqueConstraint("club_id", "receipt_number"),
        CheckConstraint("amount_cents > 0", name="positive_amount"),
    )

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    purpose: Mapped[PaymentPurpose]
    reference_id: Mapped[UUID] = mapped_column(index=True)
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), index=True)
    payer_user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    amount_cents: Mapped[int]
    currency: Mapped[str]
    account_id: Mapped[str]
    intent_id: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.INCOMPLETE)
    failure_reason: Mapped[PaymentFailureReason | None]
    # The provider's time of the newest processing or failure event that was applied.
    last_event_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    cancel_requested_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]
    reversed_at: Mapped[datetime | None]
    receipt_number: Mapped[int | None]

    # Copies, so that later edits do not change a receipt. The names are null once anonymised.
    description: Mapped[str]
    payer_name: Mapped[str | None]
    person_name: Mapped[str | None]
    period_start: Mapped[date | None]
    period_end: Mapped[date | None]
    service_start: Mapped[datetime | None]

    refund: Mapped["Refund | None"] = relationship(lazy="raise")

    @property
    def receipt_url(self) -> str | None:
        if self.receipt_number is None:
            return None
        return f"/clubs/{self.club_id}/payments/{self.id}/receipt"

    @property
    def is_reversed(self) -> bool:
        return self.reversed_at is not None

    @property
    def refund_status(self) -> RefundStatus | None:
        """None also for a refund that failed after a reversal had returned the amount."""
        if self.refund is None or (self.is_reversed and self.refund.status is RefundStatus.FAILED):
            return None
        return self.refund.status


class Refund(ProviderCallMixin, Base):
    """The full refund of a payment. The payment's row lock guards its status."""

    __tablename__ = "refunds"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), primary_key=True)
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    # Replaced when the board retries a failed refund.
    idempotency_key: Mapped[UUID] = mapped_column(default=uuid4)
    provider_refund_id: Mapped[str | None]
    failure_code: Mapped[str | None]
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ProcessedEvent(Base):
    __tablename__ = "provider_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    # No foreign key: its check would lock the payment ahead of the due or booking, and deadlock.
    intent_id: Mapped[str]
    kind: Mapped[ProviderEventKind]
    created_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ProviderAccount(ProviderCallMixin, Base):
    """A connected account that has had a payment. Its scheduled call lists missed events."""

    __tablename__ = "provider_accounts"

    id: Mapped[str] = mapped_column(primary_key=True)
    reconciled_until: Mapped[datetime]


class ReceiptCounter(Base):
    """A row instead of a sequence, because a rollback would leave a gap in a sequence."""

    __tablename__ = "receipt_counters"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    last_number: Mapped[int]
