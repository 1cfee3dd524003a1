import logging
from typing import Any

from django.conf import settings
from django.core.exceptions import RequestDataTooBig
from django.db import OperationalError
from django.http import JsonResponse
from rest_framework import exceptions

from core.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """Returns None for an unexpected exception, which Django logs and answers with a 500."""
    error = convert_exception(exception)
    return error.build_response() if error else None


def convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case exceptions.ValidationError():
            return ApiError(
                ErrorCode.INVALID_REQUEST,
                "The request has invalid fields, listed in fieldErrors.",
                extra_fields={"fieldErrors": exception.get_full_details()},
            )
        case exceptions.ParseError():
            return ApiError(ErrorCode.INVALID_REQUEST, str(exception))
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(
                ErrorCode.INVALID_TOKEN, "The token is missing, malformed, expired or revoked."
            )
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, str(exception))
        case exceptions.UnsupportedMediaType():
            return ApiError(
                ErrorCode.UNSUPPORTED_MEDIA_TYPE, "Content-Type must be application/json."
            )
        case RequestDataTooBig():
            return ApiError(
                ErrorCode.REQUEST_TOO_LARGE,
                f"The request body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes.",
            )
        case OperationalError():
            logger.error("The database is unavailable: %s", exception)
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable.")
    return None
