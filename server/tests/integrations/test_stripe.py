from datetime import UTC, datetime
from urllib.parse import parse_qsl

import httpx
import pytest

from pennant.integrations.payment_provider import (
    IntentRequest,
    PaymentMethod,
    ProviderIntent,
    ProviderRefund,
    ProviderRefusedError,
    ProviderUnavailableError,
    RefundRequest,
)
from pennant.integrations.stripe import StripePaymentProvider

INTENT_REQUEST = IntentRequest(
    account_id="acct_1",
    idempotency_key="key-1",
    amount_cents=12000,
    currency="EUR",
    description="Family plan",
    payment_methods=(PaymentMethod.CARD, PaymentMethod.SEPA_DEBIT),
)
REFUND_REQUEST = RefundRequest(
    account_id="acct_1",
    idempotency_key="key-2",
    intent_id="pi_1",
    amount_cents=1800,
    currency="EUR",
)
REFUND = {
    "id": "re_1",
    "object": "refund",
    "amount": 1800,
    "currency": "eur",
    "payment_intent": "pi_1",
    "status": "pending",
    "metadata": {"idempotency_key": "key-2"},
}


def create_provider(*responses):
    """Return a provider that receives `responses` in order, and the list of its requests."""
    requests = []

    def handle_request(request):
        requests.append(request)
        response = responses[len(requests) - 1]
        if isinstance(response, Exception):
            raise response
        return response

    provider = StripePaymentProvider(
        secret_key="sk_test_1",
        publishable_key="pk_test_1",
        webhook_secret="whsec_1",
        transport=httpx.MockTransport(handle_request),
    )
    return provider, requests


def create_intent_response(status):
    return httpx.Response(200, json={"id": "pi_1", "client_secret": "secret_1", "status": status})


def create_error_response(status_code, code):
    error = {"type": "invalid_request_error", "code": code}
    return httpx.Response(status_code, json={"error": error})


def create_event(event_id):
    return {"id": event_id, "type": "refund.updated", "created": 1, "data": {"object": REFUND}}


def parse_form(request):
    return dict(parse_qsl(request.content.decode()))


async def test_create_intent_posts_form():
    provider, requests = create_provider(create_intent_response("requires_payment_method"))

    intent = await provider.create_intent(INTENT_REQUEST)

    assert intent == ProviderIntent(id="pi_1", client_secret="secret_1", status="incomplete")
    assert (requests[0].method, requests[0].url.path) == ("POST", "/v1/payment_intents")
    assert parse_form(requests[0]) == {
        "amount": "12000",
        "currency": "eur",
        "description": "Family plan",
        "allowed_payment_method_types[0]": "card",
        "allowed_payment_method_types[1]": "sepa_debit",
        "metadata[idempotency_key]": "key-1",
    }


async def test_create_intent_sends_account_version_and_idempotency_key():
    provider, requests = create_provider(create_intent_response("requires_payment_method"))

    await provider.create_intent(INTENT_REQUEST)

    assert requests[0].headers["Authorization"] == "Bearer sk_test_1"
    assert requests[0].headers["Stripe-Account"] == "acct_1"
    assert requests[0].headers["Stripe-Version"] == "2026-12-16.endive"
    assert requests[0].headers["Idempotency-Key"] == "key-1"


async def test_create_intent_retries_while_idempotency_key_is_in_use():
    provider, requests = create_provider(
        create_error_response(409, "idempotency_key_in_use"),
        create_intent_response("requires_payment_method"),
    )

    intent = await provider.create_intent(INTENT_REQUEST)

    assert intent.id == "pi_1"
    assert [request.headers["Idempotency-Key"] for request in requests] == ["key-1", "key-1"]


@pytest.mark.parametrize("status_code", [400, 402, 403, 404])
async def test_client_error_raises_refusal_with_code(status_code):
    provider, _ = create_provider(create_error_response(status_code, "account_invalid"))

    with pytest.raises(ProviderRefusedError, match="code=account_invalid"):
        await provider.create_intent(INTENT_REQUEST)


@pytest.mark.parametrize(
    "response",
    [
        create_error_response(401, "api_key_expired"),
        create_error_response(429, "rate_limit"),
        httpx.Response(500),
        httpx.Response(403, text="<html>Proxy error</html>"),
        httpx.Response(200, text="<html>Maintenance</html>"),
        httpx.ReadTimeout("timed out"),
        httpx.ConnectError("connection refused"),
    ],
)
async def test_transient_failure_raises_unavailable(response):
    provider, _ = create_provider(response)

    with pytest.raises(ProviderUnavailableError):
        await provider.create_intent(INTENT_REQUEST)


@pytest.mark.parametrize(
    ("stripe_status", "expected_status"),
    [
        ("requires_payment_method", "incomplete"),
        ("requires_action", "incomplete"),
        ("processing", "processing"),
        ("succeeded", "succeeded"),
        ("canceled", "cancelled"),
    ],
)
async def test_get_intent_maps_status(stripe_status, expected_status):
    provider, _ = create_provider(create_intent_response(stripe_status))

    intent = await provider.get_intent("acct_1", "pi_1")

    assert intent.status == expected_status


async def test_get_intent_reports_missing_intent_as_cancelled():
    provider, _ = create_provider(create_error_response(404, "resource_missing"))

    intent = await provider.get_intent("acct_1", "pi_1")

    assert intent.status == "cancelled"


async def test_cancel_intent_posts_to_cancel_path():
    provider, requests = create_provider(create_intent_response("canceled"))

    intent = await provider.cancel_intent("acct_1", "pi_1")

    assert intent.status == "cancelled"
    assert (requests[0].method, requests[0].url.path) == ("POST", "/v1/payment_intents/pi_1/cancel")


async def test_cancel_intent_returns_current_status_of_submitted_debit():
    provider, requests = create_provider(
        create_error_response(400, "payment_intent_unexpected_state"),
        create_intent_response("processing"),
    )

    intent = await provider.cancel_intent("acct_1", "pi_1")

    assert intent.status == "processing"
    assert (requests[1].method, requests[1].url.path) == ("GET", "/v1/payment_intents/pi_1")


async def test_cancel_intent_raises_other_refusals():
    provider, _ = create_provider(create_error_response(404, "resource_missing"))

    with pytest.raises(ProviderRefusedError, match="code=resource_missing"):
        await provider.cancel_intent("acct_1", "pi_1")


async def test_create_refund_posts_form():
    provider, requests = create_provider(httpx.Response(200, json=REFUND))

    refund = await provider.create_refund(REFUND_REQUEST)

    assert refund == ProviderRefund("re_1", "key-2", amount_cents=1800, status="pending")
    assert (requests[0].method, requests[0].url.path) == ("POST", "/v1/refunds")
    assert parse_form(requests[0]) == {
        "payment_intent": "pi_1",
        "amount": "1800",
        "metadata[idempotency_key]": "key-2",
    }


async def test_list_refunds_filters_by_intent():
    provider, requests = create_provider(httpx.Response(200, json={"data": [REFUND]}))

    refunds = await provider.list_refunds("acct_1", "pi_1")

    assert [refund.id for refund in refunds] == ["re_1"]
    assert dict(requests[0].url.params) == {"payment_intent": "pi_1", "limit": "100"}


async def test_list_events_filters_by_account_time_and_type():
    provider, requests = create_provider(httpx.Response(200, json={"data": [], "has_more": False}))

    await provider.list_events("acct_1", datetime(2027, 1, 1, tzinfo=UTC))

    assert requests[0].headers["Stripe-Account"] == "acct_1"
    assert requests[0].url.params["created[gte]"] == "1798761600"
    assert requests[0].url.params["types[1]"] == "payment_intent.succeeded"


async def test_list_events_returns_all_pages_oldest_first():
    first_page = {"data": [create_event("evt_3"), create_event("evt_2")], "has_more": True}
    second_page = {"data": [create_event("evt_1")], "has_more": False}
    provider, requests = create_provider(
        httpx.Response(200, json=first_page), httpx.Response(200, json=second_page)
    )

    events = await provider.list_events("acct_1", datetime(2027, 1, 1, tzinfo=UTC))

    assert [event.id for event in events] == ["evt_1", "evt_2", "evt_3"]
    assert requests[1].url.params["starting_after"] == "evt_2"
