from dataclasses import dataclass, field

from pennant.clubs.models import Club, FeePlan, Section
from pennant.members.models import Membership, Person


@dataclass(frozen=True)
class SampleMember:
    manager_user_id: str
    person: Person
    membership: Membership


@dataclass(frozen=True)
class SampleClub:
    """The rows that the seed modules of later features refer to."""

    club: Club
    sections: dict[str, Section]
    plans: dict[str, FeePlan]
    # By the keys of accounts.json.
    members: dict[str, SampleMember] = field(default_factory=dict)
    # The dependants of members["member"].
    children: list[SampleMember] = field(default_factory=list)
    # Active members without a test login.
    other_members: list[SampleMember] = field(default_factory=list)
