"""Who may list, open and download posts, events and documents, and who is sent a push."""

from datetime import timedelta

import pytest

from tests.api import send_request
from tests.documents.factories import create_document
from tests.events.factories import TOMORROW, create_event
from tests.news.factories import create_post_with_image

ITEMS = ("post", "section_post", "event", "section_event", "public_file", "file", "section_file")
EXPECTED_STATUSES = {
    "active":        (200, 200, 200, 200, 200, 200, 200),
    "other_section": (200, 404, 200, 404, 200, 200, 404),
    "pending":       (200, 404, 403, 403, 200, 404, 404),
    "suspended":     (200, 404, 404, 404, 200, 404, 404),
    "ended":         (403, 403, 403, 403, 403, 403, 403),
    "other_club":    (403, 403, 403, 403, 403, 403, 403),
    "signed_out":    (401, 401, 401, 401, 401, 401, 401),
}  # fmt: skip


@pytest.fixture
async def club(factory):
    return await factory.create_club()


@pytest.fixture
async def tennis(factory, club):
    return await factory.create_section(club, "Tennis")


@pytest.fixture
async def item_paths(factory, club, tennis):
    """Map each of ITEMS to its id, the paths that list it, and those that open or download it."""
    paths = {}
    for prefix, section_id in (("", None), ("section_", tennis.id)):
        post = await create_post_with_image(factory, club, section_id=section_id)
        image_path = f"/news/{post.id}/images/{post.image_keys[0]}"
        paths[f"{prefix}post"] = (post.id, ["/news"], [f"/news/{post.id}", image_path])
        event = await create_event(factory, club, section_id=section_id)
        list_paths = ["/events", "/events/months/2027-05"]
        paths[f"{prefix}event"] = (event.id, list_paths, [f"/events/{event.id}"])
    documents = {
        "public_file": await create_document(factory, club, is_public=True),
        "file": await create_document(factory, club),
        "section_file": await create_document(factory, club, section_id=tennis.id),
    }
    for item, document in documents.items():
        paths[item] = (document.id, ["/documents"], [f"/documents/{document.id}/file"])
    return paths


async def create_viewer(factory, club, tennis, role):
    if role == "other_club":
        return await factory.create_member()
    if role == "other_section":
        football = await factory.create_section(club, "Football")
        return await factory.create_member(club, sections=[football])
    return await factory.create_member(club, sections=[tennis], status=role)


async def get_statuses(client, club_id, headers, item_paths):
    """Return the set of statuses for each of ITEMS. Absence from a list counts as 404."""
    statuses = {item: set() for item in ITEMS}
    for item, (item_id, list_paths, open_paths) in item_paths.items():
        for path in (*list_paths, *open_paths):
            response = await client.get(f"/clubs/{club_id}{path}", headers=headers)
            is_absent = path in list_paths and str(item_id) not in response.text
            statuses[item].add(404 if response.is_success and is_absent else response.status_code)
    return statuses


@pytest.mark.parametrize("role", EXPECTED_STATUSES)
async def test_access_matches_table(client, factory, club, tennis, item_paths, role):
    headers = {}
    if role != "signed_out":
        headers = (await create_viewer(factory, club, tennis, role)).auth_headers

    statuses = await get_statuses(client, club.id, headers, item_paths)

    assert statuses == {
        item: {status} for item, status in zip(ITEMS, EXPECTED_STATUSES[role], strict=True)
    }


async def test_items_are_not_found_through_another_club_of_the_same_user(
    client, factory, club, tennis, item_paths
):
    member = await factory.create_member(club, sections=[tennis])
    other_member = await factory.create_member(user=member.user)

    statuses = await get_statuses(client, other_member.club_id, member.auth_headers, item_paths)

    assert statuses == {item: {404} for item in ITEMS}


@pytest.mark.parametrize(
    ("role", "expected_items"),
    [
        ("active", {"post", "section_post", "event", "section_event"}),
        ("other_section", {"post", "event"}),
        ("pending", {"post"}),
        ("suspended", {"post"}),
        ("ended", set()),
        ("other_club", set()),
    ],
)
async def test_push_is_sent_only_for_visible_items(
    client, factory, outbox, club, tennis, role, expected_items
):
    admin = await factory.create_admin(club)
    device = await factory.create_device(await create_viewer(factory, club, tennis, role))
    post_body = {"title": "New nets", "body": "Every court has one."}
    event_body = {
        "title": "Open day",
        "kind": "event",
        "location": "Clubhouse",
        "start": TOMORROW.isoformat(),
        "end": (TOMORROW + timedelta(hours=2)).isoformat(),
    }
    section = {"section_id": str(tennis.id)}

    items_by_id = {}
    for item, path, body in (
        ("post", "/admin/news", post_body),
        ("section_post", "/admin/news", post_body | section),
        ("event", "/admin/events", event_body),
        ("section_event", "/admin/events", event_body | section),
    ):
        response = await send_request(client, admin, "POST", path, body)
        items_by_id[response.json()["id"]] = item

    pushes = await outbox.list_pushes(device)
    assert {items_by_id[str(push.ref_id)] for push in pushes} == expected_items
