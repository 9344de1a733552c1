import httpx
import pytest

from dev.payment_router import create_payment_router
from pennant.app import create_api


@pytest.fixture
async def dev_client(context, payment_provider):
    app = create_api()
    app.state.context = context
    app.include_router(create_payment_router(payment_provider))
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost/dev") as client:
        yield client


async def confirm_intent(dev_client, intent_id, number):
    return await dev_client.post(f"/payment-intents/{intent_id}/confirm", json={"number": number})


@pytest.mark.parametrize(
    ("number", "expected_status", "expected_states"),
    [
        ("4242 4242 4242 4242", "succeeded", ["paid"]),
        ("4000 0000 0000 0002", "declined", ["failed"]),
        ("DE89370400440532013000", "processing", ["debit_submitted"]),
        ("DE62370400440532013001", "processing", ["failed"]),
        ("DE35370400440532013002", "processing", ["open", "paid"]),
    ],
)
async def test_number_selects_outcome(
    dev_client, payer, due, number, expected_status, expected_states
):
    response = await confirm_intent(dev_client, await payer.start_payment(due), number)

    assert response.json()["status"] == expected_status
    assert [item["state"] for item in (await payer.get_json("/dues"))["items"]] == expected_states


async def test_intent_from_before_restart_can_be_paid(dev_client, payer, payment_provider, due):
    await payer.start_payment(due)
    payment_provider.intents.clear()

    await confirm_intent(dev_client, await payer.start_payment(due), "4242424242424242")

    assert (await payer.get_item(due))["status"] == "paid"


async def test_succeeded_intent_cannot_be_confirmed(dev_client, payer, due):
    response = await confirm_intent(
        dev_client, await payer.complete_payment(due), "4242424242424242"
    )

    assert response.status_code == 409
