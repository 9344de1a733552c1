"""Reads of the family's bookings."""

from datetime import date
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import Booking
from pennant.bookings.queries import (
    FAMILY_BOOKING_QUERY,
    IS_ACTIVE_IN_FUTURE,
    IS_CONFIRMED,
    IS_UPCOMING,
    get_family_booking,
)
from pennant.bookings.responses import build_booking_response, build_booking_responses
from pennant.bookings.schemas import (
    BookablePerson,
    BookablePersonList,
    BookingPeriod,
    BookingResponse,
)
from pennant.bookings.slots import get_date_period
from pennant.core.errors import InvalidInputError
from pennant.core.pagination import Page, PageRequest, build_page, paginate_query
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope

MAX_DATE_RANGE_DAYS = 100

UPCOMING_QUERY = FAMILY_BOOKING_QUERY.where(IS_UPCOMING).order_by(Booking.start, Booking.id)
PAST_QUERY = FAMILY_BOOKING_QUERY.where(~IS_UPCOMING)
DATE_RANGE_QUERY = FAMILY_BOOKING_QUERY.where(
    IS_CONFIRMED, Booking.start >= bindparam("start"), Booking.start < bindparam("end")
).order_by(Booking.start, Booking.id)
BOOKABLE_PERSONS_QUERY = (
    select(
        Person,
        select(func.count())
        .where(Booking.person_id == Person.id, IS_ACTIVE_IN_FUTURE)
        .scalar_subquery(),
    )
    .join(Membership)
    .where(
        IS_FAMILY_PERSON,
        Membership.status.in_([MembershipStatus.PENDING, MembershipStatus.ACTIVE]),
    )
    .order_by(Person.user_id.nulls_last(), Person.date_of_birth, Person.id)
)


async def get_booking(
    session: AsyncSession, scope: MemberScope, booking_id: UUID
) -> BookingResponse:
    booking = await get_family_booking(session, scope, booking_id)
    return await build_booking_response(session, scope, booking)


async def list_bookings(
    session: AsyncSession, scope: MemberScope, period: BookingPeriod, page_request: PageRequest
) -> Page[BookingResponse]:
    if period == BookingPeriod.UPCOMING:
        # max_active_bookings bounds this list, so it has one page.
        return Page(items=await _list_responses(session, scope, UPCOMING_QUERY), next_cursor=None)
    query = paginate_query(PAST_QUERY, page_request, Booking.start, Booking.id)
    items = await _list_responses(session, scope, query)
    return build_page(items, page_request, lambda booking: (booking.start, booking.id))


async def list_bookings_in_date_range(
    session: AsyncSession, scope: MemberScope, start_date: date, end_date: date
) -> list[BookingResponse]:
    if not 0 <= (end_date - start_date).days <= MAX_DATE_RANGE_DAYS:
        raise InvalidInputError(
            "invalid_date_range",
            f"end_date={end_date} must be 0 to {MAX_DATE_RANGE_DAYS} days after "
            f"start_date={start_date}",
        )
    start, end = get_date_period(scope.club, start_date, end_date)
    return await _list_responses(session, scope, DATE_RANGE_QUERY, start=start, end=end)


async def list_bookable_persons(session: AsyncSession, scope: MemberScope) -> BookablePersonList:
    limit = scope.club.max_active_bookings
    rows = await session.execute(BOOKABLE_PERSONS_QUERY, scope.family_parameters)
    items = [
        BookablePerson(
            person_id=person.id,
            first_name=person.first_name,
            last_name=person.last_name,
            is_self=person.id == scope.person.id,
            active_booking_count=booking_count,
            can_book=booking_count < limit,
        )
        for person, booking_count in rows
    ]
    return BookablePersonList(items=items, max_active_bookings=limit)


async def _list_responses(
    session: AsyncSession, scope: MemberScope, query: Select[Booking], **parameters: object
) -> list[BookingResponse]:
    bookings = await session.scalars(query, scope.family_parameters | parameters)
    return await build_booking_responses(session, scope, bookings.all())
