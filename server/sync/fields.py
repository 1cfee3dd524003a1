from dataclasses import dataclass
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from sync.cursor import Cursor
from sync.models import SyncedRecord
from sync.record_serializers import RecordSerializer


@dataclass(frozen=True)
class RejectedRecord:
    id: str
    message: str


@extend_schema_field(OpenApiTypes.STR)
class CursorField(serializers.Field[Cursor, str, str, Any]):
    default_error_messages = {"invalid": "Must be a cursor that the server issued."}

    def to_internal_value(self, data: str) -> Cursor:
        try:
            return Cursor.from_string(data)
        except (TypeError, ValueError):
            self.fail("invalid")

    def to_representation(self, value: Cursor) -> str:
        return str(value)


class RecordListField(serializers.ListField):
    """Validates each item to an unsaved model instance or a RejectedRecord.

    One invalid record must not fail its batch, or it would block the phone's queue.
    """

    child: RecordSerializer

    default_error_messages = {"missing_id": "Every record must be an object with a string id."}

    def run_child_validation(self, data: Any) -> list[SyncedRecord | RejectedRecord]:
        return [self.validate_record(item) for item in data]

    def validate_record(self, item: Any) -> SyncedRecord | RejectedRecord:
        if not isinstance(item, dict) or not isinstance(item.get("id"), str):
            self.fail("missing_id")
        try:
            return self.child.model(**self.child.to_internal_value(item))
        except serializers.ValidationError as error:
            field_errors = serializers.as_serializer_error(error).items()
            message = " ".join(f"{name}: {messages[0]}" for name, messages in field_errors)
            return RejectedRecord(item["id"], message)

    def to_representation(self, data: Any) -> list[dict[str, Any]]:
        return list(self.child.serialize_rows(self.child.select_rows(data)))
