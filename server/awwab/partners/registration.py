from flask import Flask


def register_partners(app: Flask) -> None:
    pass
