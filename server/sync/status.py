from dataclasses import dataclass
from datetime import datetime

from accounts.models import User
from sync.models import CompLink, Win
from sync.state import get_sync_state


@dataclass(frozen=True)
class SyncStatus:
    entry_count: int
    win_count: int
    link_count: int
    last_backup_at: datetime | None


def get_sync_status(user: User) -> SyncStatus:
    state = get_sync_state(user)
    return SyncStatus(
        # An undo can arrive before the entry that it cancels.
        entry_count=max(state.event_delta_sum, 0),
        win_count=Win.objects.filter(user=user, deleted=False).count(),
        link_count=CompLink.objects.filter(user=user, deleted=False).count(),
        last_backup_at=state.last_backup_at,
    )
