from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, UploadFile
from fastapi.responses import FileResponse

from pennant.admin.documents import service
from pennant.admin.documents.schemas import DocumentCreateRequest, DocumentUpdateRequest
from pennant.core.context import Context, DatabaseSession
from pennant.core.downloads import build_download_response
from pennant.core.schemas import ItemList
from pennant.documents.schemas import DocumentResponse
from pennant.members.scope import Admin

router = APIRouter(prefix="/clubs/{club_id}/admin/documents", tags=["Board: Documents"])


@router.get("")
async def list_documents(session: DatabaseSession, scope: Admin) -> ItemList[DocumentResponse]:
    """Lists the documents of every section, by title."""
    return ItemList(items=await service.list_documents(session, scope.club))


@router.post("", status_code=201)
async def create_document(
    context: Context,
    session: DatabaseSession,
    scope: Admin,
    request: Annotated[DocumentCreateRequest, File()],
) -> DocumentResponse:
    """Uploads a document of up to 25 MB.

    PDF, JPEG, PNG, WebP and HTML files open in the app, HTML without its scripts. DOCX, XLSX, PPTX,
    ODT, ODS, CSV and TXT files open in another app on the member's phone.
    """
    file_storage = context.integrations.file_storage
    return await service.create_document(session, file_storage, scope.club, request)


@router.put("/{document_id}")
async def update_document(
    session: DatabaseSession, scope: Admin, document_id: UUID, request: DocumentUpdateRequest
) -> DocumentResponse:
    """Changes a document's title and who may see it."""
    return await service.update_document(session, scope.club, document_id, request)


@router.delete("/{document_id}", status_code=204)
async def delete_document(
    context: Context, session: DatabaseSession, scope: Admin, document_id: UUID
) -> None:
    """Deletes a document and its file."""
    file_storage = context.integrations.file_storage
    await service.delete_document(session, file_storage, scope.club, document_id)


@router.get("/{document_id}/file", response_class=FileResponse)
async def download_document(
    context: Context, session: DatabaseSession, scope: Admin, document_id: UUID
) -> FileResponse:
    """Downloads a document of any section."""
    document = await service.lock_document(session, scope.club, document_id)
    file_storage = context.integrations.file_storage
    return await build_download_response(file_storage, document.file_key, document.file_name)


@router.put("/{document_id}/file")
async def replace_file(
    context: Context, session: DatabaseSession, scope: Admin, document_id: UUID, file: UploadFile
) -> DocumentResponse:
    """Uploads a new version. Each phone replaces its copy when the document is next opened."""
    file_storage = context.integrations.file_storage
    return await service.replace_file(session, file_storage, scope.club, document_id, file)
