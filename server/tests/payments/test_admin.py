import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest

from dev.fake_payment_provider import ProviderBehavior
from pennant.payments.jobs import cancel_intents, send_refunds
from tests.api import get_error
from tests.dues.factories import create_due, create_one_off_due
from tests.payments.clients import AdminClient


async def post_due(admin, member, **values):
    body = {
        "membership_id": str(member.membership.id),
        "title": "Camp",
        "amount_cents": 4500,
        "due_date": "2027-06-01",
    }
    return await admin.post("/admin/dues", body | values)


async def test_one_off_due_is_payable_and_announced(admin, payer, member, outbox):
    await post_due(admin, member, title="Camp", amount_cents=4500)

    [item] = (await payer.get_json("/dues"))["items"]
    [email] = await outbox.list_emails(member.user.email)
    assert (item["amount_cents"], item["can_pay"]) == (4500, True)
    assert email.subject == "New fee: Camp"


async def test_repeated_one_off_due_is_created_once(admin, member):
    responses = await asyncio.gather(*(post_due(admin, member) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize(
    ("amount_cents", "expected_status"), [(0, 422), (49, 422), (50, 201), (100_000_000, 422)]
)
async def test_one_off_due_requires_chargeable_amount(admin, member, amount_cents, expected_status):
    response = await post_due(admin, member, amount_cents=amount_cents)

    assert response.status_code == expected_status


async def test_one_off_due_returns_404_for_member_of_other_club(admin, factory):
    response = await post_due(admin, await factory.create_member())

    assert get_error(response) == (404, "membership_not_found")


async def test_dues_list_covers_club_only(admin, factory, due):
    await create_due(factory, await factory.create_member())

    page = await admin.get_json("/admin/dues")

    assert [item["id"] for item in page["items"]] == [str(due.id)]


async def test_dues_list_filters_by_membership(admin, factory, member, due):
    await create_due(factory, await factory.create_member(member.club))

    page = await admin.get_json("/admin/dues", membership_id=str(member.membership.id))

    assert [item["id"] for item in page["items"]] == [str(due.id)]


async def test_arrears_sum_outstanding_dues_up_to_today(admin, payer, factory, member, due):
    await create_one_off_due(factory, member, amount_cents=500, due_date=date(2027, 5, 14))
    await create_one_off_due(factory, member, due_date=date(2027, 5, 15))
    await payer.submit_debit(await create_one_off_due(factory, member))
    await payer.complete_payment(await create_one_off_due(factory, member))
    await create_due(factory, await factory.create_member())

    arrears = await admin.get_json("/admin/arrears")

    [item] = arrears["items"]
    assert (item["email"], item["earliest_due_date"]) == (member.user.email, "2027-04-01")
    assert item["amount_cents"] == arrears["total_cents"] == 12500


@pytest.mark.parametrize(
    ("reason", "expected_valid_until"),
    [("cash", date(2027, 6, 30)), ("waiver", date(2027, 6, 30)), ("cancelled", date(2027, 3, 31))],
)
async def test_cash_and_waiver_settle_period(
    admin, factory, member, due, reason, expected_valid_until
):
    await admin.void_due(due, reason)

    assert (await factory.reload_row(member.membership)).valid_until == expected_valid_until


async def test_cash_does_not_set_paid(admin, due):
    item = (await admin.void_due(due, "cash")).json()

    assert (item["status"], item["state"], item["is_outstanding"]) == ("open", "voided", False)


async def test_voided_due_cannot_be_paid(admin, payer, due):
    await admin.void_due(due, "waiver")

    response = await payer.request_payment(due)

    assert get_error(response) == (409, "due_voided")


async def test_paid_due_cannot_be_voided(admin, payer, due):
    await payer.complete_payment(due)

    response = await admin.void_due(due, "cash")

    assert get_error(response) == (409, "due_already_paid")


async def test_void_returns_404_for_due_of_other_club(admin, factory):
    response = await admin.void_due(
        await create_due(factory, await factory.create_member()), "cash"
    )

    assert get_error(response) == (404, "due_not_found")


async def test_void_racing_success_collects_amount_once(admin, payer, due):
    intent_id = await payer.start_payment(due)

    await asyncio.gather(admin.void_due(due, "cash"), payer.deliver_success(intent_id))

    item = await payer.get_item(due)
    result = (item["state"], item["payment"]["refund_status"])
    assert result in [("paid", None), ("voided", "pending")]


async def test_void_cancels_intent_after_outage(
    admin, payer, context, clock, payment_provider, due
):
    intent_id = await payer.start_payment(due)
    await admin.void_due(due, "cash")
    payment_provider.behavior = ProviderBehavior.UNREACHABLE
    await cancel_intents(context)
    payment_provider.behavior = ProviderBehavior.NORMAL
    clock.shift(timedelta(hours=1))

    await cancel_intents(context)

    assert payment_provider.intents[intent_id].status == "cancelled"


async def test_void_cancels_debit_once_it_fails(
    admin, payer, context, clock, payment_provider, due
):
    intent_id = await payer.submit_debit(due)
    await admin.void_due(due, "cash")
    await cancel_intents(context)
    clock.shift(timedelta(days=5))
    await payer.deliver_decline(intent_id)

    await cancel_intents(context)

    assert payment_provider.intents[intent_id].status == "cancelled"


async def test_ledger_lists_every_movement(
    admin, payer, context, clock, factory, member, due, hold
):
    await payer.complete_payment(hold)
    intent_id = await payer.complete_payment(due)
    await payer.cancel_booking(hold)
    clock.shift(timedelta(days=1))
    await send_refunds(context)
    clock.shift(timedelta(days=1))
    await payer.deliver_reversal(intent_id)
    clock.shift(timedelta(days=1))
    await admin.void_due(await create_one_off_due(factory, member, amount_cents=4550), "cash")
    await admin.void_due(await create_one_off_due(factory, member), "waiver")

    rows = await admin.read_ledger()

    assert [(row["date"], row["type"], row["amount"], row["receipt_number"]) for row in rows] == [
        ("2027-05-14", "payment", "12.00", "1"),
        ("2027-05-14", "payment", "120.00", "2"),
        ("2027-05-15", "refund", "-12.00", "1"),
        ("2027-05-16", "reversal", "-120.00", "2"),
        ("2027-05-17", "cash", "45.50", ""),
    ]


@pytest.mark.parametrize(
    ("day", "expected_count"), [("2027-05-31", 0), ("2027-06-01", 1), ("2027-06-02", 0)]
)
async def test_ledger_filters_by_club_date(admin, payer, clock, due, day, expected_count):
    clock.move_to(datetime(2027, 5, 31, 22, 30, tzinfo=UTC))
    await payer.complete_payment(due)

    assert len(await admin.read_ledger(first_date=day, last_date=day)) == expected_count


async def test_ledger_returns_422_for_reversed_range(admin):
    response = await admin.get("/admin/ledger", first_date="2027-02-01", last_date="2027-01-31")

    assert get_error(response) == (422, "invalid_date_range")


async def test_ledger_keeps_formula_as_text(admin, payer, factory, member, due):
    await factory.update_row(member.user, first_name="=1+1")
    await payer.complete_payment(due)

    [row] = await admin.read_ledger()

    assert row["payer"] == "'=1+1 Keller"


async def test_ledger_omits_other_clubs(admin, client, payer, factory, member, due):
    await payer.complete_payment(due)
    await admin.void_due(await create_one_off_due(factory, member), "cash")

    assert await AdminClient(client, await factory.create_admin()).read_ledger() == []
