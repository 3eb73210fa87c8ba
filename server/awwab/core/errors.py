from typing import ClassVar


class ApiError(Exception):
    """Becomes the response `{"code", "message", "fields"?}`. `message` never quotes a user's text."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, fields: dict[str, list[str]] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = 401


class PaymentRequiredError(ApiError):
    status_code = 402


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status_code = 409


class UnprocessableError(ApiError):
    status_code = 422


class TooManyRequestsError(ApiError):
    status_code = 429


class ServiceUnavailableError(ApiError):
    status_code = 503
