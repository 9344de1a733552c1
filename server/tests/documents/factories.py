from dev.seed.files import save_sample_file
from pennant.documents.models import Document
from tests.factory import NOW
from tests.sample_files import PDF_CONTENT


async def create_document(factory, club, **values):
    defaults = {
        "title": "Statutes",
        "file_key": await save_sample_file(
            factory.context.integrations.file_storage, PDF_CONTENT, ".pdf"
        ),
        "mime": "application/pdf",
        "size_bytes": len(PDF_CONTENT),
        "updated_at": NOW,
    }
    return await factory.save_row(Document(club_id=club.id, **defaults | values))
