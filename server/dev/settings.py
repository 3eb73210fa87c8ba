from base64 import urlsafe_b64encode

from awwab.core.settings import Settings

DEFAULT_PORT = 8000


def create_dev_settings(database_url: str, public_url: str = f"http://localhost:{DEFAULT_PORT}") -> Settings:
    """The keys are fixed, so that sessions and encrypted rows survive a restart."""
    return Settings(
        database_url=database_url,
        jwt_secret_key="development-only-jwt-secret-key-0",
        encryption_keys=(urlsafe_b64encode(b"development-only-encryption-key0").decode(),),
        email_hash_key="development-only-email-hash-key-0",
        public_url=public_url,
        redis_url=None,
        checks_socket_origin=False,
        limits_by_address=False,
    )
