import subprocess
import sys

import pytest

from config import celery_app
from tests.deployment.environment import build_production_environment
from tests.deployment.processes import find_free_port

DEPLOY_CHECK = ["check", "--deploy", "--fail-level", "WARNING"]


@pytest.fixture
def run_command(settings, tmp_path):
    """Runs manage.py with the default settings and with `changes` to a valid environment."""
    environment = build_production_environment(
        tmp_path, settings.DATABASE_URL, find_free_port(), find_free_port()
    )

    def run_manage(arguments, **changes):
        return subprocess.run(
            [sys.executable, "manage.py", *arguments],
            cwd=settings.BASE_DIR,
            env=environment | changes,
            capture_output=True,
            text=True,
        )

    return run_manage


def test_deploy_check_passes_without_warnings(run_command):
    result = run_command(DEPLOY_CHECK)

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
        ("PUBLIC_URL", "https://"),
        ("STORAGE_DIRECTORY", ""),
        ("PROXY_COUNT", ""),
        ("PROXY_COUNT", "-1"),
        ("RETENTION_DAYS", "a month"),
    ],
)
def test_production_refuses_to_start_and_names_the_variable(run_command, name, value):
    result = run_command(DEPLOY_CHECK, **{name: value})

    assert result.returncode == 1
    assert name in result.stderr.splitlines()[-1]


@pytest.mark.parametrize(
    ("name", "scheme"),
    [("DATABASE_URL", "postgres"), ("EMAIL_URL", "smtp"), ("REDIS_URL", "redis")],
)
def test_unencoded_password_is_reported_without_its_text(run_command, name, scheme):
    result = run_command(DEPLOY_CHECK, **{name: f"{scheme}://user:kettle/41@127.0.0.1/0"})

    assert name in result.stderr.splitlines()[-1]
    assert "kettle" not in result.stderr


def test_empty_optional_variable_has_its_default(run_command):
    script = "from django.conf import settings; print(settings.OPERATOR['retention_days'])"

    result = run_command(["shell", "--no-imports", "-c", script], RETENTION_DAYS="")

    assert result.stdout == "30\n"


def test_celery_verifies_the_certificate_of_redis(run_command):
    script = "from config import celery_app; print(celery_app.connection_for_write().ssl)"

    result = run_command(
        ["shell", "-c", script], REDIS_URL=f"rediss://127.0.0.1:{find_free_port()}"
    )

    assert "CERT_REQUIRED" in result.stdout


def test_beat_schedule_names_registered_tasks(settings):
    celery_app.autodiscover_tasks(force=True)

    scheduled_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert scheduled_names <= set(celery_app.tasks)
