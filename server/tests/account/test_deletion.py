import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import MetaData, select

from pennant.bookings.models import Booking
from pennant.dues.models import Due
from pennant.members.models import Membership
from pennant.payments.models import Payment, Refund
from tests.dues.factories import create_due
from tests.factory import NOW
from tests.family.factories import create_paid_booking
from tests.family.requests import accept_invitation, add_dependant, invite_dependant

PERSONAL_DATA = [
    *("Quirina", "Zöllner", "Xaver", "Ysolde", "Vinzenz"),
    *("quirina@example.org", "xaver@example.org", "+49 171 9876543"),
    *("Uhlandweg", "X4 7QZ", "Havixbeck"),
    *("1979-11-23", "2006-08-17", "2011-02-13", "2019-09-27"),
]


async def delete_account(client, signed_in):
    return await client.delete("/me", headers=signed_in.auth_headers)


async def dump_tables(engine):
    """Return the content of every table in the database's catalogue as text."""
    metadata = MetaData()
    async with engine.connect() as connection:
        await connection.run_sync(metadata.reflect)
        rows = {table: await connection.execute(select(table)) for table in metadata.sorted_tables}
    return {table: " ".join(str(value) for row in rows[table] for value in row) for table in rows}


async def find_values(engine, values):
    tables = await dump_tables(engine)
    return {(table.name, value) for table in tables for value in values if value in tables[table]}


@pytest.mark.usefixtures("family_history")
class TestFamilyWithHistory:
    async def test_history_fills_every_table_that_refers_to_a_person(self, engine):
        """A new feature fails this until family_history covers its tables."""
        empty_tables = [
            table.name
            for table, content in (await dump_tables(engine)).items()
            for key in table.foreign_keys
            if key.column.table.name in ("users", "persons", "memberships") and not content
        ]

        assert empty_tables == []

    async def test_search_finds_all_personal_data_before_deletion(self, engine):
        matches = await find_values(engine, PERSONAL_DATA)

        assert {value for _, value in matches} == set(PERSONAL_DATA)

    async def test_no_table_keeps_personal_data(self, client, engine, manager):
        response = await delete_account(client, manager)

        assert response.status_code == 204
        assert await find_values(engine, [*PERSONAL_DATA, manager.user.id]) == set()

    async def test_paid_totals_are_unchanged(self, client, factory, manager):
        await delete_account(client, manager)

        dues = await factory.list_rows(Due, Due.status == "paid")
        payments = await factory.list_rows(Payment, Payment.status == "succeeded")
        assert sum(due.amount_cents for due in dues) == 4500
        assert sum(payment.amount_cents for payment in payments) == 5700

    async def test_memberships_end_in_every_club(self, client, factory, manager):
        await delete_account(client, manager)

        memberships = await factory.list_rows(Membership, Membership.person.has(first_name=""))
        assert [(row.status, row.number) for row in memberships] == [("ended", None)] * 5

    async def test_future_bookings_and_holds_are_cancelled(self, client, factory, manager):
        await delete_account(client, manager)

        assert [booking.status for booking in await factory.list_rows(Booking)] == ["cancelled"] * 2

    async def test_preview_describes_each_club(self, client, manager):
        response = await client.get("/me/deletion-preview", headers=manager.auth_headers)

        other_club, club = response.json()["items"]
        assert (other_club["club_name"], other_club["bookings"]) == ("SV Nord", [])
        assert club["member_names"] == ["Quirina Zöllner", "Xaver Zöllner", "Vinzenz Keller"]
        assert sorted(booking["refund_cents"] for booking in club["bookings"]) == [0, 1200]
        assert (club["registration_count"], club["unpaid_cents"]) == (1, 12000)


async def test_old_tokens_are_refused(client, manager):
    await delete_account(client, manager)

    body = {"refresh_token": manager.tokens.refresh_token}
    assert (await client.get("/me", headers=manager.auth_headers)).status_code == 401
    assert (await client.post("/auth/refresh", json=body)).status_code == 401


async def test_user_without_membership_is_deleted(client, factory):
    signed_in = await factory.sign_in_user()

    await delete_account(client, signed_in)

    assert await factory.reload_row(signed_in.user) is None


@pytest.mark.parametrize(("hours_ahead", "refund_count"), [(1, 0), (3, 1)])
async def test_only_booking_before_cutoff_is_refunded(
    client, factory, payer, hours_ahead, refund_count
):
    await create_paid_booking(factory, payer, start=NOW + timedelta(hours=hours_ahead))

    await delete_account(client, payer.member)

    assert len(await factory.list_rows(Refund)) == refund_count


async def test_board_is_told_numbers_and_voided_amount(client, factory, outbox, admin, manager):
    await factory.update_row(manager.membership, number="00412")
    due = await create_due(factory, manager, amount_cents=12000)

    await delete_account(client, manager)

    [email] = await outbox.list_emails(admin.user.email)
    assert email.body.endswith("Membership numbers: 00412\nUnpaid fees that were voided: €120.00")
    assert (await factory.reload_row(due)).void_reason == "cancelled"


async def test_board_is_told_about_deleted_application(client, factory, outbox, admin):
    await delete_account(client, await factory.create_member(admin.club, status="pending"))

    [email] = await outbox.list_emails(admin.user.email)
    assert email.subject == "An applicant to TC Example deleted their account"


async def test_last_admin_is_deleted_with_a_warning_for_the_operator(client, admin, caplog):
    response = await delete_account(client, admin)

    assert response.status_code == 204
    assert f"club_id={admin.club_id} has no admin left" in caplog.text


async def test_preview_warns_the_last_admin(client, admin):
    response = await client.get("/me/deletion-preview", headers=admin.auth_headers)

    assert response.json()["items"][0]["is_last_admin"] is True


async def test_former_dependant_with_own_login_is_kept(client, factory, mailer, manager):
    adult = await factory.create_dependant(manager, date_of_birth=date(2005, 1, 1))
    invitee = await factory.sign_in_user(await factory.create_user(first_name="Mia"))
    code = await invite_dependant(client, mailer, manager, adult, invitee.user.email)
    await accept_invitation(client, invitee, manager.club, code)

    await delete_account(client, manager)

    assert (await factory.reload_row(adult.person)).first_name == "Mia"
    assert (await factory.reload_row(adult.membership)).status == "active"


async def test_dependant_added_during_deletion_is_anonymized(client, engine, manager):
    await asyncio.gather(
        add_dependant(client, manager, first_name="Xaver"),
        delete_account(client, manager),
        add_dependant(client, manager, first_name="Ysolde"),
    )

    assert await find_values(engine, PERSONAL_DATA) == set()
