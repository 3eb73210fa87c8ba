from contextlib import contextmanager
from dataclasses import replace

import pytest
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event

from awwab.accounts.mail_sender import current_mail_sender
from awwab.accounts.sign_up import create_user
from awwab.app import create_app
from awwab.core.database import Base, db
from awwab.core.rate_limits import limiter
from awwab.core.sockets import socketio
from dev.companion_model import CannedCompanionModel
from dev.databases import create_temporary_database
from dev.demo_data.library import load_library_demo_data
from dev.fake_mail_sender import FakeMailSender
from dev.services import create_dev_services
from dev.settings import create_dev_settings
from tests.support.accounts import create_free_account, sign_in
from tests.support.clients import HttpClient, SocketClient

REFERENCE_TABLE_NAMES = {"sources"}

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def services():
    return replace(create_dev_services(), companion_model=CannedCompanionModel())


@pytest.fixture(scope="session")
def migrated_app(services):
    with create_temporary_database("awwab_test") as database_url:
        app = create_app(create_dev_settings(database_url), services)
        app.test_client_class = HttpClient
        with app.app_context():
            upgrade()
            load_library_demo_data()
            db.session.commit()
        yield app


@pytest.fixture
def app(migrated_app):
    """Runs the test in an application context, and deletes its rows afterwards."""
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            if table.name not in REFERENCE_TABLE_NAMES:
                db.session.execute(table.delete())
        db.session.commit()
        limiter.reset()


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_account(app):
    """Takes `streak_days` and any column of User."""
    return create_free_account


@pytest.fixture
def account(create_account):
    return create_account()


@pytest.fixture
def new_account(app):
    """An account that has not completed onboarding."""
    return sign_in(app, create_user(1995))


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect(token):
        sockets.append(SocketClient(app, socketio, auth={"token": token}))
        return sockets[-1]

    yield connect
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def override_dependency(app):
    """Binds a Dependency to another instance until the test ends."""
    original_extensions = dict(app.extensions)

    def override(dependency, instance):
        dependency.bind(app, instance)
        return instance

    yield override
    app.extensions.update(original_extensions)


@pytest.fixture
def mail_sender(override_dependency):
    return override_dependency(current_mail_sender, FakeMailSender())


@pytest.fixture
def record_queries(app):
    """`with record_queries() as statements:` collects the SQL that runs in the block."""

    @contextmanager
    def record():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(db.engine, "before_cursor_execute", append_statement)

    return record
