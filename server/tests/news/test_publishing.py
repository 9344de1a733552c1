import asyncio
from datetime import timedelta

import pytest

from pennant.news.jobs import announce_scheduled_posts
from pennant.news.models import NewsPost
from tests.api import send_request
from tests.factory import NOW
from tests.news.factories import create_post

POST_BODY = {
    "title": "New nets",
    "body": "Every court has one.",
    "section_id": None,
    "published_at": NOW.isoformat(),
}
IN_ONE_HOUR = NOW + timedelta(hours=1)


@pytest.fixture
async def admin(factory):
    return await factory.create_admin(name="TC Example")


@pytest.fixture
async def device(factory, admin):
    return await factory.create_device(await factory.create_member(admin.club))


async def publish_post(client, admin, **values):
    return (await send_request(client, admin, "POST", "/admin/news", POST_BODY | values)).json()


async def update_post(client, admin, post_id, **values):
    return await send_request(client, admin, "PUT", f"/admin/news/{post_id}", POST_BODY | values)


async def test_create_post_defaults_to_the_whole_club_and_now(client, admin, live_updates):
    body = {"title": "New nets", "body": "Every court has one."}

    response = await send_request(client, admin, "POST", "/admin/news", body)

    assert response.status_code == 201
    assert response.json()["section_id"] is None
    assert response.json()["published_at"] == "2027-05-14T10:00:00+02:00"
    assert await live_updates.list_topics() == {"news"}


@pytest.mark.parametrize(
    "values",
    [
        {"title": " "},
        {"title": "Two\nlines"},
        {"body": ""},
        {"body": "x" * 10_001},
        {"published_at": "2027-05-14T10:00:00"},
        {"section": "Tennis"},
    ],
)
async def test_create_post_refuses_invalid_input(client, admin, values):
    assert (await publish_post(client, admin, **values))["code"] == "validation_failed"


async def test_create_post_refuses_section_of_another_club(client, factory, admin):
    section = await factory.create_section(await factory.create_club())

    error = await publish_post(client, admin, section_id=str(section.id))

    assert error["code"] == "section_not_found"


@pytest.mark.parametrize(
    ("locale", "expected_title"),
    [("en", "News from TC Example"), ("de", "TC Example: Neuigkeiten")],
)
async def test_push_is_in_the_users_language(
    client, factory, outbox, admin, locale, expected_title
):
    user = await factory.create_user(locale=locale)
    device = await factory.create_device(await factory.create_member(admin.club, user=user))

    await publish_post(client, admin, title="New {nets}")

    [push] = await outbox.list_pushes(device)
    assert (push.kind, push.title, push.body) == ("news", expected_title, "New {nets}")


async def test_post_is_not_pushed_with_the_news_preference_off(client, factory, outbox, admin):
    device = await factory.create_device(admin, news=False)

    await publish_post(client, admin)

    assert await outbox.list_pushes(device) == []


async def test_backdated_post_is_not_pushed(client, outbox, admin, device):
    await publish_post(client, admin, published_at=(NOW - timedelta(days=30)).isoformat())

    assert await outbox.list_pushes(device) == []


async def test_scheduled_post_is_not_pushed_early(client, context, outbox, admin, device):
    await publish_post(client, admin, published_at=IN_ONE_HOUR.isoformat())

    await announce_scheduled_posts(context)

    assert await outbox.list_pushes(device) == []


async def test_two_schedulers_push_a_scheduled_post_once(
    client, context, clock, outbox, live_updates, admin, device
):
    await publish_post(client, admin, published_at=IN_ONE_HOUR.isoformat())
    clock.move_to(IN_ONE_HOUR)

    await asyncio.gather(announce_scheduled_posts(context), announce_scheduled_posts(context))
    await announce_scheduled_posts(context)

    assert len(await outbox.list_pushes(device)) == 1
    assert await live_updates.list_topics() == {"news"}


async def test_edit_does_not_push_again(client, outbox, admin, device):
    post = await publish_post(client, admin)

    response = await update_post(client, admin, post["id"], body="Corrected")

    assert response.json()["body"] == "Corrected"
    assert len(await outbox.list_pushes(device)) == 1


async def test_moving_a_scheduled_post_to_now_pushes_it(client, outbox, admin, device):
    post = await publish_post(client, admin, published_at=IN_ONE_HOUR.isoformat())

    await update_post(client, admin, post["id"], published_at=NOW.isoformat())

    assert len(await outbox.list_pushes(device)) == 1


async def test_restricting_a_post_to_a_section_withdraws_its_push(
    client, factory, outbox, admin, device
):
    football = await factory.create_section(admin.club, "Football")
    post = await publish_post(client, admin)

    await update_post(client, admin, post["id"], section_id=str(football.id))

    assert await outbox.list_pushes(device) == []


async def test_restricting_a_post_to_a_section_keeps_the_push_of_its_members(
    client, factory, outbox, admin
):
    football = await factory.create_section(admin.club, "Football")
    footballer = await factory.create_member(admin.club, sections=[football])
    device = await factory.create_device(footballer)
    post = await publish_post(client, admin)

    await update_post(client, admin, post["id"], section_id=str(football.id))

    assert len(await outbox.list_pushes(device)) == 1


async def test_edit_updates_an_undelivered_push(client, outbox, admin, device):
    post = await publish_post(client, admin, title="New nests")

    await update_post(client, admin, post["id"], title="New nets")

    assert [push.body for push in await outbox.list_pushes(device)] == ["New nets"]


async def test_postponed_post_is_pushed_again_under_a_new_id(
    client, context, clock, outbox, admin, device
):
    post = await publish_post(client, admin)
    [first_push] = await outbox.list_pushes(device)

    await update_post(client, admin, post["id"], published_at=IN_ONE_HOUR.isoformat())
    clock.move_to(IN_ONE_HOUR)
    await announce_scheduled_posts(context)

    [second_push] = await outbox.list_pushes(device)
    assert second_push.id != first_push.id


async def test_delete_post_withdraws_its_push(client, factory, outbox, admin, device):
    post = await publish_post(client, admin)
    await send_request(client, admin, "POST", "/news/read")

    await send_request(client, admin, "DELETE", f"/admin/news/{post['id']}")

    assert await factory.list_rows(NewsPost) == []
    assert await outbox.list_pushes(device) == []


async def test_admin_lists_scheduled_posts_and_other_sections(client, factory, admin):
    football = await factory.create_section(admin.club, "Football")
    await create_post(factory, admin.club, title="Football", section_id=football.id)
    await create_post(factory, admin.club, title="Scheduled", published_at=IN_ONE_HOUR)
    await create_post(factory, await factory.create_club(), title="Other club")

    response = await send_request(client, admin, "GET", "/admin/news")

    assert [post["title"] for post in response.json()["items"]] == ["Scheduled", "Football"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_admin_cannot_change_post_of_another_club(client, factory, admin, method):
    post = await create_post(factory, await factory.create_club())

    response = await send_request(client, admin, method, f"/admin/news/{post.id}", POST_BODY)

    assert response.status_code == 404
