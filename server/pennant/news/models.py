from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.database import Base, UuidPrimaryKey


class NewsPost(Base):
    __tablename__ = "news_posts"
    __table_args__ = (
        Index(None, "club_id", "published_at", "id"),
        Index(
            "ix_news_posts_unannounced", "published_at", postgresql_where=text("NOT is_announced")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    section_id: Mapped[UUID | None] = mapped_column(ForeignKey("sections.id"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    image_keys: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    published_at: Mapped[datetime]
    # True once the push and the live update for published_at have been queued.
    is_announced: Mapped[bool] = mapped_column(default=False)


class NewsRead(Base):
    __tablename__ = "news_reads"

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    post_id: Mapped[UUID] = mapped_column(
        ForeignKey("news_posts.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_at: Mapped[datetime]
