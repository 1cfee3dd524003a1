import pytest
from django.core.cache import caches

from tests.phone import EMAIL, create_token_client, get_error, sign_in

pytestmark = pytest.mark.usefixtures("user")


def test_login_returns_a_working_access_token(api_client):
    http = create_token_client(sign_in(api_client).json()["accessToken"])

    assert http.get("/sync/status").status_code == 200


def test_login_ignores_case_and_spaces_in_the_email(api_client, user):
    assert sign_in(api_client, " PAT@Example.com ").json()["userId"] == str(user.id)


def test_login_refuses_a_wrong_password(api_client):
    assert get_error(sign_in(api_client, password="wrong")) == (401, "invalid_credentials")


def test_login_answers_an_unknown_email_like_a_wrong_password(api_client):
    response = sign_in(api_client, "nobody@example.com")

    assert response.json() == sign_in(api_client, password="wrong").json()


def test_login_refuses_an_inactive_account(api_client, user):
    user.is_active = False
    user.save()

    assert get_error(sign_in(api_client)) == (401, "invalid_credentials")


def test_login_is_throttled_by_email_across_ip_addresses(api_client, set_throttle_rates):
    set_throttle_rates(sign_in_by_email="1/hour")
    sign_in(api_client, EMAIL.upper(), "wrong", REMOTE_ADDR="192.0.2.1")

    assert get_error(sign_in(api_client, REMOTE_ADDR="192.0.2.2")) == (429, "throttled")


def test_login_is_throttled_by_ip_address_across_emails(api_client, set_throttle_rates):
    set_throttle_rates(sign_in_by_address="1/hour")
    sign_in(api_client, "sam@example.com")

    assert get_error(sign_in(api_client)) == (429, "throttled")


def test_login_throttle_ignores_x_forwarded_for_without_a_proxy(api_client, set_throttle_rates):
    set_throttle_rates(sign_in_by_address="1/hour")
    sign_in(api_client, headers={"X-Forwarded-For": "192.0.2.1"})

    assert sign_in(api_client, headers={"X-Forwarded-For": "192.0.2.2"}).status_code == 429


def test_throttled_ip_address_does_not_exhaust_an_email_limit(api_client, set_throttle_rates):
    set_throttle_rates(sign_in_by_address="1/hour", sign_in_by_email="1/hour")
    sign_in(api_client, "sam@example.com", REMOTE_ADDR="192.0.2.1")
    sign_in(api_client, password="wrong", REMOTE_ADDR="192.0.2.1")

    assert sign_in(api_client, REMOTE_ADDR="192.0.2.2").status_code == 200


def test_login_throttle_survives_the_loss_of_the_default_cache(api_client, set_throttle_rates):
    set_throttle_rates(sign_in_by_email="1/hour")
    sign_in(api_client, password="wrong")

    caches["default"].clear()

    assert sign_in(api_client).status_code == 429
