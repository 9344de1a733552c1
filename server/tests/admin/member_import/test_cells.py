import pytest

from tests.admin.member_import.board import ADULT, CHILD, OTHER_ADULT


@pytest.mark.parametrize(
    ("cells", "column", "expected_value"),
    [
        ({"phone": "+49 (0)351 555-0101"}, "phone", "+49 351 555 0101"),
        ({"phone": "(0251) 555/0102"}, "phone", "0251 555 0102"),
        ({"street": "Am Hang", "Hausnr.": "4a"}, "street", "Am Hang 4a"),
        ({"sections": "tennis; PADEL / Tennis,"}, "sections", ["Padel", "Tennis"]),
        ({"status": "Passiv"}, "status", "active"),
        ({"status": "ausgetreten"}, "status", "ended"),
        ({"manager_number": "917"}, "relation", "self"),
        ({"last_name": "=1+1"}, "last_name", "=1+1"),
    ],
)
async def test_cell_is_normalized(board, cells, column, expected_value):
    result = await board.import_rows(ADULT | cells)

    assert result["members"][0][column] == expected_value


@pytest.mark.parametrize("name", ["Ski/Hiking", "Dance, Gym"])
async def test_section_name_may_contain_a_separator(board, factory, name):
    await factory.create_section(board.admin.club, name)

    result = await board.import_rows(ADULT | {"sections": f"{name}, Tennis"})

    assert result["members"][0]["sections"] == [name, "Tennis"]


@pytest.mark.parametrize(
    ("heading", "cell", "expected_message"),
    [
        ("first_name", "", "the cell is empty"),
        ("first_name", "A" * 61, "at most 60 characters"),
        ("first_name", "Jörg\x00", "contains a control character"),
        ("date_of_birth", "2030-01-01", "must not be in the future"),
        ("E-Mail", "joerg(at)example.org", "not a valid email address"),
        ("Telefon", "4,93516E+11", "'4,93516E+11' is not one phone number"),
        ("Handy", "ask Ute", "'ask Ute' is not one phone number"),
        ("PLZ", "123", "at least 4 characters"),
        ("Ort", "#NV", "formula error #NV"),
        ("Sparte", "Tennis, Chess", "unknown section 'chess'"),
        ("Status", "honorary", "unknown status 'honorary'"),
    ],
)
async def test_invalid_cell_is_named_by_its_own_heading(board, heading, cell, expected_message):
    result = await board.import_rows(ADULT | {heading: cell})

    [message] = result["errors"]
    assert message.startswith(f"line 2, column {heading}: ")
    assert expected_message in message


@pytest.mark.parametrize(
    ("second_row", "expected_warning"),
    [
        (OTHER_ADULT | {"IBAN": "DE02"}, "the column 'IBAN' is not imported"),
        ({"number": "Total: 1"}, "line 3, column number: the line has no other cell"),
        (OTHER_ADULT | {"postcode": "1067"}, "line 3, column postcode: 1067 may have lost"),
        (ADULT | {"number": "920"}, "line 3, column first_name: line 2 has the same name"),
        (CHILD | {"email": "zoe@example.org"}, "line 3, column email: contact details"),
    ],
)
async def test_doubtful_input_is_imported_with_a_warning(board, second_row, expected_warning):
    result = await board.import_rows(ADULT | {"postcode": "48143"}, second_row)

    [warning] = result["warnings"]
    assert warning.startswith(expected_warning)
