import re
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.admin.member_import.board import SAMPLE_DIRECTORY
from tests.operations.server import SERVE_COMMAND

COURT = {"name": "Court 1", "slot_minutes": 60, "open_from": "08:00", "open_to": "22:00"}


@pytest.fixture
def clock():
    """Leaves the time unfrozen, because `pennant serve` runs on the real time."""


async def call_api(client, method, url, body=None):
    response = await client.request(method, url, json=body)
    assert response.is_success, response.text
    return response.json()


async def sign_in_by_code(client, smtp_server, email):
    await client.post("/auth/code/request", json={"email": email})
    code = re.search(r"\d{6}", (await smtp_server.receive_message()).get_content())[0]
    session = await call_api(client, "POST", "/auth/code/verify", {"email": email, "code": code})
    client.headers["Authorization"] = f"Bearer {session['access_token']}"


async def set_up_club(client, admin_url):
    for name in ("Tennis", "Padel", "Football"):
        await call_api(client, "POST", f"{admin_url}/sections", {"name": name})
    for plan in ({"name": "Adult"}, {"name": "Family", "family": True}):
        body = plan | {"amount_cents": 12000, "interval": "yearly"}
        await call_api(client, "POST", f"{admin_url}/plans", body)
    await call_api(client, "POST", f"{admin_url}/resources", COURT)
    await call_api(client, "PUT", f"{admin_url}/activation")


async def book_first_slot(client, club_url, day):
    membership = await call_api(client, "GET", f"{club_url}/membership")
    [court] = (await call_api(client, "GET", f"{club_url}/availability?date={day}"))["items"]
    body = {
        "resource_id": court["resource"]["id"],
        "person_id": membership["person_id"],
        "start": court["slots"][0]["start"],
        "expected_price_cents": 0,
        "request_id": str(uuid4()),
    }
    return await call_api(client, "POST", f"{club_url}/bookings", body)


async def test_empty_database_reaches_the_first_booking_of_an_imported_member(
    empty_database_url, environment, run_command, start_server, smtp_server
):
    environment["DATABASE_URL"] = empty_database_url
    await run_command("migrate")
    client = (await start_server(SERVE_COMMAND)).client
    day = (datetime.now(UTC) + timedelta(days=2)).date()

    created = await run_command("create-club --name TC --city Kiel --contact-email tc@example.org")
    club_id = created.stdout.strip()
    await run_command(
        f"grant-admin {club_id} joerg@example.org "
        "--first-name Jörg --last-name Müller --date-of-birth 1980-04-03"
    )
    await sign_in_by_code(client, smtp_server, "joerg@example.org")
    await set_up_club(client, f"/clubs/{club_id}/admin")
    imported = await run_command(
        f"import-members {club_id} '{SAMPLE_DIRECTORY}/excel-german.csv' --billing-start-date {day}"
    )
    await sign_in_by_code(client, smtp_server, "siobhan@example.org")
    booking = await book_first_slot(client, f"/clubs/{club_id}", day)

    assert imported.output == "Imported: 2 created, 1 updated.\n"
    assert (booking["status"], booking["person_first_name"]) == ("confirmed", "Siobhán")
