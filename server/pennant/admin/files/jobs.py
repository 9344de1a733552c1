from datetime import timedelta

from sqlalchemy import select

from pennant.admin.files.models import UnusedFile
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext

# Lets an upload finish writing its file, even if its transaction has already failed.
GRACE_PERIOD = timedelta(hours=1)


async def delete_unused_files(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        unused_files = await session.scalars(
            select(UnusedFile)
            .where(UnusedFile.created_at <= get_current_time() - GRACE_PERIOD)
            # Also skips the file of an upload whose transaction is still open.
            .with_for_update(skip_locked=True)
        )
        for unused_file in unused_files:
            await context.integrations.file_storage.delete_file(unused_file.key)
            await session.delete(unused_file)
