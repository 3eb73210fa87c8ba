from flask import Flask

from awwab.bookmarks import routes as bookmark_routes
from awwab.check_ins import routes as check_in_routes
from awwab.core.openapi import document_socket_event
from awwab.exercises import routes as exercise_routes
from awwab.profiles import routes as profile_routes
from awwab.programme import routes as programme_routes
from awwab.records.revisions import SYNC_UPDATE_EVENT
from awwab.records.schemas import SyncUpdateEvent
from awwab.reminders import routes as reminder_routes
from awwab.streaks import routes as streak_routes
from awwab.sync import routes as sync_routes
from awwab.sync.commands import sync_commands


def register_sync(app: Flask) -> None:
    """Registers the pull route and the write routes of every synced record."""
    app.register_blueprint(sync_routes.blueprint)
    app.register_blueprint(profile_routes.blueprint)
    app.register_blueprint(streak_routes.blueprint)
    app.register_blueprint(check_in_routes.blueprint)
    app.register_blueprint(exercise_routes.blueprint)
    app.register_blueprint(reminder_routes.blueprint)
    app.register_blueprint(bookmark_routes.blueprint)
    app.register_blueprint(programme_routes.blueprint)
    app.cli.add_command(sync_commands)
    document_socket_event(app, SYNC_UPDATE_EVENT, SyncUpdateEvent)
