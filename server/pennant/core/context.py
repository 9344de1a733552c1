from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from pennant.core.database import SessionFactory, create_database_engine, create_session_factory
from pennant.core.settings import Settings
from pennant.integrations.file_storage import FileStorage
from pennant.integrations.mail import Mailer
from pennant.integrations.payment_provider import PaymentProvider


@dataclass(frozen=True)
class Integrations:
    """The adapters that an entry point passes to create_app."""

    mailer: Mailer
    payment_provider: PaymentProvider
    file_storage: FileStorage


@dataclass(frozen=True)
class AppContext:
    """The process-wide dependencies of routes and jobs."""

    settings: Settings
    integrations: Integrations
    engine: AsyncEngine
    session_factory: SessionFactory


def create_context(settings: Settings, integrations: Integrations) -> AppContext:
    engine = create_database_engine(settings)
    return AppContext(settings, integrations, engine, create_session_factory(engine))


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    context = await get_context(connection)
    async with context.session_factory() as session:
        yield session
        await session.commit()


Context = Annotated[AppContext, Depends(get_context)]
# scope="function" commits before the response is sent; the default scope commits after it.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
