from flask import Flask


def register_community(app: Flask) -> None:
    pass
