from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
    prefs: Mapped[dict[str, bool]] = mapped_column(JSONB)


class QueuedPush(Base):
    """A message for one device, kept until the device acknowledges it or it expires."""

    __tablename__ = "queued_pushes"

    message_id: Mapped[str] = mapped_column(primary_key=True)
    device_token: Mapped[str] = mapped_column(
        ForeignKey("device_tokens.token", ondelete="CASCADE"), primary_key=True, index=True
    )
    ref_id: Mapped[UUID] = mapped_column(index=True)
    # A serialized PushMessage in the user's locale.
    payload: Mapped[str]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class QueuedEmail(Base):
    """An e-mail that is kept until the mail server accepts it."""

    __tablename__ = "queued_emails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    # Deleting the recipient, or the user whose personal data the text contains, deletes the row.
    recipient_user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE")
    )
    about_user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
