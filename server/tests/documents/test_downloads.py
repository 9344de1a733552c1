import pytest

from dev.seed.files import save_sample_file
from tests.api import send_request
from tests.documents.factories import create_document


async def download_document(client, member, document):
    return await send_request(client, member, "GET", f"/documents/{document.id}/file")


@pytest.mark.parametrize(("status", "expected_status"), [("active", 200), ("pending", 404)])
async def test_dependants_section_grants_access_once_approved(
    client, factory, status, expected_status
):
    member = await factory.create_member()
    football = await factory.create_section(member.club, "Football")
    await factory.create_dependant(member, sections=[football], status=status)
    await factory.create_member(member.club, sections=[football])
    document = await create_document(factory, member.club, section_id=football.id)

    assert (await download_document(client, member, document)).status_code == expected_status


async def test_public_section_document_is_visible_to_other_sections(client, factory):
    member = await factory.create_member()
    football = await factory.create_section(member.club, "Football")
    document = await create_document(factory, member.club, section_id=football.id, is_public=True)

    assert (await download_document(client, member, document)).status_code == 200


async def test_html_is_served_as_a_sandboxed_attachment(client, context, factory):
    member = await factory.create_member()
    file_key = await save_sample_file(context.integrations.file_storage, b"<p>Hello</p>", ".html")
    document = await create_document(factory, member.club, title="Guide", file_key=file_key)

    headers = (await download_document(client, member, document)).headers

    assert headers["content-security-policy"] == "sandbox"
    assert headers["content-disposition"] == 'attachment; filename="Guide.html"'


async def test_download_has_content_length_for_progress(client, context, factory):
    member = await factory.create_member()
    file_key = await save_sample_file(context.integrations.file_storage, b"x" * 200_000, ".txt")
    document = await create_document(factory, member.club, file_key=file_key)

    response = await download_document(client, member, document)

    assert response.headers["content-length"] == "200000"


async def test_download_returns_404_when_the_file_is_missing(client, context, factory):
    member = await factory.create_member()
    document = await create_document(factory, member.club)
    await context.integrations.file_storage.delete_file(document.file_key)

    assert (await download_document(client, member, document)).status_code == 404


@pytest.mark.parametrize(
    ("title", "expected_file_name"),
    [('Gebühren 2027/28: "neu"', "Gebühren 2027 28 neu.pdf"), ("???", "document.pdf")],
)
async def test_file_name_is_derived_from_the_title(client, factory, title, expected_file_name):
    member = await factory.create_member()
    await create_document(factory, member.club, title=title)

    response = await send_request(client, member, "GET", "/documents")

    assert response.json()["items"][0]["file_name"] == expected_file_name
