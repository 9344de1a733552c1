"""Handles a provider event, and its effect on the due or booking, in one transaction."""

import logging

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.payment import confirm_paid_booking, lock_booking
from pennant.core.context import AppContext
from pennant.core.localization import MessageTemplate
from pennant.dues.service import create_replacement_due, lock_due, mark_due_paid, sync_due_status
from pennant.integrations.payment_provider import (
    IntentStatus,
    PaymentProviderError,
    ProviderEvent,
    ProviderEventKind,
    RefundStatus,
)
from pennant.payments.events import apply_event, matches_payment, record_event
from pennant.payments.models import Payment, PaymentPurpose, PaymentStatus
from pennant.payments.service import lock_payment, schedule_refund
from pennant.payments.updates import publish_payment_update
from pennant.webhooks import messages

logger = logging.getLogger(__name__)


async def handle_event(context: AppContext, event: ProviderEvent) -> None:
    if event.kind is ProviderEventKind.PAYMENT_FAILED and await _has_newer_attempt(context, event):
        return
    async with context.session_factory.begin() as session:
        await _process_event(session, event)


async def _has_newer_attempt(context: AppContext, failure: ProviderEvent) -> bool:
    """Whether `failure` concerns an attempt before the submitted one, such as a declined card.

    A status from refresh_payment has no event time to compare, so this reads the intent.
    """
    async with context.session_factory() as session:
        query = select(Payment.status).where(Payment.intent_id == failure.intent_id)
        if await session.scalar(query) is not PaymentStatus.SUBMITTED:
            return False
    provider = context.integrations.payment_provider
    try:
        intent = await provider.get_intent(failure.account_id, failure.intent_id)
    except PaymentProviderError as error:
        # Should there be a newer attempt, its own event corrects the status.
        logger.warning("intent of event_id=%s was not read: %s", failure.id, error)
        return False
    return intent.status in (IntentStatus.PROCESSING, IntentStatus.SUCCEEDED)


async def _process_event(session: AsyncSession, event: ProviderEvent) -> None:
    payment = await session.scalar(select(Payment).where(Payment.intent_id == event.intent_id))
    # An intent's id is committed before its client secret is returned, so an unknown intent is
    # one that the club created elsewhere.
    if payment is None or not await record_event(session, event):
        return
    if not matches_payment(event, payment):
        logger.error(
            "event_id=%s differs from payment_id=%s in account, amount or currency",
            event.id,
            payment.id,
        )
        return

    if payment.purpose is PaymentPurpose.DUE:
        await _handle_due_event(session, payment, event)
    else:
        await _handle_booking_event(session, payment, event)
    if _is_owed_again(payment) and await create_replacement_due(session, payment):
        await messages.notify_debtor(session, payment, messages.PAYMENT_REVERSED)
    await publish_payment_update(session, payment)


async def _handle_due_event(session: AsyncSession, payment: Payment, event: ProviderEvent) -> None:
    locked = await lock_due(session, payment.reference_id)
    has_just_succeeded = await _update_payment(session, payment, event)
    if has_just_succeeded and not await mark_due_paid(session, locked, payment):
        await _refund_late_payment(session, payment, messages.VOIDED_DUE_REFUNDED)
    await sync_due_status(session, locked.due)


async def _handle_booking_event(
    session: AsyncSession, payment: Payment, event: ProviderEvent
) -> None:
    booking = await lock_booking(session, payment.reference_id)
    has_just_succeeded = await _update_payment(session, payment, event)
    if has_just_succeeded and not await confirm_paid_booking(session, booking):
        await _refund_late_payment(session, payment, messages.UNCONFIRMED_BOOKING_REFUNDED)


async def _update_payment(session: AsyncSession, payment: Payment, event: ProviderEvent) -> bool:
    """Return True if `event` is the first to show that the payment succeeded."""
    previous_status = (await lock_payment(session, payment.id)).status
    await apply_event(session, payment, event)
    transition = (previous_status, payment.status)
    # A debit fails days after the sheet closed, whereas the sheet itself reports a declined card.
    if (
        transition == (PaymentStatus.SUBMITTED, PaymentStatus.FAILED)
        and not payment.cancel_requested_at
    ):
        await messages.notify_debtor(session, payment, messages.DEBIT_FAILED)
    return payment.status is PaymentStatus.SUCCEEDED and previous_status is not payment.status


async def _refund_late_payment(
    session: AsyncSession, payment: Payment, template: MessageTemplate
) -> None:
    schedule_refund(payment)
    if not payment.is_reversed:
        await messages.notify_payer(session, payment, template)


def _is_owed_again(payment: Payment) -> bool:
    """Whether a reversal took an amount that the club was to keep, or had refunded already.

    A reversal takes the place of a refund that has not succeeded. A deleted account owes nothing.
    """
    is_anonymized = payment.person_name is None
    replaces_refund = payment.refund and payment.refund.status is not RefundStatus.SUCCEEDED
    return payment.is_reversed and not replaces_refund and not is_anonymized
