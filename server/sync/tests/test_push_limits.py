import json

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.phone import get_error


@pytest.fixture
def quota_of_two(settings):
    settings.RECORD_QUOTAS = dict.fromkeys(settings.RECORD_QUOTAS, 2)


def count_push_queries(phone, event_count, win_count, link_count):
    with CaptureQueriesContext(connection) as queries:
        response = phone.push_records(
            EventFactory.build_batch(event_count),
            WinFactory.build_batch(win_count),
            LinkFactory.build_batch(link_count),
        )
    assert len(response.json()["acceptedIds"]) == event_count + win_count + link_count
    return len(queries)


def test_push_takes_as_many_queries_for_1000_records_as_for_5(phone):
    assert count_push_queries(phone, 3, 1, 1) == count_push_queries(phone, 400, 300, 300) == 13


def test_push_refuses_1001_records_across_its_lists(phone):
    response = phone.push_records([EventFactory()] * 999, [WinFactory()], [LinkFactory()])

    assert get_error(response) == (413, "request_too_large")


def test_push_accepts_1000_links_of_the_maximum_size(phone):
    links = LinkFactory.build_batch(1000, title="😀" * 80, url="http://".ljust(2048, "😀"))
    body = {"cursor": phone.cursor, "entryEvents": [], "wins": [], "links": links}

    response = phone.http.post(
        "/sync/push", json.dumps(body, ensure_ascii=False), content_type="application/json"
    )

    assert len(response.json()["acceptedIds"]) == 1000


@pytest.mark.parametrize(
    ("list_name", "factory"),
    [("events", EventFactory), ("wins", WinFactory), ("links", LinkFactory)],
)
def test_push_refuses_the_first_record_over_the_quota(phone, quota_of_two, list_name, factory):
    assert phone.push_records(**{list_name: factory.build_batch(2)}).status_code == 200
    assert get_error(phone.push_records(**{list_name: [factory()]})) == (403, "quota_exceeded")


def test_push_over_a_quota_stores_nothing(phone, quota_of_two):
    phone.push_records([EventFactory()], WinFactory.build_batch(3))
    link = LinkFactory()
    phone.push_records(links=[link])

    assert phone.restore_records() == {"entryEvents": [], "wins": [], "links": [link]}


def test_full_account_accepts_duplicates_and_edits(phone, quota_of_two):
    events, wins = EventFactory.build_batch(2), WinFactory.build_batch(2)
    phone.push_records(events, wins)

    response = phone.push_records(events, [wins[0] | {"updatedAt": "2027-01-09T09:00:00.000Z"}])

    assert response.status_code == 200
