from datetime import datetime, timedelta

from django.utils import timezone

from tests.factories import EventFactory, LinkFactory, WinFactory

EMPTY_STATUS = {"entryCount": 0, "winCount": 0, "linkCount": 0, "lastBackupAt": None}


def get_status(phone):
    return phone.http.get("/sync/status").json()


def test_status_omits_another_accounts_records(phone, other_account_phone):
    other_account_phone.push_records([EventFactory()], [WinFactory()], [LinkFactory()])

    assert get_status(phone) == EMPTY_STATUS


def test_status_does_not_count_undone_entries(phone):
    phone.push_records([*EventFactory.build_batch(3), EventFactory(delta=-1)])

    assert get_status(phone)["entryCount"] == 2


def test_status_counts_a_repeated_event_once(phone):
    event = EventFactory()
    phone.push_records([event])
    phone.push_records([event])

    assert get_status(phone)["entryCount"] == 1


def test_entry_count_is_never_negative(phone):
    phone.push_records([EventFactory(delta=-1)])

    assert get_status(phone)["entryCount"] == 0


def test_status_does_not_count_tombstones(phone):
    phone.push_records(
        wins=[WinFactory(), WinFactory(deleted=True)],
        links=[LinkFactory(), LinkFactory(), LinkFactory(deleted=True)],
    )

    status = get_status(phone)

    assert (status["winCount"], status["linkCount"]) == (1, 2)


def test_last_backup_at_is_the_servers_time_of_the_push(phone):
    phone.push_records([EventFactory(createdAt="2020-01-01T00:00:00.000Z")])

    last_backup_at = datetime.fromisoformat(get_status(phone)["lastBackupAt"])

    assert abs(timezone.now() - last_backup_at) < timedelta(minutes=1)


def test_status_is_empty_after_deleting_the_cloud_data(phone):
    phone.push_records([EventFactory()], [WinFactory()], [LinkFactory()])

    phone.http.delete("/sync/data")

    assert get_status(phone) == EMPTY_STATUS
