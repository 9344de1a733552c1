from uuid import UUID

from fastapi import APIRouter

from pennant.admin.members import applications, changes, email_address, search, status_changes
from pennant.admin.members.schemas import (
    ApprovalRequest,
    MemberEmailRequest,
    MemberResponse,
    MemberUpdateRequest,
)
from pennant.core.context import DatabaseSession
from pennant.core.pagination import Page, Pagination
from pennant.core.schemas import SearchQuery
from pennant.members.models import MembershipStatus
from pennant.members.scope import Admin

router = APIRouter(prefix="/clubs/{club_id}/admin", tags=["Board: Members"])


@router.get("/applications")
async def list_applications(
    session: DatabaseSession, scope: Admin, page: Pagination
) -> Page[MemberResponse]:
    """Lists the pending memberships, newest first, including those of dependants."""
    return await search.list_applications(session, scope.club, page)


@router.post("/applications/{membership_id}/approve")
async def approve_application(
    session: DatabaseSession, scope: Admin, membership_id: UUID, request: ApprovalRequest
) -> MemberResponse:
    """Activates the membership and bills its first period. The body `{}` approves it as applied."""
    return await applications.approve_application(session, scope.club, membership_id, request)


@router.post("/applications/{membership_id}/reject")
async def reject_application(
    session: DatabaseSession, scope: Admin, membership_id: UUID
) -> MemberResponse:
    """Ends the membership. Bookings made for a pending dependant are cancelled and refunded."""
    return await applications.reject_application(session, scope.club, membership_id)


@router.get("/change-requests")
async def list_change_requests(
    session: DatabaseSession, scope: Admin, page: Pagination
) -> Page[MemberResponse]:
    """Lists the members with an open request. Decide it by its `change_request.id`."""
    return await search.list_change_requests(session, scope.club, page)


@router.post("/change-requests/{request_id}/approve")
async def approve_change_request(
    session: DatabaseSession, scope: Admin, request_id: UUID
) -> MemberResponse:
    """Sections change at once, and the plan at the end of the last billed period."""
    return await changes.approve_change_request(session, scope.club, request_id)


@router.post("/change-requests/{request_id}/reject")
async def reject_change_request(
    session: DatabaseSession, scope: Admin, request_id: UUID
) -> MemberResponse:
    return await changes.reject_change_request(session, scope.club, request_id)


@router.get("/members")
async def search_members(
    session: DatabaseSession,
    scope: Admin,
    page: Pagination,
    query: SearchQuery | None = None,
    status: MembershipStatus | None = None,
) -> Page[MemberResponse]:
    """Each word of `query` must occur in the name, the number or the e-mail address."""
    return await search.search_members(session, scope.club, page, query, status)


@router.get("/members/{membership_id}")
async def get_member(session: DatabaseSession, scope: Admin, membership_id: UUID) -> MemberResponse:
    return await search.get_member(session, scope.club, membership_id)


@router.patch("/members/{membership_id}")
async def update_member(
    session: DatabaseSession, scope: Admin, membership_id: UUID, request: MemberUpdateRequest
) -> MemberResponse:
    """Sets plan, sections or role. The last admin cannot be demoted."""
    return await changes.update_member(session, scope.club, membership_id, request)


@router.put("/members/{membership_id}/email")
async def add_member_email(
    session: DatabaseSession, scope: Admin, membership_id: UUID, request: MemberEmailRequest
) -> MemberResponse:
    """Gives an imported member without an address their login.

    An account that has the address is linked if it is verified and its date of birth matches. Its
    open application to this club is then discarded.
    """
    return await email_address.add_missing_email(session, scope.club, membership_id, request.email)


@router.post("/members/{membership_id}/suspend")
async def suspend_membership(
    session: DatabaseSession, scope: Admin, membership_id: UUID
) -> MemberResponse:
    """Stops booking, registering, paying and billing. Existing bookings stay."""
    return await status_changes.suspend_membership(session, scope.club, membership_id)


@router.post("/members/{membership_id}/reinstate")
async def reinstate_membership(
    session: DatabaseSession, scope: Admin, membership_id: UUID
) -> MemberResponse:
    """Billing resumes with the current period; those that ended meanwhile are not billed."""
    return await status_changes.reinstate_membership(session, scope.club, membership_id)


@router.post("/members/{membership_id}/end")
async def end_membership(
    session: DatabaseSession, scope: Admin, membership_id: UUID
) -> MemberResponse:
    """Ends it at once, with a manager's dependants. Bookings are refunded; unpaid dues stay."""
    return await status_changes.end_membership(session, scope.club, membership_id)
