from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from pennant.core.schemas import ResponseModel

FeedToken = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,100}$")]


class CalendarFeedResponse(ResponseModel):
    feed_url: str | None
    """A path relative to the API's origin, or null while the feed is off."""


class CalendarFeedExport(ResponseModel):
    club_id: UUID
    created_at: datetime
