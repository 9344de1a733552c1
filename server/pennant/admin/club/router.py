from uuid import UUID

from fastapi import APIRouter, UploadFile, status

from pennant.admin.club import admins, catalog, logo, settings
from pennant.admin.club.schemas import (
    ClubUpdateRequest,
    PlanCreateRequest,
    PlanUpdateRequest,
    SectionRequest,
)
from pennant.auth.dependencies import CurrentUser
from pennant.clubs.schemas import (
    ClubResponse,
    ClubSettingsResponse,
    ClubSummary,
    FeePlanResponse,
    SectionResponse,
)
from pennant.clubs.service import get_club_details
from pennant.core.context import Context, DatabaseSession
from pennant.core.schemas import ItemList
from pennant.members.scope import Admin

managed_clubs_router = APIRouter(tags=["Board: Club"])
router = APIRouter(prefix="/clubs/{club_id}/admin", tags=["Board: Club"])


@managed_clubs_router.get("/me/admin-clubs")
async def list_admin_clubs(session: DatabaseSession, user: CurrentUser) -> ItemList[ClubSummary]:
    """The clubs that you manage, including inactive ones. `id` is the `club_id`."""
    return ItemList[ClubSummary](items=await admins.list_admin_clubs(session, user.id))


@router.get("/settings")
async def get_club_settings(session: DatabaseSession, scope: Admin) -> ClubResponse:
    """The settings, with the sections and plans and their ids."""
    return await get_club_details(session, scope.club.id)


@router.patch("/settings")
async def update_club_settings(
    session: DatabaseSession, scope: Admin, request: ClubUpdateRequest
) -> ClubSettingsResponse:
    return await settings.update_settings(session, scope.club, request)


@router.put("/logo")
async def upload_logo(
    context: Context, session: DatabaseSession, scope: Admin, file: UploadFile
) -> ClubSettingsResponse:
    """Takes a PNG, JPEG or WebP image, ideally square. The logo is public."""
    return await logo.upload_logo(session, context.integrations.file_storage, scope.club, file)


@router.delete("/logo")
async def delete_logo(
    context: Context, session: DatabaseSession, scope: Admin
) -> ClubSettingsResponse:
    return await logo.replace_logo(session, context.integrations.file_storage, scope.club, None)


@router.put("/activation")
async def activate_club(session: DatabaseSession, scope: Admin) -> ClubSettingsResponse:
    """Lets members find and use the club, and starts billing. Activation is free."""
    return settings.activate_club(session, scope.club)


@router.delete("/activation")
async def deactivate_club(session: DatabaseSession, scope: Admin) -> ClubSettingsResponse:
    """Closes the club to members and stops billing and push. No data is deleted."""
    return settings.deactivate_club(session, scope.club)


@router.post("/sections", status_code=status.HTTP_201_CREATED)
async def create_section(
    session: DatabaseSession, scope: Admin, request: SectionRequest
) -> SectionResponse:
    return await catalog.create_section(session, scope.club.id, request.name)


@router.put("/sections/{section_id}")
async def rename_section(
    session: DatabaseSession, scope: Admin, section_id: UUID, request: SectionRequest
) -> SectionResponse:
    return await catalog.rename_section(session, scope.club.id, section_id, request.name)


@router.delete("/sections/{section_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_section(session: DatabaseSession, scope: Admin, section_id: UUID) -> None:
    """Refused while a member, resource, post, event or document belongs to the section."""
    await catalog.delete_section(session, scope.club.id, section_id)


@router.post("/plans", status_code=status.HTTP_201_CREATED)
async def create_plan(
    session: DatabaseSession, scope: Admin, request: PlanCreateRequest
) -> FeePlanResponse:
    return await catalog.create_plan(session, scope.club.id, request)


@router.patch("/plans/{plan_id}")
async def update_plan(
    session: DatabaseSession, scope: Admin, plan_id: UUID, request: PlanUpdateRequest
) -> FeePlanResponse:
    return await catalog.update_plan(session, scope.club.id, plan_id, request)


@router.delete("/plans/{plan_id}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_plan(session: DatabaseSession, scope: Admin, plan_id: UUID) -> None:
    """Refused for the default plan and for the plan of any current or former member."""
    await catalog.delete_plan(session, scope.club.id, plan_id)
