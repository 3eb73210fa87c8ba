from flask import Flask


def register_companion(app: Flask) -> None:
    pass
