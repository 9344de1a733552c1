from dataclasses import dataclass
from datetime import timedelta
from functools import cache

from fpdf import FPDF, TextStyle
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.content import read_content_file
from dev.seed.files import save_sample_file
from dev.seed.sample_club import SampleClub
from pennant.core.clock import get_current_time
from pennant.core.file_types import CSV, HTML, JPEG, PDF, FileType
from pennant.documents.models import Document
from pennant.integrations.file_storage import FileStorage
from pennant.payments.receipt_pdf import FONT_DIRECTORY

CLUB_COLOR = (47, 95, 179)


@dataclass(frozen=True)
class DocumentProfile:
    title: str
    # For a PDF, the HTML that it is rendered from.
    source_path: str
    file_type: FileType
    age_days: int
    section: str | None = None
    is_public: bool = False


DOCUMENT_PROFILES = (
    DocumentProfile("House rules", "documents/house-rules.html", PDF, 3, is_public=True),
    DocumentProfile("Site plan", "illustrations/site-plan.jpg", JPEG, 6, is_public=True),
    DocumentProfile("Volunteer rota", "documents/volunteer-rota.csv", CSV, 9),
    DocumentProfile("Court care", "documents/court-care.html", PDF, 21, "Tennis"),
    DocumentProfile("Ladder rules", "documents/padel-ladder.html", PDF, 30, "Padel"),
    DocumentProfile("Your first weeks", "documents/welcome-guide.html", HTML, 64, is_public=True),
    DocumentProfile("General meeting minutes", "documents/meeting-minutes.html", PDF, 340),
    DocumentProfile("Club statutes", "documents/club-statutes.html", PDF, 345, is_public=True),
)


@cache
def render_pdf(profile: DocumentProfile) -> bytes:
    pdf = FPDF(format="A5")
    pdf.set_title(profile.title)
    for style, weight in (("", "Regular"), ("B", "SemiBold")):
        pdf.add_font("Poppins", style, FONT_DIRECTORY / f"Poppins-{weight}.ttf")
    pdf.set_margin(14)
    pdf.c_margin = 0
    pdf.add_page()

    pdf.set_fill_color(CLUB_COLOR)
    pdf.rect(0, 0, pdf.w, 34, style="F")
    pdf.set_text_color(255)
    pdf.set_font("Poppins", "B", 22)
    pdf.cell(text=profile.title)

    pdf.set_y(38)
    pdf.set_text_color(22)
    pdf.set_font("Poppins", size=11)
    html = read_content_file(profile.source_path).decode()
    heading_style = TextStyle(font_style="B", font_size_pt=13, color=CLUB_COLOR, t_margin=5)
    pdf.write_html(html.replace("<p>", '<p line-height="1.5">'), tag_styles={"h2": heading_style})
    return bytes(pdf.output())


async def seed_documents(
    session: AsyncSession, file_storage: FileStorage, sample: SampleClub
) -> None:
    for profile in DOCUMENT_PROFILES:
        is_pdf = profile.file_type is PDF
        content = render_pdf(profile) if is_pdf else read_content_file(profile.source_path)
        session.add(
            Document(
                club_id=sample.club.id,
                section_id=sample.sections[profile.section].id if profile.section else None,
                title=profile.title,
                is_public=profile.is_public,
                file_key=await save_sample_file(file_storage, content, profile.file_type.suffix),
                mime=profile.file_type.mime,
                size_bytes=len(content),
                updated_at=get_current_time() - timedelta(days=profile.age_days),
            )
        )
