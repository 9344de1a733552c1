"""The operator's `pennant` command. It calls the same services as the board's routes."""

import re
from dataclasses import asdict
from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated
from uuid import UUID

import typer
from alembic.util import CommandError
from rich.console import Console
from rich.progress import Progress
from sqlalchemy.ext.asyncio import AsyncSession

from pennant.admin.club import admins
from pennant.admin.club import settings as club_settings
from pennant.admin.club.schemas import AdminGrantRequest, ClubCreateRequest
from pennant.admin.member_import import service as import_service
from pennant.admin.member_import.dates import DateOrder
from pennant.admin.member_import.schemas import ImportOptions, ImportResult
from pennant.cli_support import (
    exit_with_error,
    report_database_errors,
    require_current_schema,
    require_settings,
    run_in_transaction,
)
from pennant.clubs.models import Club
from pennant.clubs.service import get_club
from pennant.core.body_limits import MAX_UPLOAD_BYTES
from pennant.core.localization import Locale
from pennant.core.migration import migrate_database
from pennant.core.settings import DatabaseSettings, Settings
from pennant.integrations.mail import SmtpSettings
from pennant.main import StripeSettings
from pennant.serving import DEFAULT_TRUSTED_PROXIES, run_uvicorn

cli = typer.Typer(
    help="Runs a Pennant server and sets up its clubs. Settings are environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

ClubId = Annotated[UUID, typer.Argument(help="As printed by create-club.")]


@cli.command("migrate")
def migrate_schema() -> None:
    """Create or upgrade the tables in DATABASE_URL."""
    require_settings(DatabaseSettings)
    database_url = DatabaseSettings().database_url
    try:
        with report_database_errors(database_url):
            migrate_database(database_url)
    except CommandError as error:
        exit_with_error(f"{error}; the database may belong to a newer version")
    typer.echo("The database is up to date.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Usually one per CPU core.")] = 1,
    trusted_proxies: Annotated[
        str,
        typer.Option(help="Comma-separated addresses or networks whose X-Forwarded-* is trusted."),
    ] = DEFAULT_TRUSTED_PROXIES,
) -> None:
    """Serve the API and run the background jobs."""
    require_settings(Settings, SmtpSettings, StripeSettings)
    settings = Settings()
    run_in_transaction(require_current_schema)
    try:
        settings.file_directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=settings.file_directory).close()
    except OSError as error:
        exit_with_error(f"cannot write to FILE_DIRECTORY: {error}")
    typer.echo(f"Starting Pennant on http://{host}:{port}")
    run_uvicorn("pennant.main:create_production_app", host, port, workers, trusted_proxies)


@cli.command()
def create_club(
    name: Annotated[str, typer.Option()],
    city: Annotated[str, typer.Option()],
    contact_email: Annotated[str, typer.Option(help="Shown to members.")],
    currency: str = "EUR",
    time_zone: str = "Europe/Berlin",
) -> None:
    """Create a club, inactive until its board activates it, and print its id."""

    async def insert_club(session: AsyncSession) -> Club:
        request = ClubCreateRequest(
            name=name,
            city=city,
            contact_email=contact_email,
            currency=currency,
            time_zone=time_zone,
        )
        return await club_settings.create_club(session, request)

    typer.echo(run_in_transaction(insert_club).id)


@cli.command()
def grant_admin(
    club_id: ClubId,
    email: str,
    first_name: str | None = None,
    last_name: str | None = None,
    date_of_birth: Annotated[str | None, typer.Option(metavar="YYYY-MM-DD")] = None,
) -> None:
    """Make EMAIL an admin of the club. An address without an account needs the three options."""

    async def grant_role(session: AsyncSession) -> Club:
        request = AdminGrantRequest(
            email=email, first_name=first_name, last_name=last_name, date_of_birth=date_of_birth
        )
        club = await get_club(session, club_id)
        await admins.grant_admin(session, club, request)
        return club

    club = run_in_transaction(grant_role)
    typer.echo(f"{email} is an admin of {club.name} and can sign in by e-mail code at /docs.")


@cli.command()
def set_payment_account(
    club_id: ClubId,
    account_id: Annotated[str, typer.Argument(help="The club's Stripe connected account.")],
) -> None:
    """Let the club take payments into its own account."""
    if not re.fullmatch("acct_[A-Za-z0-9]+", account_id):
        exit_with_error("account_id must be a Stripe account id, which starts with acct_")
    club = run_in_transaction(
        lambda session: club_settings.set_payment_account(session, club_id, account_id)
    )
    typer.echo(f"{club.name} is paid into {account_id}.")


@cli.command()
def import_members(
    club_id: ClubId,
    file: Annotated[Path, typer.Argument(exists=True, dir_okay=False, help="CSV or xlsx.")],
    billing_start_date: Annotated[
        list[str] | None,
        typer.Option(
            metavar="[PLAN=]DATE",
            help="The first unpaid day, for one plan or for all. Repeatable.",
        ),
    ] = None,
    date_order: Annotated[DateOrder | None, typer.Option(help="How to read 03/04/1980.")] = None,
    locale: Annotated[Locale, typer.Option(help="New members' e-mail language.")] = Locale.EN,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the members as understood and save nothing.")
    ] = False,
) -> None:
    """Import a member list, or update the members by number. Any error writes nothing."""
    if file.stat().st_size > MAX_UPLOAD_BYTES:
        exit_with_error(f"the file exceeds {MAX_UPLOAD_BYTES} bytes")
    options = ImportOptions(
        dry_run=dry_run,
        billing_start_date=billing_start_date or [],
        date_order=date_order,
        locale=locale,
    )

    async def import_file(session: AsyncSession) -> ImportResult:
        club = await get_club(session, club_id)
        console = Console(stderr=True)
        with Progress(console=console, disable=not console.is_terminal) as progress:
            task_id = progress.add_task("Importing", total=None)
            return await import_service.import_members(
                session,
                club,
                file.read_bytes(),
                options,
                lambda completed, total: progress.update(task_id, completed=completed, total=total),
            )

    _print_import_result(run_in_transaction(import_file))


def _print_import_result(result: ImportResult) -> None:
    if not result.is_saved:
        for member in result.members:
            fields = asdict(member) | {"sections": ", ".join(member.sections)}
            typer.echo(" | ".join(f"{name}: {value}" for name, value in fields.items() if value))
    for warning in result.warnings:
        typer.echo(f"Warning: {warning}", err=True)
    outcome = "Imported" if result.is_saved else "Dry run, nothing saved"
    typer.echo(f"{outcome}: {result.created_count} created, {result.updated_count} updated.")
