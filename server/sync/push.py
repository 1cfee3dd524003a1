from collections.abc import Sequence
from operator import attrgetter
from typing import TypeVar

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from accounts.models import User
from core.errors import ApiError, ErrorCode
from sync.cursor import Cursor
from sync.live import publish_cursor_on_commit
from sync.models import CompLink, EntryEvent, SyncedRecord, SyncState, Win
from sync.state import detect_cursor_conflict, lock_sync_state

Editable = TypeVar("Editable", Win, CompLink)


def push_records(user: User, cursor: Cursor, records: list[SyncedRecord]) -> None:
    """Stores unsaved `records` in one transaction, skipping duplicates and older versions."""
    with transaction.atomic():
        state = lock_sync_state(user)
        conflict = detect_cursor_conflict(state, cursor)
        if conflict is None:
            write_records(state, records)
    if conflict:
        raise conflict


def write_records(state: SyncState, records: list[SyncedRecord]) -> None:
    previous_sequence_number = state.last_sequence_number
    insert_new_events(state, [event for event in records if isinstance(event, EntryEvent)])
    upsert_newer_versions(state, Win, [win for win in records if isinstance(win, Win)])
    upsert_newer_versions(state, CompLink, [link for link in records if isinstance(link, CompLink)])
    if state.last_sequence_number > previous_sequence_number:
        state.last_backup_at = timezone.now()
        state.save()
        publish_cursor_on_commit(state)


def insert_new_events(state: SyncState, events: list[EntryEvent]) -> None:
    """Leaves duplicates to the unique index, then reads back which rows were inserted.

    Looking the ids up first would make a first backup quadratic: for a user who is not yet in its
    statistics, PostgreSQL answers `record_id IN (...)` by scanning all of that user's events.
    """
    previous_sequence_number = state.last_sequence_number
    assign_sequence_numbers(state, events)
    EntryEvent.objects.bulk_create(events, ignore_conflicts=True)
    deltas_by_sequence_number = dict(
        EntryEvent.objects.filter(user_id=state.pk, sequence_number__gt=previous_sequence_number)
        .order_by("sequence_number")
        .values_list("sequence_number", "delta")
    )

    state.last_sequence_number = max(deltas_by_sequence_number, default=previous_sequence_number)
    state.event_count += len(deltas_by_sequence_number)
    state.event_delta_sum += sum(deltas_by_sequence_number.values())
    check_quota(EntryEvent, state.event_count)


def upsert_newer_versions(state: SyncState, model: type[Editable], records: list[Editable]) -> None:
    if not records:
        return
    latest_by_id = {
        record.record_id: record for record in sorted(records, key=attrgetter("updated_at"))
    }
    user_records = model.objects.filter(user_id=state.pk)
    stored_updated_at = dict(
        user_records.filter(record_id__in=latest_by_id).values_list("record_id", "updated_at")
    )
    if new_id_count := len(latest_by_id) - len(stored_updated_at):
        check_quota(model, user_records.count() + new_id_count)

    newer_records = [
        record
        for record_id, record in latest_by_id.items()
        if record_id not in stored_updated_at or record.updated_at > stored_updated_at[record_id]
    ]
    assign_sequence_numbers(state, newer_records)
    model.objects.bulk_create(
        newer_records,
        update_conflicts=True,
        unique_fields=["user", "record_id"],
        update_fields=[field.name for field in model._meta.fields if not field.primary_key],
    )


def check_quota(model: type[SyncedRecord], record_count: int) -> None:
    quota = settings.RECORD_QUOTAS[model.__name__]
    if record_count > quota:
        raise ApiError(
            ErrorCode.QUOTA_EXCEEDED, f"An account holds at most {quota} {model.__name__} records."
        )


def assign_sequence_numbers(state: SyncState, records: Sequence[SyncedRecord]) -> None:
    """Appends `records` to the sequence of the user who owns `state`."""
    for record in records:
        state.last_sequence_number += 1
        record.user_id = state.user_id
        record.sequence_number = state.last_sequence_number
