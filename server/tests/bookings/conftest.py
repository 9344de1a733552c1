import pytest

from tests.bookings.factories import create_resource


@pytest.fixture
async def member(factory):
    return await factory.create_member(
        booking_window_days=7, cancel_cutoff_hours=2, max_active_bookings=2
    )


@pytest.fixture
async def other_member(factory, member):
    return await factory.create_member(member.club)


@pytest.fixture
async def admin(factory, member):
    return await factory.create_admin(member.club)


@pytest.fixture
async def device(factory, member):
    return await factory.create_device(member)


@pytest.fixture
async def court(factory, member):
    """Court 1: no charge, 60-minute slots from 08:00 to 22:00."""
    return await create_resource(factory, member.club)


@pytest.fixture
async def paid_court(factory, member):
    return await create_resource(factory, member.club, name="Padel 1", price_cents=1200)


@pytest.fixture
async def tennis_courts(factory, member):
    section = await factory.create_section(member.club, "Tennis")
    return [
        await create_resource(factory, member.club, name=f"Tennis {number}", section_id=section.id)
        for number in (1, 2, 3)
    ]
