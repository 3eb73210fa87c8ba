from flask import Flask


def register_notifications(app: Flask) -> None:
    pass
