import pytest

from tests.api import send_request


@pytest.fixture
async def admin(factory):
    user = await factory.create_user(first_name="Petra", last_name="Vogel")
    return await factory.create_admin(user=user)


async def search_members(client, admin, **params):
    url = f"/clubs/{admin.club_id}/admin/members"
    return (await client.get(url, params=params, headers=admin.auth_headers)).json()


def list_first_names(page):
    return sorted(member["first_name"] for member in page["items"])


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("BRANDT jon", ["Jonas"]),
        ("brandt petra", []),
        ("jb@example", ["Jonas"]),
        ("00388", ["Jonas"]),
        ("%%", []),
        ("__", []),
    ],
)
async def test_search_matches_name_email_and_number(client, factory, admin, query, expected_names):
    user = await factory.create_user(first_name="Jonas", last_name="Brandt", email="jb@example.org")
    member = await factory.create_member(admin.club, user=user)
    await factory.update_row(member.membership, number="00388")

    assert list_first_names(await search_members(client, admin, query=query)) == expected_names


@pytest.mark.parametrize("query", ["müller", "MÜLLER", "muller", "mueller", "zoe muller"])
async def test_search_ignores_case_and_accents_in_names(client, factory, admin, query):
    await factory.create_dependant(admin, first_name="Zoë", last_name="Müller")

    assert list_first_names(await search_members(client, admin, query=query)) == ["Zoë"]


async def test_search_follows_a_change_of_name(client, factory, admin):
    await factory.update_row(admin.person, last_name="Lang")

    assert list_first_names(await search_members(client, admin, query="petra lang")) == ["Petra"]
    assert list_first_names(await search_members(client, admin, query="vogel")) == []


async def test_search_filters_by_status(client, factory, admin):
    await factory.create_member(admin.club, status="suspended")

    assert list_first_names(await search_members(client, admin, status="suspended")) == ["Anna"]


async def test_search_omits_other_clubs_and_deleted_accounts(client, factory, admin):
    await factory.create_member()
    deleted = await factory.create_member(admin.club)
    await client.delete("/me", headers=deleted.auth_headers)

    assert list_first_names(await search_members(client, admin)) == ["Petra"]


async def test_pages_count_members_and_not_their_sections(client, factory, admin):
    sections = [await factory.create_section(admin.club, name) for name in ("Tennis", "Padel")]
    for name in ("Ben", "Mia"):
        await factory.create_dependant(admin, first_name=name, sections=sections)

    first_page = await search_members(client, admin, limit=2)
    last_page = await search_members(client, admin, limit=2, cursor=first_page["next_cursor"])

    names = list_first_names(first_page) + list_first_names(last_page)
    assert (sorted(names), last_page["next_cursor"]) == (["Ben", "Mia", "Petra"], None)


async def test_dependants_account_holder_is_the_manager(client, factory, admin):
    child = await factory.create_dependant(admin)

    response = await send_request(client, admin, "GET", f"/admin/members/{child.membership.id}")

    assert response.json()["account_holder"]["email"] == admin.user.email


async def test_member_of_other_club_returns_404(client, factory, admin):
    member = await factory.create_member()

    response = await send_request(client, admin, "GET", f"/admin/members/{member.membership.id}")

    assert response.status_code == 404
