from json import JSONDecodeError

from flask import json
from pydantic import ValidationError
from werkzeug.datastructures import FileStorage
from werkzeug.utils import secure_filename

from awwab.core.errors import UnprocessableError
from awwab.privacy.export_schemas import FORMAT_VERSION
from awwab.privacy.import_schemas import ImportedJourney

MAX_IMPORT_BYTES = 128 * 1024 * 1024


def parse_import_file(upload: FileStorage) -> ImportedJourney:
    """Raises UnprocessableError, whose code names the cause, unless the whole file is valid."""
    file_name = secure_filename(upload.filename or "") or "file"
    document = _parse_json(file_name, upload.read())
    version = document.get("formatVersion") if isinstance(document, dict) else None
    if not isinstance(version, int | float):
        raise UnprocessableError("import_not_export", f"{file_name} has no numeric formatVersion")
    if version > FORMAT_VERSION:
        raise UnprocessableError(
            "import_newer_version", f"The formatVersion of {file_name} is above {FORMAT_VERSION}"
        )
    try:
        return ImportedJourney.model_validate(document)
    except ValidationError as error:
        first_error = error.errors()[0]
        path = ".".join(map(str, first_error["loc"]))
        raise UnprocessableError(
            "import_invalid_value",
            f"{file_name} is invalid at {path}: {first_error['msg']}",
            {path: [first_error["msg"]]},
        ) from None


def _parse_decimal(text: str) -> float:
    """Some tools save 3 as 3.0, which a strict integer field would refuse."""
    number = float(text)
    return int(number) if number.is_integer() else number


def _parse_json(file_name: str, content: bytes) -> object:
    if not content.strip():
        raise UnprocessableError("import_empty", f"{file_name} is empty")
    try:
        return json.loads(content, parse_float=_parse_decimal)
    except ValueError as error:
        location = f" at line {error.lineno}" if isinstance(error, JSONDecodeError) else ""
        raise UnprocessableError(
            "import_not_json", f"{file_name} is not valid UTF-8 JSON{location}"
        ) from None
