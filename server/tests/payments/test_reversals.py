from datetime import date

from pennant.dues.jobs import withdraw_replacement_dues
from pennant.dues.models import Due
from pennant.payments.jobs import send_refunds


async def list_replacements(payer):
    return [due for due in (await payer.get_json("/dues"))["items"] if due["is_replacement"]]


async def test_reversal_marks_receipt(payer, due):
    await payer.deliver_reversal(await payer.complete_payment(due))

    assert (await payer.get_item(due))["payment"]["is_reversed"] is True


async def test_repeated_reversal_creates_one_open_replacement(payer, due):
    intent_id = await payer.complete_payment(due)

    await payer.deliver_reversal(intent_id)
    await payer.deliver_reversal(intent_id)

    [replacement] = await list_replacements(payer)
    assert (replacement["status"], replacement["amount_cents"]) == ("open", 12000)
    assert replacement["period_start"] == "2027-04-01"


async def test_repeated_reversal_sends_one_email(payer, member, due, outbox):
    intent_id = await payer.complete_payment(due)

    await payer.deliver_reversal(intent_id)
    await payer.deliver_reversal(intent_id)

    [email] = await outbox.list_emails(member.user.email)
    assert email.subject == "Your payment was reversed"


async def test_reversal_before_success_creates_replacement(client, payer, payment_provider, due):
    intent_id = await payer.start_payment(due)
    payment_provider.succeed_intent(intent_id)
    payment_provider.reverse_intent(intent_id)
    payment_provider.undelivered_events.reverse()

    await payment_provider.deliver_events(client)

    assert len(await list_replacements(payer)) == 1
    assert (await payer.get_json("/dues"))["outstanding_cents"] == 12000


async def test_paying_replacement_does_not_extend_validity_again(payer, factory, member, due):
    await payer.deliver_reversal(await payer.complete_payment(due))
    [replacement] = await factory.list_rows(Due, Due.id != due.id)

    await payer.complete_payment(replacement)

    assert (await factory.reload_row(member.membership)).valid_until == date(2027, 6, 30)


async def test_lost_dispute_of_booking_creates_due(payer, hold):
    await payer.deliver_reversal(await payer.complete_payment(hold))

    [replacement] = await list_replacements(payer)
    assert (replacement["title"], replacement["amount_cents"]) == ("Court 1", 1200)


async def test_reversal_replaces_unsent_refund(admin, payer, context, payment_provider, hold):
    intent_id = await payer.complete_payment(hold)
    await payer.cancel_booking(hold)

    await payer.deliver_reversal(intent_id)
    await send_refunds(context)

    assert payment_provider.intents[intent_id].refunds == []
    assert await list_replacements(payer) == []
    assert await admin.get_json("/admin/failed-refunds") == {"items": []}


async def test_reversal_after_refund_is_billed(payer, context, hold):
    intent_id = await payer.complete_payment(hold)
    await payer.cancel_booking(hold)
    await send_refunds(context)

    await payer.deliver_reversal(intent_id)

    assert (await payer.get_json("/dues"))["outstanding_cents"] == 1200


async def test_cancelling_reversed_booking_voids_replacement(payer, context, hold):
    await payer.deliver_reversal(await payer.complete_payment(hold))
    await payer.cancel_booking(hold)

    await send_refunds(context)
    await withdraw_replacement_dues(context)

    [replacement] = await list_replacements(payer)
    assert replacement["void_reason"] == "cancelled"


async def test_cancelling_reversed_booking_refunds_paid_replacement(payer, context, factory, hold):
    await payer.deliver_reversal(await payer.complete_payment(hold))
    [replacement] = await factory.list_rows(Due)
    await payer.complete_payment(replacement)
    await payer.cancel_booking(hold)

    await send_refunds(context)
    await withdraw_replacement_dues(context)

    assert (await payer.get_item(replacement))["payment"]["refund_status"] == "pending"
