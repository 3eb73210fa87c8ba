from flask import Flask

from awwab.billing.bans import banned_subscription_restored
from awwab.moderation import report_routes, routes
from awwab.moderation.bans import ban_subscription_owner
from awwab.moderation.commands import moderator_commands


def register_moderation(app: Flask) -> None:
    app.register_blueprint(report_routes.blueprint)
    app.register_blueprint(routes.blueprint)
    app.cli.add_command(moderator_commands)
    banned_subscription_restored.connect(ban_subscription_owner)
