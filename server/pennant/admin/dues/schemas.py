from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pennant.admin.schemas import AdminRequest
from pennant.core.schemas import (
    SINGLE_LINE_PATTERN,
    CalendarDate,
    ItemList,
    ResponseModel,
)
from pennant.dues.models import VoidReason
from pennant.payments.schemas import ChargeableCents, PaymentResponse


class OneOffDueRequest(AdminRequest):
    membership_id: UUID
    title: Annotated[
        str, StringConstraints(min_length=1, max_length=100, pattern=SINGLE_LINE_PATTERN)
    ]
    amount_cents: ChargeableCents
    due_date: CalendarDate


class VoidDueRequest(AdminRequest):
    reason: VoidReason
    """`cash` and `waiver` extend the membership as a payment would; `cancelled` does not."""


class MemberArrears(ResponseModel):
    membership_id: UUID
    number: str | None
    first_name: str
    last_name: str
    email: str | None
    """The address of the account holder who pays for this member."""
    amount_cents: int
    earliest_due_date: date
    due_ids: list[UUID]


class ArrearsResponse(ItemList[MemberArrears]):
    total_cents: int
    currency: str


class FailedRefundResponse(ResponseModel):
    payment: PaymentResponse
    payment_intent_id: str | None
    """Identifies the payment in the provider's dashboard."""
    failure_code: str | None
    failed_at: datetime
