from typing import Annotated

from cryptography.fernet import Fernet
from pydantic import AfterValidator, Field, HttpUrl, field_validator
from pydantic_settings import BaseSettings, NoDecode

from awwab.core.environment import read_environment
from awwab.core.settings import Settings, SocketAsyncMode

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8


def _validate_secret(secret: str) -> str:
    if len(secret) < MIN_SECRET_LENGTH or len(set(secret)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError(f"expected at least {MIN_SECRET_LENGTH} random characters")
    return secret


Secret = Annotated[str, AfterValidator(_validate_secret)]


class ProductionEnvironment(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    public_url: HttpUrl
    jwt_secret_key: Secret
    email_hash_key: Secret
    encryption_keys: Annotated[tuple[str, ...], NoDecode]

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def parse_encryption_keys(cls, text: str) -> list[str]:
        keys = [key.strip() for key in text.split(",")]
        for key in keys:
            # Raises a ValueError that describes the expected format.
            Fernet(key)
        return keys


def load_production_settings(socket_async_mode: SocketAsyncMode) -> Settings:
    environment = read_environment(ProductionEnvironment)
    return Settings(
        database_url=environment.database_url,
        redis_url=environment.redis_url,
        public_url=str(environment.public_url).rstrip("/"),
        jwt_secret_key=environment.jwt_secret_key,
        email_hash_key=environment.email_hash_key,
        encryption_keys=environment.encryption_keys,
        socket_async_mode=socket_async_mode,
    )
