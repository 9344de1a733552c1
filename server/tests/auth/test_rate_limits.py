from datetime import timedelta

from pennant.auth.hashing import compute_keyed_hash
from pennant.auth.models import RateLimitCounter
from tests.auth.requests import PASSWORD_HASH, post_code, post_login, request_code
from tests.factory import NOW


async def fail_logins(client, email, attempt_count):
    for _ in range(attempt_count):
        await post_login(client, email, "wrong password")


async def test_login_returns_429_after_10_failures(client, factory):
    user = await factory.create_user(password_hash=PASSWORD_HASH)
    await fail_logins(client, user.email, 10)

    response = await post_login(client, user.email)

    assert response.status_code == 429
    assert response.json()["code"] == "rate_limited"


async def test_login_limit_ends_after_15_minutes(client, factory, clock):
    user = await factory.create_user(password_hash=PASSWORD_HASH)
    await fail_logins(client, user.email, 10)
    clock.shift(timedelta(minutes=15))

    assert (await post_login(client, user.email)).status_code == 200


async def test_login_limit_does_not_affect_other_accounts(client, factory):
    limited_user = await factory.create_user(password_hash=PASSWORD_HASH)
    other_user = await factory.create_user(password_hash=PASSWORD_HASH)
    await fail_logins(client, limited_user.email, 10)

    assert (await post_login(client, other_user.email)).status_code == 200


async def test_successful_login_resets_the_limit(client, factory):
    user = await factory.create_user(password_hash=PASSWORD_HASH)
    await fail_logins(client, user.email, 9)
    await post_login(client, user.email)

    assert (await post_login(client, user.email)).status_code == 200


async def test_sixth_code_request_returns_429(client):
    body = {"email": "anna@example.org"}

    responses = [await client.post("/auth/code/request", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_code_attempts_are_limited_across_codes(client, mailer):
    for _ in range(30):
        await post_code(client, "anna@example.org", "000000")
    code = await request_code(client, mailer, "anna@example.org")

    assert (await post_code(client, "anna@example.org", code)).status_code == 429


async def test_ip_address_is_limited_to_1000_requests(client, context, factory):
    user = await factory.create_user(password_hash=PASSWORD_HASH)
    await factory.save_row(
        RateLimitCounter(
            key_hash=compute_keyed_hash(context.settings, "ip_address", "127.0.0.1"),
            request_count=999,
            expires_at=NOW + timedelta(minutes=1),
        )
    )

    responses = [await post_login(client, user.email) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 429]
