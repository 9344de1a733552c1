"""Operations on payments that call no provider. Callers lock the referenced row first."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from pennant.core.clock import get_current_time
from pennant.integrations.payment_provider import PaymentFailureReason, RefundStatus
from pennant.payments.models import FINAL_STATUSES, Payment, PaymentStatus, Refund
from pennant.payments.schemas import PaymentSummary

SUMMARY_QUERY = (
    select(Payment)
    .where(
        Payment.reference_id == any_(bindparam("reference_ids")),
        Payment.status != PaymentStatus.CANCELLED,
    )
    # The last row of a reference is the one that get_payment_summaries keeps.
    .order_by(Payment.receipt_number.desc().nulls_first())
    .options(joinedload(Payment.refund))
)


async def lock_payments(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Payment]:
    payments = await session.scalars(
        select(Payment)
        .where(*conditions)
        .order_by(Payment.id)
        .with_for_update(key_share=True)
        # A join would read the refund from a snapshot taken before the lock was granted.
        .options(selectinload(Payment.refund))
        .execution_options(populate_existing=True)
    )
    return payments.all()


async def lock_payment(session: AsyncSession, payment_id: UUID) -> Payment:
    [payment] = await lock_payments(session, Payment.id == payment_id)
    return payment


async def lock_live_payment(session: AsyncSession, reference_id: UUID) -> Payment | None:
    payments = await lock_payments(
        session, Payment.reference_id == reference_id, Payment.status.not_in(FINAL_STATUSES)
    )
    return payments[0] if payments else None


def set_status(
    payment: Payment, status: PaymentStatus, failure_reason: PaymentFailureReason | None = None
) -> None:
    payment.status = status
    payment.failure_reason = failure_reason
    if status in FINAL_STATUSES:
        payment.next_attempt_at = None


async def request_intent_cancellation(
    session: AsyncSession, reference_ids: Collection[UUID]
) -> None:
    """Schedule the cancellation of each reference's live intent, if it has one."""
    payments = await lock_payments(
        session, Payment.reference_id.in_(reference_ids), Payment.status.not_in(FINAL_STATUSES)
    )
    for payment in payments:
        payment.cancel_requested_at = payment.next_attempt_at = get_current_time()


async def request_refunds(session: AsyncSession, reference_ids: Collection[UUID]) -> None:
    """Schedule a full refund of each reference's succeeded payment, if it has one."""
    payments = await lock_payments(
        session, Payment.reference_id.in_(reference_ids), Payment.status == PaymentStatus.SUCCEEDED
    )
    for payment in payments:
        schedule_refund(payment)


def schedule_refund(payment: Payment) -> None:
    """A reversed payment gets its row too, as the record that the amount is not owed."""
    if payment.refund is None:
        payment.refund = Refund(status=RefundStatus.PENDING, next_attempt_at=get_current_time())


async def get_payment_summaries(
    session: AsyncSession, reference_ids: Collection[UUID]
) -> dict[UUID, PaymentSummary]:
    """Return each reference's succeeded payment or, without one, its live payment."""
    if not reference_ids:
        return {}
    payments = await session.scalars(SUMMARY_QUERY, {"reference_ids": list(reference_ids)})
    return {payment.reference_id: PaymentSummary.model_validate(payment) for payment in payments}
