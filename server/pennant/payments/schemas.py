from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pennant.core.schemas import ResponseModel
from pennant.integrations.payment_provider import PaymentFailureReason, PaymentMethod, RefundStatus
from pennant.payments.models import PaymentPurpose, PaymentStatus

# The amounts that the provider can charge.
MIN_CHARGE_CENTS = 50
ChargeableCents = Annotated[int, Field(ge=MIN_CHARGE_CENTS, le=99_999_999)]


class PaymentSheetResponse(ResponseModel):
    """The parameters of the provider's payment sheet."""

    payment_id: UUID
    payment_intent_id: str
    client_secret: str
    publishable_key: str
    account_id: str
    """The club's connected account."""
    merchant_name: str
    amount_cents: int
    currency: str
    payment_method_types: list[PaymentMethod]
    payer_name: str
    payer_email: str | None


class PaymentSummary(ResponseModel):
    id: UUID
    status: PaymentStatus
    failure_reason: PaymentFailureReason | None
    """Set while `status` is `failed`."""
    receipt_number: int | None
    receipt_url: str | None
    refund_status: RefundStatus | None
    is_reversed: bool
    """The payer's bank took the amount back."""


class PaymentResponse(PaymentSummary):
    club_id: UUID
    purpose: PaymentPurpose
    reference_id: UUID
    """The id of the due or booking."""
    description: str
    amount_cents: int
    currency: str
    person_id: UUID
    person_name: str | None
    payer_name: str | None
    period_start: date | None
    period_end: date | None
    service_start: datetime | None
    """The booking's start at the time of payment."""
    paid_at: datetime
