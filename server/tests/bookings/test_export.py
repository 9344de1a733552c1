from pennant.bookings.export import export_bookings, export_slot_alerts
from tests.bookings.factories import build_time, create_alert, create_booking


async def test_export_bookings_covers_family_in_every_club(context, factory, member, other_member):
    child = await factory.create_dependant(member)
    second_club_member = await factory.create_member(user=member.user, name="TC Second")
    await create_booking(factory, member, start=build_time(9), person=child.person)
    await create_booking(factory, second_club_member, start=build_time(10))
    await create_booking(factory, other_member)

    async with context.session_factory() as session:
        bookings = await export_bookings(session, member.user.id)

    assert [(booking.club_name, booking.person_name) for booking in bookings] == [
        ("TC Example", "Mia Keller"),
        ("TC Second", "Anna Keller"),
    ]


async def test_export_slot_alerts_omits_other_members(
    context, factory, member, other_member, court
):
    alert = await create_alert(factory, member, court)
    await create_alert(factory, other_member, court)

    async with context.session_factory() as session:
        alerts = await export_slot_alerts(session, member.user.id)

    assert [each.id for each in alerts] == [alert.id]
