from flask import Flask


def register_library(app: Flask) -> None:
    pass
