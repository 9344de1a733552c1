from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey


class Relation(StrEnum):
    SELF = "self"
    CHILD = "child"
    PARTNER = "partner"
    OTHER = "other"


class MembershipStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    SUSPENDED = "suspended"
    ENDED = "ended"


class Role(StrEnum):
    MEMBER = "member"
    ADMIN = "admin"


class Person(Base):
    __tablename__ = "persons"
    __table_args__ = (
        UniqueConstraint("user_id", "club_id"),
        Index(None, "manager_user_id", "club_id"),
    )

    id: Mapped[UuidPrimaryKey]
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"), index=True)
    # Null for a dependant.
    user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # Equals user_id for an account holder, so one condition selects a whole family. Null once the
    # manager's account is deleted.
    manager_user_id: Mapped[str | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    first_name: Mapped[str]
    last_name: Mapped[str]
    # Null once the person is anonymised.
    date_of_birth: Mapped[date | None]
    relation: Mapped[Relation]

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()


class Membership(Base):
    """A person has one membership row; a new application after `ended` reuses it."""

    __tablename__ = "memberships"
    __table_args__ = (UniqueConstraint("club_id", "number"),)

    id: Mapped[UuidPrimaryKey]
    person_id: Mapped[UUID] = mapped_column(ForeignKey("persons.id"), unique=True)
    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id"))
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("fee_plans.id"))
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.PENDING)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    # The time of the application or import. Posts published before it are never unread.
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Approval sets these three.
    number: Mapped[str | None]
    valid_until: Mapped[date | None]
    billing_start_date: Mapped[date | None]


class SectionMembership(Base):
    __tablename__ = "section_memberships"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    section_id: Mapped[UUID] = mapped_column(
        ForeignKey("sections.id"), primary_key=True, index=True
    )
