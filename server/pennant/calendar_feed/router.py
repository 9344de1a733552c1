from fastapi import APIRouter, Response

from pennant.calendar_feed import service
from pennant.calendar_feed.schemas import CalendarFeedResponse, FeedToken
from pennant.core.context import DatabaseSession
from pennant.members.scope import AnyMember

router = APIRouter(tags=["Calendar feed"])


class CalendarResponse(Response):
    media_type = "text/calendar"


@router.get("/clubs/{club_id}/calendar-feed")
async def get_calendar_feed(session: DatabaseSession, scope: AnyMember) -> CalendarFeedResponse:
    return await service.get_feed(session, scope)


@router.put("/clubs/{club_id}/calendar-feed")
async def enable_calendar_feed(session: DatabaseSession, scope: AnyMember) -> CalendarFeedResponse:
    """Creates the member's private address, or returns the existing one."""
    return await service.enable_feed(session, scope)


@router.delete("/clubs/{club_id}/calendar-feed", status_code=204)
async def revoke_calendar_feed(session: DatabaseSession, scope: AnyMember) -> None:
    await service.revoke_feed(session, scope)


@router.get("/calendar-feeds/{token}.ics", response_class=CalendarResponse)
async def download_calendar(session: DatabaseSession, token: FeedToken) -> CalendarResponse:
    """The family's bookings and registered events. The token is the only credential."""
    calendar = await service.render_feed(session, token)
    return CalendarResponse(calendar, headers={"Cache-Control": "private, no-cache"})
