from datetime import date

import pytest

from tests.api import get_error

YOUTH_PLAN = {"name": "Youth", "amount_cents": 6000, "interval": "yearly"}


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
def send_request(client, admin):
    return lambda method, path, **body: client.request(
        method, f"/clubs/{admin.club_id}/admin/{path}", json=body, headers=admin.auth_headers
    )


async def test_created_section_is_listed(send_request):
    created = await send_request("POST", "sections", name="Padel")

    response = await send_request("GET", "settings")

    assert response.json()["sections"] == [{"id": created.json()["id"], "name": "Padel"}]


async def test_section_name_that_differs_only_in_case_returns_409(send_request, factory, admin):
    await factory.create_section(admin.club, "Padel")

    response = await send_request("POST", "sections", name="PADEL")

    assert get_error(response) == (409, "name_taken")


async def test_section_can_be_renamed_to_its_own_name_in_another_case(send_request, factory, admin):
    section = await factory.create_section(admin.club, "padel")

    await send_request("PUT", f"sections/{section.id}", name="Padel")

    assert (await factory.reload_row(section)).name == "Padel"


async def test_unused_section_is_deleted(send_request, factory, admin):
    section = await factory.create_section(admin.club)

    await send_request("DELETE", f"sections/{section.id}")

    assert await factory.reload_row(section) is None


async def test_deleting_a_section_with_members_returns_409(send_request, factory, admin):
    section = await factory.create_section(admin.club)
    await factory.create_member(admin.club, sections=[section])

    response = await send_request("DELETE", f"sections/{section.id}")

    assert get_error(response) == (409, "section_in_use")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_section_of_another_club_returns_404(send_request, factory, method):
    section = await factory.create_section(await factory.create_club())

    response = await send_request(method, f"sections/{section.id}", name="Padel")

    assert response.status_code == 404


@pytest.mark.parametrize(("amount_cents", "expected_status"), [(0, 201), (49, 422), (50, 201)])
async def test_plan_amount_is_0_or_at_least_50_cents(send_request, amount_cents, expected_status):
    response = await send_request("POST", "plans", **YOUTH_PLAN | {"amount_cents": amount_cents})

    assert response.status_code == expected_status


async def test_unbilled_plan_can_change_name_amount_and_interval(send_request, factory, admin):
    plan = await factory.create_plan(admin.club)

    await send_request("PATCH", f"plans/{plan.id}", name="Free", amount_cents=0, interval="monthly")

    plan = await factory.reload_row(plan)
    assert (plan.name, plan.amount_cents, plan.interval) == ("Free", 0, "monthly")


async def test_interval_change_of_a_billed_plan_returns_409(send_request, factory, admin):
    await factory.update_row(admin.membership, billed_until=date(2027, 12, 31))

    response = await send_request("PATCH", f"plans/{admin.membership.plan_id}", interval="monthly")

    assert get_error(response) == (409, "plan_in_use")


@pytest.mark.parametrize("name", ["Adult", "Youth"])
async def test_club_has_one_default_plan(send_request, factory, admin, name):
    plans = {
        "Adult": await factory.create_plan(admin.club, name="Adult", is_default=True),
        "Youth": await factory.create_plan(admin.club, name="Youth"),
    }

    await send_request("PATCH", f"plans/{plans[name].id}", is_default=True)

    response = await send_request("GET", "settings")
    assert [plan["name"] for plan in response.json()["plans"] if plan["is_default"]] == [name]


async def test_family_plan_cannot_be_the_default(send_request, factory, admin):
    plan = await factory.create_plan(admin.club, family=True)

    response = await send_request("PATCH", f"plans/{plan.id}", is_default=True)

    assert get_error(response) == (409, "family_plan_as_default")


@pytest.mark.parametrize(("values", "expected_status"), [({}, 204), ({"is_default": True}, 409)])
async def test_unused_plan_is_deleted_unless_it_is_the_default(
    send_request, factory, admin, values, expected_status
):
    plan = await factory.create_plan(admin.club, **values)

    response = await send_request("DELETE", f"plans/{plan.id}")

    assert response.status_code == expected_status


async def test_deleting_a_plan_with_members_returns_409(send_request, admin):
    response = await send_request("DELETE", f"plans/{admin.membership.plan_id}")

    assert get_error(response) == (409, "plan_in_use")
