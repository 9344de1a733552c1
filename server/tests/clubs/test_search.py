import pytest


async def search_names(client, query):
    response = await client.get("/clubs", params={"query": query})
    return [club["name"] for club in response.json()["items"]]


@pytest.mark.parametrize("query", ["grün", "GRÜN", "grun", "gruen", "weiss", "gru\u0308n"])
async def test_search_ignores_case_and_accents(client, factory, query):
    await factory.create_club(name="TC Grün-Weiß")

    assert await search_names(client, query) == ["TC Grün-Weiß"]


async def test_search_matches_words_across_name_and_city(client, factory):
    await factory.create_club(name="Tennisclub", city="Köln")
    await factory.create_club(name="Tennisverein", city="Bonn")

    assert await search_names(client, "koeln tennis") == ["Tennisclub"]


@pytest.mark.parametrize("query", ["%%", "__"])
async def test_search_treats_wildcards_as_text(client, factory, query):
    await factory.create_club(name="Tennisclub")

    assert await search_names(client, query) == []


async def test_search_omits_inactive_clubs(client, factory):
    await factory.create_club(name="Tennisclub", active=False)

    assert await search_names(client, "Ten") == []


async def test_search_finds_renamed_club(client, factory):
    club = await factory.create_club(name="Tennisclub")
    await factory.update_row(club, name="Padelclub")

    assert await search_names(client, "Padel") == ["Padelclub"]


async def test_search_returns_422_for_single_character(client):
    response = await client.get("/clubs", params={"query": "T "})

    assert response.status_code == 422
    assert response.json()["code"] == "validation_failed"


async def test_get_club_returns_inactive_club(client, factory):
    club = await factory.create_club(active=False)

    response = await client.get(f"/clubs/{club.id}")

    assert response.json()["active"] is False


async def test_get_club_lists_only_its_own_plans(client, factory):
    club = await factory.create_club()
    await factory.create_plan(club, name="Adult")
    await factory.create_plan(await factory.create_club(), name="Gold")

    response = await client.get(f"/clubs/{club.id}")

    assert [plan["name"] for plan in response.json()["plans"]] == ["Adult"]
