"""A route's query count grows with its result if it runs a statement once per row."""

from collections import Counter

import httpx
import pytest

from benchmarks.dataset import ClubSize, DatasetSize, seed_dataset
from pennant.auth.models import User
from pennant.bookings.models import Resource
from pennant.calendar_feed.models import CalendarFeed
from pennant.events.models import EventRegistration
from pennant.integrations.payment_provider import RefundStatus
from pennant.members.models import ChangeRequest, Membership, MembershipStatus, Person, Role
from pennant.payments.models import Payment, Refund
from tests.bookings.api import post_booking
from tests.bookings.factories import build_time, create_alert, create_block, create_hold
from tests.factory import Member
from tests.statements import count_statements

QUERY_PARAMETERS = {"query": "er", "start_date": "2027-05-01", "end_date": "2027-05-31"}
# Routes whose lists are not in `items`.
OTHER_LIST_ROUTES = (
    "/me/export",
    "/clubs/{club_id}",
    "/clubs/{club_id}/home",
    "/clubs/{club_id}/bookings?period=past",
    "/clubs/{club_id}/events/{event_id}",
    "/clubs/{club_id}/dependants/{person_id}/removal-preview",
)
# These run their statements once for each of the user's two clubs.
MAX_EXECUTION_COUNTS = {"/me/export": 2, "/me/deletion-preview": 2}


def list_item_routes(document):
    """Return the GET routes of the OpenAPI `document` that answer with `items` or text lines."""
    routes = []
    for route, operations in document["paths"].items():
        content = (
            operations["get"]["responses"]["200"].get("content", {}) if "get" in operations else {}
        )
        for media_type, media in content.items():
            schema_name = media.get("schema", {}).get("$ref", "").rpartition("/")[2]
            schema = document["components"]["schemas"].get(schema_name, {})
            if media_type.startswith("text/") or "items" in schema.get("properties", {}):
                routes.append(route)
    return routes


@pytest.fixture
async def member(context, factory):
    """The sample club's parent, as an admin, in a small copy of the benchmark's data."""
    dataset = await seed_dataset(context, DatasetSize("test", ClubSize(5, 20), club_count=2))
    [person] = await factory.list_rows(Person, Person.id == dataset.sample_member.person_id)
    [user] = await factory.list_rows(User, User.id == person.user_id)
    [membership] = await factory.list_rows(Membership, Membership.person_id == person.id)
    await factory.update_row(membership, role=Role.ADMIN)
    await factory.update_row(dataset.club, booking_window_days=14, max_active_bookings=4)
    auth_session = (await factory.sign_in_user(user)).auth_session
    return Member(context.settings, user, auth_session, dataset.club, person, membership)


@pytest.fixture
async def path_parameters(client, factory, member):
    """Add two rows to each list for which the sample club has fewer."""
    device = await factory.create_device(member)
    await factory.save_row(
        CalendarFeed(user_id=member.user.id, club_id=member.club_id, token=device.token)
    )
    await factory.create_admin(user=member.user)
    child = await factory.create_dependant(member)
    resources = await factory.list_rows(Resource, Resource.club_id == member.club_id)
    payments = await factory.list_rows(Payment, Payment.club_id == member.club_id)
    for resource, payment in zip(resources[:2], payments[:2], strict=True):
        await post_booking(client, member, resource, build_time(9, day=25), person=child.person)
        await create_hold(factory, member, person=child.person)
        await create_alert(factory, member, resource)
        await create_block(factory, resource)
        await factory.save_row(Refund(payment_id=payment.id, status=RefundStatus.FAILED))
        await factory.create_member(member.club, status=MembershipStatus.PENDING)
        membership = (await factory.create_member(member.club)).membership
        await factory.save_row(
            ChangeRequest(membership_id=membership.id, plan_id=membership.plan_id)
        )
    event_ids = Counter(row.event_id for row in await factory.list_rows(EventRegistration))
    return {
        "club_id": member.club_id,
        "person_id": child.person.id,
        "event_id": event_ids.most_common(1)[0][0],
        "month": "2027-05",
        "token": device.token,
    }


@pytest.fixture
def fetch_route(client, member, path_parameters):
    async def fetch(route):
        url = httpx.URL(route.format_map(path_parameters)).copy_merge_params(QUERY_PARAMETERS)
        return (await client.get(url, headers=member.auth_headers)).raise_for_status()

    return fetch


async def test_every_list_has_several_rows(api, fetch_route):
    short_routes = []
    for route in list_item_routes(api.openapi()):
        response = await fetch_route(route)
        is_text = response.headers["Content-Type"].startswith("text/")
        rows = response.text.splitlines()[1:] if is_text else response.json()["items"]
        if len(rows) < 2:
            short_routes.append(route)

    assert short_routes == []


async def test_no_list_route_repeats_a_statement(api, engine, fetch_route):
    repeated_statements = {}
    for route in (*list_item_routes(api.openapi()), *OTHER_LIST_ROUTES):
        with count_statements(engine) as counts:
            await fetch_route(route)
        [(statement, execution_count)] = counts.most_common(1)
        if execution_count > MAX_EXECUTION_COUNTS.get(route, 1):
            repeated_statements[route] = statement

    assert repeated_statements == {}
