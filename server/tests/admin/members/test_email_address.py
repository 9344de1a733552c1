from datetime import date

import pytest

from tests.api import get_error, send_request
from tests.family.requests import get_membership, list_dependants

EMAIL = "anna@example.org"


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def imported(factory, admin):
    user = await factory.create_user(email=None, email_verified_at=None)
    return await factory.create_member(admin.club, user=user)


async def add_email(client, admin, member, email=EMAIL):
    path = f"/admin/members/{member.membership.id}/email"
    return await send_request(client, admin, "PUT", path, {"email": email})


async def test_added_address_is_normalized_and_unverified(client, admin, imported):
    response = await add_email(client, admin, imported, " Anna@Example.org ")

    account_holder = response.json()["account_holder"]
    assert (account_holder["email"], account_holder["is_email_verified"]) == (EMAIL, False)


async def test_existing_address_cannot_be_replaced(client, factory, admin):
    response = await add_email(client, admin, await factory.create_member(admin.club))

    assert get_error(response) == (409, "email_already_set")


async def test_dependant_cannot_get_an_address(client, factory, admin, imported):
    response = await add_email(client, admin, await factory.create_dependant(imported))

    assert get_error(response) == (409, "dependant_has_no_login")


async def test_matching_account_takes_over_the_imported_family(client, factory, admin, imported):
    await factory.create_dependant(imported)
    user = await factory.create_user(email=EMAIL)
    applicant = await factory.create_member(admin.club, user=user, status="pending")

    await add_email(client, admin, imported)

    assert (await get_membership(client, applicant))["number"] == imported.membership.number
    assert len(await list_dependants(client, applicant)) == 1
    assert await factory.reload_row(imported.user) is None


@pytest.mark.parametrize(
    "values", [{"email_verified_at": None}, {"date_of_birth": date(1990, 1, 1)}]
)
async def test_unverified_or_different_account_is_not_linked(
    client, factory, admin, imported, values
):
    await factory.create_user(email=EMAIL, **values)

    assert get_error(await add_email(client, admin, imported)) == (409, "email_taken")
