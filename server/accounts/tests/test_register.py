import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.models import User
from config.settings import base
from tests.phone import EMAIL, PASSWORD, create_token_client, get_error, sign_in


def register_account(http, email=EMAIL, password=PASSWORD, **options):
    return http.post("/auth/register", {"email": email, "password": password}, **options)


def get_field_error_codes(response, field_name):
    return [error["code"] for error in response.json()["fieldErrors"][field_name]]


def test_register_creates_the_account(api_client):
    response = register_account(api_client)

    assert response.status_code == 201
    assert response.json()["userId"] == str(User.objects.get(email=EMAIL).id)


def test_register_returns_a_working_access_token(api_client):
    http = create_token_client(register_account(api_client).json()["accessToken"])

    assert http.get("/sync/pull").status_code == 200


def test_register_hashes_the_password_with_argon2(api_client, settings):
    settings.PASSWORD_HASHERS = base.PASSWORD_HASHERS

    register_account(api_client)

    assert User.objects.get().password.startswith("argon2$argon2id$")


def test_register_keeps_spaces_around_the_password(api_client):
    register_account(api_client, password=f" {PASSWORD} ")

    assert sign_in(api_client, password=f" {PASSWORD} ").status_code == 200
    assert sign_in(api_client, password=PASSWORD).status_code == 401


def test_register_refuses_a_taken_email_in_any_case(api_client, user):
    assert get_error(register_account(api_client, EMAIL.upper())) == (409, "email_taken")


def test_register_sends_no_password_hash_to_the_database_for_a_taken_email(api_client, user):
    with CaptureQueriesContext(connection) as queries:
        register_account(api_client)

    assert [query for query in queries if 'INSERT INTO "accounts_user"' in query["sql"]] == []


def test_register_refuses_an_email_taken_after_its_check(api_client, user, monkeypatch):
    monkeypatch.setattr("django.db.models.QuerySet.exists", lambda queryset: False)

    assert get_error(register_account(api_client)) == (409, "email_taken")


@pytest.mark.parametrize(
    ("text", "expected_email"),
    [
        (f"{EMAIL}\u200b", EMAIL),
        (f"\u202a{EMAIL}\u202c", EMAIL),
        (f"{EMAIL} \u200e", EMAIL),
        ("Pat@Bücher.example", "pat@xn--bcher-kva.example"),
    ],
)
def test_register_stores_the_canonical_email(api_client, text, expected_email):
    register_account(api_client, text)

    assert User.objects.get().email == expected_email


@pytest.mark.parametrize(
    ("email", "expected_code"),
    [
        ("pat", "invalid"),
        ("pat@localhost", "invalid"),
        ("pat@ex\ufffdmple.com", "invalid"),
        ("pat@example.\u00a0com", "invalid"),
        ("", "blank"),
        ("p" * 250 + "@example.com", "max_length"),
    ],
)
def test_register_returns_the_error_code_of_an_invalid_email(api_client, email, expected_code):
    assert expected_code in get_field_error_codes(register_account(api_client, email), "email")


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("kq7!zpw", "password_too_short"),
        ("password123", "password_too_common"),
        ("8350172946", "password_entirely_numeric"),
        (EMAIL, "password_too_similar"),
    ],
)
def test_register_returns_the_error_code_of_a_weak_password(api_client, password, expected_code):
    response = register_account(api_client, password=password)

    assert get_field_error_codes(response, "password") == [expected_code]


def test_register_is_throttled_by_ip_address(api_client, set_throttle_rates):
    set_throttle_rates(registration_by_address="1/hour")
    register_account(api_client)

    assert get_error(register_account(api_client, "sam@example.com")) == (429, "throttled")


def test_register_is_throttled_by_email(api_client, set_throttle_rates):
    set_throttle_rates(registration_by_email="1/hour")
    register_account(api_client, REMOTE_ADDR="192.0.2.1")

    assert get_error(register_account(api_client, REMOTE_ADDR="192.0.2.2")) == (429, "throttled")
