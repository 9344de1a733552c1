import asyncio
import re
from datetime import timedelta

import pytest

from pennant.auth.models import SignInCode
from tests.auth.requests import (
    PASSWORD_HASH,
    PROFILE,
    build_auth_headers,
    post_code,
    post_login,
    request_code,
)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def sign_in_unverified_user(factory):
    user = await factory.create_user(email_verified_at=None, password_hash=PASSWORD_HASH)
    return await factory.sign_in_user(user)


async def test_code_signs_in_a_known_user(client, factory, mailer):
    user = await factory.create_user()
    code = await request_code(client, mailer, user.email)

    response = await post_code(client, user.email, code)

    assert response.json()["user_id"] == user.id


async def test_code_email_uses_the_requested_locale(client, mailer):
    await client.post("/auth/code/request", json={"email": "anna@example.org", "locale": "de"})

    assert re.fullmatch(r"\d{6} ist dein Pennant-Code", mailer.sent_emails[0].subject)


async def test_code_and_email_are_stored_hashed(client, factory, mailer):
    await request_code(client, mailer, "anna@example.org")

    [stored_code] = await factory.list_rows(SignInCode)
    assert re.fullmatch("[0-9a-f]{64}", stored_code.code_hash)
    assert re.fullmatch("[0-9a-f]{64}", stored_code.email_hash)


@pytest.mark.parametrize("email", ["known@example.org", "unknown@example.org"])
async def test_code_request_answers_alike_for_any_address(client, factory, email):
    await factory.create_user(email="known@example.org")

    response = await client.post("/auth/code/request", json={"email": email})

    assert response.status_code == 204


async def test_code_request_returns_503_while_mail_is_down(client, mailer):
    mailer.is_available = False

    response = await client.post("/auth/code/request", json={"email": "anna@example.org"})

    assert response.status_code == 503
    assert response.json()["code"] == "mail_unavailable"


async def test_code_is_single_use_under_parallel_requests(client, factory, mailer):
    user = await factory.create_user()
    code = await request_code(client, mailer, user.email)

    responses = await asyncio.gather(*(post_code(client, user.email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_code_expires_after_10_minutes(client, mailer, clock):
    code = await request_code(client, mailer, "anna@example.org")
    clock.shift(timedelta(minutes=10))

    response = await post_code(client, "anna@example.org", code)

    assert response.json()["code"] == "code_expired"


async def test_code_does_not_sign_in_another_address(client, factory, mailer):
    other_user = await factory.create_user()
    code = await request_code(client, mailer, "anna@example.org")

    response = await post_code(client, other_user.email, code)

    assert response.status_code == 400


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_is_void_after_5_wrong_attempts(
    client, mailer, wrong_attempt_count, expected_status
):
    code = await request_code(client, mailer, "anna@example.org")
    wrong_code = build_wrong_code(code)
    await asyncio.gather(
        *(post_code(client, "anna@example.org", wrong_code) for _ in range(wrong_attempt_count))
    )

    response = await post_code(client, "anna@example.org", code)

    assert response.status_code == expected_status


async def test_code_for_unknown_address_continues_to_a_verified_registration(client, mailer):
    code = await request_code(client, mailer, "new@example.org")
    proof = (await post_code(client, "new@example.org", code)).json()

    session = (await client.post("/auth/code/register", json=PROFILE | proof)).json()

    user = (await client.get("/me", headers=build_auth_headers(session))).json()
    assert (user["email"], user["is_email_verified"]) == ("new@example.org", True)


async def test_code_registration_rejects_an_access_token(client, factory):
    signed_in = await factory.sign_in_user()
    body = PROFILE | {"registration_token": signed_in.tokens.access_token}

    response = await client.post("/auth/code/register", json=body)

    assert response.status_code == 401


async def test_first_code_sign_in_revokes_the_unverified_credentials(client, factory, mailer):
    earlier_session = await sign_in_unverified_user(factory)
    email = earlier_session.user.email

    await post_code(client, email, await request_code(client, mailer, email))

    assert (await post_login(client, email)).status_code == 401
    assert (await client.get("/me", headers=earlier_session.auth_headers)).status_code == 401


async def test_code_sign_in_keeps_the_password_of_a_verified_user(client, factory, mailer):
    user = await factory.create_user(password_hash=PASSWORD_HASH)

    await post_code(client, user.email, await request_code(client, mailer, user.email))

    assert (await post_login(client, user.email)).status_code == 200


async def test_confirm_email_verifies_the_address_and_keeps_the_password(client, factory, mailer):
    signed_in = await sign_in_unverified_user(factory)
    code = await request_code(client, mailer, signed_in.user.email)

    response = await client.post(
        "/me/email/confirm", json={"code": code}, headers=signed_in.auth_headers
    )

    assert response.json()["is_email_verified"] is True
    assert (await post_login(client, signed_in.user.email)).status_code == 200
