from functools import cache
from pathlib import Path

from pydantic import TypeAdapter

from awwab.core.environment import ConfigurationError
from awwab.library.schemas import SourceRecord

CATALOGUE_PATH = Path(__file__).parents[3] / "data" / "sources.generated.json"


@cache
def read_catalogue(path: Path = CATALOGUE_PATH) -> tuple[SourceRecord, ...]:
    if not path.is_file():
        raise ConfigurationError(f"{path} does not exist; run `npm run generate:sources`")
    return TypeAdapter(tuple[SourceRecord, ...]).validate_json(path.read_bytes(), by_alias=True)
