from fastapi import APIRouter, status

from pennant.account import deletion, export, profile
from pennant.account.schemas import ClubDeletionPreview, OwnClubResponse, ProfileUpdateRequest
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


@router.get("/export")
async def export_account(session: DatabaseSession, user: CurrentUser) -> export.AccountExport:
    return await export.export_account(session, user)


@router.get("/deletion-preview")
async def preview_account_deletion(
    session: DatabaseSession, user: CurrentUser
) -> ItemList[ClubDeletionPreview]:
    """Describes, for each of the user's clubs, what DELETE /me would do."""
    return ItemList(items=await deletion.preview_deletion(session, user.id))


@router.delete("", status_code=status.HTTP_204_NO_CONTENT)
async def delete_account(session: DatabaseSession, user: CurrentUser) -> None:
    """Ends the family's memberships in every club and erases their personal data."""
    await deletion.delete_account(session, user.id)
