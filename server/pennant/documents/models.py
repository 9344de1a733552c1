import re
from datetime import datetime
from pathlib import PurePath
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.database import Base, UuidPrimaryKey

# Within the 255 bytes that phones allow for a file name, in any script.
MAX_FILE_STEM_LENGTH = 60


class Document(Base):
    __tablename__ = "documents"

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    section_id: Mapped[UUID | None] = mapped_column(ForeignKey("sections.id"), index=True)
    title: Mapped[str]
    is_public: Mapped[bool] = mapped_column(default=False)
    file_key: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    # The time of the last upload. The app replaces its stored copy when this changes.
    updated_at: Mapped[datetime]

    @property
    def file_name(self) -> str:
        stem = " ".join(re.findall(r"[\w-]+", self.title))[:MAX_FILE_STEM_LENGTH].strip()
        return f"{stem or 'document'}{PurePath(self.file_key).suffix}"
