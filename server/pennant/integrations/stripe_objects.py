"""The fields that are read from Stripe's objects, and their provider-neutral equivalents."""

from datetime import datetime

from pydantic import BaseModel, JsonValue

from pennant.integrations.payment_provider import (
    IntentStatus,
    PaymentFailureReason,
    ProviderEvent,
    ProviderEventKind,
    ProviderIntent,
    ProviderRefund,
    RefundStatus,
)

EVENT_KINDS = {
    "payment_intent.processing": ProviderEventKind.PAYMENT_PROCESSING,
    "payment_intent.succeeded": ProviderEventKind.PAYMENT_SUCCEEDED,
    "payment_intent.payment_failed": ProviderEventKind.PAYMENT_FAILED,
    "payment_intent.canceled": ProviderEventKind.PAYMENT_CANCELLED,
    # Either dispute event counts only if the dispute's status is `lost`.
    "charge.dispute.created": ProviderEventKind.PAYMENT_REVERSED,
    "charge.dispute.closed": ProviderEventKind.PAYMENT_REVERSED,
    "refund.created": ProviderEventKind.REFUND_UPDATED,
    "refund.updated": ProviderEventKind.REFUND_UPDATED,
    "refund.failed": ProviderEventKind.REFUND_UPDATED,
}
INTENT_STATUSES = {
    "processing": IntentStatus.PROCESSING,
    "succeeded": IntentStatus.SUCCEEDED,
    "canceled": IntentStatus.CANCELLED,
}
REFUND_STATUSES: dict[str | None, RefundStatus] = {
    "succeeded": RefundStatus.SUCCEEDED,
    "failed": RefundStatus.FAILED,
    "canceled": RefundStatus.FAILED,
}
FAILURE_REASONS: dict[str | None, PaymentFailureReason] = {
    "insufficient_funds": PaymentFailureReason.INSUFFICIENT_FUNDS,
    "expired_card": PaymentFailureReason.CARD_EXPIRED,
    "authentication_required": PaymentFailureReason.AUTHENTICATION_FAILED,
    "payment_intent_authentication_failure": PaymentFailureReason.AUTHENTICATION_FAILED,
}


class StripePaymentMethod(BaseModel):
    type: str


class StripeErrorDetail(BaseModel):
    type: str
    code: str | None = None
    decline_code: str | None = None
    payment_method: StripePaymentMethod | None = None

    def to_failure_reason(self) -> PaymentFailureReason:
        for code in (self.decline_code, self.code):
            if code in FAILURE_REASONS:
                return FAILURE_REASONS[code]
        if self.payment_method and self.payment_method.type == "sepa_debit":
            return PaymentFailureReason.DEBIT_FAILED
        if self.type == "card_error":
            return PaymentFailureReason.CARD_DECLINED
        return PaymentFailureReason.OTHER


class StripeErrorResponse(BaseModel):
    error: StripeErrorDetail


class StripeIntent(BaseModel):
    id: str
    client_secret: str
    status: str

    def to_intent(self) -> ProviderIntent:
        status = INTENT_STATUSES.get(self.status, IntentStatus.INCOMPLETE)
        return ProviderIntent(id=self.id, client_secret=self.client_secret, status=status)


class StripeTransaction(BaseModel):
    """A payment intent, refund or dispute. An event holds one of the three."""

    id: str
    object: str
    amount: int
    currency: str
    status: str | None = None
    payment_intent: str | None = None
    metadata: dict[str, str] | None = None
    failure_reason: str | None = None
    last_payment_error: StripeErrorDetail | None = None

    @property
    def intent_id(self) -> str | None:
        return self.id if self.object == "payment_intent" else self.payment_intent

    def to_refund(self) -> ProviderRefund:
        return ProviderRefund(
            id=self.id,
            idempotency_key=(self.metadata or {}).get("idempotency_key"),
            amount_cents=self.amount,
            status=REFUND_STATUSES.get(self.status, RefundStatus.PENDING),
            failure_code=self.failure_reason,
        )


class StripeRefundList(BaseModel):
    data: list[StripeTransaction]


class StripeEventData(BaseModel):
    object: dict[str, JsonValue]


class StripeEvent(BaseModel):
    id: str
    type: str
    created: datetime
    account: str | None = None
    data: StripeEventData

    def to_event(self, account_id: str) -> ProviderEvent | None:
        kind = EVENT_KINDS.get(self.type)
        if kind is None:
            return None
        transaction = StripeTransaction.model_validate(self.data.object)
        if transaction.intent_id is None:
            return None
        if kind is ProviderEventKind.PAYMENT_REVERSED and transaction.status != "lost":
            return None
        error = transaction.last_payment_error
        return ProviderEvent(
            id=self.id,
            kind=kind,
            created_at=self.created,
            account_id=account_id,
            intent_id=transaction.intent_id,
            amount_cents=transaction.amount,
            currency=transaction.currency.upper(),
            failure_reason=error.to_failure_reason() if error else None,
            refund=transaction.to_refund() if kind is ProviderEventKind.REFUND_UPDATED else None,
        )


class StripeEventList(BaseModel):
    data: list[StripeEvent]
    has_more: bool
