from codecs import BOM_UTF8
from datetime import timedelta
from uuid import uuid4

import pytest

from pennant.core.body_limits import MAX_UPLOAD_BYTES
from pennant.documents.models import Document
from tests.api import get_error, send_request
from tests.documents.factories import create_document
from tests.sample_files import PDF_CONTENT, create_jpeg, list_stored_keys

PDF_FILE = ("rules.pdf", PDF_CONTENT, "application/pdf")


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


async def upload_document(client, admin, file=PDF_FILE, **fields):
    return await client.post(
        f"/clubs/{admin.club_id}/admin/documents",
        data={"title": "House rules"} | fields,
        files={"file": file},
        headers=admin.auth_headers,
    )


async def replace_file(client, admin, document, file):
    url = f"/clubs/{admin.club_id}/admin/documents/{document.id}/file"
    return await client.put(url, files={"file": file}, headers=admin.auth_headers)


async def test_uploaded_pdf_downloads_unchanged(client, admin):
    document = (await upload_document(client, admin)).json()

    download = await client.get(document["file_url"], headers=admin.auth_headers)

    assert download.content == PDF_CONTENT


async def test_document_is_club_wide_and_not_public_by_default(client, admin):
    document = (await upload_document(client, admin, section_id="")).json()

    assert (document["section_id"], document["is_public"]) == (None, False)


async def test_upload_publishes_a_live_update(client, admin, live_updates):
    await upload_document(client, admin)

    assert await live_updates.list_topics() == {"documents"}


@pytest.mark.parametrize(
    ("file", "expected_mime"),
    [
        (("RULES.PDF", PDF_CONTENT, "application/octet-stream"), "application/pdf"),
        (("plan", create_jpeg(), "image/jpeg"), "image/jpeg"),
        (("guide.htm", "<p>Grüße</p>".encode(), "text/html"), "text/html"),
        (("rota.csv", "Grüße;1".encode("cp1252"), "application/vnd.ms-excel"), "text/csv"),
    ],
)
async def test_type_comes_from_file_name_or_content_type(client, admin, file, expected_mime):
    assert (await upload_document(client, admin, file)).json()["mime"] == expected_mime


@pytest.mark.parametrize(
    "file",
    [
        pytest.param(("rules.pdf", b"\r\n" + PDF_CONTENT), id="pdf after a blank line"),
        pytest.param(("rules.pdf", BOM_UTF8 + PDF_CONTENT), id="pdf after a byte order mark"),
        pytest.param(("rota.txt", "Grüße\t1".encode("utf-16")), id="excel unicode text"),
    ],
)
async def test_file_as_programs_save_it_is_accepted(client, admin, file):
    assert (await upload_document(client, admin, file)).status_code == 201


@pytest.mark.parametrize(
    ("file", "expected_code"),
    [
        (("rules.pdf", b"<html></html>", "application/pdf"), "file_type_mismatch"),
        (("rules.html", PDF_CONTENT, "application/pdf"), "file_type_mismatch"),
        (("notes.txt", create_jpeg(), "text/plain"), "file_type_mismatch"),
        (("rota.xlsx", PDF_CONTENT, "application/octet-stream"), "file_type_mismatch"),
        (("guide.html", "Grüße".encode("cp1252"), "text/html"), "file_type_mismatch"),
        (("setup.exe", b"MZ", "application/octet-stream"), "file_type_unsupported"),
        (("rules.pdf", b"", "application/pdf"), "file_empty"),
    ],
)
async def test_mislabelled_upload_leaves_no_file(client, context, admin, file, expected_code):
    response = await upload_document(client, admin, file)

    assert get_error(response) == (422, expected_code)
    assert list_stored_keys(context) == []


@pytest.mark.parametrize("excess_bytes", [1, 1_000_000])
async def test_oversized_upload_leaves_no_file(client, context, admin, excess_bytes):
    content = PDF_CONTENT.ljust(MAX_UPLOAD_BYTES + excess_bytes)

    response = await upload_document(client, admin, ("rules.pdf", content, "application/pdf"))

    assert response.status_code == 413
    assert list_stored_keys(context) == []


async def test_upload_for_unknown_section_leaves_no_file(client, context, admin):
    response = await upload_document(client, admin, section_id=str(uuid4()))

    assert response.json()["code"] == "section_not_found"
    assert list_stored_keys(context) == []


async def test_replace_file_changes_updated_at_and_deletes_the_old_file(
    client, context, factory, clock, admin
):
    document = await create_document(factory, admin.club)
    clock.shift(timedelta(hours=1))

    response = await replace_file(client, admin, document, ("new.txt", b"New", "text/plain"))

    assert response.json()["updated_at"] == "2027-05-14T11:00:00+02:00"
    assert list_stored_keys(context) == [(await factory.reload_row(document)).file_key]


async def test_refused_replacement_keeps_the_old_file(client, context, factory, admin):
    document = await create_document(factory, admin.club)

    await replace_file(client, admin, document, ("new.pdf", b"New", "application/pdf"))

    assert list_stored_keys(context) == [document.file_key]


async def test_update_document_changes_title_and_visibility(client, factory, admin):
    document = await create_document(factory, admin.club)
    body = {"title": "Bylaws", "section_id": None, "is_public": True}

    await send_request(client, admin, "PUT", f"/admin/documents/{document.id}", body)

    [listed] = (await send_request(client, admin, "GET", "/admin/documents")).json()["items"]
    assert (listed["title"], listed["is_public"]) == ("Bylaws", True)


async def test_delete_document_deletes_its_file(client, context, factory, admin):
    document = await create_document(factory, admin.club)

    await send_request(client, admin, "DELETE", f"/admin/documents/{document.id}")

    assert await factory.list_rows(Document) == []
    assert list_stored_keys(context) == []


@pytest.mark.parametrize(("method", "suffix"), [("GET", "/file"), ("DELETE", "")])
async def test_admin_cannot_reach_document_of_another_club(client, factory, admin, method, suffix):
    document = await create_document(factory, await factory.create_club())

    response = await send_request(client, admin, method, f"/admin/documents/{document.id}{suffix}")

    assert response.status_code == 404
