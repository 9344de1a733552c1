"""Validates an upload in memory, so that a refused one never reaches the file storage."""

import asyncio
from codecs import BOM_UTF8, BOM_UTF16_BE, BOM_UTF16_LE
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import PurePath

from fastapi import UploadFile

from pennant.core.body_limits import MAX_UPLOAD_BYTES
from pennant.core.errors import InvalidInputError, PayloadTooLargeError
from pennant.core.file_types import (
    DOCUMENT_TYPES,
    HTML,
    IMAGE_TYPES,
    PDF,
    FileType,
    FileTypeMismatchError,
    TypedFile,
)
from pennant.core.images import reencode_image

MAX_HEADER_BYTES = 1024

# One thread bounds the memory that decoded images take in a worker.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def read_upload_content(upload: UploadFile) -> bytes:
    content = await upload.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError("file_too_large", f"the file exceeds {MAX_UPLOAD_BYTES} bytes")
    if not content:
        raise InvalidInputError("file_empty", "the file has 0 bytes")
    return content


def get_declared_type(upload: UploadFile, allowed_types: Sequence[FileType]) -> FileType:
    """Return the type that the file name or the Content-Type declares; they must not conflict."""
    suffix = PurePath(upload.filename or "").suffix.lower().replace(".jpeg", ".jpg")
    declared_types = [
        file_type
        for file_type in DOCUMENT_TYPES
        if file_type.suffix == suffix or file_type.mime == upload.content_type
    ]
    if len(declared_types) > 1:
        raise FileTypeMismatchError(
            f"suffix={suffix} does not match content_type={upload.content_type}"
        )
    if not declared_types or declared_types[0] not in allowed_types:
        suffixes = ", ".join(file_type.suffix for file_type in allowed_types)
        raise InvalidInputError("file_type_unsupported", f"the file must be one of {suffixes}")
    return declared_types[0]


def is_content_of_type(content: bytes, file_type: FileType) -> bool:
    if file_type.signature is None:
        return content.startswith((BOM_UTF16_LE, BOM_UTF16_BE)) or b"\x00" not in content
    header = content[:MAX_HEADER_BYTES]
    if file_type is PDF:
        # Some generators write these bytes before the signature, and PDF viewers skip them.
        header = header.removeprefix(BOM_UTF8).lstrip()
    return header.startswith(file_type.signature)


def validate_content(content: bytes, file_type: FileType) -> None:
    if not is_content_of_type(content, file_type):
        raise FileTypeMismatchError(f"the content is not of the declared type {file_type.mime}")
    # The app's viewer reads HTML as UTF-8.
    if file_type is HTML:
        try:
            content.decode()
        except UnicodeDecodeError as error:
            raise FileTypeMismatchError("text/html must be encoded as UTF-8") from error


async def read_upload(
    upload: UploadFile, allowed_types: Sequence[FileType], max_image_side: int
) -> TypedFile:
    """Return the validated file. An image is resized to `max_image_side` and loses its metadata."""
    content = await read_upload_content(upload)
    file_type = get_declared_type(upload, allowed_types)
    validate_content(content, file_type)
    if file_type not in IMAGE_TYPES:
        return TypedFile(content, file_type)
    return await asyncio.get_running_loop().run_in_executor(
        image_executor, reencode_image, content, max_image_side
    )
