import asyncio
from io import BytesIO

import pytest
from PIL import Image

from tests.api import get_error, send_request
from tests.news.factories import create_post, create_post_with_image
from tests.sample_files import PDF_CONTENT, create_jpeg, list_stored_keys

PHOTO = ("photo.JPEG", create_jpeg(), "image/jpeg")


async def upload_image(client, admin, post, file=PHOTO):
    url = f"/clubs/{admin.club_id}/admin/news/{post.id}/images"
    return await client.post(url, files={"file": file}, headers=admin.auth_headers)


async def test_uploaded_image_is_resized_for_phones(client, factory):
    admin = await factory.create_admin()
    post = await create_post(factory, admin.club)
    file = ("photo.jpg", create_jpeg((3200, 1600)), "image/jpeg")

    [image_url] = (await upload_image(client, admin, post, file)).json()["image_urls"]

    download = await client.get(image_url, headers=admin.auth_headers)
    assert download.headers["content-type"] == "image/jpeg"
    assert Image.open(BytesIO(download.content)).size == (1600, 800)


@pytest.mark.parametrize(
    ("file", "expected_code"),
    [
        (("rules.pdf", PDF_CONTENT, "application/pdf"), "file_type_unsupported"),
        (("logo.svg", b"<svg/>", "image/svg+xml"), "file_type_unsupported"),
        (("photo.png", b"<html></html>", "image/png"), "file_type_mismatch"),
        (("photo.jpg", create_jpeg()[:100], "image/jpeg"), "invalid_image"),
    ],
)
async def test_refused_image_leaves_no_file(client, context, factory, file, expected_code):
    admin = await factory.create_admin()
    post = await create_post(factory, admin.club)

    response = await upload_image(client, admin, post, file)

    assert get_error(response) == (422, expected_code)
    assert list_stored_keys(context) == []


async def test_simultaneous_uploads_store_exactly_10_images(client, context, factory):
    admin = await factory.create_admin()
    post = await create_post(factory, admin.club)

    responses = await asyncio.gather(*(upload_image(client, admin, post) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [201] * 10 + [409] * 2
    assert sorted((await factory.reload_row(post)).image_keys) == sorted(list_stored_keys(context))


async def test_image_is_not_found_through_another_post(client, factory):
    member = await factory.create_member()
    visible_post = await create_post(factory, member.club)
    other_post = await create_post_with_image(factory, await factory.create_club())
    path = f"/news/{visible_post.id}/images/{other_post.image_keys[0]}"

    response = await send_request(client, member, "GET", path)

    assert response.status_code == 404


async def test_delete_image_deletes_its_file(client, context, factory):
    admin = await factory.create_admin()
    post = await create_post_with_image(factory, admin.club)
    path = f"/admin/news/{post.id}/images/{post.image_keys[0]}"

    await send_request(client, admin, "DELETE", path)

    assert (await factory.reload_row(post)).image_keys == []
    assert list_stored_keys(context) == []


async def test_delete_post_deletes_its_files(client, context, factory):
    admin = await factory.create_admin()
    post = await create_post_with_image(factory, admin.club)

    await send_request(client, admin, "DELETE", f"/admin/news/{post.id}")

    assert list_stored_keys(context) == []
