"""Members who book and pay while the servers fail, retrying as the app and the provider do."""

import asyncio
from contextlib import suppress
from itertools import cycle
from uuid import UUID, uuid4

import httpx

from dev.fake_payment_provider import FakeIntent
from tests.bookings.factories import build_time, create_resource
from tests.dues.factories import create_due
from tests.operations.polling import wait_until

MEMBER_COUNT = 8
BOOKED_HOURS = (10, 11, 12, 13)
PRICE_CENTS = 1200


def build_booking_body(member, resource_id, start, price_cents):
    return {
        "resource_id": str(resource_id),
        "person_id": str(member.person.id),
        "start": start.isoformat(),
        "expected_price_cents": price_cents,
        "request_id": str(uuid4()),
    }


class LoadBalancer:
    """Repeats a request on the next server after a lost connection or a 503."""

    def __init__(self, servers):
        self._servers = cycle(servers)
        self.success_count = 0
        self.attempt_count = 0
        self.faults_by_success_count = {}

    async def post(self, url, **options):
        async def attempt_request():
            self.attempt_count += 1
            with suppress(httpx.TransportError):
                response = await next(self._servers).client.post(url, **options)
                return None if response.status_code == 503 else response

        response = await wait_until(attempt_request)
        assert response.is_success, response.text
        self.success_count += 1
        if inject_fault := self.faults_by_success_count.get(self.success_count):
            inject_fault()
        return response


class Traffic:
    def __init__(self, factory, servers):
        self.factory = factory
        self.load_balancer = LoadBalancer(servers)
        self.booking_ids = set()
        self.intent_ids = set()

    async def run_members(self):
        club = await self.factory.create_club(max_active_bookings=len(BOOKED_HOURS))
        async with asyncio.TaskGroup() as tasks:
            for _ in range(MEMBER_COUNT):
                tasks.create_task(self._run_member(club))

    async def _run_member(self, club):
        member = await self.factory.create_member(club)
        due = await create_due(self.factory, member)
        court = await create_resource(
            self.factory, club, name=member.membership.number, price_cents=PRICE_CENTS
        )
        await self._pay_item(member, f"dues/{due.id}")
        for hour in BOOKED_HOURS:
            booking_id = await self._book_slot(member, court, hour)
            self.booking_ids.add(booking_id)
            await self._pay_item(member, f"bookings/{booking_id}")

    async def _book_slot(self, member, court, hour):
        body = build_booking_body(member, court.id, build_time(hour), PRICE_CENTS)
        response = await self.load_balancer.post(
            f"/clubs/{member.club_id}/bookings", json=body, headers=member.auth_headers
        )
        return UUID(response.json()["id"])

    async def _pay_item(self, member, path):
        response = await self.load_balancer.post(
            f"/clubs/{member.club_id}/{path}/payment", headers=member.auth_headers
        )
        sheet = response.json()
        intent = FakeIntent(
            sheet["payment_intent_id"], sheet["account_id"], sheet["amount_cents"], "EUR"
        )
        provider = self.factory.context.integrations.payment_provider
        provider.intents[intent.id] = intent
        provider.succeed_intent(intent.id)
        await provider.deliver_event(self.load_balancer, intent.events[0])
        self.intent_ids.add(intent.id)
