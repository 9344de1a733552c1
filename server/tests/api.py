"""Requests to a path below the club of a signed-in member."""


async def send_request(client, member, method, path, json=None, **options):
    url = f"/clubs/{member.club_id}{path}"
    return await client.request(method, url, json=json, headers=member.auth_headers, **options)


async def get_json(client, member, path, **params):
    response = await send_request(client, member, "GET", path, params=params)
    return response.raise_for_status().json()


def get_error(response):
    return response.status_code, response.json().get("code")
