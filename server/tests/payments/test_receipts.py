import asyncio
import io
import unicodedata

import pytest
from pypdf import PdfReader

from pennant.payments.receipts import allocate_receipt_number
from pennant.payments.visual_text import convert_to_visual_order
from tests.api import get_error
from tests.dues.factories import create_due, create_one_off_due
from tests.payments.clients import ClubClient


async def download_receipt(payer):
    [payment] = (await payer.get_json("/payments"))["items"]
    return await payer.client.get(payment["receipt_url"], headers=payer.member.auth_headers)


async def read_receipt(payer):
    [page] = PdfReader(io.BytesIO((await download_receipt(payer)).content)).pages
    return " ".join(page.extract_text().split())


async def test_receipt_is_private_pdf(payer, due):
    await payer.complete_payment(due)

    response = await download_receipt(payer)

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.headers["Cache-Control"] == "private, no-store"


async def test_receipt_names_club_payer_and_person(payer, factory, member):
    await payer.complete_payment(await create_due(factory, await factory.create_dependant(member)))

    assert await read_receipt(payer) == (
        "TC Example Münster · board@example.org Receipt no. 1 Paid on 14 May 2027 €120.00 "
        "Item Family Period 1 April 2027 – 30 June 2027 For Mia Keller Paid by Anna Keller "
        "Paid online. This receipt is valid without a signature."
    )


async def test_booking_receipt_in_german_has_club_time(payer, factory, member, hold):
    await factory.update_row(member.user, locale="de")
    await payer.complete_payment(hold)

    assert "12,00 € Leistung Court 1 Termin 15. Mai 2027, 16:00" in await read_receipt(payer)


@pytest.mark.parametrize(
    "name",
    [
        "Łukasz",
        "Şahin",
        "Nguyễn",
        "Олена",
        "Σοφία",
        "李",
        "髙橋あい",
        "민준",
        "สมศักดิ์",
        "**<b>{0}",
    ],
)
async def test_receipt_prints_name_unchanged(payer, factory, member, due, name):
    await factory.update_row(member.user, first_name=name)
    await payer.complete_payment(due)

    assert f"Paid by {name} Keller" in await read_receipt(payer)


@pytest.mark.parametrize(("name", "has_cjk_font"), [("Олена", False), ("李", True)])
async def test_cjk_font_is_loaded_only_when_needed(payer, factory, member, due, name, has_cjk_font):
    await factory.update_row(member.user, first_name=name)
    await payer.complete_payment(due)

    assert (b"DroidSansFallback" in (await download_receipt(payer)).content) is has_cjk_font


async def test_receipt_marks_character_without_glyph(payer, factory, member, due):
    await factory.update_row(member.user, first_name="\N{ETHIOPIC SYLLABLE HA}")
    await payer.complete_payment(due)

    assert "Paid by \N{REPLACEMENT CHARACTER} Keller" in await read_receipt(payer)


def test_arabic_letters_are_joined_from_right_to_left():
    assert [unicodedata.name(letter) for letter in convert_to_visual_order("عمر")] == [
        "ARABIC LETTER REH FINAL FORM",
        "ARABIC LETTER MEEM MEDIAL FORM",
        "ARABIC LETTER AIN INITIAL FORM",
    ]


async def test_receipt_keeps_name_after_profile_edit(payer, factory, member, due):
    await payer.complete_payment(due)

    await factory.update_row(member.person, last_name="Brandt")

    assert "For Anna Keller" in await read_receipt(payer)


async def test_receipt_states_reversal(payer, due):
    await payer.deliver_reversal(await payer.complete_payment(due))

    assert "The bank reversed this payment." in await read_receipt(payer)


async def test_receipt_states_refund(payer, hold):
    await payer.complete_payment(hold)
    await payer.cancel_booking(hold)

    assert "This payment is being refunded in full." in await read_receipt(payer)


async def test_ended_member_downloads_receipt(payer, factory, member, due):
    await payer.complete_payment(due)
    await factory.update_row(member.membership, status="ended")

    assert (await download_receipt(payer)).status_code == 200


@pytest.mark.parametrize("suffix", ["", "/receipt"])
async def test_payment_of_other_family_returns_404(client, payer, factory, member, due, suffix):
    await payer.complete_payment(due)
    payment_id = (await payer.get_item(due))["payment"]["id"]
    other_member = ClubClient(client, await factory.create_member(member.club))

    response = await other_member.get(f"/payments/{payment_id}{suffix}")

    assert get_error(response) == (404, "payment_not_found")


async def test_incomplete_payment_has_no_receipt(payer, due):
    payment_id = (await payer.request_payment(due)).json()["payment_id"]

    assert (await payer.get(f"/payments/{payment_id}/receipt")).status_code == 404


async def test_simultaneous_payments_get_gapless_numbers(
    client, payer, factory, payment_provider, member
):
    for _ in range(6):
        due = await create_one_off_due(factory, await factory.create_dependant(member))
        payment_provider.succeed_intent(await payer.start_payment(due))

    events = payment_provider.undelivered_events
    await asyncio.gather(*(payment_provider.deliver_event(client, event) for event in events))

    payments = (await payer.get_json("/payments"))["items"]
    assert sorted(payment["receipt_number"] for payment in payments) == [1, 2, 3, 4, 5, 6]


async def test_rollback_leaves_no_gap_in_numbers(context, member):
    async with context.session_factory() as session:
        await allocate_receipt_number(session, member.club_id)
        await session.rollback()

        assert await allocate_receipt_number(session, member.club_id) == 1


async def test_each_club_has_own_numbers(context, factory, member):
    other_club = await factory.create_club()
    async with context.session_factory() as session:
        await allocate_receipt_number(session, member.club_id)

        assert await allocate_receipt_number(session, other_club.id) == 1
