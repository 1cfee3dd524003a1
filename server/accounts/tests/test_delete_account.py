import uuid
from unittest.mock import Mock

import pytest
from django.apps import apps
from django.core.management import CommandError, call_command

from accounts.models import User
from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.phone import EMAIL, PASSWORD, get_error

pytestmark = pytest.mark.usefixtures("committing_db")


def test_delete_account_leaves_no_row(phone):
    phone.push_records([EventFactory()], [WinFactory()], [LinkFactory()])
    phone.http.post("/account/exports")

    assert phone.http.delete("/account").status_code == 204

    for app_label in ("accounts", "sync", "exports"):
        for model in apps.get_app_config(app_label).get_models():
            assert not model.objects.exists()


def test_delete_account_keeps_another_accounts_records(phone, other_account_phone):
    event = EventFactory()
    phone.push_records([event])
    other_account_phone.push_records([event])

    phone.http.delete("/account")

    assert other_account_phone.restore_records()["entryEvents"] == [event]


def test_old_token_does_not_open_a_new_account_with_the_same_email(api_client, phone):
    phone.http.delete("/account")

    response = api_client.post("/auth/register", {"email": EMAIL, "password": PASSWORD})

    assert response.status_code == 201
    assert get_error(phone.pull_page()) == (401, "invalid_token")


def test_delete_account_sends_a_notice(phone, mailoutbox):
    phone.http.delete("/account")

    [mail] = mailoutbox
    assert (mail.to, mail.subject) == ([EMAIL], "Your Luckpenny account has been deleted")


def test_delete_account_sends_the_notice_when_the_broker_is_down(phone, stop_broker, mailoutbox):
    stop_broker()

    phone.http.delete("/account")

    assert [mail.to for mail in mailoutbox] == [[EMAIL]]


def test_delete_account_succeeds_when_the_broker_and_smtp_are_down(phone, stop_broker, monkeypatch):
    stop_broker()
    monkeypatch.setattr("accounts.mail.send_mail", Mock(side_effect=ConnectionRefusedError))

    assert phone.http.delete("/account").status_code == 204


def test_delete_account_logs_the_user_id(phone, user, caplog):
    phone.http.delete("/account")

    assert f"Deleted account: user_id={user.id}" in caplog.messages


def test_command_deletes_the_account(user):
    call_command("delete_account", str(user.id))

    assert not User.objects.exists()


def test_command_names_an_unknown_user_id():
    user_id = str(uuid.uuid4())

    with pytest.raises(CommandError, match=user_id):
        call_command("delete_account", user_id)
