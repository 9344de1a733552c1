"""A member's view of the events."""

from datetime import datetime
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Select, and_, bindparam, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.core.pagination import Page, PageRequest, build_page
from pennant.core.query_parameters import CURRENT_TIME
from pennant.events.models import Event, EventKind
from pennant.events.responses import SUMMARY_QUERY, build_responses
from pennant.events.schemas import EventResponse
from pennant.events.visibility import IS_EVENT_VISIBLE, EventNotFoundError
from pennant.members.models import Membership, Person
from pennant.members.scope import MemberScope

VISIBLE_EVENTS_QUERY = (
    SUMMARY_QUERY.join(
        Person, and_(Person.id == bindparam("person_id"), Person.club_id == Event.club_id)
    )
    .join(Membership, Membership.person_id == Person.id)
    .where(IS_EVENT_VISIBLE)
    .order_by(Event.start, Event.id)
)
EVENT_BY_ID_QUERY = VISIBLE_EVENTS_QUERY.where(Event.id == bindparam("event_id"))
MONTH_EVENTS_QUERY = VISIBLE_EVENTS_QUERY.where(
    Event.end > bindparam("month_start"), Event.start < bindparam("month_end")
)
UPCOMING_EVENTS_QUERY = VISIBLE_EVENTS_QUERY.where(Event.end > CURRENT_TIME)
UPCOMING_PAGE_QUERY = UPCOMING_EVENTS_QUERY.where(Event.kind.in_(bindparam("kinds"))).limit(
    bindparam("row_limit")
)
NEXT_EVENT_QUERY = UPCOMING_EVENTS_QUERY.where(
    Event.kind == EventKind.EVENT, Event.start > CURRENT_TIME
).limit(1)


async def load_events(
    session: AsyncSession,
    scope: MemberScope,
    query: Select[Event, str, int, int],
    **parameters: object,
) -> list[EventResponse]:
    rows = await session.execute(query, {"person_id": scope.person.id, **parameters})
    return await build_responses(session, scope, rows.all())


async def list_upcoming_events(
    session: AsyncSession, scope: MemberScope, kind: EventKind | None, page: PageRequest
) -> Page[EventResponse]:
    query = UPCOMING_PAGE_QUERY
    if page.cursor is not None:
        query = query.where(tuple_(Event.start, Event.id) > page.cursor)
    kinds = list(EventKind) if kind is None else [kind]
    events = await load_events(session, scope, query, kinds=kinds, row_limit=page.limit + 1)
    return build_page(events, page, lambda event: (event.start, event.id))


async def list_month_events(
    session: AsyncSession, scope: MemberScope, month: str
) -> list[EventResponse]:
    """List the events and appointments that overlap `month` (YYYY-MM) in club time."""
    month_start = datetime.strptime(month, "%Y-%m").replace(tzinfo=scope.club.zone_info)
    month_end = month_start + relativedelta(months=1)
    return await load_events(
        session, scope, MONTH_EVENTS_QUERY, month_start=month_start, month_end=month_end
    )


async def get_visible_event(
    session: AsyncSession, scope: MemberScope, event_id: UUID
) -> EventResponse:
    events = await load_events(session, scope, EVENT_BY_ID_QUERY, event_id=event_id)
    if not events:
        raise EventNotFoundError(event_id)
    return events[0]
