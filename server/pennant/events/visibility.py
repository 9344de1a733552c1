"""Who sees an event, and who may take part in one."""

from uuid import UUID

from sqlalchemy import Select, and_, exists, or_, select
from sqlalchemy.orm import aliased

from pennant.core.errors import NotFoundError
from pennant.events.models import Event, EventRegistration
from pennant.members.audience import build_family_section_condition
from pennant.members.models import Membership, MembershipStatus, Person

registered_person = aliased(Person)

# These two conditions relate an Event to the Person and Membership of an account holder.
IS_IN_EVENT_AUDIENCE = and_(
    Membership.status == MembershipStatus.ACTIVE,
    or_(
        Event.section_id.is_(None),
        build_family_section_condition(
            Event.section_id, [MembershipStatus.ACTIVE, MembershipStatus.PENDING]
        ),
    ),
)
IS_EVENT_VISIBLE = or_(
    IS_IN_EVENT_AUDIENCE,
    # A family's own registrations stay visible after a suspension or a change of section.
    and_(
        Membership.status.in_([MembershipStatus.ACTIVE, MembershipStatus.SUSPENDED]),
        exists().where(
            EventRegistration.event_id == Event.id,
            EventRegistration.person_id == registered_person.id,
            registered_person.manager_user_id == Person.user_id,
        ),
    ),
)

# Applies to the Person and Membership of a participant.
IS_ELIGIBLE = or_(
    Membership.status == MembershipStatus.ACTIVE,
    and_(Membership.status == MembershipStatus.PENDING, Person.user_id.is_(None)),
)


class EventNotFoundError(NotFoundError):
    def __init__(self, event_id: UUID) -> None:
        super().__init__("event_not_found", f"event_id={event_id} does not exist")


def select_audience_user_ids(event_id: UUID) -> Select[str | None]:
    return (
        select(Person.user_id)
        .join_from(Person, Membership)
        .join(Event, Event.club_id == Person.club_id)
        .where(Event.id == event_id, IS_IN_EVENT_AUDIENCE)
        .correlate(None)
    )
