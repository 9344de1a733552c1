from datetime import date, timedelta

import pytest

from tests.dues.factories import create_due, create_one_off_due
from tests.factory import NOW


async def test_dues_list_covers_family_only(payer, factory, member, due):
    child = await factory.create_dependant(member)
    await create_one_off_due(factory, child, amount_cents=4500, due_date=date(2027, 6, 1))
    await create_due(factory, await factory.create_member(member.club))
    await create_due(factory, await factory.create_member(user=member.user))

    page = await payer.get_json("/dues")

    assert [(item["first_name"], item["is_dependant"]) for item in page["items"]] == [
        ("Anna", False),
        ("Mia", True),
    ]
    assert page["outstanding_cents"] == 16500


async def test_first_page_has_unpaid_dues_and_history_follows_by_cursor(payer, factory, member):
    await create_due(factory, member, title="Unpaid", created_at=NOW - timedelta(days=900))
    for age_days in (1, 2, 3):
        created_at = NOW - timedelta(days=age_days)
        await payer.complete_payment(
            await create_one_off_due(
                factory, member, title=f"Paid {age_days}", created_at=created_at
            )
        )

    first_page = await payer.get_json("/dues", limit=2)
    second_page = await payer.get_json("/dues", limit=2, cursor=first_page["next_cursor"])

    assert [item["title"] for item in first_page["items"]] == ["Unpaid", "Paid 1", "Paid 2"]
    assert [item["title"] for item in second_page["items"]] == ["Paid 3"]
    assert second_page["next_cursor"] is None


@pytest.mark.parametrize("status", ["pending", "suspended", "ended"])
async def test_unpaid_due_stays_visible_without_pay(payer, factory, member, due, status):
    await factory.update_row(member.membership, status=status)

    [item] = (await payer.get_json("/dues"))["items"]

    assert (item["is_outstanding"], item["can_pay"]) == (True, False)


async def test_due_is_not_payable_without_payment_account(payer, factory, member, due):
    await factory.update_row(member.club, payment_account_id=None)

    assert (await payer.get_item(due))["can_pay"] is False


async def test_payments_list_filters_by_purpose(payer, due, hold):
    await payer.complete_payment(due)
    await payer.complete_payment(hold)

    [payment] = (await payer.get_json("/payments", purpose="booking"))["items"]

    assert payment["description"] == "Court 1"
    assert payment["service_start"] == "2027-05-15T16:00:00+02:00"


async def test_payments_list_pages_newest_first(payer, clock, due, hold):
    await payer.complete_payment(hold)
    clock.shift(timedelta(days=1))
    await payer.complete_payment(due)

    first_page = await payer.get_json("/payments", limit=1)
    second_page = await payer.get_json("/payments", limit=1, cursor=first_page["next_cursor"])

    assert [page["items"][0]["purpose"] for page in (first_page, second_page)] == ["due", "booking"]


async def test_outstanding_summary_omits_paid_dues_and_debits(payer, factory, member, due):
    await payer.deliver_decline(await payer.start_payment(due))
    await payer.complete_payment(await create_one_off_due(factory, member))
    await payer.submit_debit(await create_one_off_due(factory, member))

    summary = (await payer.get_json("/home"))["outstanding_dues"]

    assert (summary["total_cents"], summary["count"]) == (12000, 1)
    assert summary["earliest_due"]["id"] == str(due.id)
