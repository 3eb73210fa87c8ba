from pydantic import Field, FilePath, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class AppStoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="APP_STORE_", hide_input_in_errors=True)

    bundle_id: str = Field(min_length=1)
    issuer_id: str = Field(min_length=1)
    key_id: str = Field(min_length=1)
    private_key_file: FilePath


class GooglePlaySettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="GOOGLE_PLAY_", hide_input_in_errors=True)

    package_name: str = Field(min_length=1)
    service_account_file: FilePath
    notification_token: SecretStr = Field(min_length=32)
