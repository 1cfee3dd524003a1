import logging
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from exports.services import delete_export
from sync.live import publish_cursor_on_commit
from sync.models import CompLink, EntryEvent, SyncState, Win
from sync.state import lock_sync_state

logger = logging.getLogger(__name__)


def delete_cloud_data(user: User) -> None:
    """Deletes the user's records and export, and invalidates every cursor issued so far."""
    with transaction.atomic():
        state = lock_sync_state(user)
        for model in (EntryEvent, Win, CompLink):
            model.objects.filter(user=user).delete()
        delete_export(user)
        # The sequence starts again at 0, so a later restore has no empty windows to page through.
        empty_state = SyncState(
            user=user,
            generation_id=state.generation_id,
            backup_deleted_at=get_deletion_time(state.backup_deleted_at),
        )
        empty_state.save()
        publish_cursor_on_commit(empty_state)
    logger.info("Deleted cloud data: user_id=%s", user.id)


def get_deletion_time(previous_deletion_time: datetime | None) -> datetime:
    """Always later than `previous_deletion_time`, even if this machine's clock is behind."""
    if previous_deletion_time is None:
        return timezone.now()
    return max(timezone.now(), previous_deletion_time + timedelta(milliseconds=1))
