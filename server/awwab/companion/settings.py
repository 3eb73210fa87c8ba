from pydantic import Field, HttpUrl, JsonValue, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from awwab.core.environment import read_environment


class CompanionSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    companion_base_url: HttpUrl
    companion_model: str
    companion_api_key: SecretStr | None = None
    companion_timeout_seconds: float = Field(default=45, gt=0, le=120)
    companion_max_tokens: int = Field(default=1024, gt=0)
    # The fields that disable reasoning differ by server, and a strict server rejects unknown fields.
    companion_extra_body: dict[str, JsonValue] = Field(default_factory=dict)


def load_companion_settings() -> CompanionSettings:
    return read_environment(CompanionSettings)
