from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from pennant.core.database import CONNECT_TIMEOUT_SECONDS, Base, build_driver_url
from pennant.core.settings import DatabaseSettings

MIGRATION_LOCK_ID = 1

# The app imports every feature, which registers its tables in Base.metadata.
import_module("pennant.app")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(
    build_driver_url(database_url),
    poolclass=NullPool,
    connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
)

with engine.begin() as connection:
    # Serializes hosts that migrate at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
