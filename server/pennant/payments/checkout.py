"""Starts and resumes payments. No transaction is open while the provider is called."""

import logging
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.models import User
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError, ServiceUnavailableError
from pennant.integrations.payment_provider import (
    IntentRequest,
    IntentStatus,
    PaymentMethod,
    PaymentProvider,
    PaymentProviderError,
    ProviderIntent,
    ProviderRefusedError,
)
from pennant.members.models import Person
from pennant.payments.models import (
    Payment,
    PaymentPurpose,
    PaymentStatus,
    ProviderAccount,
)
from pennant.payments.schemas import PaymentSheetResponse
from pennant.payments.service import lock_live_payment, lock_payment, set_status

logger = logging.getLogger(__name__)

PAYABLE_STATUSES = (PaymentStatus.INCOMPLETE, PaymentStatus.FAILED)
PAYMENT_STATUSES = {
    IntentStatus.INCOMPLETE: PaymentStatus.INCOMPLETE,
    IntentStatus.PROCESSING: PaymentStatus.SUBMITTED,
    IntentStatus.SUCCEEDED: PaymentStatus.SETTLING,
    IntentStatus.CANCELLED: PaymentStatus.CANCELLED,
}


@dataclass(frozen=True)
class PaymentRequest:
    club: Club
    payer: User
    person: Person
    purpose: PaymentPurpose
    reference_id: UUID
    amount_cents: int
    description: str
    payment_methods: tuple[PaymentMethod, ...] = (PaymentMethod.CARD,)
    period_start: date | None = None
    period_end: date | None = None
    service_start: datetime | None = None


class PaymentUnavailableError(ServiceUnavailableError):
    def __init__(self, detail: str) -> None:
        super().__init__("payment_provider_unavailable", detail)


def require_payment_account(club: Club) -> str:
    if club.payment_account_id is None:
        raise ConflictError("payments_not_enabled", f"club_id={club.id} has no payment account")
    return club.payment_account_id


async def start_payment(
    session: AsyncSession, provider: PaymentProvider, request: PaymentRequest
) -> PaymentSheetResponse:
    """Start or resume the one live payment of `request.reference_id`.

    The caller has locked the referenced row and checked that it is payable. This function
    commits, which releases that lock.
    """
    require_payment_account(request.club)
    payment = await lock_live_payment(session, request.reference_id)
    if payment is None:
        payment = await _insert_payment(session, request)
    _require_payable(payment)
    # The family's manager can change between two attempts.
    payment.payer_user_id = request.payer.id
    payment.payer_name = payer_name = f"{request.payer.first_name} {request.payer.last_name}"
    await session.commit()

    try:
        intent = await _fetch_intent(provider, payment, request)
    except PaymentProviderError as error:
        logger.warning("payment_id=%s was not started: %s", payment.id, error)
        await _discard_unusable_payment(session, request.club, payment.id, error)
        raise PaymentUnavailableError(str(error)) from error

    await _store_intent(session, payment, intent)
    _require_payable(payment)
    return PaymentSheetResponse(
        payment_id=payment.id,
        payment_intent_id=intent.id,
        client_secret=intent.client_secret,
        publishable_key=provider.publishable_key,
        account_id=payment.account_id,
        merchant_name=request.club.name,
        amount_cents=payment.amount_cents,
        currency=payment.currency,
        payment_method_types=list(request.payment_methods),
        payer_name=payer_name,
        payer_email=request.payer.email,
    )


async def refresh_payment(
    session: AsyncSession, provider: PaymentProvider, reference_id: UUID
) -> None:
    """Record, ahead of its event, that the reference's live intent was confirmed. Commits."""
    payment = await lock_live_payment(session, reference_id)
    await session.commit()
    if payment is None or payment.intent_id is None or payment.status not in PAYABLE_STATUSES:
        return
    try:
        intent = await provider.get_intent(payment.account_id, payment.intent_id)
    except PaymentProviderError as error:
        logger.warning("payment_id=%s was not refreshed: %s", payment.id, error)
        return
    if intent.status is not IntentStatus.INCOMPLETE:
        await _store_intent(session, payment, intent)


async def _insert_payment(session: AsyncSession, request: PaymentRequest) -> Payment:
    payment = Payment(
        club_id=request.club.id,
        purpose=request.purpose,
        reference_id=request.reference_id,
        person_id=request.person.id,
        person_name=request.person.full_name,
        amount_cents=request.amount_cents,
        currency=request.club.currency,
        account_id=require_payment_account(request.club),
        status=PaymentStatus.INCOMPLETE,
        description=request.description,
        period_start=request.period_start,
        period_end=request.period_end,
        service_start=request.service_start,
    )
    now = get_current_time()
    await session.execute(
        insert(ProviderAccount)
        .values(id=payment.account_id, reconciled_until=now, next_attempt_at=now)
        .on_conflict_do_nothing()
    )
    session.add(payment)
    return payment


def _require_payable(payment: Payment) -> None:
    if payment.cancel_requested_at:
        raise ConflictError("payment_cancelled", f"payment_id={payment.id} is being cancelled")
    if payment.status is PaymentStatus.CANCELLED:
        raise PaymentUnavailableError(f"payment_id={payment.id} is cancelled; a retry replaces it")
    if payment.status not in PAYABLE_STATUSES:
        raise ConflictError(
            "payment_in_progress", f"payment_id={payment.id} has status={payment.status}"
        )


async def _fetch_intent(
    provider: PaymentProvider, payment: Payment, request: PaymentRequest
) -> ProviderIntent:
    if payment.intent_id is None:
        return await provider.create_intent(
            IntentRequest(
                account_id=payment.account_id,
                idempotency_key=str(payment.id),
                amount_cents=payment.amount_cents,
                currency=payment.currency,
                description=payment.description,
                payment_methods=request.payment_methods,
            )
        )
    if payment.account_id != request.club.payment_account_id:
        # Resuming would pay into the club's former account.
        return await provider.cancel_intent(payment.account_id, payment.intent_id)
    return await provider.get_intent(payment.account_id, payment.intent_id)


async def _discard_unusable_payment(
    session: AsyncSession, club: Club, payment_id: UUID, error: PaymentProviderError
) -> None:
    """Make the next attempt use a new payment if this one would only fail again.

    The provider replays an error for the same idempotency key, and keeps refusing calls on a
    former account that the club has disconnected.
    """
    payment = await lock_payment(session, payment_id)
    is_disconnected = (
        isinstance(error, ProviderRefusedError) and payment.account_id != club.payment_account_id
    )
    if (payment.intent_id is None or is_disconnected) and payment.status in PAYABLE_STATUSES:
        set_status(payment, PaymentStatus.CANCELLED)
    await session.commit()


async def _store_intent(session: AsyncSession, payment: Payment, intent: ProviderIntent) -> None:
    state_before_call = (payment.status, payment.last_event_at)
    await lock_payment(session, payment.id)
    if payment.intent_id not in (None, intent.id):
        raise PaymentUnavailableError(f"payment_id={payment.id} already has another intent")
    payment.intent_id = intent.id
    # A change that was committed during the provider call can be newer than `intent`.
    if (payment.status, payment.last_event_at) == state_before_call:
        set_status(payment, PAYMENT_STATUSES[intent.status])
    await session.commit()
