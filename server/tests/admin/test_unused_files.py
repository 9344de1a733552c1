from contextlib import contextmanager
from datetime import timedelta

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from pennant.admin.files.jobs import delete_unused_files
from pennant.admin.files.service import reserve_file_key, store_file
from pennant.core.file_types import PDF, TypedFile
from tests.api import send_request
from tests.documents.factories import create_document
from tests.news.factories import create_post
from tests.sample_files import PDF_CONTENT, create_jpeg, list_stored_keys

PDF_FILE = TypedFile(PDF_CONTENT, PDF)


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def document(factory, admin):
    return await create_document(factory, admin.club)


@pytest.fixture(params=["logo", "news_image", "new_document", "document_file"])
async def upload_file(request, client, factory, admin, document):
    post = await create_post(factory, admin.club)
    method, path, fields = {
        "logo": ("PUT", "/admin/logo", {}),
        "news_image": ("POST", f"/admin/news/{post.id}/images", {}),
        "new_document": ("POST", "/admin/documents", {"title": "Site plan"}),
        "document_file": ("PUT", f"/admin/documents/{document.id}/file", {}),
    }[request.param]
    files = {"file": ("photo.jpg", create_jpeg())}
    return lambda: send_request(client, admin, method, path, data=fields, files=files)


@pytest.fixture
def run_job_an_hour_later(context, clock):
    async def run_job():
        clock.shift(timedelta(hours=1))
        await delete_unused_files(context)

    return run_job


@contextmanager
def fail_commit_after_file_write(context):
    initial_keys = list_stored_keys(context)

    def fail_commit(connection):
        if list_stored_keys(context) != initial_keys:
            connection.invalidate()
            raise OperationalError("COMMIT", None, ConnectionResetError())

    event.listen(context.engine.sync_engine, "commit", fail_commit)
    try:
        yield
    finally:
        event.remove(context.engine.sync_engine, "commit", fail_commit)


async def test_file_of_a_failed_upload_is_deleted(
    context, document, upload_file, run_job_an_hour_later
):
    with fail_commit_after_file_write(context):
        response = await upload_file()

    await run_job_an_hour_later()

    assert response.status_code == 503
    assert list_stored_keys(context) == [document.file_key]


async def test_file_of_a_committed_upload_is_kept(context, upload_file, run_job_an_hour_later):
    (await upload_file()).raise_for_status()
    expected_keys = list_stored_keys(context)

    await run_job_an_hour_later()

    assert list_stored_keys(context) == expected_keys


async def test_file_of_an_open_transaction_is_kept(context, run_job_an_hour_later):
    async with context.session_factory() as session:
        key = await reserve_file_key(session, PDF_FILE)
        await store_file(session, context.integrations.file_storage, key, PDF_FILE)

        await run_job_an_hour_later()

        assert list_stored_keys(context) == [key]


async def test_file_without_a_database_row_is_kept(context, run_job_an_hour_later):
    await context.integrations.file_storage.write_file("restored.pdf", PDF_CONTENT)

    await run_job_an_hour_later()

    assert list_stored_keys(context) == ["restored.pdf"]


async def test_failed_deletion_of_a_file_is_repeated(
    client, context, admin, document, monkeypatch, run_job_an_hour_later
):
    async def fail_deletion(key):
        raise OSError("the file directory is unreachable")

    with monkeypatch.context() as patch, pytest.raises(OSError, match="unreachable"):
        patch.setattr(context.integrations.file_storage, "delete_file", fail_deletion)
        await send_request(client, admin, "DELETE", f"/admin/documents/{document.id}")

    await run_job_an_hour_later()

    assert list_stored_keys(context) == []
