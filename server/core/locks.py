import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.core.cache import BaseCache

from core.errors import ApiError, ErrorCode

# Both how long a process waits for a lock, and when the lock of a killed process expires.
LOCK_TIMEOUT_SECONDS = 5
POLL_INTERVAL_SECONDS = 0.01


@contextmanager
def acquire_lock(cache: BaseCache, key: str) -> Iterator[None]:
    """A mutex across the processes that share `cache`. Raises ApiError after the timeout."""
    deadline = time.monotonic() + LOCK_TIMEOUT_SECONDS
    while not cache.add(key, True, LOCK_TIMEOUT_SECONDS):
        if time.monotonic() > deadline:
            raise ApiError(
                ErrorCode.SERVICE_UNAVAILABLE,
                f"A lock was not acquired within {LOCK_TIMEOUT_SECONDS} s.",
            )
        time.sleep(POLL_INTERVAL_SECONDS)
    try:
        yield
    finally:
        cache.delete(key)
