"""The file types that can be uploaded."""

from dataclasses import dataclass

from pennant.core.errors import InvalidInputError

ZIP_SIGNATURE = b"PK\x03\x04"


@dataclass(frozen=True)
class FileType:
    mime: str
    suffix: str
    # The bytes that every file of the type starts with; None for text.
    signature: bytes | None


@dataclass(frozen=True)
class TypedFile:
    content: bytes
    file_type: FileType


class FileTypeMismatchError(InvalidInputError):
    def __init__(self, detail: str) -> None:
        super().__init__("file_type_mismatch", detail)


JPEG = FileType("image/jpeg", ".jpg", b"\xff\xd8\xff")
PNG = FileType("image/png", ".png", b"\x89PNG\r\n\x1a\n")
WEBP = FileType("image/webp", ".webp", b"RIFF")
PDF = FileType("application/pdf", ".pdf", b"%PDF-")
HTML = FileType("text/html", ".html", None)
CSV = FileType("text/csv", ".csv", None)

OFFICE_MIME_PREFIX = "application/vnd.openxmlformats-officedocument"

IMAGE_TYPES = (JPEG, PNG, WEBP)
DOCUMENT_TYPES = (
    *IMAGE_TYPES,
    PDF,
    HTML,
    CSV,
    FileType("text/plain", ".txt", None),
    FileType(f"{OFFICE_MIME_PREFIX}.wordprocessingml.document", ".docx", ZIP_SIGNATURE),
    FileType(f"{OFFICE_MIME_PREFIX}.spreadsheetml.sheet", ".xlsx", ZIP_SIGNATURE),
    FileType(f"{OFFICE_MIME_PREFIX}.presentationml.presentation", ".pptx", ZIP_SIGNATURE),
    FileType("application/vnd.oasis.opendocument.text", ".odt", ZIP_SIGNATURE),
    FileType("application/vnd.oasis.opendocument.spreadsheet", ".ods", ZIP_SIGNATURE),
)
