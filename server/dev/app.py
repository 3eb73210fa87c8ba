"""The application for Flask's CLI: `flask --app dev.app db upgrade`."""

from awwab.app import create_app
from dev.databases import create_database_if_missing, get_database_url
from dev.services import create_dev_services
from dev.settings import create_dev_settings

create_database_if_missing(get_database_url())
app = create_app(create_dev_settings(get_database_url()), create_dev_services())
