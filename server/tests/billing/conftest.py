import json
from contextlib import contextmanager
from threading import Thread

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from werkzeug.serving import make_server

from awwab.billing.app_store.client import AppStoreClient
from awwab.billing.app_store.verifier import AppStoreVerifier
from awwab.billing.google_play.client import GooglePlayClient
from awwab.billing.google_play.verifier import GooglePlayVerifier
from awwab.billing.purchases import current_receipt_verifier
from awwab.billing.settings import AppStoreSettings, GooglePlaySettings
from awwab.billing.store_verifier import StoreReceiptVerifier
from dev.loopback.production_environment import encode_private_key
from tests.billing.mock_stores import APP_ID, NOTIFICATION_TOKEN, MockAppStore, MockGooglePlay
from tests.billing.signing_chain import SigningChain


@contextmanager
def serve_on_loopback(mock_store):
    with make_server("127.0.0.1", 0, mock_store.app, threaded=True) as server:
        mock_store.url = f"http://127.0.0.1:{server.port}"
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}, daemon=True).start()
        yield mock_store
        server.shutdown()


@pytest.fixture(scope="session")
def app_store_api_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def app_store(app_store_api_key):
    with serve_on_loopback(MockAppStore(SigningChain(), app_store_api_key.public_key())) as mock_store:
        yield mock_store


@pytest.fixture
def google_play(service_account_key):
    with serve_on_loopback(MockGooglePlay(service_account_key.public_key())) as mock_store:
        yield mock_store


@pytest.fixture
def app_store_settings(tmp_path, app_store_api_key):
    key_file = tmp_path / "app-store.p8"
    key_file.write_text(encode_private_key(app_store_api_key))
    return AppStoreSettings(bundle_id=APP_ID, issuer_id="issuer", key_id="key", private_key_file=key_file)


@pytest.fixture
def app_store_client(app_store, app_store_settings):
    return AppStoreClient(
        app_store_settings, {name: f"{app_store.url}/{name}" for name in ("Production", "Sandbox")}
    )


@pytest.fixture
def app_store_verifier(app_store, app_store_settings, app_store_client):
    return AppStoreVerifier(app_store_settings, app_store_client, app_store.chain.root_fingerprint)


@pytest.fixture
def google_play_verifier(tmp_path, google_play, service_account_key):
    account = {
        "client_email": "billing@example.test",
        "private_key": encode_private_key(service_account_key),
        "token_uri": f"{google_play.url}/token",
    }
    account_file = tmp_path / "service-account.json"
    account_file.write_text(json.dumps(account))
    settings = GooglePlaySettings(
        package_name=APP_ID, service_account_file=account_file, notification_token=NOTIFICATION_TOKEN
    )
    return GooglePlayVerifier(settings, GooglePlayClient(settings, google_play.url))


@pytest.fixture
def store_verifier(override_dependency, app_store_verifier, google_play_verifier):
    """Makes the server use its production verifier against both mock stores."""
    return override_dependency(
        current_receipt_verifier, StoreReceiptVerifier(app_store_verifier, google_play_verifier)
    )
