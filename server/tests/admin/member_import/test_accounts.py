import asyncio
from datetime import date

import pytest

from pennant.auth.models import User
from pennant.members.models import Membership, MembershipStatus
from tests.admin.member_import.board import ADULT, OTHER_ADULT
from tests.factory import NOW
from tests.locks import commit_during_request

EMAIL = {"email": "joerg@example.org"}


async def create_account(factory, **values):
    return await factory.create_user(**EMAIL | {"date_of_birth": date(1980, 4, 3)} | values)


async def test_imported_adult_is_a_user_without_a_password(board):
    await board.import_rows(ADULT | EMAIL, locale="de")

    user = await board.get_user("917")
    assert (user.email, user.password_hash, user.locale) == ("joerg@example.org", None, "de")


async def test_adults_without_an_address_are_imported(board):
    result = await board.import_rows(ADULT, OTHER_ADULT)

    assert result["created_count"] == 2
    assert (await board.get_user("919")).email is None


async def test_two_account_holders_cannot_share_an_address(board):
    result = await board.import_rows(ADULT | EMAIL, OTHER_ADULT | {"email": "Joerg@example.org"})

    assert result["errors"][0].startswith("line 3, column email: line 2 has the same address")


async def test_verified_account_with_the_same_date_of_birth_is_linked_unchanged(board, factory):
    account = await create_account(factory, first_name="Georg")

    await board.import_rows(ADULT | EMAIL | {"town": "Dresden"})

    user = await board.get_user("917")
    assert (user.id, user.first_name, user.town) == (account.id, "Georg", None)


@pytest.mark.parametrize(
    "account_values", [{"email_verified_at": None}, {"date_of_birth": date(1980, 3, 4)}]
)
async def test_unverified_or_different_account_is_not_linked(board, factory, account_values):
    await create_account(factory, **account_values)

    result = await board.import_rows(ADULT | EMAIL)

    assert (await board.get_user("917")).email is None
    assert result["warnings"][0].startswith("line 2, column email: the address is left out")


async def test_applicant_in_the_list_becomes_active(board, factory):
    applicant = await factory.create_member(
        board.admin.club, user=await create_account(factory), status=MembershipStatus.PENDING
    )

    await board.import_rows(ADULT | EMAIL)

    membership = await factory.reload_row(applicant.membership)
    assert (membership.number, membership.status) == ("917", "active")


async def test_second_run_corrects_a_member_who_has_never_signed_in(board):
    await board.import_rows(ADULT | {"email": "typo@example.org"})

    await board.import_rows(ADULT | EMAIL | {"last_name": "Möller"})

    user = await board.get_user("917")
    assert (user.email, user.last_name) == ("joerg@example.org", "Möller")


async def test_second_run_does_not_overwrite_a_member_who_has_signed_in(board, factory):
    await board.import_rows(ADULT | EMAIL)
    await factory.update_row(await board.get_user("917"), email_verified_at=NOW)

    await board.import_rows(ADULT | {"email": "other@example.org", "last_name": "Möller"})

    user = await board.get_user("917")
    assert (user.email, user.last_name) == ("joerg@example.org", "Müller")


async def test_second_run_replaces_the_sections(board):
    await board.import_rows(ADULT | {"sections": "Tennis, Padel"})
    await board.import_rows(ADULT | {"sections": "Padel, Football"})

    response = await board.export_members()

    assert '"Adult";"Football, Padel"' in response.text


async def test_empty_cells_erase_nothing(board):
    await board.import_rows(ADULT | EMAIL | {"sections": "Tennis"})

    result = await board.import_rows(ADULT | {"email": "", "sections": ""})

    [member] = result["members"]
    assert (member["email"], member["sections"]) == ("joerg@example.org", ["Tennis"])


@pytest.mark.parametrize(
    ("row", "expected_error"),
    [
        (OTHER_ADULT | {"number": "917"}, "number: 917 belongs to another member, Jörg Müller"),
        (ADULT | {"number": "00917"}, "number: member 917 has the same name and date of birth"),
        (ADULT | EMAIL | {"number": "5"}, "email: the address belongs to member 917"),
    ],
)
async def test_renumbered_list_is_refused(board, row, expected_error):
    await board.import_rows(ADULT | EMAIL)

    result = await board.import_rows(row)

    assert result["errors"] == [f"line 2, column {expected_error}"]


@pytest.mark.parametrize("status", [MembershipStatus.SUSPENDED, MembershipStatus.ENDED])
async def test_second_run_keeps_the_status_and_warns(board, factory, status):
    await board.import_rows(ADULT)
    await factory.update_row(await board.get_membership("917"), status=status)

    result = await board.import_rows(ADULT | {"status": "active"})

    assert (await board.get_membership("917")).status == status
    assert len(result["warnings"]) == 1


async def test_simultaneous_imports_duplicate_nobody(board, factory):
    results = await asyncio.gather(*(board.import_rows(ADULT | EMAIL) for _ in range(3)))

    assert sorted(result["created_count"] for result in results) == [0, 0, 1]
    assert len(await factory.list_rows(Membership)) == 2


async def test_former_member_cannot_return_under_another_number(board):
    await board.import_rows(ADULT | EMAIL | {"status": "ended"})

    result = await board.import_rows(ADULT | EMAIL | {"number": "5"})

    assert result["errors"] == ["line 2, column email: the address belongs to member 917"]


async def test_registration_during_the_import_returns_409(board, context):
    async with context.session_factory() as session:
        session.add(User(**EMAIL, first_name="J", last_name="M", date_of_birth=date(1980, 4, 3)))
        await session.flush()
        result = await commit_during_request(session, board.import_rows(ADULT | EMAIL))

    assert result["code"] == "import_conflict"
