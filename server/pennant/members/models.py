from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from pennant.auth.models import User
from pennant.clubs.models import FeePlan, Section
from pennant.core.clock import get_current_time
from pennant.core.database import Base, UuidPrimaryKey
from pennant.core.search import build_search_text

ADULT_AGE = 18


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
    search_text: Mapped[str] = mapped_column(deferred=True)
    # Null once the person is anonymised.
    date_of_birth: Mapped[date | None]
    relation: Mapped[Relation]

    # Not a flush event, which the member import's bulk insert would bypass.
    @validates("first_name", "last_name")
    def update_search_text(self, key: str, name: str) -> str:
        if name != getattr(self, key):
            names = {"first_name": self.first_name, "last_name": self.last_name, key: name}
            self.search_text = build_search_text(*filter(None, names.values()))
        return name

    @property
    def full_name(self) -> str:
        return f"{self.first_name} {self.last_name}".strip()

    def is_adult_on(self, day: date) -> bool:
        """Comparing calendar fields makes a person born on 29 February an adult on 1 March."""
        born = self.date_of_birth
        if born is None:
            return False
        return (day.year, day.month, day.day) >= (born.year + ADULT_AGE, born.month, born.day)

    def assign_user(self, user: User) -> None:
        """Make this the user's own Person, which mirrors their name and date of birth."""
        self.user_id = user.id
        self.manager_user_id = user.id
        self.relation = Relation.SELF
        self.first_name = user.first_name
        self.last_name = user.last_name
        self.date_of_birth = user.date_of_birth

    def anonymize(self) -> None:
        self.user_id = None
        self.manager_user_id = None
        self.first_name = ""
        self.last_name = ""
        self.date_of_birth = None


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
    # The last day of the last billed period, also for a plan of 0 and a covered dependant.
    billed_until: Mapped[date | None]
    # Replaces plan_id once the billed period is over. No period is billed while it is set.
    next_plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("fee_plans.id"))
    # The last day, set by a notice or by the end itself. No later period is billed.
    ends_on: Mapped[date | None]

    person: Mapped[Person] = relationship(viewonly=True, lazy="raise")
    plan: Mapped[FeePlan] = relationship(foreign_keys=plan_id, viewonly=True, lazy="raise")
    next_plan: Mapped[FeePlan | None] = relationship(
        foreign_keys=next_plan_id, viewonly=True, lazy="raise"
    )
    sections: Mapped[list[Section]] = relationship(
        secondary="section_memberships", order_by=Section.name, viewonly=True, lazy="raise"
    )
    change_request: Mapped["ChangeRequest | None"] = relationship(viewonly=True, lazy="raise")

    @property
    def upcoming_plan_id(self) -> UUID:
        return self.next_plan_id or self.plan_id

    @property
    def first_unbilled_date(self) -> date | None:
        """The start of the next billing period; None before the first approval."""
        if self.billing_start_date is None or self.billed_until is None:
            return self.billing_start_date
        return max(self.billing_start_date, self.billed_until + timedelta(days=1))

    @property
    def last_billed_date(self) -> date | None:
        """Days before billing_start_date count as billed: the club settled them elsewhere."""
        return self.first_unbilled_date and self.first_unbilled_date - timedelta(days=1)

    def extend_validity(self, last_date: date | None) -> None:
        self.valid_until = max(filter(None, (self.valid_until, last_date)), default=None)

    def get_earliest_end_date(self, today: date) -> date:
        return max(today, self.last_billed_date or today)

    def is_plan_change_due(self, today: date) -> bool:
        return self.next_plan_id is not None and (self.first_unbilled_date or today) <= today

    def is_termination_due(self, today: date) -> bool:
        return self.ends_on is not None and self.ends_on < today


class SectionMembership(Base):
    __tablename__ = "section_memberships"

    membership_id: Mapped[UUID] = mapped_column(
        ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True
    )
    section_id: Mapped[UUID] = mapped_column(
        ForeignKey("sections.id"), primary_key=True, index=True
    )


class ChangeRequest(Base):
    """A member's open request for another plan or other sections. The decision deletes it."""

    __tablename__ = "change_requests"

    id: Mapped[UuidPrimaryKey]
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"), unique=True)
    # Null if only the sections are to change, so that approval keeps a plan that changed since.
    plan_id: Mapped[UUID | None] = mapped_column(ForeignKey("fee_plans.id"))

    plan: Mapped[FeePlan | None] = relationship(viewonly=True, lazy="raise")
    sections: Mapped[list[Section]] = relationship(
        secondary="change_request_sections", order_by=Section.name, lazy="raise"
    )


class ChangeRequestSection(Base):
    __tablename__ = "change_request_sections"

    change_request_id: Mapped[UUID] = mapped_column(
        ForeignKey("change_requests.id", ondelete="CASCADE"), primary_key=True
    )
    section_id: Mapped[UUID] = mapped_column(
        ForeignKey("sections.id", ondelete="CASCADE"), primary_key=True
    )
