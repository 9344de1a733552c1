from datetime import datetime
from uuid import UUID

from pennant.core.schemas import ResponseModel


class PostContentResponse(ResponseModel):
    id: UUID
    section_id: UUID | None
    title: str
    body: str
    image_urls: list[str]
    published_at: datetime


class PostResponse(PostContentResponse):
    section_name: str | None
    is_unread: bool


class NewsReadExport(ResponseModel):
    club_id: UUID
    post_id: UUID
    title: str
    read_at: datetime
