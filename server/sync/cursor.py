import re
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sync.models import SyncState

CURSOR_PATTERN = re.compile(r"([0-9]{1,18})\.([0-9a-f]{32})\.([0-9]{1,18})")


@dataclass(frozen=True)
class Cursor:
    """How far a phone has pulled, and from which state of the backup. Opaque to the phone."""

    sequence_number: int
    generation_id: UUID
    # Unix time, or 0 if the backup has never been deleted.
    backup_deleted_at_ms: int

    @classmethod
    def from_state(cls, state: SyncState, sequence_number: int) -> Self:
        deleted_at = state.backup_deleted_at
        deleted_at_ms = round(deleted_at.timestamp() * 1000) if deleted_at else 0
        return cls(sequence_number, state.generation_id, deleted_at_ms)

    @classmethod
    def from_string(cls, text: str) -> Self:
        """The inverse of `str`. Raises ValueError for any other `text`."""
        match = CURSOR_PATTERN.fullmatch(text)
        if match is None:
            raise ValueError("text is not a cursor.")
        return cls(int(match[1]), UUID(match[2]), int(match[3]))

    def __str__(self) -> str:
        return f"{self.sequence_number}.{self.generation_id.hex}.{self.backup_deleted_at_ms}"


def get_latest_cursor(state: SyncState) -> Cursor:
    return Cursor.from_state(state, state.last_sequence_number)
