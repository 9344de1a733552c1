"""The request fields that posts, events and documents share."""

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.schemas import AdminRequest
from pennant.clubs.service import validate_section_ids
from pennant.core.schemas import SINGLE_LINE_PATTERN

TextLine = Annotated[
    str, StringConstraints(min_length=1, max_length=120, pattern=SINGLE_LINE_PATTERN)
]
ArticleText = Annotated[str, StringConstraints(max_length=10_000)]


class PublicationRequest(AdminRequest):
    title: TextLine
    section_id: UUID | None
    """Null for the whole club."""


async def validate_publication(
    session: AsyncSession, club_id: UUID, request: PublicationRequest
) -> None:
    if request.section_id is not None:
        await validate_section_ids(session, club_id, [request.section_id])
