"""The authentication and method checks of every API route."""

import pytest

from accounts.tokens import create_session
from tests.phone import create_access_token, create_token_client, get_error

EXPORT_PATH = "/account/exports/00000000-0000-4000-8000-000000000000"
PRIVATE_ROUTES = [
    ("GET", "/sync/status"),
    ("POST", "/sync/push"),
    ("GET", "/sync/pull"),
    ("DELETE", "/sync/data"),
    ("DELETE", "/account"),
    ("POST", "/account/exports"),
    ("GET", EXPORT_PATH),
    ("GET", f"{EXPORT_PATH}/file"),
]
PUBLIC_ROUTES = [
    ("GET", "/health"),
    ("POST", "/auth/register"),
    ("POST", "/auth/login"),
    ("POST", "/auth/refresh"),
    ("POST", "/auth/password-reset"),
]


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES)
def test_private_route_requires_a_token(api_client, method, path):
    assert get_error(api_client.generic(method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PUBLIC_ROUTES)
def test_public_route_ignores_an_invalid_token(api_client, method, path):
    response = create_token_client("invalid").generic(method, path)

    assert response.json() == api_client.generic(method, path).json()


@pytest.mark.parametrize(("method", "path"), PRIVATE_ROUTES + PUBLIC_ROUTES)
def test_route_refuses_another_method(phone, method, path):
    response = phone.http.generic("POST" if method == "GET" else "GET", path)

    assert get_error(response) == (405, "method_not_allowed")


def test_expired_access_token_is_refused(user):
    http = create_token_client(create_access_token(user, lifetime_seconds=-1))

    assert get_error(http.get("/sync/status")) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(user):
    http = create_token_client(create_session(user).refresh_token)

    assert get_error(http.get("/sync/status")) == (401, "invalid_token")


def test_responses_are_not_cacheable(phone):
    assert phone.pull_page()["Cache-Control"] == "no-store"
