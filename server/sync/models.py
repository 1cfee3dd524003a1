import uuid
from typing import ClassVar

from django.db import models

from accounts.models import User
from sync.choices import Category, DeliveryStatus, Delta, NotificationMethod, Recurrence


class SyncState(models.Model):
    """One row a user. Every write to that user's records first locks it."""

    user = models.OneToOneField(User, primary_key=True, on_delete=models.CASCADE)
    last_sequence_number = models.PositiveBigIntegerField(default=0)
    # Replaced when the database has lost writes that phones were told about.
    generation_id = models.UUIDField(default=uuid.uuid4)
    backup_deleted_at = models.DateTimeField(null=True)
    last_backup_at = models.DateTimeField(null=True)
    # Totals over the user's events, of which there can be too many to aggregate in a request.
    event_count = models.PositiveIntegerField(default=0)
    event_delta_sum = models.IntegerField(default=0)


class SyncedRecord(models.Model):
    # The index on (user, sequence_number) also serves the foreign key.
    user = models.ForeignKey(User, on_delete=models.CASCADE, db_index=False)
    # The phone's id is not the primary key: two accounts can hold the same record.
    record_id = models.UUIDField()
    sequence_number = models.BigIntegerField()

    objects = models.Manager()

    class Meta:
        abstract = True
        constraints: ClassVar[list[models.BaseConstraint]] = [
            models.UniqueConstraint(fields=["user", "record_id"], name="%(class)s_unique_id"),
        ]
        indexes = [models.Index(fields=["user", "sequence_number"], name="%(class)s_sequence")]


class EntryEvent(SyncedRecord):
    day_date = models.DateField()
    category = models.TextField(choices=Category)
    delta = models.SmallIntegerField(choices=Delta)
    created_at = models.DateTimeField()
    # Not a foreign key: the link can arrive in a later push.
    link_id = models.UUIDField(null=True)

    class Meta(SyncedRecord.Meta):
        constraints = [
            *SyncedRecord.Meta.constraints,
            models.CheckConstraint(
                condition=models.Q(delta__in=Delta.values), name="entryevent_valid_delta"
            ),
        ]


class EditableRecord(SyncedRecord):
    """The version with the latest `updated_at` is kept. A deleted record is a tombstone."""

    updated_at = models.DateTimeField()
    deleted = models.BooleanField()

    class Meta(SyncedRecord.Meta):
        abstract = True


class Win(EditableRecord):
    day_date = models.DateField()
    item = models.TextField()
    value_pence = models.PositiveIntegerField(null=True)
    promoter = models.TextField(null=True)
    category = models.TextField(choices=Category, null=True)
    notified_by = models.TextField(choices=NotificationMethod)
    notes = models.TextField(null=True)
    delivery_status = models.TextField(choices=DeliveryStatus, null=True)
    imported = models.BooleanField()
    created_at = models.DateTimeField()


class CompLink(EditableRecord):
    title = models.TextField()
    url = models.TextField()
    category = models.TextField(choices=Category)
    recurrence = models.TextField(choices=Recurrence)
    start_date = models.DateField()
    closing_date = models.DateField(null=True)
    last_entered_date = models.DateField(null=True)
    skipped_date = models.DateField(null=True)
    archived = models.BooleanField()
