from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.bookings.models import Resource
from pennant.clubs.models import Section
from pennant.core.errors import NotFoundError

CLUB_RESOURCES_QUERY = (
    select(Resource.__table__, Section.name.label("section_name"))
    .outerjoin(Section)
    .where(Resource.club_id == bindparam("club_id"))
    .order_by(Resource.sort_index, Resource.name, Resource.id)
)
LOCK_RESOURCE_QUERY = (
    select(Resource)
    .where(Resource.id == bindparam("resource_id"), Resource.club_id == bindparam("club_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


class ResourceNotFoundError(NotFoundError):
    def __init__(self, resource_id: UUID) -> None:
        super().__init__("resource_not_found", f"resource_id={resource_id} does not exist")


async def get_resource(session: AsyncSession, club_id: UUID, resource_id: UUID) -> Resource:
    resource = await session.get(Resource, resource_id)
    if resource is None or resource.club_id != club_id:
        raise ResourceNotFoundError(resource_id)
    return resource


async def lock_resource(session: AsyncSession, club_id: UUID, resource_id: UUID) -> Resource:
    """Serialize the writes that occupy a resource: bookings, reschedules and blocks.

    The exclusion constraint cannot compare a booking with a block, which is in another table.
    """
    parameters = {"resource_id": resource_id, "club_id": club_id}
    resource = await session.scalar(LOCK_RESOURCE_QUERY, parameters)
    if resource is None:
        raise ResourceNotFoundError(resource_id)
    return resource
