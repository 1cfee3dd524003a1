from datetime import timedelta

import pytest
from rest_framework_simplejwt.tokens import RefreshToken

from tests.phone import create_access_token, create_token_client, get_error, sign_in


def refresh_tokens(http, refresh_token):
    return http.post("/auth/refresh", {"refreshToken": refresh_token})


@pytest.fixture
def refresh_token(api_client, user):
    return sign_in(api_client).json()["refreshToken"]


def test_refresh_returns_a_working_access_token(api_client, refresh_token):
    http = create_token_client(refresh_tokens(api_client, refresh_token).json()["accessToken"])

    assert http.get("/sync/status").status_code == 200


def test_refresh_returns_a_new_working_refresh_token(api_client, refresh_token):
    new_token = refresh_tokens(api_client, refresh_token).json()["refreshToken"]

    assert new_token != refresh_token
    assert refresh_tokens(api_client, new_token).status_code == 200


def test_refresh_can_be_repeated_after_a_lost_response(api_client, refresh_token):
    refresh_tokens(api_client, refresh_token)

    assert refresh_tokens(api_client, refresh_token).status_code == 200


def test_refresh_refuses_an_expired_token(api_client, user):
    token = RefreshToken.for_user(user)
    token.set_exp(lifetime=timedelta(seconds=-1))

    assert get_error(refresh_tokens(api_client, str(token))) == (401, "invalid_token")


def test_refresh_refuses_an_access_token(api_client, user):
    response = refresh_tokens(api_client, create_access_token(user))

    assert get_error(response) == (401, "invalid_token")


def test_refresh_refuses_a_malformed_token(api_client):
    assert get_error(refresh_tokens(api_client, "not.a.token")) == (401, "invalid_token")


def test_refresh_is_401_after_another_phone_deletes_the_account(api_client, refresh_token, phone):
    phone.http.delete("/account")

    assert get_error(refresh_tokens(api_client, refresh_token)) == (401, "invalid_token")
