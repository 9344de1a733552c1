from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.clock import get_current_time
from pennant.core.database import Base


class UnusedFile(Base):
    """A key to which no committed row refers. Its file may or may not exist."""

    __tablename__ = "unused_files"

    key: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
