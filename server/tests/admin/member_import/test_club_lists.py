"""Lists with the headings and habits of German and English clubs."""

from datetime import date

import pytest

from tests.admin.member_import.board import ADULT, build_csv

GERMAN_LIST = """\
Mitgl.-Nr.;Name;Vorname;Geb.-Datum;Telefon privat;Mobil;Austritt;Mitgliedsart;Hauptmitglied
1;Weiß;Jürgen;03.04.1960;0251/55501;0171/55502;;Adult;-
2;Öztürk;Özlem;12.11.1988;-;0171/55503;31.12.2027;Adult;-
3;Krämer;Uwe;30.01.1951;;;31.12.2019;Adult;-
"""
ENGLISH_LIST = """\
Membership No,Forename(s),Surname,D.O.B.,Address 1,Address 2,Town/City,Category,Member Status
1,Harriet,Lloyd,3rd April 1980,Flat 2,14 High Street,Bath,Adult,Current
2,Colin,Marsh,23/07/1955,,,,Adult,Lapsed
"""


def list_values(response, *columns):
    return [tuple(member[column] for column in columns) for member in response.json()["members"]]


async def test_german_list_is_understood(board):
    response = await board.import_file(GERMAN_LIST.encode("cp1252"))

    assert list_values(response, "last_name", "phone", "status") == [
        ("Weiß", "0251 55501", "active"),
        ("Öztürk", "0171 55503", "active"),
        ("Krämer", None, "ended"),
    ]


async def test_english_list_is_understood(board):
    response = await board.import_file(ENGLISH_LIST.encode())

    assert list_values(response, "date_of_birth", "street", "town", "status") == [
        ("1980-04-03", "Flat 2, 14 High Street", "Bath", "active"),
        ("1955-07-23", None, None, "ended"),
    ]


@pytest.mark.parametrize(
    ("end_date", "expected_status"),
    [(date(2027, 5, 13), "ended"), (date(2027, 5, 14), "active"), (date(2027, 12, 31), "active")],
)
async def test_leaving_date_is_the_last_day_of_the_membership(board, end_date, expected_status):
    await board.import_rows(ADULT | {"status": "aktiv", "Austrittsdatum": end_date})

    membership = await board.get_membership("917")
    assert (membership.status, membership.ends_on) == (expected_status, end_date)


async def test_second_run_gives_no_notice_and_warns(board):
    await board.import_rows(ADULT)

    result = await board.import_rows(ADULT | {"Austritt": "31.12.2027"})

    assert result["warnings"] == ["line 2, column Austritt: an import ends no existing membership"]
    assert (await board.get_membership("917")).ends_on is None


@pytest.mark.parametrize("last_name", ["MÃ¼ller", "MŸller", "M\ufffdller"])
async def test_wrongly_encoded_name_gives_a_warning(board, last_name):
    response = await board.import_file(build_csv(ADULT | {"last_name": last_name}))

    [warning] = response.json()["warnings"]
    assert warning.startswith(f"line 2, column last_name: '{last_name}' looks wrongly encoded")


async def test_imported_member_is_found_by_the_search(board, client):
    await board.import_file(GERMAN_LIST.encode())

    response = await client.get(
        f"/clubs/{board.admin.club_id}/admin/members?query=ozturk", headers=board.admin.auth_headers
    )

    assert [member["number"] for member in response.json()["items"]] == ["2"]
