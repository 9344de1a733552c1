import csv
from dataclasses import dataclass

import httpx

from dev.fake_payment_provider import FakePaymentProvider
from pennant.dues.models import Due
from tests.factory import Member


@dataclass
class ClubClient:
    """Sends requests under /clubs/{club_id} as `member`."""

    client: httpx.AsyncClient
    member: Member

    async def get(self, path, **params):
        url = f"/clubs/{self.member.club_id}{path}"
        return await self.client.get(url, params=params, headers=self.member.auth_headers)

    async def get_json(self, path, **params):
        return (await self.get(path, **params)).raise_for_status().json()

    async def post(self, path, body=None):
        url = f"/clubs/{self.member.club_id}{path}"
        return await self.client.post(url, json=body, headers=self.member.auth_headers)


class AdminClient(ClubClient):
    async def void_due(self, due, reason):
        return await self.post(f"/admin/dues/{due.id}/void", {"reason": reason})

    async def read_ledger(self, **params):
        response = (await self.get("/admin/ledger", delimiter="comma", **params)).raise_for_status()
        return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))


@dataclass
class Payer(ClubClient):
    """A member who pays. `item` is a Due or a Booking."""

    provider: FakePaymentProvider

    async def get_item(self, item):
        return await self.get_json(build_item_path(item))

    async def request_payment(self, item):
        return await self.post(f"{build_item_path(item)}/payment")

    async def start_payment(self, item):
        """Return the id of the intent that the sheet would confirm."""
        return (await self.request_payment(item)).raise_for_status().json()["payment_intent_id"]

    async def complete_payment(self, item):
        intent_id = await self.start_payment(item)
        await self.deliver_success(intent_id)
        return intent_id

    async def submit_debit(self, due):
        intent_id = await self.start_payment(due)
        self.provider.submit_debit(intent_id)
        await self.provider.deliver_events(self.client)
        return intent_id

    async def deliver_success(self, intent_id):
        self.provider.succeed_intent(intent_id)
        await self.provider.deliver_events(self.client)

    async def deliver_decline(self, intent_id):
        self.provider.decline_intent(intent_id)
        await self.provider.deliver_events(self.client)

    async def deliver_reversal(self, intent_id):
        self.provider.reverse_intent(intent_id)
        await self.provider.deliver_events(self.client)

    async def deliver_refund_status(self, intent_id, status):
        self.provider.set_refund_status(intent_id, status)
        await self.provider.deliver_events(self.client)

    async def cancel_booking(self, booking):
        (await self.post(f"/bookings/{booking.id}/cancel")).raise_for_status()


def build_item_path(item):
    return f"/dues/{item.id}" if isinstance(item, Due) else f"/bookings/{item.id}"


def run_during_call(provider, method_name, action):
    """Await `action` after the provider has handled the call and before its response arrives."""
    method = getattr(provider, method_name)

    async def call_with_action(*arguments):
        result = await method(*arguments)
        await action()
        return result

    setattr(provider, method_name, call_with_action)
