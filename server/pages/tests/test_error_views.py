from pytest_django.asserts import assertContains

from tests.phone import get_error


def test_unknown_path_is_json_for_the_app(client):
    response = client.get("/sync/pull/", headers={"Accept": "application/json, text/plain, */*"})

    assert get_error(response) == (404, "not_found")


def test_unknown_path_is_a_page_for_a_browser(client):
    response = client.get("/missing", headers={"Accept": "text/html,*/*;q=0.8"})

    assertContains(response, "Page not found", status_code=404)


def test_unknown_host_is_400(client):
    response = client.get("/health", headers={"Host": "other.example"})

    assert get_error(response) == (400, "invalid_request")


def test_unexpected_exception_is_a_json_500(phone, monkeypatch):
    monkeypatch.setattr("sync.views.get_sync_status", lambda user: 1 / 0)
    phone.http.raise_request_exception = False

    assert get_error(phone.http.get("/sync/status")) == (500, "server_error")
