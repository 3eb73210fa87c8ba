from flask import Flask

from awwab.core.health import readiness_checked
from awwab.library import routes
from awwab.library.commands import load_sources
from awwab.library.sources import require_loaded_sources


def register_library(app: Flask) -> None:
    app.register_blueprint(routes.blueprint)
    app.cli.add_command(load_sources)
    readiness_checked.connect(require_loaded_sources)
