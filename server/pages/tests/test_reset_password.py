import pytest
from pytest_django.asserts import assertContains

from tests.factories import EventFactory
from tests.helpers import find_reset_path
from tests.phone import EMAIL, Phone, create_token_client, get_error, sign_in

NEW_PASSWORD = " silver teapot 77 "


@pytest.fixture
def reset_path(committing_db, api_client, user, mailoutbox):
    api_client.post("/auth/password-reset", {"email": EMAIL})
    return find_reset_path(mailoutbox.pop().body)


@pytest.fixture
def submit_password(client, reset_path):
    def submit_form(password=NEW_PASSWORD):
        fields = {"new_password1": password, "new_password2": password}
        return client.post(client.get(reset_path).url, fields, follow=True)

    return submit_form


def test_reset_confirms_the_change(submit_password):
    assertContains(submit_password(), "Your password has been changed")


def test_new_password_opens_the_same_backup(api_client, phone, submit_password):
    event = EventFactory()
    phone.push_records([event])

    submit_password()

    access_token = sign_in(api_client, password=NEW_PASSWORD).json()["accessToken"]
    assert Phone(create_token_client(access_token)).restore_records()["entryEvents"] == [event]


def test_reset_revokes_access_tokens(phone, submit_password):
    submit_password()

    assert get_error(phone.pull_page()) == (401, "invalid_token")


def test_reset_revokes_refresh_tokens(api_client, submit_password):
    refresh_token = sign_in(api_client).json()["refreshToken"]

    submit_password()

    response = api_client.post("/auth/refresh", {"refreshToken": refresh_token})
    assert get_error(response) == (401, "invalid_token")


def test_reset_clears_the_emails_sign_in_throttle(api_client, submit_password, set_throttle_rates):
    set_throttle_rates(sign_in_by_email="1/hour")
    sign_in(api_client, password="forgotten")

    submit_password()

    assert sign_in(api_client, password=NEW_PASSWORD).status_code == 200


def test_reset_sends_a_notice(submit_password, mailoutbox):
    submit_password()

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([EMAIL], "Your Luckpenny password has been changed")


def test_reset_refuses_a_weak_password(submit_password):
    assertContains(submit_password("password123"), "This password is too common")


def test_link_works_once(client, reset_path, submit_password):
    submit_password()

    assertContains(client.get(reset_path), "This link no longer works")


def test_link_expires(client, reset_path, settings):
    settings.PASSWORD_RESET_TIMEOUT = -1

    assertContains(client.get(reset_path), "This link no longer works")


def test_truncated_link_offers_a_new_one(client, reset_path):
    assertContains(client.get(reset_path[:-3]), "Get a new link")
