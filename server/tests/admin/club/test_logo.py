import io

from PIL import Image

from tests.sample_files import encode_image, list_stored_keys


def build_png(side):
    return encode_image(Image.new("RGBA", (side, side)), "PNG")


async def upload_logo(client, admin, content):
    return await client.put(
        f"/clubs/{admin.club_id}/admin/logo",
        files={"file": ("logo.png", content)},
        headers=admin.auth_headers,
    )


async def test_uploaded_logo_is_resized_and_public(client, factory):
    upload = await upload_logo(client, await factory.create_admin(), build_png(1000))

    response = await client.get(upload.json()["logo_url"])

    assert Image.open(io.BytesIO(response.content)).size == (512, 512)


async def test_invalid_upload_keeps_the_logo(client, factory):
    admin = await factory.create_admin(logo_key="previous.png")

    response = await upload_logo(client, admin, b"<svg/>")

    assert response.status_code == 422
    assert (await factory.reload_row(admin.club)).logo_key == "previous.png"


async def test_replacing_and_deleting_leave_no_file(client, factory, context):
    admin = await factory.create_admin()
    await upload_logo(client, admin, build_png(10))
    await upload_logo(client, admin, build_png(20))

    response = await client.delete(f"/clubs/{admin.club_id}/admin/logo", headers=admin.auth_headers)

    assert response.json()["logo_url"] is None
    assert list_stored_keys(context) == []
