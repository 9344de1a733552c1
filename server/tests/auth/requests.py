from pennant.auth.hashing import password_context

PASSWORD = "correct horse"
# The lowest argon2 cost keeps the tests quick; verification reads the cost from the hash.
PASSWORD_HASH = password_context.handler().using(rounds=1, memory_cost=64).hash(PASSWORD)
PROFILE = {"first_name": "Anna", "last_name": "Keller", "date_of_birth": "1985-03-09"}


def build_auth_headers(session):
    return {"Authorization": f"Bearer {session['access_token']}"}


async def post_registration(client, **values):
    body = PROFILE | {"email": "anna@example.org", "password": PASSWORD} | values
    return await client.post("/auth/register", json=body)


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refresh_token": refresh_token})


async def post_code(client, email, code):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


async def request_code(client, mailer, email):
    await client.post("/auth/code/request", json={"email": email})
    return mailer.list_emails(email)[0].subject.split()[0]
