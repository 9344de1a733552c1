from datetime import datetime
from uuid import UUID

from pydantic import Field

from pennant.clubs.publications import ArticleText, PublicationRequest
from pennant.core.clock import get_current_time
from pennant.core.schemas import ResponseModel, Timestamp


class PostUpdateRequest(PublicationRequest):
    body: ArticleText = Field(min_length=1)
    """Plain text. A blank line starts a paragraph; web and e-mail addresses become links."""
    published_at: Timestamp
    """A future time schedules the post and its push."""


class PostCreateRequest(PostUpdateRequest):
    section_id: UUID | None = None
    """Null for the whole club."""
    published_at: Timestamp = Field(default_factory=get_current_time)
    """Defaults to now. A future time schedules the post and its push."""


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
