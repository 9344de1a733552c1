from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pennant.core.pagination import Page
from pennant.core.schemas import ResponseModel
from pennant.dues.models import DueStatus, VoidReason
from pennant.payments.schemas import PaymentSummary


class DueState(StrEnum):
    """`status`, with voiding included and `processing` divided into its three cases."""

    OPEN = "open"
    NOT_COMPLETED = "not_completed"
    SETTLING = "settling"
    DEBIT_SUBMITTED = "debit_submitted"
    FAILED = "failed"
    PAID = "paid"
    VOIDED = "voided"


class DueResponse(ResponseModel):
    id: UUID
    club_id: UUID
    membership_id: UUID
    person_id: UUID
    first_name: str
    last_name: str
    is_dependant: bool
    title: str
    amount_cents: int
    currency: str
    due_date: date
    period_start: date | None
    period_end: date | None
    """The last day of the period. Null for a one-off due."""
    status: DueStatus
    state: DueState
    is_outstanding: bool
    """The due is unpaid, and no payment of it is in progress."""
    is_replacement: bool
    """The due replaces a payment that the bank reversed."""
    payment_intent_id: str | None
    created_at: datetime
    paid_at: datetime | None
    voided_at: datetime | None
    void_reason: VoidReason | None
    payment: PaymentSummary | None


class FamilyDueResponse(DueResponse):
    can_pay: bool


class FamilyDuePage(Page[FamilyDueResponse]):
    outstanding_cents: int
    currency: str


class DueSummary(ResponseModel):
    id: UUID
    title: str
    due_date: date


class OutstandingDues(ResponseModel):
    total_cents: int
    currency: str
    count: int
    can_pay: bool
    earliest_due: DueSummary
    """With `count` 1, the due to pay."""
