"""A member's view of the news."""

from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, bindparam, exists, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club, Section
from pennant.core.errors import NotFoundError
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.core.query_parameters import CURRENT_TIME
from pennant.members.models import Membership
from pennant.members.scope import MemberScope
from pennant.news.models import NewsPost, NewsRead
from pennant.news.schemas import NewsReadExport, PostResponse
from pennant.news.visibility import IS_POST_VISIBLE, PostNotFoundError
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update

SectionFilter = UUID | Literal["club"] | None

IS_READABLE = and_(
    Membership.id == bindparam("membership_id"),
    # Implied by the rule, but a constant lets the index return the feed in order.
    NewsPost.club_id == bindparam("club_id"),
    IS_POST_VISIBLE,
)
IS_UNREAD = and_(
    NewsPost.published_at >= Membership.joined_at,
    ~exists().where(NewsRead.user_id == bindparam("reader_id"), NewsRead.post_id == NewsPost.id),
)
POST_QUERY = (
    select(NewsPost, Section.name, IS_UNREAD.label("is_unread"))
    .join_from(NewsPost, Membership, IS_READABLE)
    .outerjoin(Section, Section.id == NewsPost.section_id)
)
POST_BY_ID_QUERY = POST_QUERY.where(NewsPost.id == bindparam("post_id"))
UNREAD_COUNT_QUERY = (
    select(func.count().label("unread_count"))
    .join_from(NewsPost, Membership, IS_READABLE)
    .where(IS_UNREAD)
)


def build_parameters(scope: MemberScope) -> dict[str, UUID | str]:
    return {
        "membership_id": scope.membership.id,
        "club_id": scope.club.id,
        "reader_id": scope.user_id,
    }


def build_post_response(club: Club, row: Row[NewsPost, str, bool]) -> PostResponse:
    post, section_name, is_unread = row
    return PostResponse(
        id=post.id,
        section_id=post.section_id,
        section_name=section_name,
        title=post.title,
        body=post.body,
        image_urls=[f"/clubs/{club.id}/news/{post.id}/images/{key}" for key in post.image_keys],
        published_at=club.to_local_time(post.published_at),
        is_unread=is_unread,
    )


async def list_visible_posts(
    session: AsyncSession, scope: MemberScope, section: SectionFilter, page: PageRequest
) -> Page[PostResponse]:
    query = POST_QUERY
    if section is not None:
        query = query.where(NewsPost.section_id == (None if section == "club" else section))
    rows = await session.execute(
        paginate_query(query, page, NewsPost.published_at, NewsPost.id), build_parameters(scope)
    )
    posts = [build_post_response(scope.club, row) for row in rows]
    return build_page(posts, page, lambda post: (post.published_at, post.id))


async def get_visible_row(
    session: AsyncSession, scope: MemberScope, post_id: UUID
) -> Row[NewsPost, str, bool]:
    rows = await session.execute(POST_BY_ID_QUERY, build_parameters(scope) | {"post_id": post_id})
    row = rows.first()
    if row is None:
        raise PostNotFoundError(post_id)
    return row


async def get_visible_post(
    session: AsyncSession, scope: MemberScope, post_id: UUID
) -> PostResponse:
    return build_post_response(scope.club, await get_visible_row(session, scope, post_id))


def require_image(post: NewsPost, image_key: str) -> None:
    if image_key not in post.image_keys:
        raise NotFoundError("image_not_found", f"post_id={post.id} has no such image")


async def authorize_image_download(
    session: AsyncSession, scope: MemberScope, post_id: UUID, image_key: str
) -> None:
    post, _, _ = await get_visible_row(session, scope, post_id)
    require_image(post, image_key)


async def mark_posts_read(
    session: AsyncSession, scope: MemberScope, *conditions: ColumnElement[bool]
) -> None:
    """Mark the member's unread posts that match `conditions`, by default all of them."""
    unread_posts = (
        select(literal(scope.user_id), NewsPost.id, CURRENT_TIME)
        .join_from(NewsPost, Membership, IS_READABLE)
        .where(IS_UNREAD, *conditions)
        # FOR KEY SHARE skips a post that is deleted meanwhile and would violate the foreign key.
        .with_for_update(of=NewsPost, read=True, key_share=True)
        .params(build_parameters(scope))
    )
    await session.execute(
        insert(NewsRead)
        .from_select(["user_id", "post_id", "read_at"], unread_posts)
        .on_conflict_do_nothing()
    )
    publish_user_update(session, scope.club.id, LiveTopic.NEWS, [scope.user_id])


async def mark_post_read(session: AsyncSession, scope: MemberScope, post_id: UUID) -> None:
    post = await get_visible_post(session, scope, post_id)
    if post.is_unread:
        await mark_posts_read(session, scope, NewsPost.id == post_id)


async def export_news_reads(session: AsyncSession, user_id: str) -> list[NewsReadExport]:
    rows = await session.execute(
        select(NewsPost.club_id, NewsRead.post_id, NewsPost.title, NewsRead.read_at)
        .join_from(NewsRead, NewsPost)
        .where(NewsRead.user_id == user_id)
        .order_by(NewsRead.read_at)
    )
    return [NewsReadExport.model_validate(row) for row in rows]
