from datetime import date

import pytest

from pennant.members.models import MembershipStatus
from tests.admin.member_import.board import ADULT, CHILD, OTHER_ADULT, build_adults

FAMILY_PLAN = {"plan": "Family"}
COVER_ERROR = "dependant 918 has the family plan 'Family', but their manager 917 does not"


async def test_dependant_may_precede_the_manager(board):
    result = await board.import_rows(CHILD, ADULT)

    assert [member["manager_number"] for member in result["members"]] == ["917", None]


@pytest.mark.parametrize("dry_run", [True, False])
async def test_family_may_be_spread_over_a_long_list(board, dry_run):
    await board.import_rows(ADULT, CHILD)
    child = CHILD | FAMILY_PLAN | {"manager_number": ""}

    result = await board.import_rows(
        child, *build_adults(range(300)), ADULT | FAMILY_PLAN, dry_run=dry_run
    )

    assert (result["created_count"], result["updated_count"]) == (300, 2)


async def test_manager_may_come_from_an_earlier_import(board):
    await board.import_rows(ADULT)

    result = await board.import_rows(OTHER_ADULT | {"Hauptmitglied": "917", "relation": "Partner"})

    [member] = result["members"]
    assert (member["manager_number"], member["relation"]) == ("917", "partner")


async def test_dependant_stays_one_in_a_list_without_managers(board):
    await board.import_rows(ADULT, CHILD)

    result = await board.import_rows(CHILD | {"manager_number": ""})

    assert result["members"][0]["manager_number"] == "917"


async def test_pending_dependant_in_the_list_becomes_active(board, factory):
    dependant = await factory.create_dependant(
        board.admin,
        status=MembershipStatus.PENDING,
        first_name="Zoë",
        last_name="Müller",
        date_of_birth=date(2012, 2, 29),
    )

    await board.import_rows(CHILD | {"manager_number": board.admin.membership.number})

    membership = await factory.reload_row(dependant.membership)
    assert (membership.number, membership.status) == ("918", "active")


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        ([ADULT, CHILD | FAMILY_PLAN], f"line 3, column plan: {COVER_ERROR}"),
        (
            [ADULT, CHILD, OTHER_ADULT | {"manager_number": "918"}],
            "line 4, column manager_number: manager 918 has a manager too",
        ),
        (
            [ADULT | {"status": "ended"}, CHILD],
            "line 3, column manager_number: the manager's membership has ended",
        ),
    ],
)
async def test_inconsistent_family_is_refused(board, rows, expected_error):
    result = await board.import_rows(*rows)

    assert result["errors"] == [expected_error]


async def test_members_cannot_manage_each_other(board):
    result = await board.import_rows(ADULT | {"manager_number": "918"}, CHILD)

    assert len(result["errors"]) == 2


@pytest.mark.parametrize(
    ("rows", "expected_error"),
    [
        ([ADULT], f"line 2, column plan: {COVER_ERROR}"),
        (
            [CHILD | {"manager_number": "919"}, OTHER_ADULT],
            "line 2, column manager_number: an import cannot move a member into another family",
        ),
        (
            [OTHER_ADULT | {"manager_number": "918"}, CHILD | {"manager_number": ""}],
            "line 2, column manager_number: manager 918 has a manager too",
        ),
    ],
)
async def test_second_run_cannot_break_a_stored_family(board, rows, expected_error):
    await board.import_rows(ADULT | FAMILY_PLAN, CHILD | FAMILY_PLAN)

    result = await board.import_rows(*rows)

    assert result["errors"] == [expected_error]
