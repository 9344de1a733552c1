"""Sample data, with dates relative to today."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import Account, load_accounts
from dev.seed.bookings import seed_bookings, seed_empty_courts
from dev.seed.clubs import seed_club, seed_other_clubs
from dev.seed.documents import seed_documents
from dev.seed.dues import seed_dues
from dev.seed.events import seed_events
from dev.seed.members import seed_members
from dev.seed.news import seed_news, seed_welcome_post
from dev.seed.sample_club import SampleClub
from pennant.clubs.models import Club
from pennant.core.context import AppContext

SAMPLE_CLUB_NAME = "Tennisclub Blau-Weiß"


async def seed_sample_club(
    session: AsyncSession, context: AppContext, name: str, accounts: dict[str, Account]
) -> SampleClub:
    file_storage = context.integrations.file_storage
    sample = await seed_club(session, file_storage, name)
    await seed_members(session, sample, accounts)
    await seed_bookings(session, sample)
    await seed_dues(session, sample)
    await seed_news(session, file_storage, sample)
    await seed_events(session, sample)
    await seed_documents(session, file_storage, sample)
    return sample


async def seed_empty_database(context: AppContext) -> None:
    async with context.session_factory() as session:
        if not await session.scalar(select(exists(Club))):
            await seed_sample_club(session, context, SAMPLE_CLUB_NAME, load_accounts())
            for other_club in await seed_other_clubs(session, context.integrations.file_storage):
                seed_empty_courts(session, other_club)
                await seed_welcome_post(session, context.integrations.file_storage, other_club)
            await session.commit()
    # The pool's connections are bound to this event loop, and the server runs on another.
    await context.engine.dispose()
