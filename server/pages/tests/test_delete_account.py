import pytest
from django.test import Client
from pytest_django.asserts import assertContains

from accounts.models import User
from tests.phone import EMAIL, PASSWORD, sign_in

pytestmark = pytest.mark.usefixtures("user")


def submit_form(client, **changes):
    fields = {"email": EMAIL, "password": PASSWORD, "is_confirmed": "on"} | changes
    return client.post("/delete-account", fields, follow=True)


def test_page_says_that_a_subscription_continues(client):
    assertContains(client.get("/delete-account"), "does not cancel a subscription")


def test_form_deletes_the_account(client):
    assertContains(submit_form(client, email=EMAIL.upper()), "Your account has been deleted")
    assert not User.objects.exists()


def test_form_confirms_a_deletion_that_a_concurrent_request_made(client, user, monkeypatch):
    monkeypatch.setattr("accounts.services.authenticate_user", lambda *_: user)
    User.objects.all().delete()

    assertContains(submit_form(client), "Your account has been deleted")


def test_repeated_submission_refers_to_the_notice_mail(client):
    submit_form(client)

    assertContains(submit_form(client), "look out for our email confirming it")


def test_form_refuses_a_wrong_password(client):
    assertContains(submit_form(client, password="wrong"), "do not match an account")
    assert User.objects.exists()


def test_form_requires_the_confirmation(client):
    assertContains(submit_form(client, is_confirmed=""), "Tick the box")
    assert User.objects.exists()


def test_form_requires_a_csrf_token():
    response = submit_form(Client(enforce_csrf_checks=True))

    assertContains(response, "Nothing was changed", status_code=403)
    assert User.objects.exists()


def test_form_shares_the_sign_in_throttle(client, api_client, set_throttle_rates):
    set_throttle_rates(sign_in_by_email="1/hour")
    sign_in(api_client, password="wrong")

    assertContains(submit_form(client), "Too many attempts. Try again in 60 minutes.")
    assert User.objects.exists()
