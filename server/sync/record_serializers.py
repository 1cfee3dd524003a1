"""The three record types. Lengths count code points, and no rule is stricter than the app's."""

from collections.abc import Iterable, Iterator
from typing import Any

from django.core.validators import RegexValidator
from django.db.models import F, Func, QuerySet, TextField, Value
from django.db.models.functions import Cast
from rest_framework import serializers

from core.fields import InstantField
from sync.choices import Category, DeliveryStatus, Delta, NotificationMethod, Recurrence
from sync.models import CompLink, EntryEvent, SyncedRecord, Win

# URLField refuses URLs that the app accepts, such as a host name with an underscore.
HTTP_PREFIX_VALIDATOR = RegexValidator(
    r"^[Hh][Tt][Tt][Pp][Ss]?://", "Must start with http:// or https://."
)

# For PostgreSQL's to_char. Django sets each connection's time zone to UTC.
DATE_PATTERNS: dict[type, str] = {
    serializers.DateField: "YYYY-MM-DD",
    InstantField: 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"',
}


def format_column(field: "serializers.Field[Any, Any, Any, Any]") -> F | Func:
    """Selects the JSON value of `field`. PostgreSQL formats ids and dates faster than Python."""
    column = F(str(field.source))
    if pattern := DATE_PATTERNS.get(type(field)):
        return Func(column, Value(pattern), function="to_char", output_field=TextField())
    return Cast(column, TextField()) if isinstance(field, serializers.UUIDField) else column


class ExactTextField(serializers.CharField):
    """Never trims: Python and JavaScript disagree on which characters are whitespace."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)


class RecordSerializer(serializers.Serializer[Any]):
    model: type[SyncedRecord]

    id = serializers.UUIDField(source="record_id")

    def select_rows(self, records: QuerySet[Any]) -> "QuerySet[Any, tuple[Any, ...]]":
        return records.values_list(*map(format_column, self.fields.values()))

    def serialize_rows(self, rows: Iterable[tuple[Any, ...]]) -> Iterator[dict[str, Any]]:
        """Like `to_representation` for the result of `select_rows`, without model instances."""
        names = list(self.fields)
        return (dict(zip(names, row, strict=True)) for row in rows)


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
