"""A member's view of the documents."""

from uuid import UUID

from sqlalchemy import and_, bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.clubs.models import Club
from pennant.core.errors import NotFoundError
from pennant.documents.models import Document
from pennant.documents.schemas import DocumentResponse
from pennant.members.audience import build_family_section_condition
from pennant.members.models import Membership, MembershipStatus, Person
from pennant.members.scope import MemberScope

IS_IN_DOCUMENT_AUDIENCE = and_(
    Membership.status == MembershipStatus.ACTIVE,
    or_(
        Document.section_id.is_(None),
        # The board has not approved a pending dependant's sections.
        build_family_section_condition(Document.section_id, [MembershipStatus.ACTIVE]),
    ),
)
VISIBLE_DOCUMENTS_QUERY = (
    select(Document)
    .join(Person, and_(Person.id == bindparam("person_id"), Person.club_id == Document.club_id))
    .join(Membership, Membership.person_id == Person.id)
    .where(or_(Document.is_public, IS_IN_DOCUMENT_AUDIENCE))
    .order_by(Document.updated_at.desc(), Document.id)
)
DOCUMENT_BY_ID_QUERY = VISIBLE_DOCUMENTS_QUERY.where(Document.id == bindparam("document_id"))


class DocumentNotFoundError(NotFoundError):
    def __init__(self, document_id: UUID) -> None:
        super().__init__("document_not_found", f"document_id={document_id} does not exist")


def build_document_response(club: Club, document: Document, route: str) -> DocumentResponse:
    """`route` is the path below the club from which the caller may download the file."""
    return DocumentResponse(
        id=document.id,
        section_id=document.section_id,
        title=document.title,
        is_public=document.is_public,
        file_url=f"/clubs/{club.id}/{route}/{document.id}/file",
        file_name=document.file_name,
        mime=document.mime,
        size_bytes=document.size_bytes,
        updated_at=club.to_local_time(document.updated_at),
    )


async def list_visible_documents(
    session: AsyncSession, scope: MemberScope
) -> list[DocumentResponse]:
    documents = await session.scalars(VISIBLE_DOCUMENTS_QUERY, {"person_id": scope.person.id})
    return [build_document_response(scope.club, document, "documents") for document in documents]


async def get_visible_document(
    session: AsyncSession, scope: MemberScope, document_id: UUID
) -> Document:
    parameters = {"person_id": scope.person.id, "document_id": document_id}
    document = await session.scalar(DOCUMENT_BY_ID_QUERY, parameters)
    if document is None:
        raise DocumentNotFoundError(document_id)
    return document
