from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import Account
from dev.seed.sample_club import SampleClub, SampleMember
from pennant.auth.hashing import password_context
from pennant.auth.models import User, generate_user_id
from pennant.core.clock import get_current_time
from pennant.members.models import (
    Membership,
    MembershipStatus,
    Person,
    Relation,
    Role,
    SectionMembership,
)


@dataclass(frozen=True)
class MemberProfile:
    full_name: str
    age: int
    number: str | None
    plan_name: str = "Adult"
    section_names: tuple[str, ...] = ("Tennis",)
    status: MembershipStatus = MembershipStatus.ACTIVE
    role: Role = Role.MEMBER
    relation: Relation = Relation.SELF


ACCOUNT_PROFILES = {
    "member": MemberProfile("Anna Keller", 41, "00412", "Family"),
    "second_member": MemberProfile("Jonas Brandt", 34, "00388", section_names=("Tennis", "Padel")),
    "pending": MemberProfile("Lea Hoffmann", 27, None, status=MembershipStatus.PENDING),
    "suspended": MemberProfile("Tom Richter", 52, "00157", status=MembershipStatus.SUSPENDED),
    "admin": MemberProfile(
        "Petra Vogel", 58, "00023", section_names=("Tennis", "Padel", "Football"), role=Role.ADMIN
    ),
}
CHILD_PROFILES = (
    MemberProfile("Mia Keller", 12, "00413", "Family", relation=Relation.CHILD),
    MemberProfile("Ben Keller", 9, "00414", "Family", relation=Relation.CHILD),
)
OTHER_PROFILES = [
    MemberProfile(full_name, 20 + index, f"{200 + index:05d}")
    for index, full_name in enumerate(
        f"{first_name} {last_name}"
        for first_name in ("Elif", "Lukas", "Sofia", "Mehmet", "Clara", "Piotr")
        for last_name in ("Becker", "Yilmaz", "Nowak", "Schäfer", "Rossi", "Winter")
    )
]

hash_test_password = cache(password_context.hash)


def build_member(sample: SampleClub, profile: MemberProfile, manager_user_id: str) -> SampleMember:
    today = sample.club.get_current_date()
    first_name, last_name = profile.full_name.split()
    person = Person(
        id=uuid4(),
        club_id=sample.club.id,
        user_id=manager_user_id if profile.relation == Relation.SELF else None,
        manager_user_id=manager_user_id,
        first_name=first_name,
        last_name=last_name,
        date_of_birth=today - relativedelta(years=profile.age, days=5 * profile.age),
        relation=profile.relation,
    )
    membership = Membership(
        id=uuid4(),
        person_id=person.id,
        club_id=sample.club.id,
        plan_id=sample.plans[profile.plan_name].id,
        number=profile.number,
        status=profile.status,
        role=profile.role,
    )
    if profile.status != MembershipStatus.PENDING:
        membership.joined_at = get_current_time() - timedelta(days=730)
        membership.billing_start_date = today.replace(month=1, day=1)
        membership.valid_until = today.replace(month=12, day=31)
    return SampleMember(manager_user_id, person, membership)


def build_user(person: Person, account: Account | None = None) -> User:
    return User(
        id=person.user_id,
        email=account.email if account else None,
        email_verified_at=get_current_time() if account else None,
        password_hash=hash_test_password(account.password) if account else None,
        first_name=person.first_name,
        last_name=person.last_name,
        date_of_birth=person.date_of_birth,
        phone="+49 251 5550142",
        street="Lindenallee 8",
        postcode="48147",
        town="Münster",
    )


async def seed_members(
    session: AsyncSession, sample: SampleClub, accounts: dict[str, Account]
) -> None:
    members = {
        profile: build_member(sample, profile, generate_user_id())
        for profile in (*ACCOUNT_PROFILES.values(), *OTHER_PROFILES)
    }
    parent_user_id = members[ACCOUNT_PROFILES["member"]].manager_user_id
    members |= {
        profile: build_member(sample, profile, parent_user_id) for profile in CHILD_PROFILES
    }
    sample.members.update({key: members[profile] for key, profile in ACCOUNT_PROFILES.items()})
    sample.children.extend(members[profile] for profile in CHILD_PROFILES)
    sample.other_members.extend(members[profile] for profile in OTHER_PROFILES)

    users = [build_user(sample.members[key].person, account) for key, account in accounts.items()]
    users += [build_user(member.person) for member in sample.other_members]
    persons = [member.person for member in members.values()]
    memberships = [member.membership for member in members.values()]
    section_memberships = [
        SectionMembership(membership_id=member.membership.id, section_id=sample.sections[name].id)
        for profile, member in members.items()
        for name in profile.section_names
    ]
    for rows in (users, persons, memberships, section_memberships):
        session.add_all(rows)
        await session.flush()
