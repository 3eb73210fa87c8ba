from flask import Flask

from awwab.billing.bans import banned_subscription_restored
from awwab.moderation.bans import ban_subscription_owner
from awwab.moderation.roles import moderator_commands
from awwab.moderation.routes import blueprint, report_blueprint


def register_moderation(app: Flask) -> None:
    app.register_blueprint(report_blueprint)
    app.register_blueprint(blueprint)
    app.cli.add_command(moderator_commands)
    banned_subscription_restored.connect(ban_subscription_owner)
