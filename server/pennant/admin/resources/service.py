from datetime import date
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.resources.schemas import (
    AdminResourceResponse,
    ResourceCreateRequest,
    ResourceUpdateRequest,
)
from pennant.bookings.alert_delivery import notify_freed_period
from pennant.bookings.cancellation import cancel_as_club
from pennant.bookings.messages import RESOURCE_BLOCKED_EXPLANATION
from pennant.bookings.models import Booking, CancellationReason, Resource
from pennant.bookings.queries import IS_UPCOMING, lock_bookings
from pennant.bookings.resources import CLUB_RESOURCES_QUERY, lock_resource
from pennant.bookings.slots import Period, generate_slots, get_booking_window
from pennant.clubs.models import Club
from pennant.clubs.service import validate_section_ids
from pennant.core.errors import ConflictError, InvalidInputError
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update


async def list_resources(session: AsyncSession, club_id: UUID) -> list[AdminResourceResponse]:
    rows = await session.execute(CLUB_RESOURCES_QUERY, {"club_id": club_id})
    return [AdminResourceResponse.model_validate(row) for row in rows]


async def create_resource(
    session: AsyncSession, club: Club, request: ResourceCreateRequest
) -> AdminResourceResponse:
    if request.section_id:
        await validate_section_ids(session, club.id, [request.section_id])
    sort_indexes = [resource.sort_index for resource in await list_resources(session, club.id)]
    resource = Resource(
        club_id=club.id, sort_index=max(sort_indexes, default=0) + 1, **request.model_dump()
    )
    session.add(resource)
    return await _save_resource(session, resource)


async def update_resource(
    session: AsyncSession, club: Club, resource_id: UUID, request: ResourceUpdateRequest
) -> AdminResourceResponse:
    resource = await lock_resource(session, club.id, resource_id)
    if request.section_id:
        await validate_section_ids(session, club.id, [request.section_id])
    was_blocked = resource.blocked
    for field_name, value in request.model_dump(exclude_unset=True).items():
        if value is not None or field_name == "section_id":
            setattr(resource, field_name, value)
    response = await _save_resource(session, resource)

    if resource.blocked and not was_blocked:
        await _cancel_upcoming_bookings(session, resource)
    elif was_blocked and not resource.blocked:
        window = get_booking_window(club)
        await notify_freed_period(session, club, resource, Period(window.now, window.end))
    return response


async def delete_resource(session: AsyncSession, club: Club, resource_id: UUID) -> None:
    resource = await lock_resource(session, club.id, resource_id)
    if await session.scalar(select(exists().where(Booking.resource_id == resource_id))):
        raise ConflictError(
            "resource_in_use", f"resource_id={resource_id} has bookings; set blocked=true instead"
        )
    await session.delete(resource)
    publish_club_update(session, club.id, LiveTopic.AVAILABILITY)


async def _save_resource(session: AsyncSession, resource: Resource) -> AdminResourceResponse:
    _validate_opening_hours(resource)
    await session.flush()
    await session.refresh(resource, ["section"])
    publish_club_update(session, resource.club_id, LiveTopic.AVAILABILITY)
    return AdminResourceResponse.model_validate(resource)


def _validate_opening_hours(resource: Resource) -> None:
    # In UTC every day has the same slots.
    if not generate_slots(Club(time_zone="UTC"), resource, date(2000, 1, 1)):
        raise InvalidInputError(
            "invalid_opening_hours",
            f"no slot of slot_minutes={resource.slot_minutes} fits between "
            f"open_from={resource.open_from:%H:%M} and open_to={resource.open_to:%H:%M}",
        )


async def _cancel_upcoming_bookings(session: AsyncSession, resource: Resource) -> None:
    for booking in await lock_bookings(session, Booking.resource_id == resource.id, IS_UPCOMING):
        await cancel_as_club(
            session, booking, CancellationReason.RESOURCE_BLOCKED, RESOURCE_BLOCKED_EXPLANATION
        )
