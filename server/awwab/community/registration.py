from flask import Flask

from awwab.community import routes
from awwab.community.live_events import NEW_POST_EVENT, REMOVAL_EVENT
from awwab.community.schemas import FeedPost, FeedRemoval
from awwab.core.openapi import document_socket_event


def register_community(app: Flask) -> None:
    app.register_blueprint(routes.blueprint)
    document_socket_event(app, NEW_POST_EVENT, FeedPost)
    document_socket_event(app, REMOVAL_EVENT, FeedRemoval)
