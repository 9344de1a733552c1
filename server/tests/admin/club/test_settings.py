from datetime import date

import pytest

from pennant.dues.models import Due
from tests.api import get_error


async def update_settings(client, admin, **values):
    url = f"/clubs/{admin.club_id}/admin/settings"
    return await client.patch(url, json=values, headers=admin.auth_headers)


async def test_update_changes_only_the_given_fields(client, factory):
    admin = await factory.create_admin(city="Münster")

    await update_settings(client, admin, booking_window_days=14, city=None)

    club = await factory.reload_row(admin.club)
    assert (club.booking_window_days, club.city) == (14, "Münster")


async def test_renamed_club_is_found_under_its_new_name(client, factory):
    admin = await factory.create_admin()

    await update_settings(client, admin, name="TC Grün-Weiß")

    response = await client.get("/clubs", params={"query": "gruen"})
    assert [club["name"] for club in response.json()["items"]] == ["TC Grün-Weiß"]


@pytest.mark.parametrize(
    "values",
    [
        {"currency": "JPY"},
        {"currency": "Euro"},
        {"time_zone": "Europe/Münster"},
        {"max_active_bookings": 0},
        {"name": " "},
    ],
)
async def test_invalid_setting_returns_422(client, factory, values):
    response = await update_settings(client, await factory.create_admin(), **values)

    assert response.status_code == 422


async def test_currency_changes_before_the_first_due(client, factory):
    response = await update_settings(client, await factory.create_admin(), currency="chf")

    assert response.json()["currency"] == "CHF"


async def test_currency_change_returns_409_once_a_due_exists(client, factory):
    admin = await factory.create_admin()
    await factory.save_row(
        Due(
            membership_id=admin.membership.id,
            title="Fee",
            amount_cents=500,
            due_date=date(2027, 1, 1),
        )
    )

    response = await update_settings(client, admin, currency="CHF")

    assert get_error(response) == (409, "currency_in_use")


@pytest.mark.parametrize(("method", "expected_active"), [("PUT", True), ("DELETE", False)])
async def test_board_sets_activation(client, factory, live_updates, method, expected_active):
    admin = await factory.create_admin(active=not expected_active)

    await client.request(
        method, f"/clubs/{admin.club_id}/admin/activation", headers=admin.auth_headers
    )

    assert (await factory.reload_row(admin.club)).active is expected_active
    assert await live_updates.list_topics() == {"membership"}


async def test_admin_clubs_include_inactive_ones_but_no_plain_membership(client, factory):
    admin = await factory.create_admin(name="TC Managed", active=False)
    await factory.create_member(user=admin.user, name="TC Joined")

    response = await client.get("/me/admin-clubs", headers=admin.auth_headers)

    assert [club["name"] for club in response.json()["items"]] == ["TC Managed"]
