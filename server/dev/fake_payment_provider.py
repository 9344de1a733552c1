"""An in-memory `PaymentProvider` whose events have Stripe's format and signature."""

import asyncio
import time
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from dataclasses import dataclass, field, replace
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from uuid import uuid4

import httpx
from pydantic import JsonValue

from pennant.integrations.payment_provider import (
    IntentRequest,
    IntentStatus,
    ProviderEvent,
    ProviderIntent,
    ProviderRefund,
    ProviderRefusedError,
    ProviderUnavailableError,
    RefundRequest,
    RefundStatus,
)
from pennant.integrations.stripe_objects import StripeEvent, StripeEventData
from pennant.integrations.stripe_webhook import SIGNATURE_HEADER, compute_signature, parse_webhook

WEBHOOK_SECRET = "whsec_fake"


class ProviderBehavior(StrEnum):
    NORMAL = "normal"
    # A call takes effect, but its response times out.
    SLOW = "slow"
    REFUSING = "refusing"
    UNREACHABLE = "unreachable"


@dataclass
class FakeIntent:
    id: str
    account_id: str
    amount_cents: int
    currency: str
    status: IntentStatus = IntentStatus.INCOMPLETE
    is_reversed: bool = False
    refunds: list[ProviderRefund] = field(default_factory=list)
    events: list[StripeEvent] = field(default_factory=list)


class FakePaymentProvider:
    """Outcome methods queue events, which reach the server through `deliver_events`.

    Unlike Stripe, it accepts a second full refund of an intent, so that tests detect one.
    """

    publishable_key = "pk_test_fake"

    def __init__(self, latency_seconds: float = 0) -> None:
        self.latency_seconds = latency_seconds
        self.behavior = ProviderBehavior.NORMAL
        self.account_behaviors: dict[str, ProviderBehavior] = {}
        self.initial_refund_status = RefundStatus.SUCCEEDED
        self.intents: dict[str, FakeIntent] = {}
        self.undelivered_events: list[StripeEvent] = []
        self._intents_by_key: dict[str, FakeIntent] = {}
        self._refunds_by_key: dict[str, ProviderRefund] = {}

    async def create_intent(self, request: IntentRequest) -> ProviderIntent:
        async with self._simulate_call(request.account_id):
            intent_id = f"pi_{uuid4().hex[:24]}"
            intent = self._intents_by_key.setdefault(
                request.idempotency_key,
                FakeIntent(intent_id, request.account_id, request.amount_cents, request.currency),
            )
            self.intents[intent.id] = intent
            return self._describe_intent(intent.id)

    async def get_intent(self, account_id: str, intent_id: str) -> ProviderIntent:
        async with self._simulate_call(account_id):
            return self._describe_intent(intent_id)

    async def cancel_intent(self, account_id: str, intent_id: str) -> ProviderIntent:
        async with self._simulate_call(account_id):
            intent = self.intents.get(intent_id)
            if intent is None:
                return replace(self._describe_intent(intent_id), status=IntentStatus.CANCELLED)
            if intent.status is IntentStatus.INCOMPLETE:
                self._update_intent(intent_id, IntentStatus.CANCELLED, "canceled")
            return self._describe_intent(intent_id)

    async def create_refund(self, request: RefundRequest) -> ProviderRefund:
        async with self._simulate_call(request.account_id):
            if request.idempotency_key not in self._refunds_by_key:
                self._refunds_by_key[request.idempotency_key] = self._add_refund(request)
            return self._refunds_by_key[request.idempotency_key]

    async def list_refunds(self, account_id: str, intent_id: str) -> list[ProviderRefund]:
        # Answers even when slow, so that the create_refund call that follows can lose its response.
        await self._accept_call(account_id)
        return list(self.intents[intent_id].refunds) if intent_id in self.intents else []

    async def list_events(self, account_id: str, since: datetime) -> list[ProviderEvent]:
        async with self._simulate_call(account_id):
            events = (
                event.to_event(account_id)
                for intent in self.intents.values()
                for event in intent.events
                if event.account == account_id and event.created >= since
            )
            return sorted(filter(None, events), key=lambda event: event.created_at)

    def verify_event(self, body: bytes, headers: Mapping[str, str]) -> ProviderEvent | None:
        return parse_webhook(body, headers, WEBHOOK_SECRET)

    def succeed_intent(self, intent_id: str) -> None:
        self._update_intent(intent_id, IntentStatus.SUCCEEDED, "succeeded")

    def submit_debit(self, intent_id: str) -> None:
        self._update_intent(intent_id, IntentStatus.PROCESSING, "processing")

    def decline_intent(self, intent_id: str, decline_code: str = "generic_decline") -> None:
        """Decline a card, or fail the intent's submitted debit."""
        is_debit = self.intents[intent_id].status is IntentStatus.PROCESSING
        error: JsonValue = {
            "type": "card_error",
            "decline_code": decline_code,
            "payment_method": {"type": "sepa_debit" if is_debit else "card"},
        }
        self._update_intent(
            intent_id, IntentStatus.INCOMPLETE, "payment_failed", last_payment_error=error
        )

    def reverse_intent(self, intent_id: str) -> None:
        intent = self.intents[intent_id]
        if intent.status is not IntentStatus.SUCCEEDED:
            raise ProviderRefusedError("payment_intent_unexpected_state")
        intent.is_reversed = True
        self._queue_event(
            intent, "charge.dispute.closed", object="dispute", id=f"du_{intent_id}", status="lost"
        )

    def set_refund_status(self, intent_id: str, status: RefundStatus) -> None:
        intent = self.intents[intent_id]
        failure_code = "expired_or_canceled_card" if status is RefundStatus.FAILED else None
        refund = replace(intent.refunds[-1], status=status, failure_code=failure_code)
        intent.refunds[-1] = refund
        self._queue_event(
            intent,
            "refund.updated",
            object="refund",
            id=refund.id,
            status=status.value,
            failure_reason=failure_code,
            metadata={"idempotency_key": refund.idempotency_key} if refund.idempotency_key else {},
        )

    def expire_idempotency_keys(self) -> None:
        self._intents_by_key.clear()
        self._refunds_by_key.clear()

    async def deliver_events(self, client: httpx.AsyncClient) -> None:
        """Post the queued events, oldest first, to the webhook route of `client`'s server."""
        while self.undelivered_events:
            await self.deliver_event(client, self.undelivered_events.pop(0))

    async def deliver_event(self, client: httpx.AsyncClient, event: StripeEvent) -> None:
        body = event.model_dump_json().encode()
        timestamp = int(time.time())
        signature = compute_signature(body, timestamp, WEBHOOK_SECRET)
        headers = {SIGNATURE_HEADER: f"t={timestamp},v1={signature}"}
        response = await client.post("/webhooks/payments", content=body, headers=headers)
        response.raise_for_status()

    @asynccontextmanager
    async def _simulate_call(self, account_id: str) -> AsyncIterator[None]:
        behavior = await self._accept_call(account_id)
        yield
        if behavior is ProviderBehavior.SLOW:
            raise ProviderUnavailableError("response timed out with behavior=slow")

    async def _accept_call(self, account_id: str) -> ProviderBehavior:
        await asyncio.sleep(self.latency_seconds)
        behavior = self.account_behaviors.get(account_id, self.behavior)
        if behavior is ProviderBehavior.REFUSING:
            raise ProviderRefusedError("account_invalid")
        if behavior is ProviderBehavior.UNREACHABLE:
            raise ProviderUnavailableError("connection failed with behavior=unreachable")
        return behavior

    def _describe_intent(self, intent_id: str) -> ProviderIntent:
        # An unknown intent was created before a restart, and stays payable.
        intent = self.intents.get(intent_id)
        status = intent.status if intent else IntentStatus.INCOMPLETE
        return ProviderIntent(id=intent_id, client_secret=f"{intent_id}_secret_fake", status=status)

    def _add_refund(self, request: RefundRequest) -> ProviderRefund:
        # An unknown intent was seeded, or paid before a restart.
        restored_intent = FakeIntent(
            request.intent_id,
            request.account_id,
            request.amount_cents,
            request.currency,
            IntentStatus.SUCCEEDED,
        )
        intent = self.intents.setdefault(request.intent_id, restored_intent)
        if intent.is_reversed:
            raise ProviderRefusedError("charge_disputed")
        refund = ProviderRefund(
            id=f"re_{uuid4().hex[:24]}",
            idempotency_key=request.idempotency_key,
            amount_cents=request.amount_cents,
            status=self.initial_refund_status,
        )
        intent.refunds.append(refund)
        self.set_refund_status(intent.id, refund.status)
        return intent.refunds[-1]

    def _update_intent(
        self, intent_id: str, status: IntentStatus, event_name: str, **fields: JsonValue
    ) -> None:
        intent = self.intents[intent_id]
        if intent.status in (IntentStatus.SUCCEEDED, IntentStatus.CANCELLED):
            raise ProviderRefusedError("payment_intent_unexpected_state")
        intent.status = status
        self._queue_event(
            intent, f"payment_intent.{event_name}", object="payment_intent", id=intent_id, **fields
        )

    def _queue_event(self, intent: FakeIntent, event_type: str, **fields: JsonValue) -> None:
        created = datetime.now(UTC).replace(microsecond=0)
        if intent.events:
            # Timestamps have whole seconds, and tests make attempts faster than a person can.
            created = max(created, intent.events[-1].created + timedelta(seconds=1))
        transaction: dict[str, JsonValue] = {
            "payment_intent": intent.id,
            "amount": intent.amount_cents,
            "currency": intent.currency.lower(),
            **fields,
        }
        event = StripeEvent(
            id=f"evt_{uuid4().hex[:24]}",
            type=event_type,
            created=created,
            account=intent.account_id,
            data=StripeEventData(object=transaction),
        )
        intent.events.append(event)
        self.undelivered_events.append(event)
