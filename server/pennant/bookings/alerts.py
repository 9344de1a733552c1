"""A member's subscriptions to occupied slots."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from pennant.bookings.models import Booking, Resource, SlotAlert
from pennant.bookings.occupancy import list_occupancies
from pennant.bookings.resources import get_resource
from pennant.bookings.schemas import SlotAlertRequest, SlotAlertResponse, SlotAlertScope
from pennant.bookings.slots import require_slot_in_window
from pennant.clubs.models import Club, Section
from pennant.core.errors import ConflictError, InvalidInputError, NotFoundError
from pennant.core.query_parameters import CURRENT_TIME
from pennant.members.family import lock_participant
from pennant.members.models import Person
from pennant.members.scope import MemberScope
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_user_update

MAX_ALERTS_PER_MEMBER = 10

ALERT_COVERS_RESOURCE = or_(
    SlotAlert.resource_id == Resource.id, SlotAlert.section_id == Resource.section_id
)
ALERT_QUERY = (
    select(SlotAlert)
    .options(joinedload(SlotAlert.resource), joinedload(SlotAlert.section))
    .where(SlotAlert.start > CURRENT_TIME)
    .order_by(SlotAlert.start, SlotAlert.id)
)
MEMBER_ALERTS_QUERY = ALERT_QUERY.where(SlotAlert.person_id == bindparam("person_id"))
DELETE_FULFILLED_ALERTS = (
    delete(SlotAlert)
    .where(
        SlotAlert.person_id == Person.id,
        Person.user_id == bindparam("user_id"),
        SlotAlert.start == bindparam("slot_start"),
        Resource.id == bindparam("booked_resource_id"),
        ALERT_COVERS_RESOURCE,
    )
    .execution_options(synchronize_session=False)
)


def build_alert_response(club: Club, alert: SlotAlert) -> SlotAlertResponse:
    return SlotAlertResponse(
        id=alert.id,
        scope=SlotAlertScope.SECTION if alert.section else SlotAlertScope.RESOURCE,
        resource_id=alert.resource_id,
        resource_name=alert.resource.name,
        section_name=alert.section.name if alert.section else None,
        start=club.to_local_time(alert.start),
        end=club.to_local_time(alert.end),
    )


async def list_alerts(session: AsyncSession, scope: MemberScope) -> list[SlotAlertResponse]:
    alerts = await session.scalars(MEMBER_ALERTS_QUERY, {"person_id": scope.person.id})
    return [build_alert_response(scope.club, alert) for alert in alerts]


async def create_alert(
    session: AsyncSession, scope: MemberScope, request: SlotAlertRequest
) -> SlotAlertResponse:
    """Subscribe to a slot. Repeating a resource and start only changes the alert's scope."""
    # The lock on Person serializes the MAX_ALERTS_PER_MEMBER check.
    await lock_participant(session, scope, scope.person.id)
    resource = await get_resource(session, scope.club.id, request.resource_id)
    slot = require_slot_in_window(scope.club, resource, request.start)
    if not resource.blocked and not await list_occupancies(session, resource, slot):
        raise ConflictError("slot_free", f"start={slot.start.isoformat()} can be booked")
    section = await _get_covered_section(session, resource, request.scope)

    alerts = (await session.scalars(MEMBER_ALERTS_QUERY, {"person_id": scope.person.id})).all()
    alert = next(
        (each for each in alerts if each.resource_id == resource.id and each.start == slot.start),
        None,
    )
    if alert is None:
        if len(alerts) >= MAX_ALERTS_PER_MEMBER:
            raise ConflictError(
                "alert_limit_reached", f"a member can have {MAX_ALERTS_PER_MEMBER} slot alerts"
            )
        alert = SlotAlert(
            person_id=scope.person.id, resource=resource, start=slot.start, end=slot.end
        )
        session.add(alert)
    alert.section = section
    await session.flush()
    _publish_alert_update(session, scope)
    return build_alert_response(scope.club, alert)


async def delete_alert(session: AsyncSession, scope: MemberScope, alert_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(SlotAlert)
        .where(SlotAlert.id == alert_id, SlotAlert.person_id == scope.person.id)
        .returning(SlotAlert.id)
    )
    if deleted_id is None:
        raise NotFoundError("alert_not_found", f"alert_id={alert_id} does not exist")
    _publish_alert_update(session, scope)


async def delete_fulfilled_alerts(session: AsyncSession, booking: Booking) -> None:
    """Delete the alerts of the booking's family manager that cover the booked slot."""
    parameters = {
        "user_id": booking.person.manager_user_id,
        "slot_start": booking.start,
        "booked_resource_id": booking.resource_id,
    }
    await session.execute(DELETE_FULFILLED_ALERTS, parameters)


async def delete_person_alerts(session: AsyncSession, person_ids: Collection[UUID]) -> None:
    await session.execute(delete(SlotAlert).where(SlotAlert.person_id.in_(person_ids)))


async def _get_covered_section(
    session: AsyncSession, resource: Resource, alert_scope: SlotAlertScope
) -> Section | None:
    if alert_scope == SlotAlertScope.RESOURCE:
        return None
    if resource.section_id is None:
        raise InvalidInputError(
            "resource_without_section", f"resource_id={resource.id} belongs to no section"
        )
    return await session.get(Section, resource.section_id)


def _publish_alert_update(session: AsyncSession, scope: MemberScope) -> None:
    for topic in (LiveTopic.AVAILABILITY, LiveTopic.BOOKINGS):
        publish_user_update(session, scope.club.id, topic, [scope.user_id])
