"""The HTTP API's format, tokens, limits and OpenAPI file."""

from datetime import timedelta
from typing import Any

# Holds 1,000 links whose title and URL are of the maximum length, in four-byte characters.
DATA_UPLOAD_MAX_MEMORY_SIZE = 10 * 1024 * 1024

# Rows in one account, tombstones and undo events included.
RECORD_QUOTAS = {"EntryEvent": 5_000_000, "Win": 100_000, "CompLink": 100_000}

THROTTLE_RATES = {
    # A first backup of ten years at 250 entries a day is 913 pushes and as many pulls.
    "request": "2000/minute",
    "sign_in_by_address": "100/hour",
    "sign_in_by_email": "20/hour",
    "registration_by_address": "30/hour",
    "registration_by_email": "10/hour",
    "password_reset_by_address": "30/hour",
    "password_reset_by_email": "5/hour",
    "export": "10/hour",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rest_framework_simplejwt.authentication.JWTAuthentication"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "core.negotiation.SingleFormatNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PARSER_CLASSES": ["core.parsers.JsonObjectParser"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["core.throttling.RequestRateThrottle"],
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    # The default would trust an X-Forwarded-For header that the client wrote.
    "NUM_PROXIES": 0,
    # A rejected record's message can repeat a lone surrogate, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
    # Ties tokens to the password hash, so a password reset signs every phone out.
    "CHECK_REVOKE_TOKEN": True,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Luckpenny API",
    "DESCRIPTION": (
        "Accounts and cloud backup for the Luckpenny app. Instants are UTC with milliseconds, "
        "and lengths count Unicode code points.\n\n"
        "The WebSocket `/sync/live` takes the same `Authorization` header as the other routes, "
        'and sends `{ "cursor": string }` after each change to the backup. '
        "It closes with code 4401 when the token is invalid or expires."
    ),
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "CategoryId": "sync.choices.Category",
        "DeliveryStatus": "sync.choices.DeliveryStatus",
        "Delta": "sync.choices.Delta",
        "ErrorCode": "core.errors.ErrorCode",
        "ExportStatus": "exports.models.ExportStatus",
        "NotificationMethod": "sync.choices.NotificationMethod",
        "Recurrence": "sync.choices.Recurrence",
    },
}
