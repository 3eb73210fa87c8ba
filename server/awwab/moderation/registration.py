from flask import Flask


def register_moderation(app: Flask) -> None:
    pass
