from flask import Flask

from awwab.library import routes
from awwab.library.commands import load_sources


def register_library(app: Flask) -> None:
    app.register_blueprint(routes.blueprint)
    app.cli.add_command(load_sources)
