from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pennant.auth.codes import MAX_CODE_ATTEMPTS
from pennant.core.clock import get_current_time
from pennant.core.database import Base


class Invitation(Base):
    """Lets the owner of `email` take over a dependant's Person."""

    __tablename__ = "invitations"

    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]

    @property
    def is_valid(self) -> bool:
        return self.expires_at > get_current_time() and self.attempt_count < MAX_CODE_ATTEMPTS
