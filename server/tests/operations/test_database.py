import asyncio
import shutil
import subprocess

from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from pennant.core.database import Base, build_driver_url
from pennant.core.migration import migrate_database
from tests.bookings.factories import DEFAULT_START, create_booking
from tests.documents.factories import create_document
from tests.operations.traffic import build_booking_body
from tests.sample_files import PDF_CONTENT


def copy_database(source_url, target_url, dump_path):
    """Run the commands of docs/operations.md."""
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, source_url], check=True)
    subprocess.run(
        ["pg_restore", "--no-owner", "--single-transaction", "--dbname", target_url, dump_path],
        check=True,
    )


def test_migrations_from_an_empty_database_match_the_models(empty_database_url):
    migrate_database(empty_database_url)

    engine = create_engine(build_driver_url(empty_database_url), poolclass=NullPool)
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


async def test_restored_backup_serves_files_and_enforces_existing_bookings(
    empty_database_url, context, factory, environment, start_server, tmp_path
):
    member = await factory.create_member()
    booking = await create_booking(factory, await factory.create_member(member.club))
    document = await create_document(factory, member.club)
    settings = context.settings
    await asyncio.to_thread(
        copy_database, settings.database_url, empty_database_url, tmp_path / "dump"
    )
    environment["DATABASE_URL"] = empty_database_url
    environment["FILE_DIRECTORY"] = shutil.move(settings.file_directory, f"{tmp_path}/restored")

    client = (await start_server()).client
    client.headers.update(member.auth_headers)
    download = await client.get(f"/clubs/{member.club_id}/documents/{document.id}/file")
    double_booking = await client.post(
        f"/clubs/{member.club_id}/bookings",
        json=build_booking_body(member, booking.resource_id, DEFAULT_START, 0),
    )

    assert download.content == PDF_CONTENT
    assert double_booking.json()["code"] == "slot_taken"
