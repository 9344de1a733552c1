from typing import Annotated

from fastapi import APIRouter, FastAPI, File, Query, Request
from fastapi.responses import JSONResponse

from pennant.admin.member_import import service
from pennant.admin.member_import.errors import InvalidMemberListError
from pennant.admin.member_import.schemas import (
    ImportErrorResponse,
    ImportOptions,
    ImportResult,
    MemberListUpload,
)
from pennant.core.context import DatabaseSession
from pennant.core.uploads import read_upload_content
from pennant.members.scope import Admin

router = APIRouter(prefix="/clubs/{club_id}/admin", tags=["Board: Members"])


@router.post(
    "/member-imports",
    responses={422: {"model": ImportErrorResponse, "description": "The list has errors"}},
)
async def import_members(
    session: DatabaseSession,
    scope: Admin,
    options: Annotated[ImportOptions, Query()],
    upload: Annotated[MemberListUpload, File()],
) -> ImportResult:
    """Imports a CSV or xlsx member list, or updates the members by number.

    The list needs the columns number, first name, last name, date of birth and plan, in English or
    German. Any error saves nothing, and no member gets a message.
    """
    content = await read_upload_content(upload.file)
    return await service.import_members(session, scope.club, content, options)


def register_import_error_handler(app: FastAPI) -> None:
    @app.exception_handler(InvalidMemberListError)
    async def handle_invalid_list(request: Request, error: InvalidMemberListError) -> JSONResponse:
        body = ImportErrorResponse(code=error.code, detail=error.detail, errors=error.messages)
        return JSONResponse(body.model_dump(), error.status_code)
