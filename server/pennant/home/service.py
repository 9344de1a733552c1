from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.listing import get_next_booking
from pennant.bookings.rebooking import get_latest_rebooking_suggestion
from pennant.dues.queries import get_outstanding_dues
from pennant.events.service import find_next_event
from pennant.home.schemas import HomeResponse
from pennant.members.scope import MemberScope
from pennant.news.service import count_unread_posts


async def get_home(session: AsyncSession, scope: MemberScope) -> HomeResponse:
    return HomeResponse(
        next_booking=await get_next_booking(session, scope),
        outstanding_dues=await get_outstanding_dues(session, scope),
        unread_count=await count_unread_posts(session, scope),
        next_event=await find_next_event(session, scope),
        rebooking_suggestion=await get_latest_rebooking_suggestion(session, scope),
    )
