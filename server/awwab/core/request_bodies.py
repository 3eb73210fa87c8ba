from flask import Flask, request

from awwab.core.database import db

MAX_REQUEST_BYTES = 512 * 1024


def _is_file_upload() -> bool:
    """An upload's route sets its own size limit and reads the body after the session check."""
    return request.mimetype == "multipart/form-data"


def _read_body() -> None:
    """Precedes the first query, so that slow senders cannot occupy the connection pool."""
    if _is_file_upload():
        return
    request.get_data()
    if request.content_length is None:
        # Werkzeug truncates a chunked body at the limit, and raises its 413 only on the next read.
        request.stream.read(1)


def release_connection_for_upload() -> None:
    """Follows the session check, whose connection would otherwise be held while the file arrives."""
    if _is_file_upload():
        db.session.commit()


def register_request_bodies(app: Flask) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.before_request(_read_body)
