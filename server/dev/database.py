"""Creates the databases of the dev server, the tests and the benchmark."""

import os

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://pennant:pennant@localhost:5432/pennant_dev"


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or "pennant_dev"


def get_database_url(suffix: str | None = None) -> str:
    """Return DATABASE_URL, or with `suffix` the address of a sibling database."""
    database_url = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
    name = "_".join(filter(None, [get_database_name(database_url), suffix]))
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition(": ")[2].strip()
        raise SystemExit(
            f"Cannot connect to {make_url(database_url)} ({reason}). Start PostgreSQL and "
            "create the role as the README describes, or set DATABASE_URL."
        ) from None


def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))
