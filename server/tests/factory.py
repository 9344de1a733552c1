"""Creates the rows that every feature needs. A feature's own factories are in its directory."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from itertools import count

from sqlalchemy import inspect, select

from pennant.auth.models import AuthSession, User
from pennant.auth.tokens import issue_session_tokens
from pennant.clubs.models import BillingInterval, Club, FeePlan, Section
from pennant.core.settings import Settings
from pennant.members.models import (
    Membership,
    MembershipStatus,
    Person,
    Relation,
    Role,
    SectionMembership,
)
from pennant.notifications.models import DevicePlatform, DeviceToken

# Friday, 10:00 in Europe/Berlin.
NOW = datetime(2027, 5, 14, 8, 0, tzinfo=UTC)


@dataclass
class SignedInUser:
    settings: Settings
    user: User
    auth_session: AuthSession

    @property
    def tokens(self):
        """Issued at the current time, so they stay valid when a test moves the clock."""
        return issue_session_tokens(self.settings, self.auth_session)

    @property
    def auth_headers(self):
        return {"Authorization": f"Bearer {self.tokens.access_token}"}


@dataclass
class Member(SignedInUser):
    club: Club
    person: Person
    membership: Membership

    @property
    def club_id(self):
        return self.club.id


@dataclass
class Dependant:
    person: Person
    membership: Membership


class Factory:
    """Each method commits. `**values` override the columns of the row that the method names."""

    def __init__(self, context):
        self.context = context
        self.sequence = count(1)

    async def save_row(self, row):
        async with self.context.session_factory.begin() as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        for name, value in values.items():
            setattr(row, name, value)
        return await self.save_row(row)

    async def reload_row(self, row):
        """Return the row's current state, or None if it was deleted."""
        async with self.context.session_factory() as session:
            return await session.get(type(row), inspect(row).identity)

    async def list_rows(self, model, *conditions):
        async with self.context.session_factory() as session:
            return list(await session.scalars(select(model).where(*conditions)))

    async def create_club(self, **values):
        defaults = {
            "name": "TC Example",
            "city": "Münster",
            "active": True,
            "contact_email": "board@example.org",
            "payment_account_id": f"acct_{next(self.sequence)}",
        }
        return await self.save_row(Club(**defaults | values))

    async def create_section(self, club, name="Tennis"):
        return await self.save_row(Section(club_id=club.id, name=name))

    async def create_plan(self, club, **values):
        defaults = {
            "name": f"Plan {next(self.sequence)}",
            "amount_cents": 12000,
            "interval": BillingInterval.YEARLY,
        }
        return await self.save_row(FeePlan(club_id=club.id, **defaults | values))

    async def create_user(self, **values):
        defaults = {
            "email": f"user{next(self.sequence)}@example.org",
            "email_verified_at": NOW,
            "first_name": "Anna",
            "last_name": "Keller",
            "date_of_birth": date(1985, 3, 9),
        }
        return await self.save_row(User(**defaults | values))

    async def sign_in_user(self, user=None):
        user = user or await self.create_user()
        auth_session = await self.save_row(AuthSession(user_id=user.id))
        return SignedInUser(self.context.settings, user, auth_session)

    async def create_member(
        self,
        club=None,
        *,
        user=None,
        plan=None,
        sections=(),
        status=MembershipStatus.ACTIVE,
        role=Role.MEMBER,
        **club_values,
    ):
        """Create a signed-in member of `club`, or of a new club with `club_values`."""
        club = club or await self.create_club(**club_values)
        plan = plan or await self.create_plan(club)
        signed_in = await self.sign_in_user(user)
        user = signed_in.user
        person = Person(
            club_id=club.id,
            user_id=user.id,
            manager_user_id=user.id,
            first_name=user.first_name,
            last_name=user.last_name,
            date_of_birth=user.date_of_birth,
            relation=Relation.SELF,
        )
        await self.save_row(person)
        membership = await self.create_membership(person, plan.id, sections, status, role)
        return Member(signed_in.settings, user, signed_in.auth_session, club, person, membership)

    async def create_admin(self, club=None, **options):
        return await self.create_member(club, role=Role.ADMIN, **options)

    async def create_dependant(
        self, manager, *, plan=None, sections=(), status=MembershipStatus.ACTIVE, **values
    ):
        defaults = {
            "first_name": "Mia",
            "last_name": "Keller",
            "date_of_birth": date(2015, 6, 2),
            "relation": Relation.CHILD,
        }
        person = await self.save_row(
            Person(club_id=manager.club_id, manager_user_id=manager.user.id, **defaults | values)
        )
        plan_id = plan.id if plan else manager.membership.plan_id
        membership = await self.create_membership(person, plan_id, sections, status, Role.MEMBER)
        return Dependant(person, membership)

    async def create_membership(self, person, plan_id, sections, status, role):
        membership = Membership(
            person_id=person.id,
            club_id=person.club_id,
            plan_id=plan_id,
            status=status,
            role=role,
            joined_at=NOW - timedelta(days=365),
        )
        if status != MembershipStatus.PENDING:
            membership.number = f"{next(self.sequence):05d}"
            membership.billing_start_date = date(2027, 1, 1)
            membership.valid_until = date(2027, 12, 31)
        await self.save_row(membership)
        for section in sections:
            await self.save_row(
                SectionMembership(membership_id=membership.id, section_id=section.id)
            )
        return membership

    async def create_device(self, signed_in, **prefs):
        return await self.save_row(
            DeviceToken(
                token=f"device-{next(self.sequence)}",
                user_id=signed_in.user.id,
                session_id=signed_in.auth_session.id,
                platform=DevicePlatform.ANDROID,
                prefs={"bookings": True, "events": True, "news": True} | prefs,
            )
        )
