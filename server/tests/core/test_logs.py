import io
import json
import logging

import httpx
import pytest
from sqlalchemy.exc import IntegrityError

from pennant.app import create_api
from pennant.core.logs import LogFormatter

logger = logging.getLogger("pennant")


@pytest.fixture
def log_output(caplog):
    output = io.StringIO()
    handler = logging.StreamHandler(output)
    handler.setFormatter(LogFormatter())
    caplog.set_level(logging.INFO, logger.name)
    logger.addHandler(handler)
    yield output
    logger.removeHandler(handler)


async def test_request_is_logged_as_json_with_the_id_of_its_response(client, log_output):
    response = await client.get("/health")

    entry = json.loads(log_output.getvalue())
    assert entry.pop("duration_ms") >= 0
    assert entry == {
        "timestamp": "2027-05-14T08:00:00+00:00",
        "level": "INFO",
        "logger": "pennant.request",
        "message": "request",
        "request_id": response.headers["X-Request-ID"],
        "method": "GET",
        "route": "/health",
        "status": 200,
    }


@pytest.mark.parametrize(
    ("url", "expected_route"),
    [
        ("/me/devices/confidential/messages", "/me/devices/{token}/messages"),
        ("/clubs?query=confidential", "/clubs"),
        ("/unknown/confidential", None),
    ],
)
async def test_log_holds_the_route_template_instead_of_the_url(
    client, log_output, url, expected_route
):
    await client.get(url)

    assert json.loads(log_output.getvalue())["route"] == expected_route
    assert "confidential" not in log_output.getvalue()


async def test_request_id_of_a_reverse_proxy_is_kept(client):
    response = await client.get("/health", headers={"X-Request-ID": "0123456789abcdef"})

    assert response.headers["X-Request-ID"] == "0123456789abcdef"


async def test_request_id_with_free_text_is_not_logged(client, log_output):
    await client.get("/health", headers={"X-Request-ID": "anna.keller@example.org"})

    assert "anna" not in json.loads(log_output.getvalue())["request_id"]


async def test_unhandled_exception_returns_the_logged_request_id(log_output):
    api_without_context = create_api()
    transport = httpx.ASGITransport(api_without_context, raise_app_exceptions=False)

    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://localhost/ready")

    entry = json.loads(log_output.getvalue())
    assert (response.status_code, entry["status"]) == (500, 500)
    assert response.headers["X-Request-ID"] == entry["request_id"]


async def test_database_error_is_logged_without_row_values(factory, log_output):
    user = await factory.create_user(email="anna@example.org")
    with pytest.raises(IntegrityError) as error_info:
        await factory.create_user(email=user.email)

    logger.error("insert failed", exc_info=error_info.value)

    driver_error = json.loads(log_output.getvalue())["exc_info"][1]
    assert driver_error["type"] == "psycopg.errors.UniqueViolation"
    assert driver_error["constraint"] == "uq_users_email"
    assert "anna@example.org" not in log_output.getvalue()


def test_exception_group_is_logged_with_the_types_of_its_members(log_output):
    logger.error("job failed", exc_info=ExceptionGroup("", [PermissionError(13, "Anna Keller")]))

    assert json.loads(log_output.getvalue())["exc_info"][0]["exceptions"] == [
        {"type": "builtins.PermissionError", "frames": [], "errno": 13}
    ]
