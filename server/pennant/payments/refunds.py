"""Status changes of refunds. The caller holds the payment's row lock."""

from uuid import uuid4

from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError
from pennant.integrations.payment_provider import ProviderRefund, RefundStatus
from pennant.payments.models import Payment, Refund

# The payer's bank can reject a refund that had already succeeded.
STATUS_ORDER = (RefundStatus.PENDING, RefundStatus.SUCCEEDED, RefundStatus.FAILED)


def apply_refund_event(payment: Payment, provider_refund: ProviderRefund) -> None:
    """A refund from the provider's dashboard has no idempotency_key, and replaces a failed one."""
    if payment.refund is None:
        payment.refund = Refund()
        _adopt_provider_refund(payment.refund, provider_refund)
    elif is_current_attempt(payment.refund, provider_refund):
        store_provider_refund(payment.refund, provider_refund)
    elif payment.refund.status is RefundStatus.FAILED and provider_refund.idempotency_key is None:
        # Late events of the failed attempt must not match any more.
        payment.refund.idempotency_key = uuid4()
        _adopt_provider_refund(payment.refund, provider_refund)


def is_current_attempt(refund: Refund, provider_refund: ProviderRefund) -> bool:
    has_current_key = provider_refund.idempotency_key == str(refund.idempotency_key)
    return has_current_key or provider_refund.id == refund.provider_refund_id


def store_provider_refund(refund: Refund, provider_refund: ProviderRefund) -> None:
    is_newer = STATUS_ORDER.index(provider_refund.status) > STATUS_ORDER.index(refund.status)
    if refund.provider_refund_id is None or is_newer:
        _adopt_provider_refund(refund, provider_refund)


def store_refusal(refund: Refund, failure_code: str) -> None:
    if refund.provider_refund_id is None:
        _set_refund_status(refund, RefundStatus.FAILED, failure_code)


def restart_refund(payment: Payment) -> None:
    refund = payment.refund
    if refund is None or payment.refund_status is not RefundStatus.FAILED:
        raise ConflictError(
            "refund_not_failed",
            f"payment_id={payment.id} has refund_status={payment.refund_status}",
        )
    _set_refund_status(refund, RefundStatus.PENDING, None)
    refund.idempotency_key = uuid4()
    refund.provider_refund_id = None
    refund.next_attempt_at = get_current_time()


def _adopt_provider_refund(refund: Refund, provider_refund: ProviderRefund) -> None:
    refund.provider_refund_id = provider_refund.id
    _set_refund_status(refund, provider_refund.status, provider_refund.failure_code)


def _set_refund_status(refund: Refund, status: RefundStatus, failure_code: str | None) -> None:
    refund.status = status
    refund.failure_code = failure_code
    refund.status_changed_at = get_current_time()
    refund.next_attempt_at = None
