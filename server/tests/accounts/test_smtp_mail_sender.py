import socket
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from awwab.accounts.mail_sender import current_mail_sender
from awwab.accounts.smtp_mail_sender import MailSettings, SmtpMailSender
from tests.support.accounts import EMAIL

HOST = "127.0.0.1"


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


@pytest.fixture
def configure_smtp(override_dependency):
    def configure(**options):
        settings = MailSettings(server=HOST, default_sender="no-reply@example.com", **options)
        override_dependency(current_mail_sender, SmtpMailSender(settings))

    return configure


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def trusted_authority(authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        yield


@pytest.fixture(params=[("starttls", "tls_context"), ("tls", "ssl_context")], ids=["starttls", "tls"])
def received_messages(request, authority, configure_smtp):
    security, context_option = request.param
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(HOST).configure_cert(context)
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(RecordingHandler(), HOST, port, **{context_option: context})
    controller.start()
    configure_smtp(port=port, security=security)
    yield controller.handler.messages
    controller.stop()


def post_email(client):
    return client.post("/auth/email-codes", json={"email": EMAIL})


def test_sign_in_mail_reaches_the_smtp_server(client, received_messages, trusted_authority):
    post_email(client)

    assert [(message["To"], message["Subject"]) for message in received_messages] == [
        (EMAIL, "Your sign-in code")
    ]


def test_server_with_an_untrusted_certificate_gets_no_mail(client, received_messages):
    assert post_email(client).json["code"] == "mail_unavailable"
    assert received_messages == []


def test_debug_mode_does_not_print_smtp_traffic(
    app, client, received_messages, trusted_authority, monkeypatch, capsys
):
    monkeypatch.setitem(app.config, "DEBUG", True)

    post_email(client)

    assert EMAIL not in "".join(capsys.readouterr())


def test_testing_mode_does_not_suppress_mail(app, client, received_messages, trusted_authority, monkeypatch):
    monkeypatch.setitem(app.config, "TESTING", True)

    post_email(client)

    assert len(received_messages) == 1


def test_stalled_smtp_server_times_out(client, configure_smtp):
    with socket.create_server((HOST, 0)) as listener:
        configure_smtp(port=listener.getsockname()[1], timeout_seconds=0.1)

        assert post_email(client).status_code == 503
