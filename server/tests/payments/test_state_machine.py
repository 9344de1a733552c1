"""Random sequences of member, board and provider actions neither lose nor double an amount."""

import asyncio
from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import delete

from dev.fake_payment_provider import ProviderBehavior
from pennant.bookings.jobs import expire_holds
from pennant.dues.jobs import withdraw_replacement_dues
from pennant.dues.models import Due
from pennant.integrations.payment_provider import IntentStatus, RefundStatus
from pennant.payments.jobs import cancel_intents, send_refunds
from pennant.payments.models import ProviderAccount, Refund
from pennant.webhooks.jobs import RECONCILIATION_INTERVAL, reconcile_events
from tests.bookings.factories import create_hold
from tests.dues.factories import create_due
from tests.factory import NOW
from tests.payments.clients import AdminClient, Payer

DUE_CENTS = 12000
BOOKING_CENTS = 1200
JOBS = (expire_holds, cancel_intents, send_refunds, reconcile_events, withdraw_replacement_dues)
INDEXES = st.integers(0, 7)
OUTCOME_SEQUENCES = st.sampled_from(
    [
        ("decline_intent", "succeed_intent"),
        ("succeed_intent",),
        ("decline_intent",),
        ("submit_debit",),
        ("submit_debit", "succeed_intent"),
    ]
)
BEHAVIORS = st.sampled_from([*[ProviderBehavior.NORMAL] * 4, *ProviderBehavior])


def select_item(items, index):
    return items[index % len(items)]


class PaymentMachine(RuleBasedStateMachine):
    """One club, whose member has a due and a held booking."""

    def __init__(self, loop, client, context, factory, clock):
        super().__init__()
        self.loop, self.client, self.context = loop, client, context
        self.factory, self.clock = factory, clock
        self.provider = context.integrations.payment_provider
        # The id of the due or booking, for each intent whose client secret the member received.
        self.item_ids = {}
        clock.move_to(NOW)
        self.run_async(self.create_club())

    def run_async(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    async def create_club(self):
        # Keeps the reconciliation job away from the clubs of earlier examples.
        async with self.context.session_factory.begin() as session:
            await session.execute(delete(ProviderAccount))
        member = await self.factory.create_admin()
        self.payer = Payer(self.client, member, self.provider)
        self.admin = AdminClient(self.client, member)
        self.due = await create_due(self.factory, member, amount_cents=DUE_CENTS)
        self.booking = await create_hold(self.factory, member, price_cents=BOOKING_CENTS)

    def list_intents(self, *statuses):
        intents = [self.provider.intents[intent_id] for intent_id in self.item_ids]
        return [intent for intent in intents if not statuses or intent.status in statuses]

    def list_events(self):
        return [event for intent in self.list_intents() for event in reversed(intent.events)]

    def list_intents_with_open_refund(self):
        return [
            intent
            for intent in self.list_intents()
            if intent.refunds and intent.refunds[-1].status is not RefundStatus.FAILED
        ]

    @initialize(is_booking_paid=st.booleans())
    def pay_booking(self, is_booking_paid):
        """Lets half of the examples reach the refund rules within their steps."""
        if is_booking_paid:
            intent_id = self.run_async(self.payer.complete_payment(self.booking))
            self.item_ids[intent_id] = self.booking.id

    @rule(index=INDEXES, behavior=BEHAVIORS, tap_count=st.integers(1, 2))
    def request_payment(self, index, behavior, tap_count):
        self.provider.behavior = behavior
        dues = self.run_async(
            self.factory.list_rows(Due, Due.membership_id == self.due.membership_id)
        )
        dues.sort(key=lambda due: (not due.is_unpaid, due.amount_cents, due.created_at))
        item = select_item([self.booking, *dues], index)

        async def send_requests():
            return await asyncio.gather(
                *(self.payer.request_payment(item) for _ in range(tap_count))
            )

        for response in self.run_async(send_requests()):
            assert response.json().get("code") not in ("service_unavailable", "internal_error")
            if response.is_success:
                self.item_ids[response.json()["payment_intent_id"]] = item.id

    @precondition(lambda self: self.item_ids)
    @rule()
    def close_sheet(self):
        self.run_async(self.payer.post(f"/dues/{self.due.id}/payment/refresh")).raise_for_status()

    @precondition(lambda self: self.list_intents(IntentStatus.INCOMPLETE, IntentStatus.PROCESSING))
    @rule(index=INDEXES, outcomes=OUTCOME_SEQUENCES)
    def confirm_intent(self, index, outcomes):
        intents = self.list_intents(IntentStatus.INCOMPLETE, IntentStatus.PROCESSING)
        for outcome in outcomes:
            getattr(self.provider, outcome)(select_item(intents, index).id)

    @precondition(lambda self: self.list_intents(IntentStatus.SUCCEEDED))
    @rule(index=INDEXES)
    def reverse_payment(self, index):
        self.provider.reverse_intent(
            select_item(self.list_intents(IntentStatus.SUCCEEDED), index).id
        )

    @precondition(lambda self: self.list_events())
    @rule(indexes=st.lists(INDEXES, min_size=1, max_size=4))
    def deliver_events(self, indexes):
        for index in indexes:
            event = select_item(self.list_events(), index)
            self.run_async(self.provider.deliver_event(self.client, event))

    @precondition(lambda self: self.booking.id in self.item_ids.values())
    @rule()
    def cancel_booking(self):
        self.run_async(self.payer.cancel_booking(self.booking))

    @precondition(lambda self: self.booking.id in self.item_ids.values())
    @rule()
    def expire_hold(self):
        self.clock.shift(timedelta(minutes=10))

    @precondition(lambda self: self.due.id in self.item_ids.values())
    @rule()
    def void_due(self):
        assert self.run_async(self.admin.void_due(self.due, "waiver")).status_code in (200, 409)

    @precondition(lambda self: self.item_ids)
    @rule(behavior=BEHAVIORS)
    def run_jobs(self, behavior):
        self.provider.behavior = behavior
        self.provider.expire_idempotency_keys()
        self.clock.shift(RECONCILIATION_INTERVAL)
        for job in JOBS:
            self.run_async(job(self.context))

    @precondition(lambda self: self.list_intents_with_open_refund())
    @rule(index=INDEXES)
    def fail_refund(self, index):
        intent = select_item(self.list_intents_with_open_refund(), index)
        self.provider.set_refund_status(intent.id, RefundStatus.FAILED)

    @precondition(lambda self: self.list_intents(IntentStatus.SUCCEEDED))
    @rule()
    def retry_refunds(self):
        for item in self.run_async(self.admin.get_json("/admin/failed-refunds"))["items"]:
            path = f"/admin/failed-refunds/{item['payment']['id']}/retry"
            self.run_async(self.admin.post(path)).raise_for_status()

    @invariant()
    def check_one_chargeable_intent_per_item(self):
        intents = self.list_intents(*set(IntentStatus) - {IntentStatus.CANCELLED})
        item_ids = [self.item_ids[intent.id] for intent in intents]
        assert len(item_ids) == len(set(item_ids))

    @invariant()
    def check_one_refund_per_intent(self):
        assert all(count_refunds(intent) <= 1 for intent in self.list_intents())

    def teardown(self):
        self.run_jobs(ProviderBehavior.SLOW)
        self.run_jobs(ProviderBehavior.NORMAL)
        self.retry_refunds()
        while self.run_async(self.factory.list_rows(Refund, Refund.next_attempt_at.is_not(None))):
            self.run_jobs(ProviderBehavior.NORMAL)
        self.check_one_refund_per_intent()
        self.check_receipt_numbers()
        self.check_balances()

    def check_receipt_numbers(self):
        payments = self.run_async(self.payer.get_json("/payments"))["items"]
        charge_count = len(self.list_intents(IntentStatus.SUCCEEDED))

        numbers = sorted(payment["receipt_number"] for payment in payments)
        assert numbers == list(range(1, charge_count + 1))

    def check_balances(self):
        kept_cents = sum(
            intent.amount_cents * (1 - count_refunds(intent) - intent.is_reversed)
            for intent in self.list_intents(IntentStatus.SUCCEEDED)
        )
        outstanding_cents = sum(
            due["amount_cents"]
            for due in self.run_async(self.payer.get_json("/dues"))["items"]
            if due["state"] not in ("paid", "voided")
        )
        is_due_owed = self.run_async(self.factory.reload_row(self.due)).voided_at is None
        is_booked = self.run_async(self.factory.reload_row(self.booking)).status == "confirmed"
        ledger = self.run_async(self.admin.read_ledger())

        assert kept_cents + outstanding_cents == DUE_CENTS * is_due_owed + BOOKING_CENTS * is_booked
        assert sum(Decimal(row["amount"]) for row in ledger) * 100 == kept_cents


def count_refunds(intent):
    return sum(refund.status is not RefundStatus.FAILED for refund in intent.refunds)


async def test_amounts_balance_after_any_sequence(client, context, factory, clock):
    loop = asyncio.get_running_loop()

    @seed(3)
    def create_machine():
        return PaymentMachine(loop, client, context, factory, clock)

    machine_settings = settings(
        max_examples=35,
        stateful_step_count=25,
        deadline=None,
        database=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    # Hypothesis is synchronous, and the database connections belong to this event loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=machine_settings)
