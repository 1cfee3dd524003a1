import subprocess
import sys

import pytest

from config import celery_app
from tests.deployment.environment import build_production_environment
from tests.deployment.processes import find_free_port


@pytest.fixture
def run_deploy_check(settings, tmp_path):
    """Runs `check --deploy` with the default settings. It connects to no service."""
    environment = build_production_environment(
        tmp_path, settings.DATABASE_URL, find_free_port(), find_free_port()
    )

    def run_check(**changes):
        return subprocess.run(
            [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
            cwd=settings.BASE_DIR,
            env=environment | changes,
            capture_output=True,
            text=True,
        )

    return run_check


def test_deploy_check_passes_without_warnings(run_deploy_check):
    result = run_deploy_check()

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("ALLOWED_HOSTS", " "),
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///luckpenny"),
        ("REDIS_URL", ""),
        ("EMAIL_URL", ""),
        ("DEFAULT_FROM_EMAIL", ""),
        ("PUBLIC_URL", "http://luckpenny.example"),
        ("STORAGE_DIRECTORY", ""),
    ],
)
def test_production_refuses_to_start_and_names_the_variable(run_deploy_check, name, value):
    result = run_deploy_check(**{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


def test_beat_schedule_names_registered_tasks(settings):
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)
