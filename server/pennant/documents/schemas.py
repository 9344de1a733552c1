from datetime import datetime
from uuid import UUID

from fastapi import UploadFile

from pennant.clubs.publications import PublicationRequest
from pennant.core.schemas import ResponseModel


class DocumentUpdateRequest(PublicationRequest):
    is_public: bool
    """Shows the document to every section, and to pending and suspended members."""


class DocumentCreateRequest(PublicationRequest):
    section_id: UUID | None = None
    """Empty for the whole club."""
    is_public: bool = False
    """Shows the document to every section, and to pending and suspended members."""
    file: UploadFile


class DocumentResponse(ResponseModel):
    id: UUID
    section_id: UUID | None
    title: str
    is_public: bool
    file_url: str
    file_name: str
    mime: str
    size_bytes: int
    updated_at: datetime
