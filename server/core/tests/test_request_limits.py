import pytest
from django.core.cache import caches
from redis import RedisError

from tests.phone import get_error


def post_body(http, body, content_type="application/json"):
    return http.post("/auth/login", body, content_type=content_type)


@pytest.mark.parametrize("body", [b"{", b"[]", b"null", b'{"email": NaN}', b"\xff", b""])
def test_malformed_body_is_400(api_client, body):
    assert get_error(post_body(api_client, body)) == (400, "invalid_request")


@pytest.mark.parametrize("array_depth", [8, 500, 100_000])
def test_deep_nesting_is_400_and_names_the_limit(api_client, array_depth):
    response = post_body(api_client, '{"email":' + "[" * array_depth + "]" * array_depth + "}")

    assert get_error(response) == (400, "invalid_request")
    assert "8 levels" in response.json()["message"]


def test_oversized_body_is_413(api_client, settings):
    body = b" " * (settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)

    assert get_error(post_body(api_client, body)) == (413, "request_too_large")


def test_form_body_is_415(api_client):
    response = post_body(api_client, "email=a", "application/x-www-form-urlencoded")

    assert get_error(response) == (415, "unsupported_media_type")


def test_request_over_the_rate_is_429_with_retry_after(phone, set_throttle_rates):
    set_throttle_rates(request="1/minute")

    response = phone.pull_page()

    assert get_error(response) == (429, "throttled")
    assert 1 <= int(response["Retry-After"]) <= 60


def test_request_rate_is_counted_for_each_user(phone, other_account_phone, set_throttle_rates):
    set_throttle_rates(request="2/minute")
    phone.pull_page()

    assert other_account_phone.pull_page().status_code == 200


def test_request_succeeds_when_the_rate_cache_fails(phone, monkeypatch):
    def fail_read(*arguments):
        raise RedisError("Connection refused")

    monkeypatch.setattr(caches["default"], "get", fail_read)

    assert phone.pull_page().status_code == 200
