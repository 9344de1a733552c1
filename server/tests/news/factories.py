from datetime import timedelta

from dev.seed.files import save_sample_file
from pennant.news.models import NewsPost
from tests.factory import NOW
from tests.sample_files import create_jpeg


async def create_post(factory, club, **values):
    defaults = {
        "title": "New nets",
        "body": "Every court has one.",
        "published_at": NOW - timedelta(hours=1),
        "is_announced": True,
    }
    return await factory.save_row(NewsPost(club_id=club.id, **defaults | values))


async def create_post_with_image(factory, club, **values):
    image_key = await save_sample_file(
        factory.context.integrations.file_storage, create_jpeg(), ".jpg"
    )
    return await create_post(factory, club, image_keys=[image_key], **values)
