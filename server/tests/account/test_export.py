import pytest

from pennant.calendar_feed.models import CalendarFeed
from pennant.family.models import Invitation
from pennant.notifications.models import DeviceToken

pytestmark = pytest.mark.usefixtures("family_history")


async def test_export_has_the_rows_of_every_feature(client, manager):
    export = (await client.get("/me/export", headers=manager.auth_headers)).json()

    assert {name: len(rows) for name, rows in export.items() if isinstance(rows, list)} == {
        "memberships": 5,
        "bookings": 2,
        "slot_alerts": 1,
        "calendar_feeds": 1,
        "dues": 2,
        "payments": 2,
        "event_registrations": 2,
        "news_reads": 1,
        "devices": 1,
    }


async def test_export_has_the_personal_data_of_the_family_in_every_club(client, manager):
    export = (await client.get("/me/export", headers=manager.auth_headers)).json()

    assert export["user"]["street"] == "Uhlandweg 17"
    assert [
        (row["club_name"], row["first_name"], row["date_of_birth"]) for row in export["memberships"]
    ] == [
        ("SV Nord", "Quirina", "1979-11-23"),
        ("TC Example", "Quirina", "1979-11-23"),
        ("TC Example", "Xaver", "2006-08-17"),
        ("TC Example", "Ysolde", "2011-02-13"),
        ("TC Example", "Vinzenz", "2019-09-27"),
    ]


async def test_export_has_no_credentials(client, factory, manager):
    await factory.update_row(manager.user, password_hash="password-hash")
    [device] = await factory.list_rows(DeviceToken)
    [feed] = await factory.list_rows(CalendarFeed)
    code_hashes = [invitation.code_hash for invitation in await factory.list_rows(Invitation)]

    response = await client.get("/me/export", headers=manager.auth_headers)

    credentials = ["password-hash", device.token, feed.token, *code_hashes]
    assert [value for value in credentials if value in response.raise_for_status().text] == []
