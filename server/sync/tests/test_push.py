import pytest

from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.phone import get_error


def test_push_stores_every_field(phone):
    link = LinkFactory(
        closingDate="2027-02-01",
        lastEnteredDate="2027-01-07",
        skippedDate="2027-01-08",
        archived=True,
    )
    event = EventFactory(delta=-1, linkId=link["id"])
    win = WinFactory(notes="Crème brûlée 😀", deliveryStatus="not_received", imported=True)

    phone.push_records([event], [win], [link])

    assert phone.restore_records() == {"entryEvents": [event], "wins": [win], "links": [link]}


def test_push_returns_the_accepted_ids(phone):
    event, win, link = EventFactory(), WinFactory(), LinkFactory()

    response = phone.push_records([event], [win], [link])

    assert response.json() == {
        "acceptedIds": [event["id"], win["id"], link["id"]],
        "rejectedRecords": [],
    }


def test_repeated_push_is_accepted_and_writes_nothing(phone):
    batch = [EventFactory()], [WinFactory()], [LinkFactory()]
    first_response = phone.push_records(*batch)
    cursor = phone.pull_page().json()["cursor"]

    assert phone.push_records(*batch).json() == first_response.json()
    assert phone.pull_page().json()["cursor"] == cursor


def test_push_stores_an_event_once_when_the_batch_repeats_it(phone):
    event = EventFactory()

    phone.push_records([event, event])

    assert phone.restore_records()["entryEvents"] == [event]


def test_push_that_overlaps_the_backup_adds_only_the_new_events(phone, second_phone):
    events = EventFactory.build_batch(12)
    phone.push_records(events[:10])

    for _ in range(2):
        second_phone.push_records([*events[:3], events[10], *events[3:5], events[11], events[5]])

    assert second_phone.restore_records()["entryEvents"] == events


def test_push_never_changes_a_stored_event(phone):
    event = EventFactory()
    phone.push_records([event])

    phone.push_records([event | {"category": "postal"}])

    assert phone.restore_records()["entryEvents"] == [event]


@pytest.mark.parametrize(
    ("list_name", "record", "changes"),
    [
        ("wins", WinFactory(valuePence=1000), {"valuePence": 2000}),
        ("links", LinkFactory(), {"lastEnteredDate": "2027-01-08"}),
    ],
)
def test_push_stores_a_version_that_is_one_millisecond_newer(phone, list_name, record, changes):
    edited_record = record | changes | {"updatedAt": "2027-01-08T09:00:00.001Z"}
    phone.push_records(**{list_name: [record]})

    phone.push_records(**{list_name: [edited_record]})

    assert phone.restore_records()[list_name] == [edited_record]


def test_push_keeps_the_stored_win_on_equal_updated_at(phone):
    win = WinFactory()
    phone.push_records(wins=[win])

    phone.push_records(wins=[win | {"item": "Headphones"}])

    assert phone.restore_records()["wins"] == [win]


def test_offline_edit_is_accepted_but_loses_to_a_later_deletion(phone, second_phone):
    win = WinFactory()
    tombstone = win | {"deleted": True, "updatedAt": "2027-01-08T10:05:00.000Z"}
    offline_edit = win | {"item": "Big hamper", "updatedAt": "2027-01-08T10:00:00.000Z"}
    phone.push_records(wins=[tombstone])

    response = second_phone.push_records(wins=[offline_edit])

    assert response.json()["acceptedIds"] == [win["id"]]
    assert second_phone.pull_page().json()["wins"] == [tombstone]


def test_edit_replaces_a_win_saved_with_a_clock_that_was_ahead(phone):
    win = WinFactory(updatedAt="2099-01-08T09:00:00.000Z")
    edited_win = win | {"item": "Big hamper", "updatedAt": "2099-01-08T09:00:00.001Z"}
    phone.push_records(wins=[win])

    phone.push_records(wins=[edited_win])

    assert phone.restore_records()["wins"] == [edited_win]


def test_push_keeps_the_newest_of_several_versions_in_one_batch(phone):
    win = WinFactory()
    newer_win = win | {"item": "Big hamper", "updatedAt": "2027-01-08T10:00:00.000Z"}

    phone.push_records(wins=[win, newer_win, win])

    assert phone.restore_records()["wins"] == [newer_win]


def test_push_does_not_change_another_accounts_win_with_the_same_id(phone, other_account_phone):
    win = WinFactory()
    tombstone = win | {"deleted": True, "updatedAt": "2027-01-09T09:00:00.000Z"}
    phone.push_records(wins=[win])

    other_account_phone.push_records(wins=[tombstone])

    assert phone.restore_records()["wins"] == [win]
    assert other_account_phone.restore_records()["wins"] == [tombstone]


@pytest.mark.parametrize("field_name", ["cursor", "entryEvents", "wins", "links"])
def test_push_requires_every_top_level_field(phone, field_name):
    body = {"cursor": phone.cursor, "entryEvents": [], "wins": [], "links": []}
    del body[field_name]

    response = phone.http.post("/sync/push", body)

    assert list(response.json()["fieldErrors"]) == [field_name]


@pytest.mark.parametrize("cursor", ["", "12", None, 12])
def test_push_refuses_a_malformed_cursor(phone, cursor):
    phone.cursor = cursor

    assert get_error(phone.push_records([EventFactory()])) == (400, "invalid_request")


@pytest.mark.parametrize("event_count", [1, 1000])
def test_query_count_of_a_push_is_constant(phone, django_assert_num_queries, event_count):
    events = EventFactory.build_batch(event_count)

    with django_assert_num_queries(7):
        phone.push_records(events)
