"""Applies provider events to a locked payment, with the same result in any order."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.integrations.payment_provider import (
    PaymentFailureReason,
    ProviderEvent,
    ProviderEventKind,
)
from pennant.payments.models import FINAL_STATUSES, Payment, PaymentStatus, ProcessedEvent
from pennant.payments.receipts import allocate_receipt_number
from pennant.payments.refunds import apply_refund_event
from pennant.payments.service import set_status

# A refund or reversal can be delivered before the success that it presupposes.
KINDS_IMPLYING_SUCCESS = (
    ProviderEventKind.PAYMENT_SUCCEEDED,
    ProviderEventKind.PAYMENT_REVERSED,
    ProviderEventKind.REFUND_UPDATED,
)


def matches_payment(event: ProviderEvent, payment: Payment) -> bool:
    return (
        event.account_id == payment.account_id
        and event.amount_cents == payment.amount_cents
        and event.currency == payment.currency
    )


async def record_event(session: AsyncSession, event: ProviderEvent) -> bool:
    """Return False if `event` was recorded before."""
    inserted_id = await session.scalar(
        insert(ProcessedEvent)
        .values(
            id=event.id, intent_id=event.intent_id, kind=event.kind, created_at=event.created_at
        )
        .on_conflict_do_nothing()
        .returning(ProcessedEvent.id)
    )
    return inserted_id is not None


async def apply_event(session: AsyncSession, payment: Payment, event: ProviderEvent) -> None:
    if event.kind in KINDS_IMPLYING_SUCCESS and payment.status is not PaymentStatus.SUCCEEDED:
        payment.receipt_number = await allocate_receipt_number(session, payment.club_id)
        payment.paid_at = event.created_at
        set_status(payment, PaymentStatus.SUCCEEDED)

    match event.kind:
        case ProviderEventKind.PAYMENT_PROCESSING if _is_current_attempt(payment, event):
            payment.last_event_at = event.created_at
            set_status(payment, PaymentStatus.SUBMITTED)
        case ProviderEventKind.PAYMENT_FAILED if _is_current_attempt(payment, event):
            payment.last_event_at = event.created_at
            failure_reason = event.failure_reason or PaymentFailureReason.OTHER
            set_status(payment, PaymentStatus.FAILED, failure_reason)
        case ProviderEventKind.PAYMENT_CANCELLED if payment.status not in FINAL_STATUSES:
            set_status(payment, PaymentStatus.CANCELLED)
        case ProviderEventKind.PAYMENT_REVERSED if not payment.is_reversed:
            payment.reversed_at = event.created_at
        case ProviderEventKind.REFUND_UPDATED if event.refund:
            apply_refund_event(payment, event.refund)


def _is_current_attempt(payment: Payment, event: ProviderEvent) -> bool:
    if payment.status in (*FINAL_STATUSES, PaymentStatus.SETTLING):
        return False
    if event.created_at == payment.last_event_at:
        # Event times have whole seconds. Within one attempt, failure follows processing.
        return event.kind is ProviderEventKind.PAYMENT_FAILED
    return payment.last_event_at is None or event.created_at > payment.last_event_at
