from uuid import UUID

from fastapi import APIRouter, Depends, status

from pennant.core.context import Context, DatabaseSession
from pennant.core.schemas import ItemList
from pennant.family import dependants, invitations, removal
from pennant.family.rate_limit import limit_board_emails
from pennant.family.schemas import (
    DependantRequest,
    DependantResponse,
    EndingPreview,
    InvitationRequest,
)
from pennant.members.scope import ActiveMember, AnyMember

router = APIRouter(prefix="/clubs/{club_id}/dependants", tags=["Family"])


@router.get("")
async def list_dependants(
    session: DatabaseSession, scope: AnyMember
) -> ItemList[DependantResponse]:
    """Lists the user's dependants, eldest first, without those whose membership has ended."""
    return ItemList(items=await dependants.list_dependants(session, scope))


@router.post(
    "",
    status_code=status.HTTP_201_CREATED,
    dependencies=[Depends(limit_board_emails)],
)
async def add_dependant(
    session: DatabaseSession, scope: ActiveMember, request: DependantRequest
) -> DependantResponse:
    """Applies on the manager's family plan, or else the default plan, and in their sections."""
    return await dependants.add_dependant(session, scope, request)


@router.put("/{person_id}")
async def update_dependant(
    session: DatabaseSession, scope: AnyMember, person_id: UUID, request: DependantRequest
) -> DependantResponse:
    return await dependants.update_dependant(session, scope, person_id, request)


@router.get("/{person_id}/removal-preview")
async def preview_dependant_removal(
    session: DatabaseSession, scope: AnyMember, person_id: UUID
) -> EndingPreview:
    return await removal.preview_removal(session, scope, person_id)


@router.delete("/{person_id}", status_code=status.HTTP_204_NO_CONTENT)
async def remove_dependant(session: DatabaseSession, scope: AnyMember, person_id: UUID) -> None:
    """Ends the membership at once, and cancels future bookings and registrations."""
    await removal.remove_dependant(session, scope, person_id)


@router.put("/{person_id}/invitation", status_code=status.HTTP_204_NO_CONTENT)
async def send_invitation(
    context: Context,
    session: DatabaseSession,
    scope: AnyMember,
    person_id: UUID,
    request: InvitationRequest,
) -> None:
    """E-mails an adult dependant a code for their own login. An earlier code becomes void."""
    await invitations.send_invitation(session, context, scope, person_id, request.email)


@router.delete("/{person_id}/invitation", status_code=status.HTTP_204_NO_CONTENT)
async def revoke_invitation(session: DatabaseSession, scope: AnyMember, person_id: UUID) -> None:
    await invitations.revoke_invitation(session, scope, person_id)
