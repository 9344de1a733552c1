from datetime import date

import pytest

from pennant.news.models import NewsRead
from tests.api import send_request
from tests.bookings.factories import create_alert, create_hold, create_resource
from tests.dues.factories import create_due, create_one_off_due
from tests.factory import NOW
from tests.family.factories import create_event_registration, create_paid_booking
from tests.family.requests import add_dependant, request_change, send_invitation
from tests.news.factories import create_post
from tests.payments.clients import Payer


@pytest.fixture
async def admin(factory):
    return await factory.create_admin()


@pytest.fixture
async def manager(factory, admin):
    user = await factory.create_user(
        email="quirina@example.org",
        first_name="Quirina",
        last_name="Zöllner",
        date_of_birth=date(1979, 11, 23),
        phone="+49 171 9876543",
        street="Uhlandweg 17",
        postcode="X4 7QZ",
        town="Havixbeck",
    )
    tennis = await factory.create_section(admin.club)
    return await factory.create_member(admin.club, user=user, sections=[tennis])


@pytest.fixture
def payer(client, manager, payment_provider):
    return Payer(client, manager, payment_provider)


@pytest.fixture
async def family_history(client, factory, admin, manager, payer):
    """Gives the manager's family a row in every table that can refer to a person or a user."""
    adult = await factory.create_dependant(
        manager, first_name="Xaver", last_name="Zöllner", date_of_birth=date(2006, 8, 17)
    )
    await factory.create_dependant(
        manager, first_name="Ysolde", date_of_birth=date(2011, 2, 13), status="ended"
    )
    await add_dependant(client, manager, first_name="Vinzenz", date_of_birth="2019-09-27")
    await factory.create_member(user=manager.user, name="SV Nord", active=False)
    await factory.create_device(manager)

    await create_paid_booking(factory, payer, person=adult.person)
    await payer.start_payment(await create_hold(factory, manager))
    await create_alert(factory, manager, await create_resource(factory, admin.club))
    await send_request(client, manager, "PUT", "/calendar-feed")
    await payer.complete_payment(await create_one_off_due(factory, adult, title="Camp for Xaver"))
    await payer.start_payment(await create_due(factory, manager))

    await create_event_registration(factory, manager.club, adult, status="waitlisted")
    await create_event_registration(factory, manager.club, manager, start=NOW.replace(year=2026))
    post = await create_post(factory, admin.club)
    await factory.save_row(NewsRead(user_id=manager.user.id, post_id=post.id, read_at=NOW))

    await request_change(client, manager, manager, await factory.create_plan(admin.club))
    await send_invitation(client, manager, adult, "xaver@example.org")
    other_adult = await factory.create_dependant(admin, date_of_birth=date(2000, 1, 1))
    await send_invitation(client, admin, other_adult, manager.user.email)
