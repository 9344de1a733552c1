import secrets

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.auth.service import require_verified_user
from pennant.calendar_feed.entries import list_booking_entries, list_event_entries
from pennant.calendar_feed.icalendar import render_calendar
from pennant.calendar_feed.models import CalendarFeed
from pennant.calendar_feed.schemas import CalendarFeedExport, CalendarFeedResponse
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.errors import NotFoundError
from pennant.members.scope import MemberScope

TOKEN_BYTES = 32


async def get_feed(session: AsyncSession, scope: MemberScope) -> CalendarFeedResponse:
    feed = await session.get(CalendarFeed, (scope.user_id, scope.club.id))
    return CalendarFeedResponse(feed_url=feed.feed_url if feed else None)


async def enable_feed(session: AsyncSession, scope: MemberScope) -> CalendarFeedResponse:
    # The token outlives sessions, so it must not go to someone who only registered the address.
    await require_verified_user(session, scope.user_id)
    token = secrets.token_urlsafe(TOKEN_BYTES)
    await session.execute(
        insert(CalendarFeed)
        .values(user_id=scope.user_id, club_id=scope.club.id, token=token)
        .on_conflict_do_nothing()
    )
    return await get_feed(session, scope)


async def revoke_feed(session: AsyncSession, scope: MemberScope) -> None:
    await session.execute(
        delete(CalendarFeed).where(
            CalendarFeed.user_id == scope.user_id, CalendarFeed.club_id == scope.club.id
        )
    )


async def render_feed(session: AsyncSession, token: str) -> str:
    result = await session.execute(
        select(CalendarFeed.user_id, Club)
        .join_from(CalendarFeed, Club)
        .where(CalendarFeed.token == token, Club.active)
    )
    row = result.first()
    if row is None:
        raise NotFoundError("feed_not_found", "the token is unknown or revoked")
    user_id, club = row
    entries = [
        *await list_booking_entries(session, club, user_id),
        *await list_event_entries(session, club, user_id),
    ]
    return render_calendar(club.name, entries, get_current_time())


async def export_calendar_feeds(session: AsyncSession, user_id: str) -> list[CalendarFeedExport]:
    feeds = await session.scalars(select(CalendarFeed).where(CalendarFeed.user_id == user_id))
    return [CalendarFeedExport.model_validate(feed) for feed in feeds]
