from viscope.schema import Schema


class ErrorBody(Schema):
    code: str
    message: str
    field: str | None


class ApiError(Exception):
    """Clients branch on `code`, which never changes; `field` is the offending input's path."""

    status_code: int
    code: str

    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"

    def __init__(self, message: str, field: str | None = None) -> None:
        super().__init__(message, field)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class DeletedError(ApiError):
    status_code = 410
    code = "deleted"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class QuotaExceededError(PayloadTooLargeError):
    code = "quota_exceeded"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, message: str, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        if retry_after_seconds is not None:
            self.headers["Retry-After"] = str(retry_after_seconds)


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
