import pytest

from pennant.auth.models import User
from pennant.members.models import Person
from pennant.notifications.models import QueuedEmail, QueuedPush
from tests.admin.member_import.board import ADULT, build_adults, build_csv
from tests.statements import count_statements

EXPECTED_MEMBERS = [
    {
        "action": "created",
        "number": "00917",
        "first_name": "Jörg",
        "last_name": "Müller",
        "date_of_birth": "1980-04-03",
        "email": "joerg@example.org",
        "phone": "+49 351 5550101",
        "street": "Große Straße 4",
        "postcode": "01067",
        "town": "Dresden",
        "plan": "Family",
        "sections": ["Padel", "Tennis"],
        "manager_number": None,
        "relation": "self",
        "status": "active",
        "leaving_date": None,
        "billing_start_date": "2028-01-01",
    },
    {
        "action": "created",
        "number": "00918",
        "first_name": "Zoë",
        "last_name": "Müller",
        "date_of_birth": "2012-02-29",
        "email": None,
        "phone": None,
        "street": None,
        "postcode": None,
        "town": None,
        "plan": "Family",
        "sections": ["Tennis"],
        "manager_number": "00917",
        "relation": "child",
        "status": "active",
        "leaving_date": None,
        "billing_start_date": "2028-01-01",
    },
    {
        "action": "created",
        "number": "00919",
        "first_name": "Siobhán",
        "last_name": "O'Connor",
        "date_of_birth": "1995-11-23",
        "email": "siobhan@example.org",
        "phone": "0251 5550102",
        "street": "Am Bächle 2",
        "postcode": "48143",
        "town": "Münster",
        "plan": "Adult",
        "sections": ["Football"],
        "manager_number": None,
        "relation": "self",
        "status": "active",
        "leaving_date": None,
        "billing_start_date": "2028-01-01",
    },
]


@pytest.mark.parametrize("name", ["clean.csv", "excel-german.csv", "workbook.xlsx"])
async def test_valid_samples_give_the_same_members(board, name):
    response = await board.import_sample(name)

    assert response.json() == {
        "is_saved": True,
        "created_count": 3,
        "updated_count": 0,
        "warnings": [],
        "members": EXPECTED_MEMBERS,
    }


async def test_invalid_sample_names_line_and_column_of_its_four_errors(board):
    response = await board.import_sample("invalid.csv")

    assert response.status_code == 422
    assert response.json()["errors"] == [
        "line 2, column date_of_birth: '03/04/1980' is ambiguous; write it as YYYY-MM-DD, "
        "or set the date order to day-first or month-first",
        "line 3, column manager_number: unknown manager 00555",
        "line 4, column plan: unknown plan 'Gold' (known: adult, family)",
        "line 5, column number: duplicate number 00919, as in line 4",
    ]


async def test_error_in_a_late_batch_writes_nothing(board, factory):
    result = await board.import_rows(*build_adults(range(300)), ADULT | {"plan": "Gold"})

    assert result["code"] == "invalid_member_list"
    assert [user.id for user in await factory.list_rows(User)] == [board.admin.user.id]


async def test_dry_run_returns_the_members_and_writes_nothing(board, factory):
    response = await board.import_sample("clean.csv", dry_run=True)

    assert response.json()["is_saved"] is False
    assert response.json()["members"] == EXPECTED_MEMBERS
    assert [person.id for person in await factory.list_rows(Person)] == [board.admin.person.id]


async def test_dry_run_of_a_second_import_changes_nothing(board):
    await board.import_rows(ADULT)

    result = await board.import_rows(ADULT | {"last_name": "Möller"}, dry_run=True)

    assert result["members"][0]["last_name"] == "Möller"
    assert (await board.get_user("917")).last_name == "Müller"


@pytest.mark.parametrize("option", [{"params": {"dry-run": True}}, {"data": {"dry_run": True}}])
async def test_misspelled_or_misplaced_dry_run_is_refused(board, client, option):
    response = await client.post(
        f"/clubs/{board.admin.club_id}/admin/member-imports",
        files={"file": build_csv(ADULT | {"billing_start_date": "2028-01-01"})},
        headers=board.admin.auth_headers,
        **option,
    )

    assert response.status_code == 422


async def test_second_run_duplicates_nobody(board, factory):
    await board.import_sample("clean.csv")

    result = (await board.import_sample("workbook.xlsx")).json()

    assert (result["created_count"], result["updated_count"], result["warnings"]) == (0, 3, [])
    assert len(await factory.list_rows(Person)) == 4


async def test_import_sends_no_message(board, factory, mailer):
    await factory.create_device(board.admin)

    await board.import_sample("clean.csv")

    assert mailer.sent_emails == []
    assert await factory.list_rows(QueuedEmail) == []
    assert await factory.list_rows(QueuedPush) == []


async def test_statement_count_does_not_grow_within_a_batch(board, engine):
    with count_statements(engine) as short_list_counts:
        await board.import_rows(*build_adults(range(2)))
    with count_statements(engine) as long_list_counts:
        await board.import_rows(*build_adults(range(2, 202)))

    assert long_list_counts.total() == short_list_counts.total()
