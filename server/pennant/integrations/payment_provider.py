"""The interface to the payment provider, in provider-neutral types."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class PaymentMethod(StrEnum):
    CARD = "card"
    SEPA_DEBIT = "sepa_debit"


class IntentStatus(StrEnum):
    INCOMPLETE = "incomplete"
    PROCESSING = "processing"
    SUCCEEDED = "succeeded"
    CANCELLED = "cancelled"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PaymentFailureReason(StrEnum):
    CARD_DECLINED = "card_declined"
    CARD_EXPIRED = "card_expired"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    AUTHENTICATION_FAILED = "authentication_failed"
    DEBIT_FAILED = "debit_failed"
    OTHER = "other"


class ProviderEventKind(StrEnum):
    PAYMENT_PROCESSING = "payment_processing"
    PAYMENT_SUCCEEDED = "payment_succeeded"
    PAYMENT_FAILED = "payment_failed"
    PAYMENT_CANCELLED = "payment_cancelled"
    PAYMENT_REVERSED = "payment_reversed"
    REFUND_UPDATED = "refund_updated"


@dataclass(frozen=True)
class IntentRequest:
    account_id: str
    idempotency_key: str
    amount_cents: int
    currency: str
    description: str
    payment_methods: tuple[PaymentMethod, ...]


@dataclass(frozen=True)
class RefundRequest:
    account_id: str
    idempotency_key: str
    intent_id: str
    amount_cents: int
    currency: str


@dataclass(frozen=True)
class ProviderIntent:
    id: str
    client_secret: str
    status: IntentStatus


@dataclass(frozen=True)
class ProviderRefund:
    """A refund at the provider. `idempotency_key` is None if this server did not create it."""

    id: str
    idempotency_key: str | None
    amount_cents: int
    status: RefundStatus
    failure_code: str | None = None


@dataclass(frozen=True)
class ProviderEvent:
    id: str
    kind: ProviderEventKind
    created_at: datetime
    account_id: str
    intent_id: str
    amount_cents: int
    currency: str
    failure_reason: PaymentFailureReason | None = None
    refund: ProviderRefund | None = None


class PaymentProviderError(Exception):
    """A provider call did not succeed."""


class ProviderUnavailableError(PaymentProviderError):
    """The call may or may not have taken effect, and may succeed if it is repeated."""


class ProviderRefusedError(PaymentProviderError):
    """The provider rejected the call, which had no effect."""

    def __init__(self, code: str) -> None:
        super().__init__(f"provider refused the request with code={code}")
        self.code = code


class InvalidEventError(Exception):
    """A webhook request has a wrong or expired signature, or a malformed body."""


class PaymentProvider(Protocol):
    """Currencies are upper-case ISO 4217 codes. Async methods raise `PaymentProviderError`."""

    publishable_key: str

    async def create_intent(self, request: IntentRequest) -> ProviderIntent: ...

    async def get_intent(self, account_id: str, intent_id: str) -> ProviderIntent: ...

    async def cancel_intent(self, account_id: str, intent_id: str) -> ProviderIntent:
        """Cancel the intent if its status allows that, and return its resulting state."""

    async def create_refund(self, request: RefundRequest) -> ProviderRefund: ...

    async def list_refunds(self, account_id: str, intent_id: str) -> list[ProviderRefund]: ...

    async def list_events(self, account_id: str, since: datetime) -> list[ProviderEvent]:
        """Return the account's events created at or after `since`, oldest first."""

    def verify_event(self, body: bytes, headers: Mapping[str, str]) -> ProviderEvent | None:
        """Return the event of a webhook request, or None if it is of no `ProviderEventKind`.

        Raises `InvalidEventError`.
        """
