import socket
from uuid import UUID

import pytest

from pennant.members.models import Membership, MembershipStatus
from tests.admin.member_import.board import SAMPLE_DIRECTORY, create_board


@pytest.fixture
async def import_sample(run_command, client, factory):
    board = await create_board(client, factory)
    return lambda name, options="": run_command(
        f"import-members {board.admin.club_id} '{SAMPLE_DIRECTORY / name}' {options} "
        "--billing-start-date Adult=2028-01-01 --billing-start-date Family=2027-07-01"
    )


async def test_serve_names_every_missing_or_invalid_setting_in_one_line(run_command, environment):
    environment.update(SECRET_KEY="short", SMTP_HOST=None, STRIPE_SECRET_KEY="")

    result = await run_command("serve")

    [line] = result.stderr.splitlines()
    assert result.exit_code == 1
    assert line.startswith("Error: SECRET_KEY is invalid (")
    assert line.endswith("; SMTP_HOST is not set; STRIPE_SECRET_KEY is not set")


@pytest.mark.parametrize("command", ["migrate", "serve"])
async def test_unreachable_database_is_reported_without_its_password(
    run_command, environment, command
):
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        port = refusing_socket.getsockname()[1]
        environment["DATABASE_URL"] = f"postgresql://pennant:secret@127.0.0.1:{port}/clubs"

        result = await run_command(command)

    [line] = result.stderr.splitlines()
    assert line.startswith("Error: cannot use database clubs on 127.0.0.1: ")
    assert "secret" not in line


async def test_serve_refuses_a_database_without_tables(
    empty_database_url, run_command, environment
):
    environment["DATABASE_URL"] = empty_database_url

    result = await run_command("serve")

    assert result.exit_code == 1
    assert result.stderr.endswith("run `pennant migrate`\n")


@pytest.mark.parametrize(
    ("command_line", "expected_message"),
    [
        (
            "create-club --name TC --city Kiel --contact-email a@example.org --time-zone Kiel",
            "time_zone: Value error, must be an IANA time zone, such as Europe/Berlin",
        ),
        (f"grant-admin {UUID(int=0)} a@example.org", f"club_id={UUID(int=0)} does not exist"),
        (
            f"set-payment-account {UUID(int=0)} sk_live_1",
            "account_id must be a Stripe account id, which starts with acct_",
        ),
    ],
)
async def test_invalid_argument_is_reported_in_one_line(
    run_command, command_line, expected_message
):
    result = await run_command(command_line)

    assert (result.exit_code, result.stderr) == (1, f"Error: {expected_message}\n")


async def test_set_payment_account_stores_the_account(run_command, factory):
    club = await factory.create_club(payment_account_id=None)

    await run_command(f"set-payment-account {club.id} acct_1Abc")

    assert (await factory.reload_row(club)).payment_account_id == "acct_1Abc"


@pytest.mark.parametrize("status", MembershipStatus)
async def test_grant_admin_makes_any_member_an_active_admin(run_command, factory, status):
    member = await factory.create_member(status=status)

    await run_command(f"grant-admin {member.club_id} {member.user.email}")

    membership = await factory.reload_row(member.membership)
    assert (membership.role, membership.status) == ("admin", "active")


async def test_grant_admin_gives_new_members_distinct_provisional_numbers(run_command, factory):
    club = await factory.create_club()
    await factory.create_plan(club)

    for user in (await factory.create_user(), await factory.create_user()):
        await run_command(f"grant-admin {club.id} {user.email}")

    assert {each.number for each in await factory.list_rows(Membership)} == {"ADMIN-1", "ADMIN-2"}


async def test_grant_admin_refuses_an_unverified_account(run_command, factory):
    user = await factory.create_user(email_verified_at=None, password_hash="hash")
    applicant = await factory.create_member(user=user, status=MembershipStatus.PENDING)

    result = await run_command(f"grant-admin {applicant.club_id} {user.email}")

    assert "the account is unverified" in result.stderr
    assert (await factory.reload_row(applicant.membership)).role == "member"


async def test_grant_admin_asks_for_the_name_of_a_new_user(run_command, factory):
    club = await factory.create_club()

    result = await run_command(f"grant-admin {club.id} new@example.org")

    assert "pass --first-name, --last-name and --date-of-birth" in result.stderr


async def test_dry_run_prints_the_members_and_saves_nothing(import_sample, factory):
    result = await import_sample("clean.csv", "--dry-run")

    assert result.stdout.splitlines()[1] == (
        "action: created | number: 00918 | first_name: Zoë | last_name: Müller | "
        "date_of_birth: 2012-02-29 | plan: Family | sections: Tennis | manager_number: 00917 | "
        "relation: child | status: active | billing_start_date: 2027-07-01"
    )
    assert len(await factory.list_rows(Membership)) == 1


async def test_import_prints_each_error_on_its_own_line(import_sample):
    result = await import_sample("invalid.csv")

    assert result.exit_code == 1
    assert result.stderr.splitlines()[3:] == [
        "line 5, column number: duplicate number 00919, as in line 4",
        "Error: nothing was imported; errors: 4",
    ]


async def test_import_shows_a_progress_bar_on_a_terminal(import_sample, environment):
    environment["TTY_COMPATIBLE"] = "1"

    result = await import_sample("clean.csv")

    assert "100%" in result.stderr
