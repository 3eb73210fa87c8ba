import pytest
from sqlalchemy import select

from awwab.core.database import db
from awwab.core.environment import ConfigurationError
from awwab.library.catalogue import read_catalogue
from awwab.library.models import Source
from awwab.library.schemas import SourceRecord
from awwab.library.sources import replace_sources


def run_load_command(app):
    app.test_cli_runner().invoke(args=["load-sources"], catch_exceptions=False)


def read_stored_records():
    return {SourceRecord.model_validate(source) for source in db.session.scalars(select(Source))}


def test_loading_twice_stores_the_catalogue_once(app):
    run_load_command(app)
    run_load_command(app)

    assert read_stored_records() == set(read_catalogue())


@pytest.mark.parametrize(
    "changes", [{"translation": "Outdated"}, {"id": "withdrawn-1"}], ids=["corrected", "withdrawn"]
)
def test_loading_replaces_an_earlier_catalogue(app, changes):
    replace_sources([read_catalogue()[0].model_copy(update=changes)])

    run_load_command(app)

    assert read_stored_records() == set(read_catalogue())


def test_missing_catalogue_error_names_the_command_that_generates_it(tmp_path):
    with pytest.raises(ConfigurationError, match="npm run generate:sources"):
        read_catalogue(tmp_path / "sources.generated.json")
