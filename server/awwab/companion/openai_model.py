import ssl
import time
from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import asdict

import httpx

from awwab.companion.completion_stream import read_completion
from awwab.companion.model import CompanionModelError, PromptMessage
from awwab.companion.settings import CompanionSettings

MAX_RESPONSE_BYTES = 4_000_000


class OpenAiCompatibleModel:
    def __init__(self, settings: CompanionSettings) -> None:
        self.timeout_seconds = settings.companion_timeout_seconds
        self._settings = settings
        self._client = _create_client(settings)

    def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        # httpx has per-read timeouts only, and every ping resets them; the future enforces the total.
        executor = ThreadPoolExecutor(max_workers=1)
        future = executor.submit(self._request_completion, messages)
        executor.shutdown(wait=False)
        try:
            return future.result(self.timeout_seconds)
        except (TimeoutError, httpx.TimeoutException):
            raise CompanionModelError(f"no reply within timeout_seconds={self.timeout_seconds}") from None
        except httpx.HTTPError as error:
            raise CompanionModelError(f"the request failed with {type(error).__name__}") from None

    def _request_completion(self, messages: Sequence[PromptMessage]) -> str:
        deadline = time.monotonic() + self.timeout_seconds
        body = {
            **self._settings.companion_extra_body,
            "model": self._settings.companion_model,
            "messages": [asdict(message) for message in messages],
            "max_tokens": self._settings.companion_max_tokens,
            "stream": True,
        }
        with self._client.stream("POST", "chat/completions", json=body) as response:
            if response.status_code != httpx.codes.OK:
                raise CompanionModelError(f"the response status is {response.status_code}; expected 200")
            return read_completion(_read_bounded_body(response, deadline))


def _create_client(settings: CompanionSettings) -> httpx.Client:
    base_url = httpx.URL(str(settings.companion_base_url))
    api_key = settings.companion_api_key
    return httpx.Client(
        base_url=base_url.join("v1") if base_url.path == "/" else base_url,
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        timeout=settings.companion_timeout_seconds,
        limits=httpx.Limits(max_connections=None),
        # Chat text must not pass through a proxy that the environment names for other traffic.
        trust_env=False,
        verify=ssl.create_default_context(),
    )


def _read_bounded_body(response: httpx.Response, deadline: float) -> Iterator[bytes]:
    for byte_chunk in response.iter_bytes():
        if time.monotonic() > deadline:
            raise TimeoutError
        if response.num_bytes_downloaded > MAX_RESPONSE_BYTES:
            raise CompanionModelError(f"the response exceeds MAX_RESPONSE_BYTES={MAX_RESPONSE_BYTES}")
        yield byte_chunk
