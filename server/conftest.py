import pytest
from django.core.cache import caches
from kombu.exceptions import OperationalError
from rest_framework.test import APIClient

from accounts.services import create_account
from tests.phone import EMAIL, PASSWORD, create_phone


@pytest.fixture(autouse=True)
def isolate_process_state(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    caches["default"].clear()


@pytest.fixture
def committing_db(transactional_db):
    """Real commits, for on_commit callbacks and for other threads and processes."""
    yield
    # The flush between tests skips the cache table, which has no model.
    caches["database"].clear()


@pytest.fixture
def api_client(db):
    return APIClient()


@pytest.fixture
def user(db):
    return create_account(EMAIL, PASSWORD)


@pytest.fixture
def phone(user):
    return create_phone(user)


@pytest.fixture
def second_phone(user):
    return create_phone(user)


@pytest.fixture
def other_account_phone(db):
    return create_phone(create_account("sam@example.com", PASSWORD))


@pytest.fixture
def set_throttle_rates(settings):
    def set_rates(**rates):
        settings.THROTTLE_RATES = settings.THROTTLE_RATES | rates

    return set_rates


@pytest.fixture
def stop_broker(monkeypatch):
    def refuse_task(*arguments, **options):
        raise OperationalError("Connection refused")

    return lambda: monkeypatch.setattr("celery.app.task.Task.apply_async", refuse_task)
