import json
from datetime import UTC, datetime

import pytest

from pennant.integrations.payment_provider import InvalidEventError, ProviderEvent, ProviderRefund
from pennant.integrations.stripe import StripePaymentProvider
from pennant.integrations.stripe_webhook import compute_signature, parse_webhook

TIMESTAMP = 1798761600
SECRET = "whsec_1"
PING_BODY = b'{"id":"evt_1","type":"ping","created":1,"data":{"object":{}}}'
# Computed by stripe-python's WebhookSignature.generate_signature_header.
PING_SIGNATURE = "4dd284768deea58b9264ed68c8bfe1fe90be0f2d443a01457893c3313a7ffebd"
PING_HEADERS = {"stripe-signature": f"t={TIMESTAMP},v1={PING_SIGNATURE}"}
INTENT = {"id": "pi_1", "object": "payment_intent", "amount": 12000, "currency": "eur"}
DISPUTE = {**INTENT, "id": "du_1", "object": "dispute", "payment_intent": "pi_1"}
REFUND = {**INTENT, "id": "re_1", "object": "refund", "payment_intent": "pi_1"}


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(TIMESTAMP, tick=False)


def parse_event(event_type, stripe_object, account="acct_1"):
    event = {
        "id": "evt_1",
        "type": event_type,
        "created": TIMESTAMP,
        "account": account,
        "data": {"object": stripe_object},
    }
    body = json.dumps(event).encode()
    signature = compute_signature(body, TIMESTAMP, SECRET)
    return parse_webhook(body, {"stripe-signature": f"t={TIMESTAMP},v1={signature}"}, SECRET)


def test_provider_accepts_signature_computed_by_stripe_library():
    provider = StripePaymentProvider(secret_key="sk", publishable_key="pk", webhook_secret=SECRET)

    assert provider.verify_event(PING_BODY, PING_HEADERS) is None


def test_any_of_several_signatures_is_accepted():
    headers = {"stripe-signature": f"t={TIMESTAMP},v1=00,v1={PING_SIGNATURE},v0=11"}

    assert parse_webhook(PING_BODY, headers, SECRET) is None


@pytest.mark.parametrize(
    "header",
    [
        "",
        f"v1={PING_SIGNATURE}",
        f"t=now,v1={PING_SIGNATURE}",
        f"t={TIMESTAMP + 1},v1={PING_SIGNATURE}",
        f"t={TIMESTAMP},v0={PING_SIGNATURE}",
        f"t={TIMESTAMP},v1=ü",
    ],
)
def test_invalid_signature_header_is_rejected(header):
    with pytest.raises(InvalidEventError):
        parse_webhook(PING_BODY, {"stripe-signature": header}, SECRET)


def test_signature_covers_raw_body():
    with pytest.raises(InvalidEventError):
        parse_webhook(PING_BODY + b" ", PING_HEADERS, SECRET)


def test_empty_secret_rejects_matching_signature():
    headers = {
        "stripe-signature": f"t={TIMESTAMP},v1={compute_signature(PING_BODY, TIMESTAMP, '')}"
    }

    with pytest.raises(InvalidEventError, match="webhook_secret"):
        parse_webhook(PING_BODY, headers, "")


def test_signature_is_accepted_after_300_seconds(time_machine):
    time_machine.shift(300)

    assert parse_webhook(PING_BODY, PING_HEADERS, SECRET) is None


def test_signature_is_rejected_after_301_seconds(time_machine):
    time_machine.shift(301)

    with pytest.raises(InvalidEventError, match="older than 300 s"):
        parse_webhook(PING_BODY, PING_HEADERS, SECRET)


def test_signed_event_without_amount_is_rejected():
    with pytest.raises(InvalidEventError, match="not a Stripe event"):
        parse_event("payment_intent.succeeded", {"id": "pi_1"})


def test_success_event_is_parsed():
    assert parse_event("payment_intent.succeeded", INTENT) == ProviderEvent(
        id="evt_1",
        kind="payment_succeeded",
        created_at=datetime(2027, 1, 1, tzinfo=UTC),
        account_id="acct_1",
        intent_id="pi_1",
        amount_cents=12000,
        currency="EUR",
    )


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [
        ({"code": "card_declined", "decline_code": "do_not_honor"}, "card_declined"),
        ({"code": "card_declined", "decline_code": "insufficient_funds"}, "insufficient_funds"),
        ({"code": "expired_card"}, "card_expired"),
        ({"code": "payment_intent_authentication_failure"}, "authentication_failed"),
        ({"payment_method": {"type": "sepa_debit"}}, "debit_failed"),
        ({"type": "api_error"}, "other"),
    ],
)
def test_failure_event_has_reason(error, expected_reason):
    intent = {**INTENT, "last_payment_error": {"type": "card_error", **error}}

    event = parse_event("payment_intent.payment_failed", intent)

    assert event.failure_reason == expected_reason


def test_lost_dispute_is_reversal():
    event = parse_event("charge.dispute.closed", {**DISPUTE, "status": "lost"})

    assert (event.kind, event.intent_id) == ("payment_reversed", "pi_1")


@pytest.mark.parametrize(
    ("event_type", "status"),
    [("charge.dispute.closed", "won"), ("charge.dispute.created", "needs_response")],
)
def test_dispute_that_is_not_lost_is_ignored(event_type, status):
    assert parse_event(event_type, {**DISPUTE, "status": status}) is None


def test_refund_event_has_refund():
    refund = {
        **REFUND,
        "status": "failed",
        "failure_reason": "declined",
        "metadata": {"idempotency_key": "key-1"},
    }

    event = parse_event("refund.failed", refund)

    assert event.refund == ProviderRefund("re_1", "key-1", 12000, "failed", "declined")


def test_event_of_platform_account_is_ignored():
    assert parse_event("payment_intent.succeeded", INTENT, account=None) is None


def test_refund_without_intent_is_ignored():
    assert parse_event("refund.updated", {**REFUND, "payment_intent": None}) is None
