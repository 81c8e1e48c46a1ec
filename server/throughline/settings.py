"""Settings, read from environment variables. Nested names use `__`: `SMTP__HOST`."""

from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class SmtpSettings(BaseModel):
    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")


class LanguageModelSettings(BaseModel):
    base_url: str
    model: str
    api_key: SecretStr
    max_tokens_field: Literal["max_tokens", "max_completion_tokens"] = "max_tokens"
    timeout_seconds: float = 60


class NotetakerSettings(BaseModel):
    base_url: str
    api_key: SecretStr


class GoogleCalendarSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    authorize_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    api_url: str = "https://www.googleapis.com/calendar/v3"


class MicrosoftCalendarSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    authorize_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"
    token_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/token"
    api_url: str = "https://graph.microsoft.com/v1.0"


class GoogleSignInSettings(BaseModel):
    ios_client_id: str
    android_client_id: str
    web_client_id: str
    web_client_secret: SecretStr
    authorize_url: str = "https://accounts.google.com/o/oauth2/v2/auth"
    token_url: str = "https://oauth2.googleapis.com/token"
    jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"


class MicrosoftSignInSettings(BaseModel):
    client_id: str
    client_secret: SecretStr
    android_signature_hash: str
    authorize_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/authorize"
    token_url: str = "https://login.microsoftonline.com/common/oauth2/v2.0/token"
    jwks_url: str = "https://login.microsoftonline.com/common/discovery/v2.0/keys"


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_nested_delimiter="__", hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    database_pool_size: int = Field(default=10, ge=1, le=32)
    database_timeout_seconds: int = Field(default=60, ge=1)
    storage_url: str | None = None

    smtp: SmtpSettings | None = None
    google_sign_in: GoogleSignInSettings | None = None
    microsoft_sign_in: MicrosoftSignInSettings | None = None
    language_model: LanguageModelSettings | None = None
    notetaker: NotetakerSettings | None = None
    google_calendar: GoogleCalendarSettings | None = None
    microsoft_calendar: MicrosoftCalendarSettings | None = None
