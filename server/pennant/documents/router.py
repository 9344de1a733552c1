from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from pennant.core.context import Context, DatabaseSession
from pennant.core.downloads import build_download_response
from pennant.core.schemas import ItemList
from pennant.documents import service
from pennant.documents.schemas import DocumentResponse
from pennant.members.audience import CurrentMember

router = APIRouter(prefix="/clubs/{club_id}/documents", tags=["Documents"])


@router.get("")
async def list_documents(
    session: DatabaseSession, scope: CurrentMember
) -> ItemList[DocumentResponse]:
    """Lists documents, most recently updated first."""
    return ItemList(items=await service.list_visible_documents(session, scope))


@router.get("/{document_id}/file", response_class=FileResponse)
async def download_document(
    context: Context, session: DatabaseSession, scope: CurrentMember, document_id: UUID
) -> FileResponse:
    document = await service.get_visible_document(session, scope, document_id)
    file_storage = context.integrations.file_storage
    return await build_download_response(file_storage, document.file_key, document.file_name)
