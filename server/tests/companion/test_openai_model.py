import pytest

from awwab.companion.model import CompanionModelError, PromptMessage
from awwab.companion.openai_model import MAX_RESPONSE_BYTES, OpenAiCompatibleModel
from awwab.companion.settings import CompanionSettings
from awwab.core.environment import ConfigurationError
from dev.companion_model import create_dev_companion_model
from dev.loopback.model_server import (
    DONE,
    PING,
    ModelServer,
    build_delta,
    build_event,
    build_finish,
    build_stream,
)

MESSAGES = [PromptMessage("user", "Hello")]
ERROR_EVENT = build_event({"error": {"message": "cannot process: private text"}})


@pytest.fixture
def server():
    with ModelServer() as model_server:
        yield model_server


def generate_reply(server, path="", **settings):
    settings = CompanionSettings(
        companion_base_url=server.url + path, companion_model="test-model", **settings
    )
    return OpenAiCompatibleModel(settings).generate_reply(MESSAGES)


def test_requests_a_bounded_stream(server):
    generate_reply(server)

    assert server.requests[0]["body"] == {
        "model": "test-model",
        "messages": [{"role": "user", "content": "Hello"}],
        "max_tokens": 1024,
        "stream": True,
    }


@pytest.mark.parametrize("path", ["", "/", "/v1", "/v1/"])
def test_base_url_may_omit_the_version(server, path):
    generate_reply(server, path)

    assert server.requests[0]["path"] == "/v1/chat/completions"


@pytest.mark.parametrize(("api_key", "expected_header"), [(None, None), ("secret", "Bearer secret")])
def test_sends_the_api_key_only_when_set(server, api_key, expected_header):
    generate_reply(server, companion_api_key=api_key)

    assert server.requests[0]["headers"]["Authorization"] == expected_header


def test_sends_the_extra_body_fields(server):
    generate_reply(server, companion_extra_body={"reasoning_effort": "none"})

    assert server.requests[0]["body"]["reasoning_effort"] == "none"


SUCCESSFUL_STREAMS = {
    "null first content": [build_delta(role="assistant", content=None), *build_stream("Sa", "lam")],
    "empty first content": [build_delta(role="assistant", content=""), *build_stream("Salam")],
    "text in the first delta": [build_delta(role="assistant", content="Sa"), *build_stream("lam")],
    "reasoning_content field": [build_delta(reasoning_content="plan"), *build_stream("Salam")],
    "reasoning field": [build_delta(reasoning="plan", content=""), *build_stream("Salam")],
    "think tags across chunks": build_stream("<thi", "nk>plan</th", "ink>\n\nSalam"),
    "no opening think tag": build_stream("plan", "</think>", "Salam"),
    "unclosed think tag": build_stream("Salam", "<think>plan"),
    "comment pings": [PING, build_delta(content="Salam"), PING, build_finish(), DONE],
    "usage chunk": [
        build_delta(content="Salam"),
        build_finish(),
        build_event({"choices": [], "usage": {}}),
        DONE,
    ],
    "CRLF line endings": [chunk.replace(b"\n", b"\r\n") for chunk in build_stream("Salam")],
}


@pytest.mark.parametrize("name", SUCCESSFUL_STREAMS)
def test_returns_only_the_reply(server, name):
    server.chunks = SUCCESSFUL_STREAMS[name]

    assert generate_reply(server) == "Salam"


def test_decodes_characters_that_span_chunks(server):
    server.chunks = [bytes([byte]) for byte in b"".join(build_stream("صبر\u2028🌙"))]

    assert generate_reply(server) == "صبر\u2028🌙"


FAILED_STREAMS = {
    "error without DONE": [build_delta(content="Sa"), ERROR_EVENT],
    "error before DONE": [build_delta(content="Sa"), ERROR_EVENT, DONE],
    "error after stop": [build_delta(content="Sa"), build_finish(), ERROR_EVENT, DONE],
    "DONE without a finish reason": [build_delta(content="Sa"), DONE],
    "malformed chunk": [b"data: {private text\n\n"],
    "empty body": [],
    **{
        reason: [build_delta(content="Sa"), build_finish(reason), DONE]
        for reason in ("length", "abort", "repetition")
    },
}


@pytest.mark.parametrize("name", FAILED_STREAMS)
def test_incomplete_stream_fails_without_quoting_it(server, name):
    server.chunks = FAILED_STREAMS[name]

    with pytest.raises(CompanionModelError) as failure:
        generate_reply(server)

    assert "private text" not in str(failure.value)


def test_early_error_names_the_status(server):
    server.status = 503
    server.chunks = [b'{"error": {"message": "Loading model"}}']

    with pytest.raises(CompanionModelError, match="503"):
        generate_reply(server)


def test_connection_closed_mid_stream_fails(server):
    def drop_connection():
        yield build_delta(content="Sa")
        raise ConnectionAbortedError

    server.chunks = drop_connection()

    with pytest.raises(CompanionModelError, match="RemoteProtocolError"):
        generate_reply(server)


@pytest.mark.parametrize("ping_interval_seconds", [0.02, 60], ids=["pings", "silence"])
def test_total_timeout_ends_a_stalled_stream(server, ping_interval_seconds):
    def send_pings():
        while not server.stopped.wait(ping_interval_seconds):
            yield PING

    server.chunks = send_pings()

    with pytest.raises(CompanionModelError, match="timeout_seconds"):
        generate_reply(server, companion_timeout_seconds=0.2)


def test_oversized_response_fails(server):
    server.chunks = build_stream("a" * MAX_RESPONSE_BYTES)

    with pytest.raises(CompanionModelError, match="MAX_RESPONSE_BYTES"):
        generate_reply(server)


def test_dev_entry_uses_the_endpoint_that_the_environment_names(server, monkeypatch):
    monkeypatch.setenv("COMPANION_BASE_URL", server.url)
    monkeypatch.setenv("COMPANION_MODEL", "test-model")

    assert create_dev_companion_model().generate_reply(MESSAGES) == "Salam."


def test_partial_configuration_names_the_missing_variable(server, monkeypatch):
    monkeypatch.setenv("COMPANION_BASE_URL", server.url)
    monkeypatch.delenv("COMPANION_MODEL", raising=False)

    with pytest.raises(ConfigurationError, match="COMPANION_MODEL"):
        create_dev_companion_model()
