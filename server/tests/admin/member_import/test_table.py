import io
import zipfile

import openpyxl
import pytest

from pennant.admin.member_import.errors import InvalidMemberListError
from pennant.admin.member_import.table import read_table

HEADER = "number,first_name,last_name,date_of_birth,plan"
LINE = "917,Jörg,Müller,1980-04-03,Adult"
TEXT = f"{HEADER}\n{LINE}\n"
SHEET = [HEADER.split(","), LINE.split(",")]
EXPECTED_VALUES = {
    "number": "917",
    "first_name": "Jörg",
    "last_name": "Müller",
    "date_of_birth": "1980-04-03",
    "plan": "Adult",
}


def build_workbook(hidden_title=None, **sheets):
    workbook = openpyxl.Workbook()
    for title, rows in sheets.items():
        sheet = workbook.create_sheet(title)
        sheet.sheet_state = "hidden" if title == hidden_title else "visible"
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def get_error_message(content):
    with pytest.raises(InvalidMemberListError) as error_info:
        read_table(content)
    [message] = error_info.value.messages
    return message


READABLE_FILES = {
    "byte_order_mark": TEXT.encode("utf-8-sig"),
    "utf16_with_tabs": TEXT.replace(",", "\t").encode("utf-16"),
    "windows_1252": TEXT.encode("cp1252"),
    "carriage_returns": TEXT.replace("\n", "\r").encode(),
    "separator_line": f"sep=;\n{TEXT.replace(',', ';')}".encode(),
    "padded_cells": TEXT.replace(",", "\u00a0, ").encode(),
    "decomposed_umlauts": TEXT.replace("ö", "o\u0308").encode(),
    "zero_width_space": TEXT.replace("917", "\u200b917").encode(),
    "repeated_header": f"{TEXT}{HEADER}\n".encode(),
    "second_sheet": build_workbook(Notes=[["Read me"]], Members=SHEET),
    "hidden_sheet": build_workbook("Former", Former=SHEET[:1], Members=SHEET),
    "numeric_cell": build_workbook(Members=[SHEET[0], [917.0, *SHEET[1][1:]]]),
}
UNREADABLE_FILES = {
    "no header row in the first 50 lines": LINE.encode(),
    "line 1: no members follow the header row": HEADER.encode(),
    "line 1: missing columns: plan": TEXT.replace("plan", "fee").encode(),
    "line 1: the column 'Plan' appears more than once": f"{HEADER},Plan\n{LINE},Gold".encode(),
    "line 2: the line has 6 cells and the header 5": f"{HEADER}\n{LINE},Padel".encode(),
    "line 2: invalid CSV": f'{HEADER},note\n{LINE},"unclosed\n{LINE},'.encode(),
    "the file is an xls or password-protected workbook": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "the file is damaged or is not an xlsx workbook": build_workbook(Members=SHEET)[:1000],
    "the file is neither xlsx nor text": bytes(range(255)) * 3,
    "several sheets hold a member list (A, B)": build_workbook(A=SHEET, B=SHEET),
}


@pytest.mark.parametrize("name", READABLE_FILES)
def test_file_as_people_save_it_gives_the_clean_values(name):
    table = read_table(READABLE_FILES[name])

    assert [row.values for row in table.rows] == [EXPECTED_VALUES]


@pytest.mark.parametrize("expected_message", UNREADABLE_FILES)
def test_unreadable_file_gets_a_message_with_the_cause(expected_message):
    assert get_error_message(UNREADABLE_FILES[expected_message]).startswith(expected_message)


def test_windows_1252_list_with_many_symbols_is_read():
    lines = "1,Zoë,Ó,1.2.1980,Adult,120 €,„Ü60“\n" * 100

    table = read_table(f"{HEADER},fee,team\n{lines}".encode("cp1252"))

    assert table.rows[0].values["last_name"] == "Ó"


def test_line_numbers_count_titles_empty_lines_and_line_breaks_in_cells():
    table = read_table(f'Members\n\n{HEADER},note\n{LINE},"a\nb"\n\n{LINE},'.encode())

    assert [row.line for row in table.rows] == [4, 7]


def test_specific_heading_is_preferred_to_a_general_one():
    table = read_table(f"{HEADER.replace('number', 'Mitglieds-Nr.')},Nr.\n{LINE},1".encode())

    assert table.rows[0].number == "917"
    assert table.ignored_headings == ["Nr."]


def test_number_after_the_street_is_the_house_number():
    header = f"{HEADER.replace('number', 'Nr.')},Straße,Nr."

    [row] = read_table(f"{header}\n{LINE},Am Hang,4a".encode()).rows

    assert (row.number, row.values["house_number"]) == ("917", "4a")


def test_list_is_refused_at_row_50001():
    content = f"{HEADER}\n".encode() + b"1,a\n" * 60_000

    assert get_error_message(content) == "line 50002: the list has more than 50000 rows"


def test_workbook_that_expands_beyond_100_mb_is_refused():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(101 * 1024 * 1024))

    assert get_error_message(output.getvalue()).startswith("the workbook expands to 105906176")
