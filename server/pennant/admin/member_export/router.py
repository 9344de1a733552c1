from fastapi import APIRouter

from pennant.admin.member_export.service import EXPORT_COLUMNS, list_export_rows
from pennant.core.context import DatabaseSession
from pennant.core.csv_export import CsvDelimiter, CsvResponse, build_csv_response
from pennant.members.scope import Admin

router = APIRouter(prefix="/clubs/{club_id}/admin", tags=["Board: Members"])


@router.get("/member-export", response_class=CsvResponse)
async def export_members(
    session: DatabaseSession, scope: Admin, delimiter: CsvDelimiter = "semicolon"
) -> CsvResponse:
    """Downloads the current and former members, without applicants, for Excel.

    `billing_start_date` is the first day that has not been billed. The import reads this file.
    """
    rows = await list_export_rows(session, scope.club.id)
    return build_csv_response("members.csv", EXPORT_COLUMNS, rows, delimiter)
