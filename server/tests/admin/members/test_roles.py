import asyncio

import pytest

from pennant.members.models import Membership, Role
from tests.api import get_error, send_request
from tests.family.requests import change_status, update_member


async def test_promoted_member_can_use_board_routes(client, factory):
    admin = await factory.create_admin()
    member = await factory.create_member(admin.club)

    await update_member(client, admin, member, role="admin")

    assert (await send_request(client, member, "GET", "/admin/members")).status_code == 200


async def test_dependant_cannot_be_admin(client, factory):
    admin = await factory.create_admin()

    response = await update_member(
        client, admin, await factory.create_dependant(admin), role="admin"
    )

    assert get_error(response) == (409, "dependant_has_no_login")


async def test_one_of_two_admins_can_be_demoted(client, factory):
    admin = await factory.create_admin()
    await factory.create_admin(admin.club)

    assert (await update_member(client, admin, admin, role="member")).json()["role"] == "member"


async def test_last_admin_who_can_sign_in_and_act_cannot_be_demoted(client, factory):
    admin = await factory.create_admin()
    await factory.create_admin(admin.club, status="suspended")
    await factory.create_admin(admin.club, user=await factory.create_user(email=None))

    response = await update_member(client, admin, admin, role="member")

    assert get_error(response) == (409, "last_admin")


@pytest.mark.parametrize("action", ["suspend", "end"])
async def test_last_admin_cannot_be_suspended_or_ended(client, factory, action):
    admin = await factory.create_admin()

    assert get_error(await change_status(client, admin, admin, action)) == (409, "last_admin")


async def test_admins_who_demote_each_other_simultaneously_leave_one_admin(client, factory):
    first = await factory.create_admin()
    second = await factory.create_admin(first.club)

    await asyncio.gather(
        update_member(client, first, second, role="member"),
        update_member(client, second, first, role="member"),
    )

    assert len(await factory.list_rows(Membership, Membership.role == Role.ADMIN)) == 1


async def test_ended_admin_loses_the_role(client, factory):
    admin = await factory.create_admin()

    response = await change_status(client, admin, await factory.create_admin(admin.club), "end")

    assert response.json()["role"] == "member"
