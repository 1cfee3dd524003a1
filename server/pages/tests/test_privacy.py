from pytest_django.asserts import assertContains


def test_privacy_page_shows_the_operators_settings(client, settings):
    settings.OPERATOR = {"name": "Pat & Co", "email": "privacy@example.com", "retention_days": 14}

    response = client.get("/privacy")

    assertContains(response, "Pat &amp; Co runs Luckpenny")
    assertContains(response, "mailto:privacy@example.com")
    assertContains(response, "up to 14 days")


def test_privacy_page_discloses_the_android_system_backup(client):
    assertContains(client.get("/privacy"), "your Google account may also hold a copy")
