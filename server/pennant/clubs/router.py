from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from pennant.clubs import service
from pennant.clubs.schemas import ClubResponse, ClubSummary
from pennant.core.context import Context, DatabaseSession
from pennant.core.downloads import build_download_response
from pennant.core.schemas import ItemList, SearchQuery

router = APIRouter(prefix="/clubs", tags=["Clubs"])


@router.get("")
async def search_clubs(session: DatabaseSession, query: SearchQuery) -> ItemList[ClubSummary]:
    """Finds active clubs by name or city, ignoring case and accents."""
    return ItemList(items=await service.search_clubs(session, query))


@router.get("/{club_id}")
async def get_club(session: DatabaseSession, club_id: UUID) -> ClubResponse:
    return await service.get_club_details(session, club_id)


@router.get("/{club_id}/logo", response_class=FileResponse)
async def download_logo(context: Context, session: DatabaseSession, club_id: UUID) -> FileResponse:
    logo_key = await service.get_logo_key(session, club_id)
    response = await build_download_response(context.integrations.file_storage, logo_key, logo_key)
    response.headers["Cache-Control"] = "public, max-age=31536000"
    return response
