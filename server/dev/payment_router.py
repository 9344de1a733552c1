"""The provider's side of the payment sheet, and routes that request other outcomes."""

import asyncio
from dataclasses import dataclass
from typing import Literal
from uuid import UUID

import httpx
from fastapi import APIRouter, BackgroundTasks, FastAPI, Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fake_payment_provider import FakeIntent, FakePaymentProvider, ProviderBehavior
from pennant.clubs.models import Club
from pennant.core.context import DatabaseSession
from pennant.core.errors import ConflictError, InvalidInputError, NotFoundError
from pennant.core.schemas import RequestModel, ResponseModel
from pennant.integrations.payment_provider import IntentStatus, ProviderRefusedError
from pennant.payments.checkout import require_payment_account
from pennant.payments.models import Payment, PaymentStatus

Outcome = Literal["succeed", "decline", "submit_debit", "reverse"]


@dataclass(frozen=True)
class Scenario:
    """The first outcome happens in the sheet; each later one follows after the latency."""

    outcomes: tuple[Outcome, ...]
    decline_code: str = "generic_decline"


SCENARIOS = {
    "4242424242424242": Scenario(("succeed",)),
    "4000000000000002": Scenario(("decline",)),
    "4000000000009995": Scenario(("decline",), "insufficient_funds"),
    "4000000000000069": Scenario(("decline",), "expired_card"),
    "4000000000000259": Scenario(("succeed", "reverse")),
    "DE89370400440532013000": Scenario(("submit_debit",)),
    "DE08370400440532013003": Scenario(("submit_debit", "succeed")),
    "DE62370400440532013001": Scenario(("submit_debit", "decline")),
    "DE35370400440532013002": Scenario(("submit_debit", "succeed", "reverse")),
}
INTENT_STATUSES = {
    PaymentStatus.SUBMITTED: IntentStatus.PROCESSING,
    PaymentStatus.SUCCEEDED: IntentStatus.SUCCEEDED,
    PaymentStatus.CANCELLED: IntentStatus.CANCELLED,
}


class ConfirmRequest(RequestModel):
    number: str
    """A test card number or test IBAN. Spaces are ignored."""


class ConfirmResponse(ResponseModel):
    status: Literal["succeeded", "processing", "declined"]
    decline_code: str | None = None


class OutcomeRequest(RequestModel):
    outcome: Outcome


class BehaviorRequest(RequestModel):
    behavior: ProviderBehavior


def create_payment_router(provider: FakePaymentProvider) -> APIRouter:
    router = APIRouter(prefix="/dev", tags=["Development"])

    @router.post("/payment-intents/{intent_id}/confirm")
    async def confirm_intent(
        request: Request,
        session: DatabaseSession,
        background_tasks: BackgroundTasks,
        intent_id: str,
        body: ConfirmRequest,
    ) -> ConfirmResponse:
        scenario = SCENARIOS.get(body.number.replace(" ", "").upper())
        if scenario is None:
            raise InvalidInputError("unknown_test_number", f"number is none of {list(SCENARIOS)}")
        intent = await _restore_intent(session, provider, intent_id)
        if intent.status is not IntentStatus.INCOMPLETE:
            raise ConflictError("payment_intent_unexpected_state", f"status={intent.status}")
        outcome = scenario.outcomes[0]
        _apply_outcome(provider, intent_id, outcome, scenario.decline_code)
        background_tasks.add_task(_finish_scenario, request.app, provider, intent_id, scenario)
        if outcome == "decline":
            return ConfirmResponse(status="declined", decline_code=scenario.decline_code)
        return ConfirmResponse(status="succeeded" if outcome == "succeed" else "processing")

    @router.post("/payment-intents/{intent_id}/outcome", status_code=204)
    async def set_intent_outcome(
        request: Request, session: DatabaseSession, intent_id: str, body: OutcomeRequest
    ) -> None:
        """Settles or fails a submitted debit, or reverses a payment, and delivers the event."""
        await _restore_intent(session, provider, intent_id)
        _apply_outcome(provider, intent_id, body.outcome, Scenario.decline_code)
        await _deliver_latest_event(request.app, provider, intent_id)

    @router.put("/clubs/{club_id}/payment-provider", status_code=204)
    async def set_provider_behavior(
        session: DatabaseSession, club_id: UUID, body: BehaviorRequest
    ) -> None:
        club = await session.get_one(Club, club_id)
        provider.account_behaviors[require_payment_account(club)] = body.behavior

    return router


async def _restore_intent(
    session: AsyncSession, provider: FakePaymentProvider, intent_id: str
) -> FakeIntent:
    """Return the provider's intent, rebuilt from its payment if a restart has erased it."""
    payment = await session.scalar(select(Payment).where(Payment.intent_id == intent_id))
    if payment is None:
        raise NotFoundError("intent_not_found", f"intent_id={intent_id} does not exist")
    status = INTENT_STATUSES.get(payment.status, IntentStatus.INCOMPLETE)
    intent = FakeIntent(
        intent_id, payment.account_id, payment.amount_cents, payment.currency, status
    )
    return provider.intents.setdefault(intent_id, intent)


def _apply_outcome(
    provider: FakePaymentProvider, intent_id: str, outcome: Outcome, decline_code: str
) -> None:
    try:
        match outcome:
            case "succeed":
                provider.succeed_intent(intent_id)
            case "decline":
                provider.decline_intent(intent_id, decline_code)
            case "submit_debit":
                provider.submit_debit(intent_id)
            case "reverse":
                provider.reverse_intent(intent_id)
    except ProviderRefusedError as error:
        raise ConflictError(error.code, str(error)) from error


async def _finish_scenario(
    app: FastAPI, provider: FakePaymentProvider, intent_id: str, scenario: Scenario
) -> None:
    for index, outcome in enumerate(scenario.outcomes):
        await asyncio.sleep(provider.latency_seconds)
        if index > 0:
            _apply_outcome(provider, intent_id, outcome, scenario.decline_code)
        await _deliver_latest_event(app, provider, intent_id)


async def _deliver_latest_event(
    app: FastAPI, provider: FakePaymentProvider, intent_id: str
) -> None:
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        # Only this intent's event, so that concurrent payments each take the full latency.
        await provider.deliver_event(client, provider.intents[intent_id].events[-1])
