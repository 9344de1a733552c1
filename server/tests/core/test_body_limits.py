import pytest

JSON_HEADERS = {"Content-Type": "application/json"}
MEGABYTE = 1024 * 1024


class ChunkedBody:
    """A body without a Content-Length that counts how much of it was read."""

    def __init__(self, prefix=b""):
        self.prefix = prefix
        self.read_megabytes = 0

    async def __aiter__(self):
        yield self.prefix
        while self.read_megabytes < 100:
            self.read_megabytes += 1
            yield b" " * MEGABYTE


async def test_json_body_of_1_mb_is_read(client):
    body = b'{"email": "anna@example.org"}'.ljust(MEGABYTE)

    response = await client.post("/auth/code/request", content=body, headers=JSON_HEADERS)

    assert response.status_code == 204


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=b"])
async def test_json_route_returns_413_above_1_mb(client, content_type):
    response = await client.post(
        "/auth/login", content=b" " * (MEGABYTE + 1), headers={"Content-Type": content_type}
    )

    assert response.status_code == 413
    assert response.json() == {
        "code": "payload_too_large",
        "detail": "the request body exceeds 1048576 bytes",
    }


async def test_oversized_content_length_is_refused_without_reading_the_body(client):
    body = ChunkedBody()
    headers = JSON_HEADERS | {"Content-Length": str(100 * MEGABYTE)}

    response = await client.post("/auth/login", content=body, headers=headers)

    assert response.status_code == 413
    assert body.read_megabytes == 0


async def test_chunked_json_body_is_read_only_up_to_the_limit(client):
    body = ChunkedBody()

    response = await client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert body.read_megabytes == 2


async def test_chunked_upload_is_read_only_up_to_25_mb(client, factory):
    admin = await factory.create_admin()
    body = ChunkedBody(b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n')
    headers = admin.auth_headers | {"Content-Type": "multipart/form-data; boundary=b"}

    response = await client.put(f"/clubs/{admin.club_id}/admin/logo", content=body, headers=headers)

    assert response.status_code == 413
    assert body.read_megabytes == 26
