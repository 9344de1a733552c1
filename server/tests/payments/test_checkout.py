import asyncio

import pytest
from sqlalchemy import select

from dev.fake_payment_provider import ProviderBehavior
from pennant.dues.models import Due
from pennant.members.models import Membership, MembershipStatus
from pennant.payments.models import Payment
from tests.api import get_error
from tests.dues.factories import create_due
from tests.payments.clients import run_during_call

FAILING_BEHAVIORS = [ProviderBehavior.SLOW, ProviderBehavior.REFUSING, ProviderBehavior.UNREACHABLE]


async def test_payment_returns_sheet_parameters(payer, member, due):
    sheet = (await payer.request_payment(due)).json()

    assert sheet == sheet | {
        "client_secret": f"{sheet['payment_intent_id']}_secret_fake",
        "publishable_key": "pk_test_fake",
        "account_id": "acct_club",
        "merchant_name": "TC Example",
        "amount_cents": 12000,
        "currency": "EUR",
        "payment_method_types": ["card", "sepa_debit"],
        "payer_name": "Anna Keller",
        "payer_email": member.user.email,
    }


async def test_intent_is_created_on_account_of_club(payer, payment_provider, due):
    intent = payment_provider.intents[await payer.start_payment(due)]

    assert (intent.account_id, intent.amount_cents, intent.currency) == ("acct_club", 12000, "EUR")


async def test_due_in_other_currency_takes_cards_only(payer, factory, member, due):
    await factory.update_row(member.club, currency="CHF")

    response = await payer.request_payment(due)

    assert response.json()["payment_method_types"] == ["card"]


async def test_booking_takes_cards_only(payer, hold):
    response = await payer.request_payment(hold)

    assert response.json()["payment_method_types"] == ["card"]


async def test_payment_returns_409_without_payment_account(payer, factory, member, due):
    await factory.update_row(member.club, payment_account_id=None)

    response = await payer.request_payment(due)

    assert get_error(response) == (409, "payments_not_enabled")


@pytest.mark.parametrize("status", ["pending", "suspended", "ended"])
async def test_payment_requires_active_membership(payer, factory, member, due, status):
    await factory.update_row(member.membership, status=status)

    response = await payer.request_payment(due)

    assert get_error(response) == (403, "membership_not_active")


async def test_manager_pays_due_of_former_dependant(payer, factory, member):
    child = await factory.create_dependant(member, status=MembershipStatus.ENDED)
    due = await create_due(factory, child)

    await payer.complete_payment(due)

    assert (await payer.get_item(due))["status"] == "paid"


@pytest.mark.parametrize("action", ["payment", "payment/refresh"])
async def test_due_of_other_family_returns_404(payer, factory, member, action):
    due = await create_due(factory, await factory.create_member(member.club))

    response = await payer.post(f"/dues/{due.id}/{action}")

    assert get_error(response) == (404, "due_not_found")


async def test_simultaneous_due_payments_share_one_intent(payer, payment_provider, due):
    intent_ids = await asyncio.gather(*(payer.start_payment(due) for _ in range(4)))

    assert intent_ids == 4 * list(payment_provider.intents)


async def test_simultaneous_booking_payments_share_one_intent(payer, payment_provider, hold):
    intent_ids = await asyncio.gather(*(payer.start_payment(hold) for _ in range(4)))

    assert intent_ids == 4 * list(payment_provider.intents)


async def test_closed_sheet_leaves_due_outstanding_and_payable(payer, due):
    await payer.start_payment(due)

    page = await payer.get_json("/dues")

    [item] = page["items"]
    assert (item["status"], item["state"], item["can_pay"]) == ("processing", "not_completed", True)
    assert page["outstanding_cents"] == 12000


async def test_retry_after_decline_resumes_same_intent(payer, due):
    intent_id = await payer.start_payment(due)
    await payer.deliver_decline(intent_id)

    assert await payer.start_payment(due) == intent_id
    assert (await payer.get_item(due))["status"] == "processing"


async def test_submitted_debit_cannot_be_paid_again(payer, due):
    await payer.submit_debit(due)

    response = await payer.request_payment(due)

    assert get_error(response) == (409, "payment_in_progress")


async def test_paid_due_cannot_be_paid_again(payer, due):
    await payer.complete_payment(due)

    response = await payer.request_payment(due)

    assert get_error(response) == (409, "due_already_paid")


async def test_charged_card_cannot_be_paid_again_before_its_event(payer, payment_provider, due):
    payment_provider.succeed_intent(await payer.start_payment(due))

    response = await payer.request_payment(due)

    assert get_error(response) == (409, "payment_in_progress")
    assert (await payer.get_item(due))["state"] == "settling"


@pytest.mark.parametrize("behavior", FAILING_BEHAVIORS)
async def test_due_stays_open_when_provider_fails(payer, payment_provider, due, behavior):
    payment_provider.behavior = behavior

    response = await payer.request_payment(due)

    assert get_error(response) == (503, "payment_provider_unavailable")
    item = await payer.get_item(due)
    assert (item["status"], item["can_pay"]) == ("open", True)


@pytest.mark.parametrize("behavior", FAILING_BEHAVIORS)
async def test_retry_succeeds_after_provider_recovers(payer, payment_provider, due, behavior):
    payment_provider.behavior = behavior
    await payer.request_payment(due)
    payment_provider.behavior = ProviderBehavior.NORMAL

    await payer.complete_payment(due)

    assert (await payer.get_item(due))["status"] == "paid"


@pytest.mark.parametrize("behavior", FAILING_BEHAVIORS)
async def test_failed_resumption_keeps_live_intent(payer, payment_provider, due, behavior):
    intent_id = await payer.start_payment(due)
    payment_provider.behavior = behavior
    await payer.request_payment(due)
    payment_provider.behavior = ProviderBehavior.NORMAL

    assert await payer.start_payment(due) == intent_id


@pytest.mark.parametrize("former_behavior", [ProviderBehavior.NORMAL, ProviderBehavior.REFUSING])
async def test_intent_on_former_account_is_replaced(
    payer, factory, payment_provider, member, due, former_behavior
):
    await payer.start_payment(due)
    await factory.update_row(member.club, payment_account_id="acct_new")
    payment_provider.account_behaviors["acct_club"] = former_behavior

    responses = [await payer.request_payment(due) for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]
    assert responses[1].json()["account_id"] == "acct_new"


async def test_provider_is_called_after_commit_without_locks(payer, context, payment_provider, due):
    lockable_row_counts = []

    async def count_lockable_rows():
        async with context.session_factory() as session:
            for model in (Membership, Due, Payment):
                rows = await session.scalars(select(model).with_for_update(skip_locked=True))
                lockable_row_counts.append(len(rows.all()))

    run_during_call(payment_provider, "create_intent", count_lockable_rows)

    await payer.start_payment(due)

    assert lockable_row_counts == [1, 1, 1]


async def test_void_during_provider_call_withholds_secret(payer, admin, payment_provider, due):
    run_during_call(
        payment_provider,
        "create_intent",
        lambda: admin.void_due(due, "cash"),
    )

    response = await payer.request_payment(due)

    assert get_error(response) == (409, "payment_cancelled")


async def test_stale_read_of_intent_does_not_overwrite_success(payer, payment_provider, due):
    intent_id = await payer.start_payment(due)
    run_during_call(payment_provider, "get_intent", lambda: payer.deliver_success(intent_id))

    response = await payer.request_payment(due)

    assert response.status_code == 409
    assert (await payer.get_item(due))["payment"]["status"] == "succeeded"


async def test_refresh_reports_settling_but_never_paid(payer, payment_provider, due):
    intent_id = await payer.start_payment(due)
    await payer.deliver_decline(intent_id)
    payment_provider.succeed_intent(intent_id)

    item = (await payer.post(f"/dues/{due.id}/payment/refresh")).json()

    assert (item["status"], item["state"], item["can_pay"]) == ("processing", "settling", False)


async def test_refresh_keeps_failure(payer, due):
    await payer.deliver_decline(await payer.start_payment(due))

    response = await payer.post(f"/dues/{due.id}/payment/refresh")

    assert response.json()["state"] == "failed"


async def test_refresh_returns_stored_state_when_provider_fails(payer, payment_provider, due):
    await payer.start_payment(due)
    payment_provider.behavior = ProviderBehavior.UNREACHABLE

    response = await payer.post(f"/dues/{due.id}/payment/refresh")

    assert response.json()["state"] == "not_completed"
