from uuid import UUID

from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from pennant.admin.news import service
from pennant.admin.news.schemas import PostCreateRequest, PostUpdateRequest
from pennant.core.context import Context, DatabaseSession
from pennant.core.downloads import build_download_response
from pennant.core.pagination import Page, Pagination
from pennant.members.scope import Admin
from pennant.news.schemas import PostContentResponse

router = APIRouter(prefix="/clubs/{club_id}/admin/news", tags=["Board: News"])


@router.get("")
async def list_posts(
    session: DatabaseSession, scope: Admin, page: Pagination
) -> Page[PostContentResponse]:
    """Lists the posts of every section, scheduled ones included, newest first."""
    return await service.list_posts(session, scope.club, page)


@router.post("", status_code=201)
async def create_post(
    session: DatabaseSession, scope: Admin, request: PostCreateRequest
) -> PostContentResponse:
    """Publishes a post and notifies the members who may read it.

    To add images before anyone is notified, choose a `published_at` in the future.
    """
    return await service.create_post(session, scope.club, request)


@router.put("/{post_id}")
async def update_post(
    session: DatabaseSession, scope: Admin, post_id: UUID, request: PostUpdateRequest
) -> PostContentResponse:
    """Edits a post. Members are notified again only if it is scheduled for a later time."""
    return await service.update_post(session, scope.club, post_id, request)


@router.delete("/{post_id}", status_code=204)
async def delete_post(
    context: Context, session: DatabaseSession, scope: Admin, post_id: UUID
) -> None:
    """Deletes a post and its images."""
    await service.delete_post(session, context.integrations.file_storage, scope.club, post_id)


@router.post("/{post_id}/images", status_code=201)
async def add_image(
    context: Context, session: DatabaseSession, scope: Admin, post_id: UUID, file: UploadFile
) -> PostContentResponse:
    """Adds a JPEG, PNG or WebP image of up to 25 MB and 50 megapixels; at most 10 to a post.

    The image is resized for phones, and its location and camera data are removed. The first image
    is the post's cover.
    """
    file_storage = context.integrations.file_storage
    return await service.add_image(session, file_storage, scope.club, post_id, file)


@router.get("/{post_id}/images/{image_key}", response_class=FileResponse)
async def download_image(
    context: Context, session: DatabaseSession, scope: Admin, post_id: UUID, image_key: str
) -> FileResponse:
    """Downloads an image. `image_key` is the last part of its address in `image_urls`."""
    await service.authorize_image_download(session, scope.club, post_id, image_key)
    return await build_download_response(context.integrations.file_storage, image_key, image_key)


@router.delete("/{post_id}/images/{image_key}", status_code=204)
async def delete_image(
    context: Context, session: DatabaseSession, scope: Admin, post_id: UUID, image_key: str
) -> None:
    """Removes an image from a post."""
    file_storage = context.integrations.file_storage
    await service.delete_image(session, file_storage, scope.club, post_id, image_key)
