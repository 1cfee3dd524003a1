import pytest
from pytest_django.asserts import assertContains

from tests.phone import EMAIL

pytestmark = pytest.mark.usefixtures("user")


def submit_form(client, email=EMAIL):
    return client.post("/forgotten-password", {"email": email}, follow=True)


@pytest.mark.parametrize("email", [EMAIL.upper(), f" {EMAIL}\u200b"])
def test_form_mails_a_reset_link(client, mailoutbox, email):
    assertContains(submit_form(client, email), "Check your email")
    assert [mail.to for mail in mailoutbox] == [[EMAIL]]


def test_form_does_not_show_whether_the_account_exists(client):
    assert submit_form(client, "nobody@example.com").content == submit_form(client).content


def test_form_is_throttled(client, set_throttle_rates):
    set_throttle_rates(password_reset_by_email="1/hour")
    submit_form(client)

    assertContains(submit_form(client), "Too many attempts")


def test_form_says_when_the_mail_cannot_be_queued(client, stop_broker):
    stop_broker()

    assertContains(submit_form(client), "could not do that just now")
