"""Forced interleavings on PostgreSQL. Each thread has its own connection."""

from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing, contextmanager
from threading import Event

import pytest
from django.db import connection, transaction

from sync.models import EntryEvent
from tests.factories import EventFactory
from tests.phone import create_phone, get_error

pytestmark = pytest.mark.usefixtures("committing_db")

TIMEOUT_SECONDS = 30


@contextmanager
def interleave_requests(send_first, send_second):
    """Holds the first request before its commit until the block ends, and starts the second.

    Yields the future of the second response.
    """
    is_written, may_commit = Event(), Event()

    def run_first():
        with closing(connection), transaction.atomic():
            send_first()
            is_written.set()
            may_commit.wait(TIMEOUT_SECONDS)

    def run_second():
        with closing(connection):
            return send_second()

    with ThreadPoolExecutor() as executor:
        first_future = executor.submit(run_first)
        assert is_written.wait(TIMEOUT_SECONDS)
        second_future = executor.submit(run_second)
        # Long enough for the second request to commit first if nothing blocked it.
        wait([second_future], timeout=0.5)
        yield second_future
        may_commit.set()
    first_future.result()


def test_pull_between_overlapping_pushes_skips_nothing(user):
    phone_a, phone_b, phone_c = (create_phone(user) for _ in range(3))
    events = EventFactory.build_batch(4)

    with interleave_requests(
        lambda: phone_a.push_records(events[:3]), lambda: phone_b.push_records(events[3:])
    ):
        pulled_events = phone_c.pull_page().json()["entryEvents"]
    pulled_events += phone_c.pull_page().json()["entryEvents"]

    assert pulled_events == events


def test_overlapping_pushes_of_one_batch_store_it_once(phone, second_phone):
    events = EventFactory.build_batch(3)

    with interleave_requests(
        lambda: phone.push_records(events), lambda: second_phone.push_records(events)
    ) as second_push:
        pass

    assert second_push.result().status_code == 200
    assert phone.restore_records()["entryEvents"] == events


@pytest.mark.parametrize("path", ["/sync/data", "/account"])
def test_deletion_during_a_push_removes_its_records(phone, second_phone, path):
    with interleave_requests(
        lambda: phone.push_records([EventFactory()]), lambda: second_phone.http.delete(path)
    ) as deletion:
        pass

    assert deletion.result().status_code == 204
    assert EntryEvent.objects.count() == 0


@pytest.mark.parametrize(
    ("path", "expected_error"),
    [("/sync/data", (409, "backup_deleted")), ("/account", (401, "invalid_token"))],
)
def test_push_during_a_deletion_is_refused(phone, second_phone, path, expected_error):
    with interleave_requests(
        lambda: second_phone.http.delete(path), lambda: phone.push_records([EventFactory()])
    ) as push:
        pass

    assert get_error(push.result()) == expected_error
