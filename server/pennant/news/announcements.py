from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.localization import MessageTemplate, MessageText
from pennant.news.models import NewsPost
from pennant.news.visibility import select_audience_user_ids
from pennant.notifications.announcements import queue_announcement, update_announcement
from pennant.notifications.pushes import Push
from pennant.notifications.schemas import LiveTopic, PushKind
from pennant.notifications.updates import publish_club_update

PUSH_LIFETIME = timedelta(days=3)

POST_PUBLISHED = MessageTemplate(
    en=MessageText("News from {club}", "{title}"),
    de=MessageText("{club}: Neuigkeiten", "{title}"),
)


def build_announcement(club: Club, post: NewsPost) -> Push:
    text = POST_PUBLISHED.render_text(club=club.name, title=post.title)
    return Push(club, PushKind.NEWS, post.id, text, post.published_at + PUSH_LIFETIME)


async def announce_post_if_due(session: AsyncSession, club: Club, post: NewsPost) -> None:
    """Push a published post once. The caller has created or locked `post`."""
    now = get_current_time()
    if post.is_announced or post.published_at > now:
        return
    post.is_announced = True
    publish_club_update(session, club.id, LiveTopic.NEWS)
    push = build_announcement(club, post)
    if push.expires_at > now:
        await queue_announcement(session, select_audience_user_ids(post.id), push)


async def update_post_announcement(session: AsyncSession, club: Club, post: NewsPost) -> None:
    push = build_announcement(club, post)
    await update_announcement(session, select_audience_user_ids(post.id), push)
