import asyncio
from datetime import timedelta

import pytest

from dev.fake_payment_provider import ProviderBehavior
from pennant.integrations.payment_provider import (
    ProviderRefund,
    ProviderUnavailableError,
    RefundStatus,
)
from pennant.payments.jobs import cancel_intents, send_refunds
from tests.api import get_error
from tests.payments.clients import ClubClient, run_during_call


@pytest.fixture
async def intent(payer, payment_provider, hold):
    """The intent of a booking that was paid and then cancelled."""
    intent_id = await payer.complete_payment(hold)
    await payer.cancel_booking(hold)
    return payment_provider.intents[intent_id]


async def get_refund_status(payer):
    [payment] = (await payer.get_json("/payments"))["items"]
    return payment["refund_status"]


async def retry_refund(admin, payer):
    [payment] = (await payer.get_json("/payments"))["items"]
    return await admin.post(f"/admin/failed-refunds/{payment['id']}/retry")


def list_refunded_amounts(intent):
    return [refund.amount_cents for refund in intent.refunds if refund.status != "failed"]


async def test_refund_is_pending_until_job_sends_it(payer, intent):
    assert await get_refund_status(payer) == "pending"
    assert intent.refunds == []


async def test_concurrent_jobs_send_one_full_refund(payer, context, intent):
    await asyncio.gather(*(send_refunds(context) for _ in range(4)))

    assert list_refunded_amounts(intent) == [1200]
    assert await get_refund_status(payer) == "succeeded"


@pytest.mark.parametrize("behavior", [ProviderBehavior.UNREACHABLE, ProviderBehavior.SLOW])
async def test_refund_is_sent_once_after_outage(
    payer, context, clock, payment_provider, intent, behavior
):
    for current_behavior in [behavior, behavior, ProviderBehavior.NORMAL, ProviderBehavior.NORMAL]:
        payment_provider.behavior = current_behavior
        await send_refunds(context)
        clock.shift(timedelta(hours=1))

    assert list_refunded_amounts(intent) == [1200]
    assert await get_refund_status(payer) == "succeeded"


async def test_lost_response_is_not_refunded_again_after_idempotency_key_expires(
    payer, context, clock, payment_provider, intent
):
    async def raise_timeout():
        raise ProviderUnavailableError("timed out")

    run_during_call(payment_provider, "create_refund", raise_timeout)
    await send_refunds(context)
    clock.shift(timedelta(hours=25))
    payment_provider.expire_idempotency_keys()

    await send_refunds(context)

    assert list_refunded_amounts(intent) == [1200]
    assert await get_refund_status(payer) == "succeeded"


@pytest.mark.parametrize("status", [RefundStatus.SUCCEEDED, RefundStatus.FAILED])
async def test_event_completes_pending_refund(payer, context, payment_provider, intent, status):
    payment_provider.initial_refund_status = RefundStatus.PENDING
    await send_refunds(context)

    await payer.deliver_refund_status(intent.id, status)

    assert await get_refund_status(payer) == status


async def test_late_success_event_does_not_hide_failure(
    client, payer, context, payment_provider, intent
):
    await send_refunds(context)
    payment_provider.set_refund_status(intent.id, RefundStatus.SUCCEEDED)
    payment_provider.set_refund_status(intent.id, RefundStatus.FAILED)
    payment_provider.undelivered_events.reverse()

    await payment_provider.deliver_events(client)

    assert await get_refund_status(payer) == "failed"


async def test_board_sees_refused_refund(admin, context, payment_provider, intent):
    payment_provider.behavior = ProviderBehavior.REFUSING
    await send_refunds(context)

    [item] = (await admin.get_json("/admin/failed-refunds"))["items"]

    assert (item["failure_code"], item["payment_intent_id"]) == ("account_invalid", intent.id)
    assert item["payment"]["payer_name"] == "Anna Keller"


async def test_simultaneous_retries_send_one_refund(admin, payer, context, intent):
    await send_refunds(context)
    await payer.deliver_refund_status(intent.id, RefundStatus.FAILED)

    responses = await asyncio.gather(retry_refund(admin, payer), retry_refund(admin, payer))
    await send_refunds(context)

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert list_refunded_amounts(intent) == [1200]


async def test_event_of_earlier_attempt_does_not_fail_retry(admin, payer, context, intent):
    await send_refunds(context)
    await payer.deliver_refund_status(intent.id, RefundStatus.FAILED)
    await retry_refund(admin, payer)

    await payer.deliver_refund_status(intent.id, RefundStatus.FAILED)

    assert await get_refund_status(payer) == "pending"


async def test_retry_returns_404_for_admin_of_other_club(client, factory, payer, intent):
    response = await retry_refund(ClubClient(client, await factory.create_admin()), payer)

    assert get_error(response) == (404, "payment_not_found")


async def test_job_adopts_refund_made_in_dashboard(payer, context, intent):
    intent.refunds.append(ProviderRefund("re_dashboard", None, 1200, RefundStatus.SUCCEEDED))

    await send_refunds(context)

    assert list_refunded_amounts(intent) == [1200]
    assert await get_refund_status(payer) == "succeeded"


async def test_event_records_refund_made_in_dashboard(payer, payment_provider, due):
    intent = payment_provider.intents[await payer.complete_payment(due)]
    intent.refunds.append(ProviderRefund("re_dashboard", None, 12000, RefundStatus.PENDING))

    await payer.deliver_refund_status(intent.id, RefundStatus.SUCCEEDED)

    assert await get_refund_status(payer) == "succeeded"


async def test_refund_made_in_dashboard_replaces_failed_refund(payer, context, intent):
    await send_refunds(context)
    await payer.deliver_refund_status(intent.id, RefundStatus.FAILED)
    intent.refunds.append(ProviderRefund("re_dashboard", None, 1200, RefundStatus.PENDING))

    await payer.deliver_refund_status(intent.id, RefundStatus.SUCCEEDED)

    assert await get_refund_status(payer) == "succeeded"


async def test_success_after_hold_expiry_is_refunded(payer, context, clock, payment_provider, hold):
    intent_id = await payer.start_payment(hold)
    clock.shift(timedelta(minutes=10))

    await payer.deliver_success(intent_id)
    await send_refunds(context)

    assert (await payer.get_item(hold))["status"] == "expired"
    assert list_refunded_amounts(payment_provider.intents[intent_id]) == [1200]


async def test_success_after_release_sends_push_and_email(payer, factory, member, hold, outbox):
    await factory.update_row(member.user, locale="de")
    device = await factory.create_device(member)
    intent_id = await payer.start_payment(hold)
    await payer.cancel_booking(hold)

    await payer.deliver_success(intent_id)

    [push] = await outbox.list_pushes(device)
    [email] = await outbox.list_emails(member.user.email)
    assert push.title == email.subject == "Nicht gebucht: Deine Zahlung wird erstattet"
    assert "12,00\N{NO-BREAK SPACE}€" in email.body


async def test_success_racing_cancellation_is_refunded_once(payer, context, payment_provider, hold):
    intent_id = await payer.start_payment(hold)

    await asyncio.gather(payer.deliver_success(intent_id), payer.cancel_booking(hold))
    await send_refunds(context)

    assert (await payer.get_item(hold))["status"] == "cancelled"
    assert list_refunded_amounts(payment_provider.intents[intent_id]) == [1200]


async def test_debit_of_voided_due_is_refunded_and_announced(
    admin, payer, context, payment_provider, member, due, outbox
):
    intent_id = await payer.submit_debit(due)
    await admin.void_due(due, "cash")

    await payer.deliver_success(intent_id)
    await send_refunds(context)

    assert (await payer.get_item(due))["state"] == "voided"
    assert list_refunded_amounts(payment_provider.intents[intent_id]) == [12000]
    [email] = await outbox.list_emails(member.user.email)
    assert email.subject == "Your payment is being refunded"


async def test_refund_is_sent_in_deactivated_club(context, factory, member, intent):
    await factory.update_row(member.club, active=False)

    await send_refunds(context)

    assert list_refunded_amounts(intent) == [1200]


async def test_success_on_disconnected_account_after_due_is_paid_is_refunded(
    payer, factory, payment_provider, member, due
):
    former_intent_id = await payer.start_payment(due)
    await factory.update_row(member.club, payment_account_id="acct_new")
    payment_provider.account_behaviors["acct_club"] = ProviderBehavior.REFUSING
    await payer.request_payment(due)
    await payer.complete_payment(due)

    await payer.deliver_success(former_intent_id)

    payments = (await payer.get_json("/payments"))["items"]
    refund_statuses = {payment["receipt_number"]: payment["refund_status"] for payment in payments}
    assert refund_statuses == {1: None, 2: "pending"}


async def test_success_after_refused_cancellation_is_refunded(
    payer, context, payment_provider, hold
):
    intent_id = await payer.start_payment(hold)
    await payer.cancel_booking(hold)
    payment_provider.behavior = ProviderBehavior.REFUSING
    await cancel_intents(context)

    await payer.deliver_success(intent_id)

    assert await get_refund_status(payer) == "pending"


async def test_stale_response_does_not_complete_retry(
    admin, payer, context, payment_provider, intent
):
    async def fail_first_attempt():
        if len(intent.refunds) == 1:
            await payer.deliver_refund_status(intent.id, RefundStatus.FAILED)
            await retry_refund(admin, payer)

    run_during_call(payment_provider, "create_refund", fail_first_attempt)

    await send_refunds(context)

    assert [refund.status for refund in intent.refunds] == ["failed", "succeeded"]
