from typing import Annotated
from uuid import UUID

from pydantic import Field

from awwab.core.fields import Text, TrimmedText
from awwab.core.schemas import RequestSchema, ResponseSchema

BirthYear = Annotated[int, Field(strict=True, ge=1900, le=9999)]
DeviceName = Annotated[TrimmedText, Field(max_length=100)]


class AnonymousSignUpRequest(RequestSchema):
    birth_year: BirthYear
    device_name: DeviceName | None = None


class DeviceSignInRequest(RequestSchema):
    device_token: Annotated[Text, Field(max_length=200)]


class SignInResponse(ResponseSchema):
    session_token: str
    device_token: str
    user_id: UUID
    is_onboarded: bool
