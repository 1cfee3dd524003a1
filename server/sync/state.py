"""Reads and locks a user's SyncState, and checks a phone's cursor against it."""

import uuid

from django.contrib.postgres.functions import RandomUUID
from django.db.models import QuerySet

from accounts.models import User
from core.errors import ApiError, ErrorCode
from sync.cursor import Cursor, get_latest_cursor
from sync.models import SyncState


def get_sync_state(user: User) -> SyncState:
    return select_user_state(SyncState.objects.all(), user)


def lock_sync_state(user: User) -> SyncState:
    """Serialises the user's writes, so that sequence numbers commit in order."""
    return select_user_state(SyncState.objects.select_for_update(), user)


def select_user_state(states: QuerySet[SyncState], user: User) -> SyncState:
    try:
        return states.get(pk=user.id)
    except SyncState.DoesNotExist:
        # Another request deleted the account after this one was authenticated.
        raise ApiError(ErrorCode.INVALID_TOKEN, "The account has been deleted.") from None


def detect_cursor_conflict(state: SyncState, cursor: Cursor) -> ApiError | None:
    """Returns the error for a cursor that the phone must not continue from.

    Replaces `state.generation_id` if `cursor` is ahead of `state`, which shows that the database
    was restored. The caller must commit that change before it raises the error.
    """
    latest = get_latest_cursor(state)
    # Checked first: a resync would upload the records that the user has deleted.
    if cursor.backup_deleted_at_ms < latest.backup_deleted_at_ms:
        return ApiError(ErrorCode.BACKUP_DELETED, "The backup was deleted after cursor was issued.")

    if cursor.generation_id == latest.generation_id:
        is_ahead = (
            cursor.sequence_number > latest.sequence_number
            or cursor.backup_deleted_at_ms > latest.backup_deleted_at_ms
        )
        if not is_ahead:
            return None
        state.generation_id = uuid.uuid4()
        SyncState.objects.filter(pk=state.pk).update(generation_id=state.generation_id)

    return ApiError(
        ErrorCode.RESYNC_REQUIRED,
        "The database was restored after cursor was issued. Push every record again.",
        extra_fields={"cursor": str(Cursor.from_state(state, sequence_number=0))},
    )


def reset_all_generations() -> int:
    """Returns the number of accounts."""
    return SyncState.objects.update(generation_id=RandomUUID())
