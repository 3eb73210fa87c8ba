import pytest
from alembic.script import ScriptDirectory
from flask_migrate import downgrade, upgrade
from sqlalchemy import MetaData, insert, select

from awwab.core.database import MIGRATIONS_DIRECTORY, db
from benchmarks.areas import create_dataset
from benchmarks.dataset import DatasetSize
from dev.demo_data.library import load_library_demo_data

REVISIONS = [
    script.down_revision or "base" for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
]


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection)
    return [table for table in metadata.sorted_tables if table.name != "alembic_version"]


def read_rows_by_table():
    with db.engine.connect() as connection:
        return {
            table.name: connection.execute(select(table).order_by(*table.primary_key)).mappings().all()
            for table in reflect_tables(connection)
        }


def refill_tables(rows_by_table):
    with db.engine.begin() as connection:
        for table in reflect_tables(connection):
            if rows := rows_by_table.get(table.name):
                connection.execute(insert(table), [dict(row) for row in rows])


@pytest.fixture
def original_rows(app):
    create_dataset(DatasetSize(user_count=20, history_days=3, list_length=2))
    yield read_rows_by_table()
    upgrade()
    load_library_demo_data()


@pytest.mark.parametrize("revision", REVISIONS)
def test_downgrade_and_upgrade_change_no_row_of_the_remaining_tables(original_rows, revision):
    downgrade(revision=revision)
    remaining_names = read_rows_by_table().keys()

    upgrade()
    refill_tables({name: rows for name, rows in original_rows.items() if name not in remaining_names})

    assert read_rows_by_table() == original_rows


def test_downgrade_to_base_leaves_no_table(original_rows):
    downgrade(revision="base")

    assert read_rows_by_table() == {}
