"""Writes the OpenAPI document without connecting to a database: `python -m dev.export_openapi [PATH]`."""

import argparse
import json
from pathlib import Path

from awwab.app import create_app
from awwab.core.openapi import build_openapi_document
from dev.databases import DEFAULT_DATABASE_URL
from dev.services import create_dev_services
from dev.settings import create_dev_settings

DEFAULT_OUTPUT_PATH = Path(__file__).parents[1] / "openapi.json"


def export_openapi_document(output_path: Path) -> None:
    app = create_app(create_dev_settings(DEFAULT_DATABASE_URL), create_dev_services())
    output_path.write_text(json.dumps(build_openapi_document(app), indent=2) + "\n")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(prog="python -m dev.export_openapi")
    parser.add_argument("output_path", nargs="?", type=Path, default=DEFAULT_OUTPUT_PATH)
    export_openapi_document(parser.parse_args().output_path)
