from typing import Any

from rest_framework import serializers

from core.errors import ApiError, ErrorCode
from core.fields import InstantField
from sync.fields import CursorField, RecordListField, RejectedRecord
from sync.models import SyncedRecord
from sync.record_serializers import CompLinkSerializer, EntryEventSerializer, WinSerializer
from sync.status import SyncStatus

MAX_PUSH_RECORD_COUNT = 1000


class RecordListsSerializer(serializers.Serializer[Any]):
    entryEvents = RecordListField(child=EntryEventSerializer(), source="entry_events")
    wins = RecordListField(child=WinSerializer())
    links = RecordListField(child=CompLinkSerializer())


class PushRequestSerializer(RecordListsSerializer):
    cursor = CursorField(help_text="From the latest pull, or from a `resync_required` error.")

    def to_internal_value(self, data: dict[str, Any]) -> Any:
        # Counted before validation, so that an oversized batch is refused quickly.
        record_count = sum(len(value) for value in data.values() if isinstance(value, list))
        if record_count > MAX_PUSH_RECORD_COUNT:
            raise ApiError(
                ErrorCode.REQUEST_TOO_LARGE,
                f"A push holds at most {MAX_PUSH_RECORD_COUNT} records, not {record_count}.",
            )
        return super().to_internal_value(data)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        items = [*attrs["entry_events"], *attrs["wins"], *attrs["links"]]
        return {
            "cursor": attrs["cursor"],
            "records": [item for item in items if isinstance(item, SyncedRecord)],
            "rejected_records": [item for item in items if isinstance(item, RejectedRecord)],
        }


class RejectedRecordSerializer(serializers.Serializer[RejectedRecord]):
    id = serializers.CharField(help_text="As it was sent, even if it is not a UUID.")
    message = serializers.CharField(help_text="Technical English, not for display.")


class PushResponseSerializer(serializers.Serializer[Any]):
    acceptedIds = serializers.ListField(
        child=serializers.UUIDField(),
        source="accepted_ids",
        help_text="Includes duplicates and versions older than the stored one.",
    )
    rejectedRecords = RejectedRecordSerializer(many=True, source="rejected_records")


class PullQuerySerializer(serializers.Serializer[Any]):
    since = CursorField(required=False, help_text="A cursor. Empty or absent for the first page.")


class PullResponseSerializer(RecordListsSerializer):
    cursor = CursorField(help_text="The `since` of the next pull.")
    hasMore = serializers.BooleanField(
        source="has_more", help_text="Can be true for a page without records."
    )


class SyncStatusSerializer(serializers.Serializer[SyncStatus]):
    entryCount = serializers.IntegerField(
        source="entry_count", help_text="Entries that are not undone: the sum of `delta`."
    )
    winCount = serializers.IntegerField(source="win_count", help_text="Without deleted wins.")
    linkCount = serializers.IntegerField(source="link_count", help_text="Without deleted links.")
    lastBackupAt = InstantField(
        source="last_backup_at",
        allow_null=True,
        help_text="When a push last stored a record. Null while the backup is empty.",
    )
