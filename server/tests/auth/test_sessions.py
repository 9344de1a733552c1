from datetime import timedelta

import pytest

from pennant.auth.jobs import delete_expired_credentials
from pennant.auth.models import AuthSession
from tests.auth.requests import build_auth_headers, post_refresh


async def test_request_without_token_returns_401(client):
    response = await client.get("/me")

    assert response.status_code == 401
    assert response.json()["code"] == "missing_token"


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(
    client, factory, clock, elapsed_minutes, expected_status
):
    headers = (await factory.sign_in_user()).auth_headers
    clock.shift(timedelta(minutes=elapsed_minutes))

    response = await client.get("/me", headers=headers)

    assert response.status_code == expected_status


async def test_refresh_token_is_not_an_access_token(client, factory):
    refresh_token = (await factory.sign_in_user()).tokens.refresh_token

    response = await client.get("/me", headers={"Authorization": f"Bearer {refresh_token}"})

    assert response.status_code == 401


async def test_refresh_returns_a_valid_access_token(client, factory, clock):
    refresh_token = (await factory.sign_in_user()).tokens.refresh_token
    clock.shift(timedelta(days=30))

    session = (await post_refresh(client, refresh_token)).json()

    assert (await client.get("/me", headers=build_auth_headers(session))).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(1, 200), (3, 401)])
async def test_rotated_refresh_token_is_valid_only_for_the_grace_period(
    client, factory, clock, elapsed_minutes, expected_status
):
    refresh_token = (await factory.sign_in_user()).tokens.refresh_token
    await post_refresh(client, refresh_token)
    clock.shift(timedelta(minutes=elapsed_minutes))

    response = await post_refresh(client, refresh_token)

    assert response.status_code == expected_status


async def test_logout_revokes_both_tokens(client, factory):
    signed_in = await factory.sign_in_user()

    await client.post("/auth/logout", json={"refresh_token": signed_in.tokens.refresh_token})

    assert (await client.get("/me", headers=signed_in.auth_headers)).status_code == 401
    assert (await post_refresh(client, signed_in.tokens.refresh_token)).status_code == 401


async def test_logout_keeps_other_sessions(client, factory):
    signed_in = await factory.sign_in_user()
    other_session = await factory.sign_in_user(signed_in.user)

    await client.post("/auth/logout", json={"refresh_token": signed_in.tokens.refresh_token})

    assert (await client.get("/me", headers=other_session.auth_headers)).status_code == 200


async def test_cleanup_deletes_only_expired_sessions(context, factory, clock):
    await factory.sign_in_user()
    clock.shift(timedelta(days=181))
    recent = await factory.sign_in_user()

    await delete_expired_credentials(context)

    assert [row.id for row in await factory.list_rows(AuthSession)] == [recent.auth_session.id]
