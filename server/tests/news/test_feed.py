from datetime import timedelta

from tests.api import send_request
from tests.factory import NOW
from tests.news.factories import create_post


async def get_feed(client, member, query=""):
    return (await send_request(client, member, "GET", f"/news?{query}")).json()


async def list_titles(client, member, query=""):
    return [post["title"] for post in (await get_feed(client, member, query))["items"]]


async def test_feed_lists_newest_first(client, factory):
    member = await factory.create_member()
    await create_post(factory, member.club, title="Old", published_at=NOW - timedelta(days=1))
    await create_post(factory, member.club, title="New", published_at=NOW)

    assert await list_titles(client, member) == ["New", "Old"]


async def test_feed_pages_by_20_without_gaps_when_a_post_is_added(client, factory):
    member = await factory.create_member()
    posts = [await create_post(factory, member.club) for _ in range(25)]

    first_page = await get_feed(client, member)
    await create_post(factory, member.club, published_at=NOW)
    second_page = await get_feed(client, member, f"cursor={first_page['next_cursor']}")

    listed_ids = [post["id"] for post in first_page["items"] + second_page["items"]]
    assert len(first_page["items"]) == 20
    assert sorted(listed_ids) == sorted(str(post.id) for post in posts)
    assert second_page["next_cursor"] is None


async def test_feed_filters_by_section(client, factory):
    club = await factory.create_club()
    tennis = await factory.create_section(club)
    member = await factory.create_member(club, sections=[tennis])
    await create_post(factory, club, title="Club")
    await create_post(factory, club, title="Tennis", section_id=tennis.id)

    assert await list_titles(client, member, f"section={tennis.id}") == ["Tennis"]
    assert await list_titles(client, member, "section=club") == ["Club"]


async def test_feed_omits_sections_that_only_a_dependant_is_in(client, factory):
    member = await factory.create_member()
    football = await factory.create_section(member.club, "Football")
    await factory.create_dependant(member, sections=[football])
    await create_post(factory, member.club, section_id=football.id)

    assert await list_titles(client, member) == []
    assert await list_titles(client, member, f"section={football.id}") == []


async def test_scheduled_post_appears_at_published_at(client, factory, clock):
    member = await factory.create_member()
    await create_post(factory, member.club, title="Later", published_at=NOW + timedelta(hours=1))
    titles_before = await list_titles(client, member)

    clock.shift(timedelta(hours=1))

    assert (titles_before, await list_titles(client, member)) == ([], ["Later"])


async def test_get_post_returns_content_in_club_time(client, factory):
    club = await factory.create_club()
    tennis = await factory.create_section(club, "Tennis")
    member = await factory.create_member(club, sections=[tennis])
    post = await create_post(
        factory, club, section_id=tennis.id, image_keys=["a.jpg"], published_at=NOW
    )

    response = await send_request(client, member, "GET", f"/news/{post.id}")

    assert response.json() == {
        "id": str(post.id),
        "section_id": str(tennis.id),
        "section_name": "Tennis",
        "title": "New nets",
        "body": "Every court has one.",
        "image_urls": [f"/clubs/{club.id}/news/{post.id}/images/a.jpg"],
        "published_at": "2027-05-14T10:00:00+02:00",
        "is_unread": True,
    }
