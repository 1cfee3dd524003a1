from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from sync.models import CompLink, EntryEvent, SyncState, Win
from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.phone import create_phone, get_error


def test_delete_data_removes_every_record(phone):
    phone.push_records([EventFactory()], [WinFactory()], [LinkFactory()])

    assert phone.http.delete("/sync/data").status_code == 204
    assert [model.objects.count() for model in (EntryEvent, Win, CompLink)] == [0, 0, 0]


def test_delete_data_keeps_another_accounts_records(phone, other_account_phone):
    batch = [[EventFactory()], [WinFactory()], [LinkFactory()]]
    phone.push_records(*batch)
    other_account_phone.push_records(*batch)

    phone.http.delete("/sync/data")

    assert list(other_account_phone.restore_records().values()) == batch


def test_pull_with_an_earlier_cursor_gets_backup_deleted(phone, second_phone):
    second_phone.http.delete("/sync/data")

    assert get_error(phone.pull_page()) == (409, "backup_deleted")


def test_retry_of_a_first_push_does_not_undo_the_deletion(phone, second_phone):
    events = EventFactory.build_batch(3)
    phone.push_records(events)
    second_phone.http.delete("/sync/data")

    assert get_error(phone.push_records(events)) == (409, "backup_deleted")
    assert EntryEvent.objects.count() == 0


def test_backup_stays_empty_until_it_is_turned_on_again(phone):
    events = EventFactory.build_batch(11)
    phone.push_records(events[:10])
    phone.http.delete("/sync/data")
    phone.push_records(events[10:])

    assert phone.restore_records()["entryEvents"] == []

    phone.push_records(events)

    assert phone.pull_page().json()["entryEvents"] == events


def test_backup_deleted_takes_precedence_over_resync_required(phone):
    phone.http.delete("/sync/data")
    call_command("reset_sync_generations")

    assert get_error(phone.pull_page()) == (409, "backup_deleted")


def test_second_deletion_invalidates_cursors_when_the_clock_is_behind(user):
    SyncState.objects.update(backup_deleted_at=timezone.now() + timedelta(hours=1))
    phone = create_phone(user)

    phone.http.delete("/sync/data")

    assert get_error(phone.pull_page()) == (409, "backup_deleted")


def test_delete_data_logs_the_user_id(phone, user, caplog):
    phone.http.delete("/sync/data")

    assert f"Deleted cloud data: user_id={user.id}" in caplog.messages


def test_command_deletes_the_cloud_data(phone, user):
    call_command("delete_cloud_data", str(user.id))

    assert get_error(phone.pull_page()) == (409, "backup_deleted")
