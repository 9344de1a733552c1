from fastapi import APIRouter

from pennant.account import profile
from pennant.account.schemas import OwnClubResponse, ProfileUpdateRequest
from pennant.auth.dependencies import CurrentUser
from pennant.auth.schemas import UserResponse
from pennant.core.context import DatabaseSession
from pennant.core.schemas import ItemList

router = APIRouter(prefix="/me", tags=["Account"])


@router.patch("")
async def update_profile(
    session: DatabaseSession, user: CurrentUser, request: ProfileUpdateRequest
) -> UserResponse:
    """Also updates the user's own Person in every club."""
    return await profile.update_profile(session, user.id, request)


@router.get("/clubs")
async def list_own_clubs(session: DatabaseSession, user: CurrentUser) -> ItemList[OwnClubResponse]:
    """Lists the clubs in which the user has a membership of any status."""
    return ItemList(items=await profile.list_own_clubs(session, user.id))
