from tests.helpers import find_reset_path
from tests.phone import EMAIL, get_error


def request_reset(http, email=EMAIL, **options):
    return http.post("/auth/password-reset", {"email": email}, **options)


def test_password_reset_mails_the_account(api_client, user, mailoutbox):
    response = request_reset(api_client, EMAIL.upper())

    assert response.status_code == 204
    assert [mail.to for mail in mailoutbox] == [[EMAIL]]


def test_password_reset_links_to_public_url_in_both_parts(api_client, user, mailoutbox, settings):
    settings.PUBLIC_URL = "https://luckpenny.example"

    request_reset(api_client)

    [mail] = mailoutbox
    expected_url = f"https://luckpenny.example{find_reset_path(mail.body)}"
    assert expected_url in mail.body
    assert f'href="{expected_url}"' in mail.alternatives[0].content


def test_text_mail_is_not_html_escaped(api_client, user, mailoutbox):
    user.email = "o'neill@example.com"
    user.save()

    request_reset(api_client, user.email)

    assert "o'neill@example.com" in mailoutbox[0].body


def test_password_reset_for_an_unknown_email_is_204_without_mail(api_client, mailoutbox):
    assert request_reset(api_client).status_code == 204
    assert mailoutbox == []


def test_password_reset_is_503_when_the_broker_is_down(api_client, user, stop_broker):
    stop_broker()

    assert get_error(request_reset(api_client)) == (503, "service_unavailable")


def test_password_reset_is_throttled_by_email(api_client, set_throttle_rates):
    set_throttle_rates(password_reset_by_email="1/hour")
    request_reset(api_client, REMOTE_ADDR="192.0.2.1")

    assert get_error(request_reset(api_client, REMOTE_ADDR="192.0.2.2")) == (429, "throttled")


def test_password_reset_is_throttled_by_ip_address(api_client, set_throttle_rates):
    set_throttle_rates(password_reset_by_address="1/hour")
    request_reset(api_client)

    assert get_error(request_reset(api_client, "sam@example.com")) == (429, "throttled")
