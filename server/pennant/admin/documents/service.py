"""The board's view of the documents."""

from uuid import UUID

from fastapi import UploadFile
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.documents.schemas import DocumentCreateRequest, DocumentUpdateRequest
from pennant.admin.files.service import commit_and_delete_files, reserve_file_key, store_file
from pennant.admin.publications import validate_publication
from pennant.clubs.models import Club
from pennant.core.clock import get_current_time
from pennant.core.file_types import DOCUMENT_TYPES, TypedFile
from pennant.core.uploads import read_upload
from pennant.documents.models import Document
from pennant.documents.schemas import DocumentResponse
from pennant.documents.service import DocumentNotFoundError, build_document_response
from pennant.integrations.file_storage import FileStorage
from pennant.notifications.schemas import LiveTopic
from pennant.notifications.updates import publish_club_update

ROUTE = "admin/documents"
# Keeps a scanned A4 page legible when zoomed.
MAX_IMAGE_SIDE = 3000


async def lock_document(session: AsyncSession, club: Club, document_id: UUID) -> Document:
    document = await session.scalar(
        select(Document).filter_by(id=document_id, club_id=club.id).with_for_update(key_share=True)
    )
    if document is None:
        raise DocumentNotFoundError(document_id)
    return document


def attach_file(document: Document, file_key: str, file: TypedFile) -> None:
    document.file_key = file_key
    document.mime = file.file_type.mime
    document.size_bytes = len(file.content)
    document.updated_at = get_current_time()


async def list_documents(session: AsyncSession, club: Club) -> list[DocumentResponse]:
    documents = await session.scalars(
        select(Document).where(Document.club_id == club.id).order_by(Document.title)
    )
    return [build_document_response(club, document, ROUTE) for document in documents]


async def create_document(
    session: AsyncSession, file_storage: FileStorage, club: Club, request: DocumentCreateRequest
) -> DocumentResponse:
    file = await read_upload(request.file, DOCUMENT_TYPES, MAX_IMAGE_SIDE)
    file_key = await reserve_file_key(session, file)
    await validate_publication(session, club.id, request)
    document = Document(club_id=club.id, **request.model_dump(exclude={"file"}))
    await store_file(session, file_storage, file_key, file)
    attach_file(document, file_key, file)
    session.add(document)
    await session.flush()
    publish_club_update(session, club.id, LiveTopic.DOCUMENTS)
    return build_document_response(club, document, ROUTE)


async def update_document(
    session: AsyncSession, club: Club, document_id: UUID, request: DocumentUpdateRequest
) -> DocumentResponse:
    await validate_publication(session, club.id, request)
    document = await lock_document(session, club, document_id)
    for name, value in request:
        setattr(document, name, value)
    publish_club_update(session, club.id, LiveTopic.DOCUMENTS)
    return build_document_response(club, document, ROUTE)


async def replace_file(
    session: AsyncSession,
    file_storage: FileStorage,
    club: Club,
    document_id: UUID,
    upload: UploadFile,
) -> DocumentResponse:
    file = await read_upload(upload, DOCUMENT_TYPES, MAX_IMAGE_SIDE)
    file_key = await reserve_file_key(session, file)
    document = await lock_document(session, club, document_id)
    previous_key = document.file_key
    await store_file(session, file_storage, file_key, file)
    attach_file(document, file_key, file)
    publish_club_update(session, club.id, LiveTopic.DOCUMENTS)
    await commit_and_delete_files(session, file_storage, [previous_key])
    return build_document_response(club, document, ROUTE)


async def delete_document(
    session: AsyncSession, file_storage: FileStorage, club: Club, document_id: UUID
) -> None:
    document = await lock_document(session, club, document_id)
    await session.delete(document)
    publish_club_update(session, club.id, LiveTopic.DOCUMENTS)
    await commit_and_delete_files(session, file_storage, [document.file_key])
