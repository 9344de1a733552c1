"""Builds event responses with one query for the events and one for the caller's family."""

from collections.abc import Sequence

from sqlalchemy import Row, ScalarSelect, and_, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pennant.clubs.models import Club, Section
from pennant.events.models import Event, EventKind, EventRegistration, RegistrationStatus
from pennant.events.schemas import EventParticipant, EventResponse, EventSummary
from pennant.events.visibility import IS_ELIGIBLE
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.scope import IS_FAMILY_PERSON, MemberScope

SummaryRow = Row[Event, str, int, int]


def select_registration_count(status: RegistrationStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(EventRegistration.event_id == Event.id, EventRegistration.status == status)
        .scalar_subquery()
    )


def select_waitlist_position() -> ScalarSelect[int]:
    """The position of the enclosing query's EventRegistration; null unless it is waitlisted."""
    entry = aliased(EventRegistration)
    return (
        select(func.nullif(func.count(), 0))
        .where(
            EventRegistration.status == RegistrationStatus.WAITLISTED,
            entry.event_id == EventRegistration.event_id,
            entry.status == RegistrationStatus.WAITLISTED,
            entry.sequence_number <= EventRegistration.sequence_number,
        )
        .scalar_subquery()
    )


SUMMARY_QUERY = select(
    Event,
    Section.name.label("section_name"),
    select_registration_count(RegistrationStatus.REGISTERED).label("registration_count"),
    select_registration_count(RegistrationStatus.WAITLISTED).label("waitlist_count"),
).outerjoin_from(Event, Section)

# One row for each registration of a family member, or one without if they have none.
FAMILY_QUERY = (
    select(
        Person.id.label("person_id"),
        Person.first_name,
        Person.last_name,
        IS_ELIGIBLE.label("is_eligible"),
        EventRegistration.event_id,
        EventRegistration.status,
        select_waitlist_position().label("waitlist_position"),
    )
    .join_from(Person, Membership)
    .outerjoin(
        EventRegistration,
        and_(
            EventRegistration.person_id == Person.id,
            EventRegistration.event_id == any_(bindparam("event_ids")),
        ),
    )
    .where(
        IS_FAMILY_PERSON,
        Membership.status != MembershipStatus.ENDED,
    )
    .order_by(Person.user_id.is_(None), Person.date_of_birth, Person.id)
)


def build_summary(
    club: Club, event: Event, section_name: str | None, registration_count: int, waitlist_count: int
) -> EventSummary:
    return EventSummary(
        id=event.id,
        section_id=event.section_id,
        section_name=section_name,
        kind=event.kind,
        title=event.title,
        description=event.description,
        location=event.location,
        start=club.to_local_time(event.start),
        end=club.to_local_time(event.end),
        capacity=event.capacity,
        remaining_capacity=event.get_remaining_capacity(registration_count),
        registration_count=registration_count,
        waitlist_count=waitlist_count,
        is_registration_open=event.is_registration_open,
    )


async def build_responses(
    session: AsyncSession, scope: MemberScope, rows: Sequence[SummaryRow]
) -> list[EventResponse]:
    summaries = [build_summary(scope.club, *row) for row in rows]
    parameters = {
        **scope.family_parameters,
        "event_ids": [summary.id for summary in summaries],
    }
    family_rows = (await session.execute(FAMILY_QUERY, parameters)).all()
    persons = {row.person_id: row for row in family_rows}
    registrations = {(row.event_id, row.person_id): row for row in family_rows}

    def list_participants(event: EventSummary) -> list[EventParticipant]:
        if event.kind == EventKind.APPOINTMENT:
            return []
        is_open = event.is_registration_open and scope.is_active
        participants = []
        for person_id, person in persons.items():
            registration = registrations.get((event.id, person_id))
            participants.append(
                EventParticipant(
                    person_id=person_id,
                    first_name=person.first_name,
                    last_name=person.last_name,
                    is_self=person_id == scope.person.id,
                    can_register=is_open and person.is_eligible,
                    status=registration.status if registration else None,
                    waitlist_position=registration.waitlist_position if registration else None,
                )
            )
        return participants

    return [
        EventResponse(**vars(summary), participants=list_participants(summary))
        for summary in summaries
    ]
