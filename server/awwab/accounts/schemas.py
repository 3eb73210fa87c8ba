from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awwab.accounts.fields import BirthYear, Code, DeviceName, EmailAddress
from awwab.accounts.pins import PinHash
from awwab.core.fields import Text
from awwab.core.schemas import RequestSchema, ResponseSchema


class AnonymousSignUpRequest(RequestSchema):
    birth_year: BirthYear
    device_name: DeviceName | None = None


class DeviceSignInRequest(RequestSchema):
    device_token: Annotated[Text, Field(max_length=200)]


class RecoverySignInRequest(RequestSchema):
    recovery_code: Code
    device_name: DeviceName | None = None


class EmailCodeRequest(RequestSchema):
    email: EmailAddress


class EmailAttachmentRequest(RequestSchema):
    email: EmailAddress
    code: Code


class EmailSignInRequest(RequestSchema):
    email: EmailAddress
    code: Code
    birth_year: BirthYear | None = Field(
        default=None, description="Required when the address has no account."
    )
    pin: Code | None = Field(default=None, description="Required when the account has a PIN.")
    device_name: DeviceName | None = None


class PinRequest(RequestSchema):
    pin_hash: PinHash


class SignInResponse(ResponseSchema):
    session_token: str
    device_token: str
    user_id: UUID
    is_onboarded: bool


class SessionTokenResponse(ResponseSchema):
    session_token: str


class RecoveryCodeResponse(ResponseSchema):
    recovery_code: str


class DeviceResponse(ResponseSchema):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_used_at: datetime
    is_current: bool


class DeviceListResponse(ResponseSchema):
    items: list[DeviceResponse]
    next_cursor: str | None = None
