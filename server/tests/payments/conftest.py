from datetime import date

import pytest

from tests.bookings.factories import create_hold
from tests.dues.factories import create_due
from tests.payments.clients import AdminClient, Payer


@pytest.fixture
async def member(factory):
    """Anna Keller, on a family plan that is valid until 2027-03-31."""
    club = await factory.create_club(payment_account_id="acct_club")
    member = await factory.create_member(club, plan=await factory.create_plan(club, family=True))
    await factory.update_row(member.membership, valid_until=date(2027, 3, 31))
    return member


@pytest.fixture
def payer(client, member, payment_provider):
    return Payer(client, member, payment_provider)


@pytest.fixture
async def admin(client, factory, member):
    return AdminClient(client, await factory.create_admin(member.club))


@pytest.fixture
async def due(factory, member):
    """120.00 EUR for 2027-04-01 to 2027-06-30."""
    return await create_due(factory, member)


@pytest.fixture
async def hold(factory, member):
    """12.00 EUR for Court 1 on 2027-05-15 at 16:00, held for 10 minutes."""
    return await create_hold(factory, member)
