import pytest

from awwab.core.database import parse_database_url
from awwab.core.environment import ConfigurationError
from dev.databases import create_database_if_missing
from dev.loopback.processes import HOST, reserve_port


@pytest.mark.parametrize(
    "database_url",
    [
        "postgres://amina:p%40ss@/awwab?host=/run/postgresql",
        " postgresql://amina:p%40ss@%2Frun%2Fpostgresql/awwab\n",
        "postgresql+psycopg2://amina:p%40ss@/awwab?host=/run/postgresql",
        "postgresql://?host=/run/postgresql&user=amina&password=p%40ss&dbname=awwab",
        "host=/run/postgresql user=amina password=p@ss dbname=awwab",
    ],
)
def test_every_libpq_spelling_gives_the_same_connection(database_url):
    url = parse_database_url(database_url)

    assert (url.username, url.password, url.database) == ("amina", "p@ss", "awwab")
    assert url.query == {"host": "/run/postgresql", "client_encoding": "utf8"}


@pytest.mark.parametrize("template", ["{address}", "postgresql://{address}", "postgresql://{address}/awwab"])
def test_unusable_url_gives_one_line_that_names_the_variable(template):
    with reserve_port() as closed_port, pytest.raises(ConfigurationError, match=r"\A.*DATABASE_URL.*\Z"):
        create_database_if_missing(template.format(address=f"{HOST}:{closed_port}"))
