from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.club.settings import publish_settings
from pennant.admin.files.service import commit_and_delete_files, reserve_file_key, store_file
from pennant.clubs.models import Club
from pennant.clubs.schemas import ClubSettingsResponse
from pennant.core.file_types import IMAGE_TYPES
from pennant.core.uploads import read_upload
from pennant.integrations.file_storage import FileStorage

MAX_LOGO_SIDE = 512


async def upload_logo(
    session: AsyncSession, file_storage: FileStorage, club: Club, upload: UploadFile
) -> ClubSettingsResponse:
    logo = await read_upload(upload, IMAGE_TYPES, MAX_LOGO_SIDE)
    logo_key = await reserve_file_key(session, logo)
    await store_file(session, file_storage, logo_key, logo)
    return await replace_logo(session, file_storage, club, logo_key)


async def replace_logo(
    session: AsyncSession, file_storage: FileStorage, club: Club, logo_key: str | None
) -> ClubSettingsResponse:
    await session.refresh(club, with_for_update={"key_share": True})
    previous_key, club.logo_key = club.logo_key, logo_key
    response = publish_settings(session, club)
    await commit_and_delete_files(session, file_storage, [previous_key] if previous_key else [])
    return response
