"""The dev entry point: `python -m dev`."""

import asyncio
import shutil
from typing import Annotated

import typer
import uvicorn

from dev.accounts import load_accounts
from dev.app import build_dev_settings, create_dev_app
from dev.database import create_database, drop_database, get_database_url
from dev.seed import SAMPLE_CLUB_NAME, seed_empty_database
from pennant.core.migration import migrate_database


def print_test_logins() -> None:
    print(f'Test logins for "{SAMPLE_CLUB_NAME}":')
    for key, account in load_accounts().items():
        print(f"  {key:<14} {account.email:<20} {account.password}", flush=True)


def run_dev_server(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    database_suffix: Annotated[str | None, typer.Option(help="Use a sibling database.")] = None,
    reset: Annotated[bool, typer.Option("--reset", help="Delete the data first.")] = False,
) -> None:
    """Create, migrate and seed the dev database as needed, then serve the API."""
    settings = build_dev_settings(get_database_url(database_suffix))
    if reset:
        drop_database(settings.database_url)
        shutil.rmtree(settings.file_directory, ignore_errors=True)
    create_database(settings.database_url)
    migrate_database(settings.database_url)

    app = create_dev_app(settings)
    asyncio.run(seed_empty_database(app.state.context))

    print(f"API: http://localhost:{port} (routes at /docs)")
    print_test_logins()
    uvicorn.run(app, host=host, port=port, log_level="warning")


typer.run(run_dev_server)
