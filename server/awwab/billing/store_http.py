from typing import TypeVar

import httpx
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from awwab.billing.receipt_verifier import StoreUnavailableError

# A Google Play receipt takes up to three requests, and the app's own timeout is 15 seconds.
STORE_TIMEOUT_SECONDS = 4


class StorePayload(BaseModel):
    """A JSON object defined by a store. Unknown fields are ignored."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


PayloadT = TypeVar("PayloadT", bound=BaseModel)


def send_request(client: httpx.Client, request: httpx.Request) -> httpx.Response:
    try:
        return client.send(request)
    except httpx.RequestError as error:
        raise StoreUnavailableError(f"request to {request.url.host} raised {type(error).__name__}") from error


def require_success(response: httpx.Response) -> None:
    # `raise_for_status` would put the URL, which contains the purchase token, in the logs.
    if not response.is_success:
        raise StoreUnavailableError(f"{response.url.host} returned status {response.status_code}")


def parse_response(response: httpx.Response, model: type[PayloadT]) -> PayloadT:
    require_success(response)
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"{response.url.host} returned an invalid {model.__name__}") from error
