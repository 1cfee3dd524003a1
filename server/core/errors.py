"""The API's one error format: `{ code, message, fieldErrors? }`."""

from enum import StrEnum, auto
from typing import Any

from django.http import JsonResponse


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    QUOTA_EXCEEDED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    EMAIL_TAKEN = auto()
    BACKUP_DELETED = auto()
    RESYNC_REQUIRED = auto()
    EXPORT_NOT_READY = auto()
    REQUEST_TOO_LARGE = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    THROTTLED = auto()
    SERVER_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.QUOTA_EXCEEDED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.BACKUP_DELETED: 409,
    ErrorCode.RESYNC_REQUIRED: 409,
    ErrorCode.EXPORT_NOT_READY: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE: 415,
    ErrorCode.THROTTLED: 429,
    ErrorCode.SERVER_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ApiError(Exception):
    """A refused request. `message` is technical; the app chooses the user's words from `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        extra_fields: dict[str, Any] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.extra_fields = extra_fields or {}
        self.retry_after_seconds = retry_after_seconds

    @property
    def status_code(self) -> int:
        return STATUS_BY_ERROR_CODE[self.code]

    def build_response(self) -> JsonResponse:
        body = {"code": self.code, "message": str(self), **self.extra_fields}
        response = JsonResponse(body, status=self.status_code)
        if self.status_code == 401:
            response["WWW-Authenticate"] = "Bearer"
        if self.retry_after_seconds is not None:
            response["Retry-After"] = self.retry_after_seconds
        return response
