from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.rebooking import find_suggestion
from pennant.bookings.responses import build_booking_response
from pennant.dues.queries import build_outstanding_dues
from pennant.events.responses import build_summary
from pennant.home.queries import BOOKINGS_QUERY, OVERVIEW_QUERY
from pennant.home.schemas import HomeResponse
from pennant.members.scope import MemberScope
from pennant.news.service import build_parameters as build_news_parameters


async def get_home(session: AsyncSession, scope: MemberScope) -> HomeResponse:
    parameters = {
        **scope.family_parameters,
        **build_news_parameters(scope),
        "person_id": scope.person.id,
    }
    overview = (await session.execute(OVERVIEW_QUERY, parameters)).one()
    unread_count, dues, event, *event_details = overview
    booking_rows = await session.execute(BOOKINGS_QUERY, scope.family_parameters)
    bookings = {role: booking for booking, role in booking_rows}
    next_booking, last_booking = bookings.get("next"), bookings.get("last_completed")

    return HomeResponse(
        next_booking=next_booking and await build_booking_response(session, scope, next_booking),
        outstanding_dues=build_outstanding_dues(scope, dues) if dues.id else None,
        unread_count=unread_count,
        next_event=event and build_summary(scope.club, event, *event_details),
        rebooking_suggestion=last_booking and await find_suggestion(session, scope, last_booking),
    )
