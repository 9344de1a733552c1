"""Sends the refunds and cancellations that transactions have scheduled."""

import logging
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import select

from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.integrations.payment_provider import (
    IntentStatus,
    PaymentProvider,
    ProviderRefund,
    ProviderRefusedError,
    ProviderUnavailableError,
    RefundRequest,
    RefundStatus,
)
from pennant.payments.models import (
    FINAL_STATUSES,
    Payment,
    PaymentStatus,
    ProviderCallMixin,
    Refund,
)
from pennant.payments.refunds import is_current_attempt, store_provider_refund, store_refusal
from pennant.payments.service import lock_payment, set_status
from pennant.payments.updates import publish_payment_update

logger = logging.getLogger(__name__)

# Far longer than the provider's timeout, so that no other worker claims a row during its call.
RETRY_INTERVAL = timedelta(minutes=2)

RowT = TypeVar("RowT", bound=ProviderCallMixin)


async def claim_next_row(
    context: AppContext, model: type[RowT], interval: timedelta
) -> RowT | None:
    """Commit the row's next attempt in advance, so that no lock is held during the call."""
    now = get_current_time()
    async with context.session_factory.begin() as session:
        row = await session.scalar(
            select(model)
            .where(model.next_attempt_at <= now)
            .order_by(model.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True, key_share=True)
        )
        if row:
            row.next_attempt_at = now + interval
        return row


async def send_refunds(context: AppContext) -> None:
    while refund := await claim_next_row(context, Refund, RETRY_INTERVAL):
        try:
            await _send_refund(context, refund)
        except ProviderUnavailableError as error:
            logger.warning("refund of payment_id=%s is postponed: %s", refund.payment_id, error)


async def cancel_intents(context: AppContext) -> None:
    while payment := await claim_next_row(context, Payment, RETRY_INTERVAL):
        try:
            await _cancel_intent(context, payment)
        except ProviderUnavailableError as error:
            logger.warning("cancellation of payment_id=%s is postponed: %s", payment.id, error)


async def _send_refund(context: AppContext, claimed_refund: Refund) -> None:
    async with context.session_factory() as session:
        payment = await session.get_one(Payment, claimed_refund.payment_id)
    result: ProviderRefund | ProviderRefusedError
    try:
        provider = context.integrations.payment_provider
        result = await _find_or_create_refund(provider, payment, claimed_refund)
    except ProviderRefusedError as error:
        logger.error("refund of payment_id=%s failed: %s", payment.id, error)
        result = error

    async with context.session_factory.begin() as session:
        payment = await lock_payment(session, payment.id)
        refund = payment.refund
        # During the call, an event can fail this attempt and the board can start the next.
        if refund is None or refund.idempotency_key != claimed_refund.idempotency_key:
            return
        if isinstance(result, ProviderRefund):
            store_provider_refund(refund, result)
        else:
            store_refusal(refund, result.code)
        await publish_payment_update(session, payment)


async def _find_or_create_refund(
    provider: PaymentProvider, payment: Payment, refund: Refund
) -> ProviderRefund:
    if payment.intent_id is None:
        raise ValueError(f"payment_id={payment.id} has a refund but no intent_id")
    # An earlier attempt may have taken effect under a key that the provider has since forgotten.
    for candidate in await provider.list_refunds(payment.account_id, payment.intent_id):
        is_full_refund = (
            candidate.amount_cents == payment.amount_cents
            and candidate.status is not RefundStatus.FAILED
        )
        if is_full_refund or is_current_attempt(refund, candidate):
            return candidate
    if payment.is_reversed:
        raise ProviderRefusedError("payment_reversed")
    return await provider.create_refund(
        RefundRequest(
            account_id=payment.account_id,
            idempotency_key=str(refund.idempotency_key),
            intent_id=payment.intent_id,
            amount_cents=payment.amount_cents,
            currency=payment.currency,
        )
    )


async def _cancel_intent(context: AppContext, payment: Payment) -> None:
    if payment.intent_id:
        provider = context.integrations.payment_provider
        try:
            intent = await provider.cancel_intent(payment.account_id, payment.intent_id)
        except ProviderRefusedError as error:
            # Should the intent succeed after all, its event causes a refund.
            logger.error("cancellation of payment_id=%s failed: %s", payment.id, error)
        else:
            # A submitted debit stays scheduled, because it is payable again if it fails.
            if intent.status is not IntentStatus.CANCELLED:
                return
    async with context.session_factory.begin() as session:
        payment = await lock_payment(session, payment.id)
        if payment.status not in FINAL_STATUSES:
            set_status(payment, PaymentStatus.CANCELLED)
