import json
import secrets
from pathlib import Path

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from dev.loopback.processes import HOST


def encode_private_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> str:
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def create_production_environment(directory: Path, closed_port: int) -> dict[str, str]:
    """Returns every required variable. Each address is `closed_port`, so no request reaches a store."""
    address = f"{HOST}:{closed_port}"
    key_file, account_file = directory / "app-store.p8", directory / "service-account.json"
    key_file.write_text(encode_private_key(ec.generate_private_key(ec.SECP256R1())))
    account = {
        "client_email": "billing@example.test",
        "private_key": encode_private_key(rsa.generate_private_key(public_exponent=65537, key_size=2048)),
        "token_uri": f"http://{address}/token",
    }
    account_file.write_text(json.dumps(account))
    return {
        "DATABASE_URL": f"postgresql://{address}/awwab",
        "REDIS_URL": f"redis://{address}",
        "PUBLIC_URL": "https://api.example.test/",
        "JWT_SECRET_KEY": secrets.token_urlsafe(32),
        "EMAIL_HASH_KEY": secrets.token_urlsafe(32),
        "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "MAIL_SERVER": HOST,
        "MAIL_DEFAULT_SENDER": "codes@example.test",
        "COMPANION_BASE_URL": f"http://{address}",
        "COMPANION_MODEL": "loopback",
        "APP_STORE_BUNDLE_ID": "app.awwab",
        "APP_STORE_ISSUER_ID": "issuer",
        "APP_STORE_KEY_ID": "key",
        "APP_STORE_PRIVATE_KEY_FILE": str(key_file),
        "GOOGLE_PLAY_PACKAGE_NAME": "app.awwab",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE": str(account_file),
        "GOOGLE_PLAY_NOTIFICATION_TOKEN": secrets.token_urlsafe(32),
    }
