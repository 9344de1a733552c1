from datetime import timedelta

import pytest

from pennant.auth.models import User
from tests.auth.requests import (
    PASSWORD,
    PASSWORD_HASH,
    build_auth_headers,
    post_code,
    post_login,
    post_refresh,
    post_registration,
    request_code,
)


async def put_password(client, headers, **values):
    body = {"new_password": "battery staple"} | values
    return await client.put("/me/password", json=body, headers=headers)


async def test_register_signs_in_an_unverified_user(client):
    session = (await post_registration(client)).json()

    response = await client.get("/me", headers=build_auth_headers(session))

    assert response.json()["email"] == "anna@example.org"
    assert response.json()["is_email_verified"] is False


async def test_register_stores_an_argon2_hash(client, factory):
    await post_registration(client)

    [user] = await factory.list_rows(User)
    assert user.password_hash.startswith("$argon2id$")


async def test_register_returns_409_for_same_email_in_other_case(client, factory):
    await factory.create_user(email="anna@example.org")

    response = await post_registration(client, email="Anna@Example.org ")

    assert response.status_code == 409
    assert response.json()["code"] == "email_taken"


async def test_register_accepts_names_in_any_script(client):
    session = (await post_registration(client, first_name="美咲", last_name="Παππάς")).json()

    user = (await client.get("/me", headers=build_auth_headers(session))).json()

    assert (user["first_name"], user["last_name"]) == ("美咲", "Παππάς")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("first_name", "  "),
        ("last_name", "x" * 61),
        ("email", "anna"),
        ("date_of_birth", "2027-05-15"),
    ],
)
async def test_register_names_the_invalid_field(client, field, value):
    response = await post_registration(client, **{field: value})

    assert response.status_code == 422
    assert response.json()["detail"].startswith(f"body.{field}: ")


async def test_validation_error_omits_the_password(client):
    response = await post_registration(client, password="hunter2")

    assert "hunter2" not in response.text


async def test_login_ignores_case_and_padding_of_email(client, factory):
    user = await factory.create_user(email="anna@example.org", password_hash=PASSWORD_HASH)

    response = await post_login(client, " Anna@Example.org ")

    assert response.json()["user_id"] == user.id


async def test_login_does_not_trim_the_password(client, factory):
    user = await factory.create_user(password_hash=PASSWORD_HASH)

    response = await post_login(client, user.email, f"{PASSWORD} ")

    assert response.status_code == 401


async def test_login_answers_alike_for_wrong_password_and_unknown_email(client, factory):
    user = await factory.create_user(password_hash=PASSWORD_HASH)

    wrong_password_response = await post_login(client, user.email, "wrong password")
    unknown_email_response = await post_login(client, "unknown@example.org")

    assert wrong_password_response.json()["code"] == "invalid_credentials"
    assert unknown_email_response.json() == wrong_password_response.json()


async def test_login_returns_401_for_user_without_password(client, factory):
    user = await factory.create_user(password_hash=None)

    response = await post_login(client, user.email, "")

    assert response.status_code == 401


async def test_change_password_replaces_the_password(client, factory):
    signed_in = await factory.sign_in_user(await factory.create_user(password_hash=PASSWORD_HASH))

    await put_password(client, signed_in.auth_headers, current_password=PASSWORD)

    assert (await post_login(client, signed_in.user.email, "battery staple")).status_code == 200
    assert (await post_login(client, signed_in.user.email, PASSWORD)).status_code == 401


@pytest.mark.parametrize("current_password", [None, "wrong password"])
async def test_change_password_requires_the_current_password(client, factory, current_password):
    signed_in = await factory.sign_in_user(await factory.create_user(password_hash=PASSWORD_HASH))

    response = await put_password(client, signed_in.auth_headers, current_password=current_password)

    assert response.status_code == 403
    assert response.json()["code"] == "wrong_password"


async def test_change_password_ends_other_sessions(client, factory):
    signed_in = await factory.sign_in_user()
    other_session = await factory.sign_in_user(signed_in.user)

    await put_password(client, signed_in.auth_headers)

    assert (await client.get("/me", headers=other_session.auth_headers)).status_code == 401


async def test_change_password_replaces_the_callers_refresh_token(client, factory):
    signed_in = await factory.sign_in_user()

    session = (await put_password(client, signed_in.auth_headers)).json()

    assert (await post_refresh(client, signed_in.tokens.refresh_token)).status_code == 401
    assert (await post_refresh(client, session["refresh_token"])).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 200), (16, 403)])
async def test_code_sign_in_allows_a_password_reset_for_15_minutes(
    client, factory, mailer, clock, elapsed_minutes, expected_status
):
    user = await factory.create_user(password_hash=PASSWORD_HASH)
    code = await request_code(client, mailer, user.email)
    session = (await post_code(client, user.email, code)).json()
    clock.shift(timedelta(minutes=elapsed_minutes))
    session = (await post_refresh(client, session["refresh_token"])).json()

    response = await put_password(client, build_auth_headers(session))

    assert response.status_code == expected_status
