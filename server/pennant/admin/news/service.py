"""The board's view of the news: every post of the club, scheduled ones included."""

from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.files.service import commit_and_delete_files, reserve_file_key, store_file
from pennant.admin.news.schemas import PostCreateRequest, PostUpdateRequest
from pennant.admin.publications import validate_publication
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import ConflictError
from pennant.core.file_types import IMAGE_TYPES
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.core.uploads import read_upload
from pennant.integrations.file_storage import FileStorage
from pennant.news.announcements import announce_post_if_due, update_post_announcement
from pennant.news.models import NewsPost
from pennant.news.schemas import PostContentResponse
from pennant.news.service import require_image
from pennant.news.visibility import PostNotFoundError
from pennant.notifications.pushes import withdraw_pushes
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update

MAX_IMAGES_PER_POST = 10
MAX_IMAGE_SIDE = 1600


def build_content_response(club: Club, post: NewsPost) -> PostContentResponse:
    images_path = f"/clubs/{club.id}/admin/news/{post.id}/images"
    return PostContentResponse(
        id=post.id,
        section_id=post.section_id,
        title=post.title,
        body=post.body,
        image_urls=[f"{images_path}/{key}" for key in post.image_keys],
        published_at=club.to_local_time(post.published_at),
    )


async def lock_post(session: AsyncSession, club: Club, post_id: UUID) -> NewsPost:
    post = await session.scalar(
        select(NewsPost).filter_by(id=post_id, club_id=club.id).with_for_update(key_share=True)
    )
    if post is None:
        raise PostNotFoundError(post_id)
    return post


async def list_posts(
    session: AsyncSession, club: Club, page: PageRequest
) -> Page[PostContentResponse]:
    query = select(NewsPost).where(NewsPost.club_id == club.id)
    posts = await session.scalars(paginate_query(query, page, NewsPost.published_at, NewsPost.id))
    responses = [build_content_response(club, post) for post in posts]
    return build_page(responses, page, lambda post: (post.published_at, post.id))


async def create_post(
    session: AsyncSession, club: Club, request: PostCreateRequest
) -> PostContentResponse:
    await validate_publication(session, club.id, request)
    post = NewsPost(club_id=club.id, **request.model_dump())
    session.add(post)
    await session.flush()
    await announce_post_if_due(session, club, post)
    return build_content_response(club, post)


async def update_post(
    session: AsyncSession, club: Club, post_id: UUID, request: PostUpdateRequest
) -> PostContentResponse:
    await validate_publication(session, club.id, request)
    post = await lock_post(session, club, post_id)
    if request.published_at > get_current_time():
        post.is_announced = False
        await withdraw_pushes(session, [post.id])
    for name, value in request:
        setattr(post, name, value)
    await update_post_announcement(session, club, post)
    await announce_post_if_due(session, club, post)
    publish_club_update(session, club.id, LiveTopic.NEWS)
    return build_content_response(club, post)


async def delete_post(
    session: AsyncSession, file_storage: FileStorage, club: Club, post_id: UUID
) -> None:
    post = await lock_post(session, club, post_id)
    await session.delete(post)
    await withdraw_pushes(session, [post.id])
    publish_club_update(session, club.id, LiveTopic.NEWS)
    await commit_and_delete_files(session, file_storage, post.image_keys)


async def add_image(
    session: AsyncSession, file_storage: FileStorage, club: Club, post_id: UUID, upload: UploadFile
) -> PostContentResponse:
    image = await read_upload(upload, IMAGE_TYPES, MAX_IMAGE_SIDE)
    image_key = await reserve_file_key(session, image)
    post = await lock_post(session, club, post_id)
    if len(post.image_keys) >= MAX_IMAGES_PER_POST:
        raise ConflictError(
            "image_limit_reached", f"post_id={post_id} already has {MAX_IMAGES_PER_POST} images"
        )
    await store_file(session, file_storage, image_key, image)
    post.image_keys = [*post.image_keys, image_key]
    publish_club_update(session, club.id, LiveTopic.NEWS)
    return build_content_response(club, post)


async def authorize_image_download(
    session: AsyncSession, club: Club, post_id: UUID, image_key: str
) -> None:
    require_image(await lock_post(session, club, post_id), image_key)


async def delete_image(
    session: AsyncSession, file_storage: FileStorage, club: Club, post_id: UUID, image_key: str
) -> None:
    post = await lock_post(session, club, post_id)
    require_image(post, image_key)
    post.image_keys = [key for key in post.image_keys if key != image_key]
    publish_club_update(session, club.id, LiveTopic.NEWS)
    await commit_and_delete_files(session, file_storage, [image_key])
