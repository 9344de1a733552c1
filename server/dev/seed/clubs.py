from dataclasses import dataclass
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.crests import render_crest
from dev.seed.files import save_sample_file
from dev.seed.sample_club import SampleClub
from pennant.clubs.models import BillingInterval, Club, FeePlan, Section
from pennant.integrations.file_storage import FileStorage


@dataclass(frozen=True)
class ClubProfile:
    name: str
    city: str
    initials: str
    color: str
    section_names: tuple[str, ...]
    active: bool = True


OTHER_CLUBS = (
    ClubProfile("Tennis & Padel Süd", "Freiburg", "TPS", "#1e7343", ("Tennis", "Padel")),
    ClubProfile("Tischtennisverein 1921", "Köln", "TTV", "#b43938", ("Table tennis",)),
    ClubProfile("TC Grün-Weiß", "Dresden", "TGW", "#2f6f6a", ("Tennis",)),
    ClubProfile("Hockeyclub Alster", "Hamburg", "HCA", "#5454a9", ("Hockey", "Tennis")),
    ClubProfile("Tennisfreunde Nord", "Kiel", "TFN", "#8c501d", ("Tennis",), active=False),
)


def build_plans() -> list[FeePlan]:
    yearly, quarterly = BillingInterval.YEARLY, BillingInterval.QUARTERLY
    return [
        FeePlan(name="Adult", amount_cents=24000, interval=yearly, is_default=True),
        FeePlan(name="Family", amount_cents=12000, interval=quarterly, family=True),
        FeePlan(name="Junior", amount_cents=9000, interval=yearly),
        FeePlan(name="Student", amount_cents=1200, interval=BillingInterval.MONTHLY),
    ]


async def insert_club(
    session: AsyncSession, file_storage: FileStorage, profile: ClubProfile
) -> SampleClub:
    club = Club(
        name=profile.name,
        city=profile.city,
        active=profile.active,
        logo_key=await save_sample_file(
            file_storage, render_crest(profile.initials, profile.color), ".png"
        ),
        contact_email=f"board@{profile.initials.lower()}.example.org",
        postal_address=f"Am Sportpark 12, {profile.city}",
        payment_account_id=f"acct_{uuid4().hex}",
    )
    session.add(club)
    await session.flush()

    sections = {name: Section(club_id=club.id, name=name) for name in profile.section_names}
    plans = {plan.name: plan for plan in build_plans()}
    for plan in plans.values():
        plan.club_id = club.id
    session.add_all([*sections.values(), *plans.values()])
    await session.flush()
    return SampleClub(club, sections, plans)


async def seed_club(session: AsyncSession, file_storage: FileStorage, name: str) -> SampleClub:
    profile = ClubProfile(name, "Münster", "TCB", "#2f5fb3", ("Tennis", "Padel", "Football"))
    return await insert_club(session, file_storage, profile)


async def seed_other_clubs(session: AsyncSession, file_storage: FileStorage) -> list[SampleClub]:
    return [await insert_club(session, file_storage, profile) for profile in OTHER_CLUBS]
