from sqlalchemy import select

from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.context import AppContext
from pennant.news.announcements import announce_post_if_due
from pennant.news.models import NewsPost

BATCH_SIZE = 100


async def announce_scheduled_posts(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        rows = await session.execute(
            select(Club, NewsPost)
            .join_from(NewsPost, Club)
            .where(~NewsPost.is_announced, NewsPost.published_at <= get_current_time())
            .order_by(NewsPost.published_at)
            .limit(BATCH_SIZE)
            .with_for_update(of=NewsPost, key_share=True, skip_locked=True)
        )
        for club, post in rows:
            await announce_post_if_due(session, club, post)
