from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import load_tables, read_content_file
from dev.seed.files import save_sample_file
from dev.seed.sample_club import SampleClub
from pennant.core.clock import get_current_time
from pennant.integrations.file_storage import FileStorage
from pennant.news.models import NewsPost, NewsRead

# The test logins have read every post that is older.
UNREAD_AGE = timedelta(days=4)


@dataclass(frozen=True)
class PostProfile:
    title: str
    body: str
    age_hours: int
    section: str | None = None
    illustrations: Sequence[str] = ()


async def build_post(
    file_storage: FileStorage, sample: SampleClub, profile: PostProfile
) -> NewsPost:
    return NewsPost(
        club_id=sample.club.id,
        section_id=sample.sections[profile.section].id if profile.section else None,
        title=profile.title,
        body=profile.body,
        image_keys=[
            await save_sample_file(
                file_storage, read_content_file(f"illustrations/{stem}.jpg"), ".jpg"
            )
            for stem in profile.illustrations
        ],
        published_at=get_current_time() - timedelta(hours=profile.age_hours),
        is_announced=True,
    )


async def seed_news(session: AsyncSession, file_storage: FileStorage, sample: SampleClub) -> None:
    posts = [
        await build_post(file_storage, sample, PostProfile(**table))
        for table in load_tables("posts.toml")["posts"]
    ]
    session.add_all(posts)
    await session.flush()
    session.add_all(
        NewsRead(user_id=member.manager_user_id, post_id=post.id, read_at=post.published_at)
        for member in sample.members.values()
        for post in posts
        if member.membership.joined_at <= post.published_at < get_current_time() - UNREAD_AGE
    )


async def seed_welcome_post(
    session: AsyncSession, file_storage: FileStorage, sample: SampleClub
) -> None:
    profile = PostProfile(
        title=f"Welcome to {sample.club.name}",
        body="From today you can book, pay your fees and follow the club’s news in the app.",
        age_hours=48,
        illustrations=["clubhouse"],
    )
    session.add(await build_post(file_storage, sample, profile))
