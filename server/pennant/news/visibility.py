"""The one rule behind the feed, the detail, the images, the unread count and the push."""

from uuid import UUID

from sqlalchemy import Select, and_, exists, or_, select

from pennant.core.errors import NotFoundError
from pennant.core.query_parameters import CURRENT_TIME
from pennant.members.models import Membership, MembershipStatus, Person, SectionMembership
from pennant.news.models import NewsPost

# Relates a NewsPost to the Membership of its reader.
IS_POST_VISIBLE = and_(
    NewsPost.club_id == Membership.club_id,
    NewsPost.published_at <= CURRENT_TIME,
    Membership.status != MembershipStatus.ENDED,
    or_(
        NewsPost.section_id.is_(None),
        and_(
            Membership.status == MembershipStatus.ACTIVE,
            exists().where(
                SectionMembership.membership_id == Membership.id,
                SectionMembership.section_id == NewsPost.section_id,
            ),
        ),
    ),
)


class PostNotFoundError(NotFoundError):
    def __init__(self, post_id: UUID) -> None:
        super().__init__("post_not_found", f"post_id={post_id} does not exist")


def select_audience_user_ids(post_id: UUID) -> Select[str | None]:
    return (
        select(Person.user_id)
        .join_from(Person, Membership)
        .join(NewsPost, IS_POST_VISIBLE)
        .where(NewsPost.id == post_id)
    )
