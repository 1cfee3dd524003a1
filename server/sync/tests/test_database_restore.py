from contextlib import contextmanager

import pytest
from django.core.management import call_command
from django.db import transaction

from sync.models import EntryEvent, SyncState
from tests.factories import EventFactory
from tests.phone import create_phone, get_error


@contextmanager
def restore_database_on_exit():
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


@pytest.fixture
def pushed_events(phone):
    """15 events that `phone` has pushed and pulled, of which a restore has lost the last 5."""
    events = EventFactory.build_batch(15)
    phone.push_records(events[:10])
    with restore_database_on_exit():
        phone.push_records(events[10:])
        phone.pull_page()
    return events


@pytest.mark.parametrize("is_command_run", [True, False])
def test_one_tap_after_a_restore_recovers_every_event(phone, user, pushed_events, is_command_run):
    if is_command_run:
        call_command("reset_sync_generations")
    events = [*pushed_events, EventFactory()]

    phone.cursor = phone.push_records(events[15:]).json()["cursor"]
    phone.push_records(events)

    assert create_phone(user).restore_records()["entryEvents"] == events


def test_push_with_a_cursor_ahead_of_the_server_stores_nothing(phone, pushed_events):
    assert get_error(phone.push_records([EventFactory()])) == (409, "resync_required")
    assert EntryEvent.objects.count() == 10


def test_resync_cursor_pulls_from_the_start(phone, pushed_events):
    phone.cursor = phone.pull_page().json()["cursor"]

    assert phone.pull_page().json()["entryEvents"] == pushed_events[:10]


@pytest.mark.parametrize("method_name", ["push_records", "pull_page"])
def test_cursor_ahead_makes_every_phone_resync(phone, second_phone, pushed_events, method_name):
    getattr(phone, method_name)()

    assert get_error(second_phone.pull_page()) == (409, "resync_required")


def test_repeated_stale_request_keeps_the_new_generation(phone, pushed_events):
    assert phone.pull_page().json()["cursor"] == phone.pull_page().json()["cursor"]


def test_cursor_from_after_a_lost_deletion_gets_resync_required(phone):
    with restore_database_on_exit():
        phone.http.delete("/sync/data")
        phone.restore_records()

    assert get_error(phone.pull_page()) == (409, "resync_required")


def test_another_accounts_cursor_is_refused(phone, other_account_phone):
    phone.cursor = other_account_phone.cursor

    assert get_error(phone.pull_page()) == (409, "resync_required")


def test_command_gives_each_account_its_own_new_generation(phone, other_account_phone):
    generation_ids = SyncState.objects.values_list("generation_id", flat=True)
    old_ids = set(generation_ids.all())

    call_command("reset_sync_generations")

    assert len(set(generation_ids.all()) - old_ids) == 2
