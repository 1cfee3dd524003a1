from dataclasses import dataclass

from django.db.models import Q, QuerySet

from accounts.models import User
from sync.cursor import Cursor
from sync.models import CompLink, EntryEvent, Win
from sync.state import detect_cursor_conflict, get_sync_state

# Sequence numbers in a page. Unlike LIMIT, a range bounds the rows read under any query plan.
WINDOW_SIZE = 2000


@dataclass(frozen=True)
class Page:
    entry_events: QuerySet[EntryEvent]
    wins: QuerySet[Win]
    links: QuerySet[CompLink]
    cursor: Cursor
    has_more: bool


def pull_page(user: User, since: Cursor | None) -> Page:
    """Returns the records in the window after `since`, in sequence order, with tombstones.

    Needs no lock: every sequence number up to the state's last one is committed, and a record
    that is rewritten meanwhile moves to a later window.
    """
    state = get_sync_state(user)
    if since and (conflict := detect_cursor_conflict(state, since)):
        raise conflict

    window_start = since.sequence_number if since else 0
    window_end = min(window_start + WINDOW_SIZE, state.last_sequence_number)
    window = Q(user=user, sequence_number__gt=window_start, sequence_number__lte=window_end)
    return Page(
        entry_events=EntryEvent.objects.filter(window).order_by("sequence_number"),
        wins=Win.objects.filter(window).order_by("sequence_number"),
        links=CompLink.objects.filter(window).order_by("sequence_number"),
        cursor=Cursor.from_state(state, window_end),
        has_more=window_end < state.last_sequence_number,
    )
