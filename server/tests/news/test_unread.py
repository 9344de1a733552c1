import asyncio
from datetime import timedelta

from tests.api import send_request
from tests.factory import NOW
from tests.news.factories import create_post


async def get_unread_count(client, member):
    return (await send_request(client, member, "GET", "/home")).json()["unread_count"]


async def test_unread_count_includes_only_visible_posts(client, factory):
    member = await factory.create_member()
    football = await factory.create_section(member.club, "Football")
    await factory.create_member(member.club, sections=[football])
    await create_post(factory, member.club)
    await create_post(factory, member.club, section_id=football.id)
    await create_post(factory, member.club, published_at=NOW + timedelta(seconds=1))
    await create_post(factory, await factory.create_club())

    assert await get_unread_count(client, member) == 1


async def test_post_from_before_joining_is_not_unread(client, factory):
    member = await factory.create_member()
    published_at = member.membership.joined_at - timedelta(seconds=1)
    post = await create_post(factory, member.club, published_at=published_at)

    response = await send_request(client, member, "GET", f"/news/{post.id}")

    assert response.json()["is_unread"] is False
    assert await get_unread_count(client, member) == 0


async def test_mark_read_affects_one_post_of_one_member(client, factory):
    member = await factory.create_member()
    other_member = await factory.create_member(member.club)
    post = await create_post(factory, member.club)
    await create_post(factory, member.club)

    await send_request(client, member, "POST", f"/news/{post.id}/read")

    assert await get_unread_count(client, member) == 1
    assert await get_unread_count(client, other_member) == 2


async def test_simultaneous_mark_read_requests_all_succeed(client, factory):
    member = await factory.create_member()
    post = await create_post(factory, member.club)

    responses = await asyncio.gather(
        *(send_request(client, member, "POST", f"/news/{post.id}/read") for _ in range(4))
    )

    assert [response.status_code for response in responses] == [204] * 4


async def test_mark_read_returns_404_for_scheduled_post(client, factory):
    member = await factory.create_member()
    post = await create_post(factory, member.club, published_at=NOW + timedelta(hours=1))

    response = await send_request(client, member, "POST", f"/news/{post.id}/read")

    assert response.status_code == 404


async def test_mark_all_read_leaves_a_scheduled_post_unread(client, factory, clock):
    member = await factory.create_member()
    await create_post(factory, member.club)
    await create_post(factory, member.club)
    await create_post(factory, member.club, published_at=NOW + timedelta(hours=1))

    await send_request(client, member, "POST", "/news/read")
    clock.shift(timedelta(hours=1))

    assert await get_unread_count(client, member) == 1


async def test_mark_read_updates_only_the_readers_devices(client, factory, live_updates):
    member = await factory.create_member()
    post = await create_post(factory, member.club)

    await send_request(client, member, "POST", f"/news/{post.id}/read")

    assert await live_updates.list_topics(member.user.id) == {"news"}
    assert await live_updates.list_topics() == set()
