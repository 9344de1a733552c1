from datetime import date

import pytest

from pennant.members.models import MembershipStatus
from tests.admin.member_import.board import ADULT, OTHER_ADULT, create_board


async def test_export_keeps_formulas_and_leading_zeros_as_text(board):
    await board.import_rows(ADULT | {"last_name": "=1+1", "postcode": "01067"})

    response = await board.export_members()

    assert response.text.splitlines()[-1] == (
        '"=""917""";"Jörg";"\'=1+1";"1980-04-03";"";"";"";"=""01067""";"";'
        '"Adult";"";"";"";"active";"";"2028-01-01"'
    )


async def test_export_leaves_out_applicants_and_other_clubs(board, factory):
    await factory.create_member(board.admin.club, status=MembershipStatus.PENDING)
    await factory.create_member()

    response = await board.export_members()

    assert len(response.text.splitlines()) == 2


async def test_exported_billing_start_date_is_the_first_unbilled_day(board, factory):
    await factory.update_row(board.admin.membership, billed_until=date(2027, 6, 30))

    response = await board.export_members()

    assert response.text.endswith('"2027-07-01"\r\n')


@pytest.mark.parametrize("delimiter", ["semicolon", "comma"])
async def test_importing_an_export_changes_nothing(board, delimiter):
    await board.import_sample("clean.csv")
    await board.import_rows(OTHER_ADULT | {"last_name": "=1+1"})
    export = await board.export_members(delimiter=delimiter)

    result = (await board.import_file(export.content, billing_start_date=[])).json()

    assert (result["created_count"], result["updated_count"], result["warnings"]) == (0, 5, [])
    assert (await board.export_members(delimiter=delimiter)).content == export.content


async def test_export_moves_former_members_to_another_club_as_ended(board, client, factory):
    await board.import_rows(ADULT | {"status": "ended"})
    other_board = await create_board(client, factory, await factory.create_user(first_name="Ben"))

    await other_board.import_file((await board.export_members()).content, billing_start_date=[])

    assert (await other_board.get_membership("917")).status == "ended"
