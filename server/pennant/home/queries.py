"""Home's five parts in two statements, because each statement has a high fixed cost."""

from sqlalchemy import literal, select, true, union_all
from sqlalchemy.orm import Bundle, aliased

from pennant.bookings.models import Booking
from pennant.bookings.queries import BOOKING_QUERY, IS_CONFIRMED, IS_UPCOMING
from pennant.core.query_parameters import CURRENT_TIME
from pennant.dues.queries import OUTSTANDING_QUERY
from pennant.events.models import Event
from pennant.events.service import NEXT_EVENT_QUERY
from pennant.members.scope import IS_FAMILY_PERSON
from pennant.news.service import UNREAD_COUNT_QUERY

FAMILY_BOOKING_IDS = select(Booking.id).join(Booking.person).where(IS_FAMILY_PERSON)
BOOKING_ROLES = union_all(
    # The running or next booking, which can be a hold.
    FAMILY_BOOKING_IDS.add_columns(literal("next").label("role"))
    .where(IS_UPCOMING)
    .order_by(Booking.start, Booking.id)
    .limit(1),
    FAMILY_BOOKING_IDS.add_columns(literal("last_completed"))
    .where(IS_CONFIRMED, Booking.end <= CURRENT_TIME)
    .order_by(Booking.start.desc())
    .limit(1),
).subquery()
BOOKINGS_QUERY = BOOKING_QUERY.add_columns(BOOKING_ROLES.c.role).join(
    BOOKING_ROLES, BOOKING_ROLES.c.id == Booking.id
)

NEWS = UNREAD_COUNT_QUERY.subquery()
DUES = OUTSTANDING_QUERY.subquery()
NEXT_EVENT = NEXT_EVENT_QUERY.subquery()
# Always one row, in which the columns of a missing due or event are null.
OVERVIEW_QUERY = (
    select(
        NEWS.c.unread_count,
        Bundle("dues", *DUES.c),
        aliased(Event, NEXT_EVENT, name="event"),
        NEXT_EVENT.c.section_name,
        NEXT_EVENT.c.registration_count,
        NEXT_EVENT.c.waitlist_count,
    )
    .select_from(NEWS)
    .outerjoin(DUES, true())
    .outerjoin(NEXT_EVENT, true())
)
