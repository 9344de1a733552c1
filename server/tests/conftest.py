import httpx
import pytest
import time_machine

from dev.app import build_dev_settings
from dev.database import create_database, drop_database, get_database_url
from dev.fake_mailer import FakeMailer
from dev.fake_payment_provider import FakePaymentProvider
from pennant.app import create_api
from pennant.core.context import AppContext, Integrations
from pennant.core.database import Base, create_database_engine, create_session_factory
from pennant.core.migration import migrate_database
from pennant.integrations.file_storage import FileStorage
from tests.factory import NOW, Factory
from tests.outbox import Outbox, open_update_listener


@pytest.fixture(scope="session")
def settings(worker_id):
    database_url = get_database_url(f"test_{worker_id}")
    drop_database(database_url)
    create_database(database_url)
    migrate_database(database_url)
    yield build_dev_settings(database_url)
    drop_database(database_url)


@pytest.fixture(scope="session")
async def engine(settings):
    engine = create_database_engine(settings)
    yield engine
    await engine.dispose()


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def clock():
    """Freezes the time at NOW; move it with `clock.move_to` or `clock.shift`."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def payment_provider():
    return FakePaymentProvider()


@pytest.fixture
async def context(settings, engine, clock, mailer, payment_provider, tmp_path):
    """An AppContext on an empty database. Pass it to a job function to run that job."""
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
    file_directory = tmp_path / "files"
    return AppContext(
        settings.model_copy(update={"file_directory": file_directory}),
        Integrations(mailer, payment_provider, FileStorage(file_directory)),
        engine,
        create_session_factory(engine),
    )


@pytest.fixture
async def client(api, context):
    api.state.context = context
    transport = httpx.ASGITransport(api)
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def outbox(context):
    return Outbox(context)


@pytest.fixture
async def live_updates(context):
    async with open_update_listener(context) as listener:
        yield listener
