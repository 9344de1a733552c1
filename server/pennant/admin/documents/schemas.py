from uuid import UUID

from fastapi import UploadFile
from pydantic import field_validator

from pennant.admin.publications import PublicationRequest


class DocumentUpdateRequest(PublicationRequest):
    is_public: bool
    """Shows the document to every section, and to pending and suspended members."""


class DocumentCreateRequest(PublicationRequest):
    section_id: UUID | None = None
    """Empty for the whole club."""
    is_public: bool = False
    """Shows the document to every section, and to pending and suspended members."""
    file: UploadFile

    @field_validator("section_id", mode="before")
    @classmethod
    def convert_empty_string(cls, value: object) -> object:
        # A form has no null; an unfilled field arrives as an empty string.
        return value or None
