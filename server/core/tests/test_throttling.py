from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest
from django.db import connection

from core.errors import ApiError
from core.throttling import DatabaseRateLimit


def count_export_request():
    with closing(connection):
        DatabaseRateLimit("export", "user-id").count_request()


def test_concurrent_requests_do_not_exceed_the_rate(committing_db, set_throttle_rates):
    set_throttle_rates(export="10/hour")

    with ThreadPoolExecutor(8) as executor:
        futures = [executor.submit(count_export_request) for _ in range(40)]

    error_codes = [future.exception().code for future in futures if future.exception()]
    assert error_codes == ["throttled"] * 30


def test_request_is_refused_when_the_lock_times_out(committing_db, monkeypatch):
    monkeypatch.setattr("core.locks.LOCK_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr("django.core.cache.backends.db.DatabaseCache.add", lambda *_: False)

    with pytest.raises(ApiError) as error:
        count_export_request()

    assert error.value.code == "service_unavailable"
