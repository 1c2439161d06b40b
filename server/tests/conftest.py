from contextlib import contextmanager

import hypothesis
import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import sessionmaker

from dev.databases import create_temporary_database
from rolvia.database import Base, create_database_engine
from rolvia.main import create_api, create_app
from rolvia.migration import migrate_database
from rolvia.services import AppContext, Services
from rolvia.settings import Settings
from tests.factories import create_place
from tests.fakes import FakeJobQueue, FakeMailer, FakeStorage

pytest_plugins = ["tests.auth.fixtures"]

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@contextmanager
def create_migrated_database():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


def truncate_tables(database_url):
    """Empty every table except categories, whose rows come from a migration."""
    table_names = Base.metadata.tables.keys() - {"categories"}
    with psycopg.connect(database_url) as connection:
        connection.execute(f"TRUNCATE {', '.join(table_names)} RESTART IDENTITY")


@pytest.fixture(scope="session")
def database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    """Sessions on one connection, whose outer transaction is rolled back after the test."""
    with engine.connect() as connection, connection.begin() as transaction:
        yield sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        transaction.rollback()


@pytest.fixture
def session(session_factory):
    with session_factory() as session:
        yield session


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        data_directory=tmp_path,
        secret_key="test-secret-key-of-at-least-32-characters",
        passkey_domain="rolvia.test",
    )


@pytest.fixture
def services():
    return Services(storage=FakeStorage(), mailer=FakeMailer(), job_queue=FakeJobQueue())


@pytest.fixture
def context(settings, services, session_factory):
    return AppContext(settings, services, session_factory)


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def client(api, context):
    """A client whose writes are rolled back. It does not run the lifespan."""
    api.state.context = context
    api.state.read_session_factory = context.session_factory
    return TestClient(api)


@pytest.fixture(scope="session")
def committing_database_url():
    with create_migrated_database() as url:
        yield url


@pytest.fixture
def committing_client(committing_database_url, settings, services):
    """A client with real commits and the lifespan, whose database is emptied after the test."""
    app = create_app(
        settings.model_copy(update={"database_url": committing_database_url}), services
    )
    with TestClient(app) as client:
        yield client
    app.state.context.session_factory.kw["bind"].dispose()
    app.state.read_session_factory.kw["bind"].dispose()
    truncate_tables(committing_database_url)


@pytest.fixture
def place(session):
    return create_place(session)
