from datetime import datetime
from uuid import UUID

from pennant.core.schemas import ResponseModel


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
