from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from pennant.core.context import Context, DatabaseSession
from pennant.core.downloads import build_download_response
from pennant.core.pagination import Page, Pagination
from pennant.members.audience import CurrentMember
from pennant.news import service
from pennant.news.schemas import PostResponse

router = APIRouter(prefix="/clubs/{club_id}/news", tags=["News"])


@router.get("")
async def list_posts(
    session: DatabaseSession,
    scope: CurrentMember,
    page: Pagination,
    section: service.SectionFilter = None,
) -> Page[PostResponse]:
    """Lists posts, newest first. `section` is a section's id, or `club` for club-wide posts."""
    return await service.list_visible_posts(session, scope, section, page)


@router.post("/read", status_code=204)
async def mark_all_posts_read(session: DatabaseSession, scope: CurrentMember) -> None:
    await service.mark_posts_read(session, scope)


@router.get("/{post_id}")
async def get_post(session: DatabaseSession, scope: CurrentMember, post_id: UUID) -> PostResponse:
    return await service.get_visible_post(session, scope, post_id)


@router.post("/{post_id}/read", status_code=204)
async def mark_post_read(session: DatabaseSession, scope: CurrentMember, post_id: UUID) -> None:
    await service.mark_post_read(session, scope, post_id)


@router.get("/{post_id}/images/{image_key}", response_class=FileResponse)
async def download_image(
    context: Context, session: DatabaseSession, scope: CurrentMember, post_id: UUID, image_key: str
) -> FileResponse:
    await service.authorize_image_download(session, scope, post_id, image_key)
    return await build_download_response(context.integrations.file_storage, image_key, image_key)
