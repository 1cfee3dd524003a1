from datetime import UTC, datetime
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers


@extend_schema_field(OpenApiTypes.DATETIME)
class InstantField(serializers.Field[datetime, str, str, Any]):
    """An instant in the form of JavaScript's `toISOString`: UTC, with milliseconds."""

    default_error_messages = {"invalid": "Must be an ISO 8601 date and time with a UTC offset."}

    def to_internal_value(self, data: str) -> datetime:
        try:
            instant = datetime.fromisoformat(data)
            if instant.tzinfo is None:
                self.fail("invalid")
            return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)
        except (OverflowError, TypeError, ValueError):
            self.fail("invalid")

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")
