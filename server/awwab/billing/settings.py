from pathlib import Path

import jwt
from pydantic import BaseModel, ConfigDict, Field, FilePath, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from awwab.core.secret_strength import validate_secret

KEY_FILE_ERRORS = (OSError, ValueError, jwt.PyJWTError)


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_", hide_input_in_errors=True)

    bundle_id: str = Field(min_length=1)
    issuer_id: str = Field(min_length=1)
    key_id: str = Field(min_length=1)
    private_key_file: FilePath

    @field_validator("private_key_file")
    @classmethod
    def validate_private_key(cls, path: Path) -> Path:
        try:
            jwt.Key.load(path.read_text(), "ES256")
        except KEY_FILE_ERRORS:
            raise ValueError("expected a readable .p8 key file from App Store Connect") from None
        return path


class ServiceAccount(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: SecretStr
    token_uri: str


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_", hide_input_in_errors=True)

    package_name: str = Field(min_length=1)
    service_account_file: FilePath
    notification_token: SecretStr

    @field_validator("service_account_file")
    @classmethod
    def validate_service_account(cls, path: Path) -> Path:
        try:
            jwt.Key.load(
                ServiceAccount.model_validate_json(path.read_bytes()).private_key.get_secret_value(), "RS256"
            )
        except KEY_FILE_ERRORS:
            raise ValueError("expected the readable JSON key file of a service account") from None
        return path

    @field_validator("notification_token")
    @classmethod
    def validate_notification_token(cls, token: SecretStr) -> SecretStr:
        validate_secret(token.get_secret_value())
        return token
