from datetime import date

from pennant.members.models import MembershipStatus
from tests.bookings.factories import build_time, create_booking, create_resource
from tests.dues.factories import create_due, create_one_off_due
from tests.events.factories import create_event
from tests.news.factories import create_post

EMPTY_HOME = {
    "next_booking": None,
    "outstanding_dues": None,
    "unread_count": 0,
    "next_event": None,
    "rebooking_suggestion": None,
}


async def get_home(client, member):
    response = await client.get(f"/clubs/{member.club_id}/home", headers=member.auth_headers)
    return response.json()


async def test_next_booking_is_the_earliest_of_the_family(client, factory):
    member = await factory.create_member()
    child = await factory.create_dependant(member, first_name="Mia")
    court = await create_resource(factory, member.club)
    await create_booking(factory, member, court, start=build_time(17))
    await create_booking(factory, member, court, start=build_time(9), person=child.person)

    home = await get_home(client, member)

    assert home["next_booking"]["person_first_name"] == "Mia"


async def test_outstanding_dues_cover_the_family(client, factory):
    member = await factory.create_member()
    await create_due(factory, member, amount_cents=12000)
    await create_one_off_due(factory, await factory.create_dependant(member), amount_cents=4500)

    dues = (await get_home(client, member))["outstanding_dues"]

    assert (dues["count"], dues["total_cents"]) == (2, 16500)


async def test_outstanding_dues_name_the_earliest_due(client, factory):
    member = await factory.create_member()
    await create_one_off_due(factory, member, title="Camp", due_date=date(2027, 6, 1))
    await create_one_off_due(factory, member, title="Key deposit", due_date=date(2027, 5, 20))

    dues = (await get_home(client, member))["outstanding_dues"]

    assert dues["earliest_due"]["title"] == "Key deposit"


async def test_suspended_member_sees_dues_but_cannot_pay(client, factory):
    member = await factory.create_member(status=MembershipStatus.SUSPENDED)
    await create_due(factory, member)

    home = await get_home(client, member)

    assert home["outstanding_dues"]["can_pay"] is False


async def test_home_counts_unread_posts(client, factory):
    member = await factory.create_member()
    await create_post(factory, member.club)

    assert (await get_home(client, member))["unread_count"] == 1


async def test_next_event_is_the_earliest(client, factory):
    member = await factory.create_member()
    await create_event(factory, member.club, build_time(11, day=22), title="Season opening")
    await create_event(factory, member.club, build_time(19, day=18), title="Padel night")

    assert (await get_home(client, member))["next_event"]["title"] == "Padel night"


async def test_home_suggests_the_weekday_and_time_of_the_last_booking(client, factory):
    member = await factory.create_member()
    await create_booking(factory, member, start=build_time(18, day=11))

    home = await get_home(client, member)

    assert home["rebooking_suggestion"]["start"] == "2027-05-18T18:00:00+02:00"


async def test_home_separates_the_next_booking_from_the_last_one(client, factory):
    member = await factory.create_member()
    court = await create_resource(factory, member.club)
    await create_booking(factory, member, court, start=build_time(18, day=11))
    await create_booking(factory, member, court, start=build_time(9, day=16))

    home = await get_home(client, member)

    assert home["next_booking"]["start"] == "2027-05-16T09:00:00+02:00"
    assert home["rebooking_suggestion"]["start"] == "2027-05-18T18:00:00+02:00"


async def test_home_omits_the_users_other_clubs(client, factory):
    member = await factory.create_member()
    other_club_member = await factory.create_member(user=member.user)
    await create_booking(factory, other_club_member)
    await create_due(factory, other_club_member)
    await create_post(factory, other_club_member.club)
    await create_event(factory, other_club_member.club)

    assert await get_home(client, member) == EMPTY_HOME


async def test_home_omits_other_families(client, factory):
    member = await factory.create_member()
    other_member = await factory.create_member(member.club)
    await create_booking(factory, other_member)
    await create_due(factory, other_member)

    assert await get_home(client, member) == EMPTY_HOME
