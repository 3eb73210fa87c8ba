from base64 import urlsafe_b64decode
from typing import Annotated, Self

from cryptography.fernet import Fernet
from pydantic import AfterValidator, Field, HttpUrl, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode

from awwab.core.environment import read_environment
from awwab.core.secret_strength import validate_secret
from awwab.core.settings import Settings

Secret = Annotated[str, AfterValidator(validate_secret)]


class ProductionEnvironment(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    public_url: HttpUrl
    jwt_secret_key: Secret
    email_hash_key: Secret
    encryption_keys: Annotated[tuple[str, ...], NoDecode]
    # The app requires HTTPS, so a proxy that terminates TLS is the usual case.
    trusted_proxy_count: int = Field(default=1, ge=0)

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def parse_encryption_keys(cls, text: str) -> list[str]:
        keys = [key.strip() for key in text.split(",")]
        for key in keys:
            # Raises a ValueError that describes the expected format.
            Fernet(key)
            validate_secret(urlsafe_b64decode(key).decode("latin-1"))
        return keys

    @model_validator(mode="after")
    def require_distinct_keys(self) -> Self:
        if self.jwt_secret_key == self.email_hash_key:
            raise ValueError("JWT_SECRET_KEY equals EMAIL_HASH_KEY; expected two different secrets")
        return self


def load_production_settings() -> Settings:
    environment = read_environment(ProductionEnvironment)
    return Settings(
        database_url=environment.database_url,
        redis_url=environment.redis_url,
        public_url=str(environment.public_url).rstrip("/"),
        jwt_secret_key=environment.jwt_secret_key,
        email_hash_key=environment.email_hash_key,
        encryption_keys=environment.encryption_keys,
        trusted_proxy_count=environment.trusted_proxy_count,
    )
