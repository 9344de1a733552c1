import asyncio
from datetime import date, timedelta
from itertools import permutations

import pytest

from dev.fake_payment_provider import FakeIntent, ProviderBehavior
from pennant.payments.models import Payment
from pennant.webhooks.jobs import reconcile_events
from tests.api import get_error
from tests.dues.factories import create_due, create_one_off_due


async def test_success_event_pays_due(payer, due):
    await payer.complete_payment(due)

    item = await payer.get_item(due)
    assert (item["status"], item["paid_at"]) == ("paid", "2027-05-14T10:00:00+02:00")


async def test_success_event_confirms_booking(payer, hold):
    await payer.complete_payment(hold)

    assert (await payer.get_item(hold))["status"] == "confirmed"


async def test_failure_event_fails_due_and_offers_retry(payer, due):
    await payer.deliver_decline(await payer.start_payment(due))

    item = await payer.get_item(due)
    assert (item["status"], item["can_pay"]) == ("failed", True)
    assert item["payment"]["failure_reason"] == "card_declined"


async def test_event_publishes_live_updates(payer, member, hold, live_updates):
    await payer.deliver_decline(await payer.start_payment(hold))

    assert await live_updates.list_topics(member.user.id) == {"bookings", "dues"}


async def test_submitted_debit_is_not_outstanding(payer, due):
    await payer.submit_debit(due)

    page = await payer.get_json("/dues")

    assert (page["items"][0]["state"], page["items"][0]["can_pay"]) == ("debit_submitted", False)
    assert page["outstanding_cents"] == 0


async def test_failed_debit_sends_email(payer, member, due, outbox):
    await payer.deliver_decline(await payer.submit_debit(due))

    [email] = await outbox.list_emails(member.user.email)
    assert email.subject == "Your payment did not go through"


async def test_declined_card_sends_no_email(payer, member, due, outbox):
    await payer.deliver_decline(await payer.start_payment(due))

    assert await outbox.list_emails(member.user.email) == []


async def deliver_card_decline_after_debit(payer, due):
    """The app's refresh reports the debit before the earlier decline's event arrives."""
    intent_id = await payer.start_payment(due)
    payer.provider.decline_intent(intent_id)
    payer.provider.submit_debit(intent_id)
    await payer.post(f"/dues/{due.id}/payment/refresh")
    await payer.provider.deliver_event(payer.client, payer.provider.undelivered_events.pop(0))


async def test_late_card_decline_sends_no_email(payer, member, due, outbox):
    await deliver_card_decline_after_debit(payer, due)

    assert await outbox.list_emails(member.user.email) == []


async def test_late_card_decline_keeps_debit_submitted(payer, due):
    await deliver_card_decline_after_debit(payer, due)

    assert (await payer.get_item(due))["state"] == "debit_submitted"


async def test_debit_fails_while_provider_is_unreachable(payer, payment_provider, due):
    intent_id = await payer.submit_debit(due)
    payment_provider.behavior = ProviderBehavior.UNREACHABLE

    await payer.deliver_decline(intent_id)

    assert (await payer.get_item(due))["state"] == "failed"


@pytest.mark.parametrize("order", list(permutations(range(3))))
@pytest.mark.parametrize(
    ("outcomes", "expected_state"),
    [
        (["decline_intent", "submit_debit", "succeed_intent"], "paid"),
        (["decline_intent", "submit_debit", "decline_intent"], "failed"),
        (["submit_debit", "decline_intent", "submit_debit"], "debit_submitted"),
    ],
)
async def test_state_is_independent_of_event_order(
    client, payer, payment_provider, due, outcomes, expected_state, order
):
    intent_id = await payer.start_payment(due)
    for outcome in outcomes:
        getattr(payment_provider, outcome)(intent_id)

    for index in order:
        await payment_provider.deliver_event(client, payment_provider.undelivered_events[index])

    assert (await payer.get_item(due))["state"] == expected_state


@pytest.mark.parametrize("order", [(0, 1), (1, 0)])
async def test_failure_follows_processing_of_same_second(
    client, payer, payment_provider, due, order
):
    intent_id = await payer.start_payment(due)
    payment_provider.submit_debit(intent_id)
    payment_provider.decline_intent(intent_id)
    events = payment_provider.undelivered_events
    events[1].created = events[0].created

    for index in order:
        await payment_provider.deliver_event(client, events[index])

    assert (await payer.get_item(due))["state"] == "failed"


async def test_repeated_failure_event_does_not_fail_retry(client, payer, payment_provider, due):
    intent_id = await payer.start_payment(due)
    await payer.deliver_decline(intent_id)
    await payer.start_payment(due)

    await payment_provider.deliver_event(client, payment_provider.intents[intent_id].events[0])

    assert (await payer.get_item(due))["status"] == "processing"


async def test_simultaneous_copies_of_event_apply_once(client, payer, payment_provider, due):
    payment_provider.succeed_intent(await payer.start_payment(due))
    [event] = payment_provider.undelivered_events
    copies = [event, event, *(event.model_copy(update={"id": f"evt_{n}"}) for n in range(3))]

    await asyncio.gather(*(payment_provider.deliver_event(client, copy) for copy in copies))

    payment = (await payer.get_item(due))["payment"]
    assert (payment["receipt_number"], payment["refund_status"]) == (1, None)


@pytest.mark.parametrize(
    ("field", "value"), [("account_id", "acct_other"), ("amount_cents", 50), ("currency", "USD")]
)
async def test_mismatched_event_is_ignored(payer, payment_provider, due, field, value):
    intent_id = await payer.start_payment(due)
    setattr(payment_provider.intents[intent_id], field, value)

    await payer.deliver_success(intent_id)

    assert (await payer.get_item(due))["status"] == "processing"


async def test_event_of_unknown_intent_is_acknowledged(payer, payment_provider, factory):
    payment_provider.intents["pi_shop"] = FakeIntent("pi_shop", "acct_club", 500, "EUR")

    await payer.deliver_success("pi_shop")

    assert await factory.list_rows(Payment) == []


async def test_unsigned_event_returns_400(client, payer, payment_provider, due):
    payment_provider.succeed_intent(await payer.start_payment(due))
    [event] = payment_provider.undelivered_events

    response = await client.post("/webhooks/payments", content=event.model_dump_json())

    assert get_error(response) == (400, "invalid_event")
    assert (await payer.get_item(due))["status"] == "processing"


async def test_intent_cancelled_at_provider_reopens_due(client, payer, payment_provider, due):
    await payment_provider.cancel_intent("acct_club", await payer.start_payment(due))

    await payment_provider.deliver_events(client)

    item = await payer.get_item(due)
    assert (item["status"], item["payment_intent_id"]) == ("open", None)


async def test_event_applies_in_deactivated_club(payer, factory, member, due):
    intent_id = await payer.submit_debit(due)
    await factory.update_row(member.club, active=False)

    await payer.deliver_success(intent_id)

    assert (await factory.reload_row(due)).status == "paid"


async def test_reconciliation_applies_missed_event(payer, context, payment_provider, due):
    payment_provider.succeed_intent(await payer.start_payment(due))

    await reconcile_events(context)

    assert (await payer.get_item(due))["status"] == "paid"


async def test_reconciliation_resumes_after_outage(payer, context, clock, payment_provider, due):
    payment_provider.succeed_intent(await payer.start_payment(due))
    payment_provider.behavior = ProviderBehavior.UNREACHABLE
    clock.shift(timedelta(days=2))
    await reconcile_events(context)
    payment_provider.behavior = ProviderBehavior.NORMAL
    clock.shift(timedelta(days=2))

    await reconcile_events(context)

    assert (await payer.get_item(due))["status"] == "paid"


async def test_payment_extends_validity_of_covered_members(payer, factory, member, due):
    covered = await factory.create_dependant(member)
    uncovered = await factory.create_dependant(member, plan=await factory.create_plan(member.club))
    for dependant in (covered, uncovered):
        await factory.update_row(dependant.membership, valid_until=date(2027, 3, 31))

    await payer.complete_payment(due)

    assert (await factory.reload_row(member.membership)).valid_until == date(2027, 6, 30)
    assert (await factory.reload_row(covered.membership)).valid_until == date(2027, 6, 30)
    assert (await factory.reload_row(uncovered.membership)).valid_until == date(2027, 3, 31)


async def test_payment_of_earlier_period_keeps_validity(payer, factory, member):
    due = await create_due(
        factory, member, period_start=date(2026, 10, 1), period_end=date(2026, 12, 31)
    )

    await payer.complete_payment(due)

    assert (await factory.reload_row(member.membership)).valid_until == date(2027, 3, 31)


async def test_payment_of_one_off_due_keeps_validity(payer, factory, member):
    await payer.complete_payment(await create_one_off_due(factory, member))

    assert (await factory.reload_row(member.membership)).valid_until == date(2027, 3, 31)
