from uuid import UUID

from fastapi import APIRouter

from pennant.admin.resources import blocks, service
from pennant.admin.resources.schemas import (
    AdminResourceResponse,
    CreatedResourceBlocks,
    ResourceBlockRequest,
    ResourceBlockResponse,
    ResourceCreateRequest,
    ResourceUpdateRequest,
)
from pennant.core.context import DatabaseSession
from pennant.core.schemas import ItemList
from pennant.members.scope import Admin

router = APIRouter(prefix="/clubs/{club_id}/admin", tags=["Board: Resources and closures"])


@router.get("/resources")
async def list_resources(session: DatabaseSession, scope: Admin) -> ItemList[AdminResourceResponse]:
    """Lists the courts, pitches and rooms in the order in which members see them."""
    return ItemList(items=await service.list_resources(session, scope.club.id))


@router.post("/resources", status_code=201)
async def create_resource(
    session: DatabaseSession, scope: Admin, request: ResourceCreateRequest
) -> AdminResourceResponse:
    """Adds a resource at the end of the list. A price needs the club's payment account."""
    return await service.create_resource(session, scope.club, request)


@router.patch("/resources/{resource_id}")
async def update_resource(
    session: DatabaseSession, scope: Admin, resource_id: UUID, request: ResourceUpdateRequest
) -> AdminResourceResponse:
    """Edits a resource. Existing bookings keep their time and price.

    `blocked: true` closes it until further notice: its upcoming bookings are cancelled and
    refunded in full, and the members are told by push and e-mail.
    """
    return await service.update_resource(session, scope.club, resource_id, request)


@router.delete("/resources/{resource_id}", status_code=204)
async def delete_resource(session: DatabaseSession, scope: Admin, resource_id: UUID) -> None:
    """Deletes a resource that has never been booked."""
    await service.delete_resource(session, scope.club, resource_id)


@router.get("/resource-blocks")
async def list_resource_blocks(
    session: DatabaseSession, scope: Admin, resource_id: UUID | None = None
) -> ItemList[ResourceBlockResponse]:
    """Lists the current and future closures, earliest first."""
    return ItemList(items=await blocks.list_blocks(session, scope.club, resource_id))


@router.post("/resource-blocks", status_code=201)
async def create_resource_blocks(
    session: DatabaseSession, scope: Admin, request: ResourceBlockRequest
) -> CreatedResourceBlocks:
    """Closes a resource for a period, once or every week at the same club time.

    Bookings in the way, running ones included, are cancelled and refunded in full, and the
    members are told by push and e-mail.
    """
    return await blocks.create_blocks(session, scope.club, request)


@router.delete("/resource-blocks/{block_id}", status_code=204)
async def delete_resource_block(session: DatabaseSession, scope: Admin, block_id: UUID) -> None:
    """Lifts a closure, or one week of a weekly closure. Cancelled bookings stay cancelled."""
    await blocks.delete_block(session, scope.club, block_id)


@router.delete("/resource-block-series/{series_id}", status_code=204)
async def delete_resource_block_series(
    session: DatabaseSession, scope: Admin, series_id: UUID
) -> None:
    """Lifts all remaining weeks of a weekly closure."""
    await blocks.delete_block_series(session, scope.club, series_id)
