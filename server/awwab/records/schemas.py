from typing import Annotated

from pydantic import Field

from awwab.core.fields import Text
from awwab.core.schemas import RequestSchema, ResponseSchema

# The id of a record that refers to content bundled in the app, such as "bukhari-6306".
ContentId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_.:-]{1,100}$")]


class WriteHeaders(RequestSchema):
    idempotency_key: Annotated[Text, Field(max_length=128, alias="Idempotency-Key")] = ""


class WriteResponse(ResponseSchema):
    revision: int


class SyncUpdateEvent(ResponseSchema):
    revision: int
