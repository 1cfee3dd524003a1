import pytest


@pytest.fixture
def export_path(phone):
    """The URL path of a finished export."""
    return phone.start_export()


@pytest.fixture
def stop_worker(monkeypatch):
    """Tasks queued after the call never run."""
    return lambda: monkeypatch.setattr("celery.app.task.Task.apply_async", lambda *_: None)


@pytest.fixture
def list_stored_files(settings):
    return lambda: list(settings.MEDIA_ROOT.rglob("*.zip"))
