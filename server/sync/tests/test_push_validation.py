import pytest

from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.phone import get_error

FACTORIES = {"events": EventFactory, "wins": WinFactory, "links": LinkFactory}


def test_push_stores_the_rest_of_a_batch_with_an_invalid_win(phone):
    events = EventFactory.build_batch(5)
    win = WinFactory(notes="a\0b")

    result = phone.push_records(events, [win]).json()

    assert result["acceptedIds"] == [event["id"] for event in events]
    assert [record["id"] for record in result["rejectedRecords"]] == [win["id"]]
    assert phone.restore_records() == {"entryEvents": events, "wins": [], "links": []}


@pytest.mark.parametrize(
    ("list_name", "field_name", "value"),
    [
        ("events", "id", "not-a-uuid"),
        ("events", "dayDate", "2027-02-30"),
        ("events", "category", "\ud83d"),
        ("events", "category", None),
        ("events", "delta", 2),
        ("events", "createdAt", "2027-01-08T09:30:00"),
        ("events", "createdAt", "0001-01-01T00:00:00+01:00"),
        ("events", "createdAt", 1_799_400_000_000),
        ("wins", "item", ""),
        ("wins", "item", "x" * 121),
        ("wins", "notes", "\ud83d"),
        ("wins", "valuePence", -1),
        ("wins", "valuePence", 45.5),
        ("wins", "valuePence", 100_000_001),
        ("links", "url", "javascript:alert(1)"),
        ("links", "url", "https://example.com/".ljust(2049, "x")),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_push_rejects_a_record_and_names_the_field(phone, list_name, field_name, value):
    record = FACTORIES[list_name](**{field_name: value})

    [rejected_record] = phone.push_records(**{list_name: [record]}).json()["rejectedRecords"]

    assert rejected_record["id"] == record["id"]
    assert rejected_record["message"].startswith(f"{field_name}: ")


@pytest.mark.parametrize(
    ("list_name", "field_name", "value"),
    [
        ("events", "linkId", "00000000-0000-4000-8000-000000000000"),
        ("events", "dayDate", "0001-01-01"),
        ("events", "createdAt", "1970-01-01T00:00:00.000Z"),
        ("events", "createdAt", "9999-12-31T23:59:59.999Z"),
        ("wins", "item", "😀" * 120),
        ("wins", "item", "\x85"),
        ("wins", "notes", ""),
        ("wins", "notes", " two\r\nlines "),
        ("wins", "valuePence", 0),
        ("wins", "valuePence", None),
        ("wins", "valuePence", 100_000_000),
        ("wins", "category", None),
        ("links", "url", "HTTP://win_big.example.com/é"),
        ("links", "url", "https://example.com/".ljust(2048, "x")),
        ("links", "closingDate", "2020-01-01"),
    ],
    ids=lambda value: ascii(value)[:30],
)
def test_push_stores_an_unusual_value_unchanged(phone, list_name, field_name, value):
    record = FACTORIES[list_name](**{field_name: value})

    phone.push_records(**{list_name: [record]})

    assert [record] in phone.restore_records().values()


def test_push_converts_an_instant_to_utc_milliseconds(phone):
    phone.push_records([EventFactory(createdAt="2027-07-01T10:00:00.123456+01:00")])

    assert phone.restore_records()["entryEvents"][0]["createdAt"] == "2027-07-01T09:00:00.123Z"


@pytest.mark.parametrize("record", [None, "event", {}, {"id": 7}])
def test_push_refuses_a_batch_with_a_record_that_has_no_id(phone, record):
    assert get_error(phone.push_records([record])) == (400, "invalid_request")
