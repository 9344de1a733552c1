"""Keeps the file storage in step with the database, with which it shares no transaction.

A file is listed in UnusedFile whenever no committed row refers to it, so delete_unused_files
finds what a failed request leaves behind.
"""

from collections.abc import Collection

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.files.models import UnusedFile
from pennant.core.file_types import TypedFile
from pennant.integrations.file_storage import FileStorage, generate_file_key


async def reserve_file_key(session: AsyncSession, file: TypedFile) -> str:
    """Return a new key for store_file. Commits, so call it before the first lock or write."""
    key = generate_file_key(file.file_type.suffix)
    session.add(UnusedFile(key=key))
    await session.commit()
    return key


async def store_file(
    session: AsyncSession, file_storage: FileStorage, key: str, file: TypedFile
) -> None:
    """Write the file, in the transaction that makes a row refer to `key`."""
    # The row stays locked until the transaction ends, and a rollback restores it.
    await session.execute(delete(UnusedFile).where(UnusedFile.key == key))
    await file_storage.write_file(key, file.content)


async def commit_and_delete_files(
    session: AsyncSession, file_storage: FileStorage, keys: Collection[str]
) -> None:
    """Commit the removal of the references to `keys` first, so no row loses its file."""
    session.add_all(UnusedFile(key=key) for key in keys)
    await session.commit()
    for key in keys:
        await file_storage.delete_file(key)
