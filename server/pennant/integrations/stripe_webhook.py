"""Verification of Stripe's webhook requests."""

import hashlib
import hmac
import time
from collections.abc import Mapping

from pydantic import ValidationError

from pennant.integrations.payment_provider import InvalidEventError, ProviderEvent
from pennant.integrations.stripe_objects import StripeEvent

SIGNATURE_HEADER = "stripe-signature"
MAX_SIGNATURE_AGE_SECONDS = 300


def compute_signature(body: bytes, timestamp: int, secret: str) -> str:
    return hmac.new(secret.encode(), b"%d.%b" % (timestamp, body), hashlib.sha256).hexdigest()


def parse_webhook(body: bytes, headers: Mapping[str, str], secret: str) -> ProviderEvent | None:
    _verify_signature(body, headers.get(SIGNATURE_HEADER, ""), secret)
    try:
        event = StripeEvent.model_validate_json(body)
        # An event without `account` is the platform's own and concerns no club.
        return event.to_event(event.account) if event.account else None
    except ValidationError as error:
        raise InvalidEventError("body is not a Stripe event") from error


def _verify_signature(body: bytes, header: str, secret: str) -> None:
    if not secret:
        raise InvalidEventError("webhook_secret is not configured")
    fields = [field.partition("=") for field in header.split(",")]
    try:
        timestamp = int(next((value for name, _, value in fields if name == "t"), ""))
    except ValueError as error:
        raise InvalidEventError(f"{SIGNATURE_HEADER} has no integer field t") from error

    expected = compute_signature(body, timestamp, secret).encode()
    # While a secret is being rotated, the header has one v1 field per secret.
    signatures = [value.encode() for name, _, value in fields if name == "v1"]
    if not any(hmac.compare_digest(signature, expected) for signature in signatures):
        raise InvalidEventError(f"{SIGNATURE_HEADER} has no field v1 that matches the body")
    if time.time() - timestamp > MAX_SIGNATURE_AGE_SECONDS:
        raise InvalidEventError(f"t={timestamp} is older than {MAX_SIGNATURE_AGE_SECONDS} s")
