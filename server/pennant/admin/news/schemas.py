from uuid import UUID

from pydantic import Field

from pennant.admin.publications import ArticleText, PublicationRequest
from pennant.core.clock import get_current_time
from pennant.core.schemas import Timestamp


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
