from fastapi import APIRouter

from pennant.core.context import DatabaseSession
from pennant.home import service
from pennant.home.schemas import HomeResponse
from pennant.members.scope import AnyMember

router = APIRouter(prefix="/clubs/{club_id}/home", tags=["Home"])


@router.get("")
async def get_home(session: DatabaseSession, scope: AnyMember) -> HomeResponse:
    return await service.get_home(session, scope)
