"""An admin who imports lists into a club with two plans and three sections."""

import csv
import io
from dataclasses import dataclass
from pathlib import Path

from pennant.auth.models import User
from pennant.members.models import Membership, Person
from tests.factory import Factory, Member

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"

ADULT = {
    "number": "917",
    "first_name": "Jörg",
    "last_name": "Müller",
    "date_of_birth": "1980-04-03",
    "plan": "Adult",
}
OTHER_ADULT = ADULT | {"number": "919", "first_name": "Ute", "date_of_birth": "1982-07-01"}
CHILD = ADULT | {
    "number": "918",
    "first_name": "Zoë",
    "date_of_birth": "2012-02-29",
    "manager_number": "917",
}


def build_adults(numbers):
    return [
        ADULT | {"number": f"M{n}", "first_name": f"N{n}", "sections": "Padel"} for n in numbers
    ]


def build_csv(*rows):
    output = io.StringIO()
    writer = csv.DictWriter(output, list({column: None for row in rows for column in row}))
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode()


@dataclass
class Board:
    client: object
    factory: Factory
    admin: Member
    plans: dict

    async def import_file(self, content, **options):
        return await self.client.post(
            f"/clubs/{self.admin.club_id}/admin/member-imports",
            params={"billing_start_date": "2028-01-01"} | options,
            files={"file": ("members", content)},
            headers=self.admin.auth_headers,
        )

    async def import_sample(self, name, **options):
        return await self.import_file((SAMPLE_DIRECTORY / name).read_bytes(), **options)

    async def import_rows(self, *rows, **options):
        return (await self.import_file(build_csv(*rows), **options)).json()

    async def export_members(self, **options):
        return await self.client.get(
            f"/clubs/{self.admin.club_id}/admin/member-export",
            params=options,
            headers=self.admin.auth_headers,
        )

    async def get_membership(self, number):
        [membership] = await self.factory.list_rows(
            Membership, Membership.club_id == self.admin.club_id, Membership.number == number
        )
        return membership

    async def get_user(self, number):
        membership = await self.get_membership(number)
        [user] = await self.factory.list_rows(
            User, User.id == Person.user_id, Person.id == membership.person_id
        )
        return user


async def create_board(client, factory, user=None):
    club = await factory.create_club()
    plans = {
        "Adult": await factory.create_plan(club, name="Adult", is_default=True),
        "Family": await factory.create_plan(club, name="Family", family=True),
    }
    for name in ("Tennis", "Padel", "Football"):
        await factory.create_section(club, name)
    admin = await factory.create_admin(club, plan=plans["Adult"], user=user)
    return Board(client, factory, admin, plans)
