"""The three record types. Lengths count code points, and no rule is stricter than the app's."""

from collections.abc import Iterable, Iterator
from typing import Any

from django.core.validators import RegexValidator
from django.db.models import QuerySet
from rest_framework import serializers

from core.fields import InstantField
from sync.choices import Category, DeliveryStatus, Delta, NotificationMethod, Recurrence
from sync.models import CompLink, EntryEvent, SyncedRecord, Win

# URLField refuses URLs that the app accepts, such as a host name with an underscore.
HTTP_PREFIX_VALIDATOR = RegexValidator(
    r"^[Hh][Tt][Tt][Pp][Ss]?://", "Must start with http:// or https://."
)


class ExactTextField(serializers.CharField):
    """Never trims: Python and JavaScript disagree on which characters are whitespace."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)


class RecordSerializer(serializers.Serializer[Any]):
    model: type[SyncedRecord]

    id = serializers.UUIDField(source="record_id")

    def select_rows(self, records: QuerySet[Any]) -> "QuerySet[Any, tuple[Any, ...]]":
        return records.values_list(*(str(field.source) for field in self.fields.values()))

    def serialize_rows(self, rows: Iterable[tuple[Any, ...]]) -> Iterator[dict[str, Any]]:
        """Like `to_representation` for the result of `select_rows`, without model instances."""
        named_fields = list(self.fields.items())
        for row in rows:
            yield {
                name: None if value is None else field.to_representation(value)
                for (name, field), value in zip(named_fields, row, strict=True)
            }


class EntryEventSerializer(RecordSerializer):
    model = EntryEvent

    dayDate = serializers.DateField(source="day_date")
    category = serializers.ChoiceField(Category.choices)
    delta = serializers.ChoiceField(Delta.choices)
    createdAt = InstantField(source="created_at")
    linkId = serializers.UUIDField(source="link_id", allow_null=True)


class WinSerializer(RecordSerializer):
    model = Win

    dayDate = serializers.DateField(source="day_date")
    item = ExactTextField(max_length=120)
    valuePence = serializers.IntegerField(
        source="value_pence", min_value=0, max_value=100_000_000, allow_null=True
    )
    promoter = ExactTextField(max_length=80, allow_blank=True, allow_null=True)
    category = serializers.ChoiceField(Category.choices, allow_null=True)
    notifiedBy = serializers.ChoiceField(NotificationMethod.choices, source="notified_by")
    notes = ExactTextField(max_length=500, allow_blank=True, allow_null=True)
    deliveryStatus = serializers.ChoiceField(
        DeliveryStatus.choices, source="delivery_status", allow_null=True
    )
    imported = serializers.BooleanField()
    createdAt = InstantField(source="created_at")
    updatedAt = InstantField(source="updated_at")
    deleted = serializers.BooleanField()


class CompLinkSerializer(RecordSerializer):
    model = CompLink

    title = ExactTextField(max_length=80)
    url = ExactTextField(max_length=2048, validators=[HTTP_PREFIX_VALIDATOR])
    category = serializers.ChoiceField(Category.choices)
    recurrence = serializers.ChoiceField(Recurrence.choices)
    startDate = serializers.DateField(source="start_date")
    closingDate = serializers.DateField(source="closing_date", allow_null=True)
    lastEnteredDate = serializers.DateField(source="last_entered_date", allow_null=True)
    skippedDate = serializers.DateField(source="skipped_date", allow_null=True)
    archived = serializers.BooleanField()
    updatedAt = InstantField(source="updated_at")
    deleted = serializers.BooleanField()
