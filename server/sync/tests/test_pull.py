import random
import uuid
from datetime import UTC, datetime, timedelta

import pytest

from sync.choices import Category
from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.phone import get_error


def test_first_pull_of_a_new_account_is_empty(phone):
    assert phone.http.get("/sync/pull").json() == {
        "entryEvents": [],
        "wins": [],
        "links": [],
        "cursor": phone.cursor,
        "hasMore": False,
    }


def test_pull_returns_only_records_after_the_cursor(phone):
    phone.push_records([EventFactory()])
    phone.pull_page()
    later_event = EventFactory(createdAt="2020-01-01T00:00:00.000Z")

    phone.push_records([later_event])

    assert phone.pull_page().json()["entryEvents"] == [later_event]


def test_pull_pages_in_windows_of_2000(phone):
    events = EventFactory.build_batch(2001)
    for start in range(0, len(events), 1000):
        phone.push_records(events[start : start + 1000])

    pages = [phone.pull_page().json() for _ in range(2)]

    assert [(page["entryEvents"], page["hasMore"]) for page in pages] == [
        (events[:2000], True),
        (events[2000:], False),
    ]


def test_pull_advances_through_an_empty_window(phone, monkeypatch):
    monkeypatch.setattr("sync.pull.WINDOW_SIZE", 1)
    win = WinFactory()
    edited_win = win | {"updatedAt": "2027-01-09T09:00:00.000Z"}
    phone.push_records(wins=[win])
    phone.push_records(wins=[edited_win])

    pages = [phone.pull_page().json() for _ in range(2)]

    assert [(page["wins"], page["hasMore"]) for page in pages] == [
        ([], True),
        ([edited_win], False),
    ]


def test_pull_includes_tombstones(phone):
    win, link = WinFactory(deleted=True), LinkFactory(deleted=True)
    phone.push_records(wins=[win], links=[link])

    assert phone.restore_records() == {"entryEvents": [], "wins": [win], "links": [link]}


def test_pull_omits_another_accounts_records(phone, other_account_phone):
    events = EventFactory.build_batch(3)
    other_account_phone.push_records([EventFactory()], [WinFactory()], [LinkFactory()])
    phone.push_records(events)

    assert phone.restore_records() == {"entryEvents": events, "wins": [], "links": []}


def test_pull_refuses_a_malformed_cursor(phone):
    assert get_error(phone.http.get("/sync/pull?since=2027-01-08")) == (400, "invalid_request")


def generate_varied_events(event_count):
    generator = random.Random(1)

    def generate_id():
        return str(uuid.UUID(int=generator.getrandbits(128), version=4))

    link_ids = [generate_id() for _ in range(50)]
    created_at = datetime(2027, 1, 1, tzinfo=UTC)
    for _ in range(event_count):
        created_at += timedelta(milliseconds=generator.randrange(700_000))
        yield EventFactory(
            id=generate_id(),
            dayDate=created_at.date().isoformat(),
            category=generator.choice(Category.values),
            createdAt=created_at.isoformat(),
            linkId=generator.choice(link_ids) if generator.random() < 0.1 else None,
        )


def test_gzipped_pull_takes_at_most_40_bytes_an_event(phone):
    result = phone.push_records(list(generate_varied_events(1000))).json()

    response = phone.http.get("/sync/pull", headers={"Accept-Encoding": "gzip"})

    assert len(response.content) <= 40 * len(result["acceptedIds"])


def test_pull_takes_five_queries(phone, django_assert_num_queries):
    phone.push_records(
        EventFactory.build_batch(10), WinFactory.build_batch(10), LinkFactory.build_batch(10)
    )

    with django_assert_num_queries(5):
        phone.pull_page()


@pytest.mark.parametrize(
    "instant", ["0001-01-01T00:00:00.000Z", "2027-06-30T23:30:05.007Z", "9999-12-31T23:59:59.999Z"]
)
def test_pull_returns_dates_and_instants_as_they_were_pushed(phone, instant):
    event = EventFactory(dayDate=instant[:10], createdAt=instant)
    phone.push_records([event])

    assert phone.pull_page().json()["entryEvents"] == [event]
