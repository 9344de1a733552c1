import asyncio

from fastapi.responses import FileResponse

from pennant.core.errors import NotFoundError
from pennant.core.file_types import DOCUMENT_TYPES
from pennant.integrations.file_storage import FileStorage

MIME_BY_SUFFIX = {file_type.suffix: file_type.mime for file_type in DOCUMENT_TYPES}
DOWNLOAD_HEADERS = {
    "Cache-Control": "private, no-store",
    # Bypasses GZipMiddleware, which removes the Content-Length that download progress needs.
    "Content-Encoding": "identity",
    # A browser that opens an uploaded HTML file runs none of its scripts.
    "Content-Security-Policy": "sandbox",
    "X-Content-Type-Options": "nosniff",
}


async def build_download_response(
    file_storage: FileStorage, key: str, file_name: str
) -> FileResponse:
    """Serve an uploaded file to a caller who has already been authorised."""
    path = file_storage.get_path(key)
    try:
        stat_result = await asyncio.to_thread(path.stat)
    except FileNotFoundError as error:
        raise NotFoundError("file_not_found", f"key={key} is not in the file storage") from error
    return FileResponse(
        path,
        headers=DOWNLOAD_HEADERS,
        media_type=MIME_BY_SUFFIX[path.suffix],
        filename=file_name,
        stat_result=stat_result,
    )
