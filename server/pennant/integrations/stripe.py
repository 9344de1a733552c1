"""`PaymentProvider` on Stripe's HTTP API, with direct charges on connected accounts."""

import asyncio
from collections.abc import Iterable, Mapping
from datetime import datetime
from http import HTTPStatus
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from pennant.integrations.payment_provider import (
    IntentRequest,
    IntentStatus,
    ProviderEvent,
    ProviderIntent,
    ProviderRefund,
    ProviderRefusedError,
    ProviderUnavailableError,
    RefundRequest,
)
from pennant.integrations.stripe_objects import (
    EVENT_KINDS,
    StripeErrorResponse,
    StripeEvent,
    StripeEventList,
    StripeIntent,
    StripeRefundList,
    StripeTransaction,
)
from pennant.integrations.stripe_webhook import parse_webhook

API_URL = "https://api.stripe.com/v1"
API_VERSION = "2026-12-16.endive"
# Shorter than the app's 15 s, so that the app receives the error instead of timing out itself.
TIMEOUT_SECONDS = 8
CONFLICT_RETRY_DELAY_SECONDS = 0.25
PAGE_SIZE = "100"
# 401 and 429 are absent: they concern the platform's key and rate, not the request.
REFUSAL_STATUSES = {
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.PAYMENT_REQUIRED,
    HTTPStatus.FORBIDDEN,
    HTTPStatus.NOT_FOUND,
}

ModelT = TypeVar("ModelT", bound=BaseModel)


class StripePaymentProvider:
    def __init__(
        self,
        *,
        secret_key: str,
        publishable_key: str,
        webhook_secret: str,
        transport: httpx.AsyncBaseTransport | None = None,
    ) -> None:
        self.publishable_key = publishable_key
        self._webhook_secret = webhook_secret
        self._client = httpx.AsyncClient(
            base_url=API_URL,
            headers={"Authorization": f"Bearer {secret_key}", "Stripe-Version": API_VERSION},
            timeout=TIMEOUT_SECONDS,
            transport=transport,
        )

    async def create_intent(self, request: IntentRequest) -> ProviderIntent:
        form = {
            "amount": str(request.amount_cents),
            "currency": request.currency.lower(),
            "description": request.description,
            **_encode_array("allowed_payment_method_types", request.payment_methods),
        }
        response = await self._create_object("/payment_intents", request, form)
        return _parse_response(response, StripeIntent).to_intent()

    async def get_intent(self, account_id: str, intent_id: str) -> ProviderIntent:
        request = self._client.build_request("GET", f"/payment_intents/{intent_id}")
        try:
            response = await self._send_request(account_id, request)
        except ProviderRefusedError as error:
            if error.code != "resource_missing":
                raise
            # After the switch from test keys to live keys, earlier intents cannot be paid.
            return ProviderIntent(id=intent_id, client_secret="", status=IntentStatus.CANCELLED)
        return _parse_response(response, StripeIntent).to_intent()

    async def cancel_intent(self, account_id: str, intent_id: str) -> ProviderIntent:
        request = self._client.build_request("POST", f"/payment_intents/{intent_id}/cancel")
        try:
            response = await self._send_request(account_id, request)
        except ProviderRefusedError as error:
            if error.code != "payment_intent_unexpected_state":
                raise
            return await self.get_intent(account_id, intent_id)
        return _parse_response(response, StripeIntent).to_intent()

    async def create_refund(self, request: RefundRequest) -> ProviderRefund:
        form = {"payment_intent": request.intent_id, "amount": str(request.amount_cents)}
        response = await self._create_object("/refunds", request, form)
        return _parse_response(response, StripeTransaction).to_refund()

    async def list_refunds(self, account_id: str, intent_id: str) -> list[ProviderRefund]:
        query = {"payment_intent": intent_id, "limit": PAGE_SIZE}
        request = self._client.build_request("GET", "/refunds", params=query)
        response = await self._send_request(account_id, request)
        return [refund.to_refund() for refund in _parse_response(response, StripeRefundList).data]

    async def list_events(self, account_id: str, since: datetime) -> list[ProviderEvent]:
        query = {
            "created[gte]": str(int(since.timestamp())),
            "limit": PAGE_SIZE,
            **_encode_array("types", EVENT_KINDS),
        }
        newest_first: list[StripeEvent] = []
        while True:
            request = self._client.build_request("GET", "/events", params=query)
            page = _parse_response(await self._send_request(account_id, request), StripeEventList)
            newest_first += page.data
            if not page.has_more:
                break
            query["starting_after"] = page.data[-1].id
        events = (event.to_event(account_id) for event in reversed(newest_first))
        return [event for event in events if event]

    def verify_event(self, body: bytes, headers: Mapping[str, str]) -> ProviderEvent | None:
        return parse_webhook(body, headers, self._webhook_secret)

    async def _create_object(
        self, path: str, source: IntentRequest | RefundRequest, form: dict[str, str]
    ) -> httpx.Response:
        request = self._client.build_request(
            "POST",
            path,
            # Stripe may forget the header after 24 hours, but it keeps the metadata.
            data={**form, "metadata[idempotency_key]": source.idempotency_key},
            headers={"Idempotency-Key": source.idempotency_key},
        )
        return await self._send_request(source.account_id, request)

    async def _send_request(self, account_id: str, request: httpx.Request) -> httpx.Response:
        request.headers["Stripe-Account"] = account_id
        operation = f"{request.method} {request.url.path}"
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                response = await self._client.send(request)
                # 409: a concurrent request with the same idempotency key is still running.
                while response.status_code == HTTPStatus.CONFLICT:
                    await asyncio.sleep(CONFLICT_RETRY_DELAY_SECONDS)
                    response = await self._client.send(request)
        except (httpx.HTTPError, TimeoutError) as error:
            raise ProviderUnavailableError(f"{operation} raised {type(error).__name__}") from error

        if response.status_code in REFUSAL_STATUSES:
            detail = _parse_response(response, StripeErrorResponse).error
            raise ProviderRefusedError(detail.code or detail.type)
        if not response.is_success:
            raise ProviderUnavailableError(f"{operation} returned status={response.status_code}")
        return response


def _encode_array(name: str, values: Iterable[str]) -> dict[str, str]:
    return {f"{name}[{index}]": str(value) for index, value in enumerate(values)}


def _parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the body, which can hold a client secret.
        raise ProviderUnavailableError(f"response body is not a {model.__name__}") from None
