from uuid import UUID

from fastapi import APIRouter, Depends, status

from pennant.core.context import Context, DatabaseSession
from pennant.family import applications, changes, invitations
from pennant.family.rate_limit import limit_board_emails
from pennant.family.schemas import InvitationAcceptRequest, PlanSelection
from pennant.members.responses import get_own_membership
from pennant.members.schemas import MembershipResponse
from pennant.members.scope import ActiveMember, AnyMember, ClubUser

router = APIRouter(prefix="/clubs/{club_id}", tags=["Membership"])


@router.get("/membership")
async def get_membership(session: DatabaseSession, scope: ClubUser) -> MembershipResponse:
    """Answers 404 if the user has never applied to this club."""
    return await get_own_membership(session, scope)


@router.post("/membership", status_code=status.HTTP_201_CREATED)
async def apply_for_membership(
    session: DatabaseSession, scope: ClubUser, selection: PlanSelection
) -> MembershipResponse:
    """Creates a pending membership, or makes an ended one pending again."""
    return await applications.apply_for_membership(session, scope, selection)


@router.post("/invitation/accept")
async def accept_invitation(
    context: Context, session: DatabaseSession, scope: ClubUser, request: InvitationAcceptRequest
) -> MembershipResponse:
    """Takes over the dependant whose invitation was sent to the user's address."""
    return await invitations.accept_invitation(session, context.settings, scope, request.code)


@router.put(
    "/memberships/{membership_id}/change-request",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(limit_board_emails)],
)
async def request_change(
    session: DatabaseSession, scope: ActiveMember, membership_id: UUID, selection: PlanSelection
) -> None:
    """Asks the board for another plan or other sections, for the user or a dependant."""
    await changes.request_change(session, scope, membership_id, selection)


@router.delete(
    "/memberships/{membership_id}/change-request", status_code=status.HTTP_204_NO_CONTENT
)
async def withdraw_change_request(
    session: DatabaseSession, scope: AnyMember, membership_id: UUID
) -> None:
    await changes.withdraw_change_request(session, scope, membership_id)


@router.put("/memberships/{membership_id}/termination", status_code=status.HTTP_204_NO_CONTENT)
async def request_termination(
    session: DatabaseSession, scope: AnyMember, membership_id: UUID
) -> None:
    """Gives notice to the end of the last billed period, for the user or a dependant."""
    await changes.request_termination(session, scope, membership_id)


@router.delete(
    "/memberships/{membership_id}/termination",
    status_code=status.HTTP_204_NO_CONTENT,
    dependencies=[Depends(limit_board_emails)],
)
async def withdraw_termination(
    session: DatabaseSession, scope: AnyMember, membership_id: UUID
) -> None:
    await changes.withdraw_termination(session, scope, membership_id)
