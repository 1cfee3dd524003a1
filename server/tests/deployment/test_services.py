"""Runs the production processes against their own Redis and SMTP server."""

import json
import os
import shutil
import signal
import time
import uuid
from contextlib import ExitStack

import pytest

from tests.deployment.deployment import Deployment
from tests.factories import EventFactory, WinFactory
from tests.helpers import find_reset_path, read_archive, wait_until
from tests.phone import PASSWORD, Phone, get_error, sign_in

# With REDIS_URL set, as in CI, a missing redis-server is a failure instead of a skip.
pytestmark = pytest.mark.skipif(
    not shutil.which("redis-server") and not os.environ.get("REDIS_URL"),
    reason="redis-server is not installed",
)

LIVE_UPDATE_TIMEOUT_SECONDS = 3


@pytest.fixture(scope="module")
def deployment(django_db_setup, tmp_path_factory):
    deployment = Deployment(tmp_path_factory.mktemp("deployment"))
    with ExitStack() as exit_stack:
        deployment.start(exit_stack)
        yield deployment


@pytest.fixture
def email():
    return f"{uuid.uuid4()}@example.com"


@pytest.fixture
def phone(committing_db, deployment, email):
    with deployment.create_http_client() as http:
        session = http.post("/auth/register", {"email": email, "password": PASSWORD}).json()
        http.headers["Authorization"] = f"Bearer {session['accessToken']}"
        yield Phone(http)


@pytest.fixture(params=["stopped", "unresponsive"])
def redis_outage(request, deployment, phone):
    if request.param == "stopped":
        deployment.redis.stop()
        yield
        deployment.redis.start()
        deployment.redis.wait_until_ready()
    else:
        deployment.redis.child.send_signal(signal.SIGSTOP)
        yield
        deployment.redis.child.send_signal(signal.SIGCONT)


def request_reset_mail(deployment, phone, email):
    assert phone.http.post("/auth/password-reset", {"email": email}).status_code == 204
    return deployment.smtp_sink.wait_for_text(email)


@pytest.mark.parametrize("idle_seconds", [0, 15])
def test_push_reaches_a_socket_on_another_process(deployment, phone, idle_seconds):
    with deployment.open_socket(phone) as socket:
        time.sleep(idle_seconds)

        phone.push_records([EventFactory()])

        message = json.loads(socket.recv(LIVE_UPDATE_TIMEOUT_SECONDS))
    assert message == {"cursor": phone.pull_page().json()["cursor"]}


def test_worker_sends_the_reset_mail(deployment, phone, email):
    mail_text = request_reset_mail(deployment, phone, email)

    assert phone.http.get(find_reset_path(mail_text)).headers["Location"].endswith("/set-password")


def test_worker_retries_a_refused_mail(deployment, phone, email):
    deployment.smtp_sink.refusal_count = 1

    assert "/reset-password/" in request_reset_mail(deployment, phone, email)


def test_worker_completes_a_data_download(phone):
    events = EventFactory.build_batch(3)
    phone.push_records(events)

    export_path = phone.start_export()
    wait_until(lambda: phone.http.get(export_path).json()["status"] != "pending")

    files = read_archive(phone.http.get(f"{export_path}/file").content)
    assert files["entry-events.json"] == events


def test_logs_hold_no_token_password_or_record_text(deployment, phone, email):
    with deployment.open_socket(phone):
        phone.push_records(wins=[WinFactory(item="Air fryer"), WinFactory(category="Air fryer")])
    reset_path = find_reset_path(request_reset_mail(deployment, phone, email))
    assert phone.http.post(reset_path).status_code == 403

    logs = deployment.read_logs()

    assert "/reset-password/[redacted]" in logs
    access_token = phone.http.headers["Authorization"].split()[1]
    for secret in (access_token, reset_path.split("/")[-1], PASSWORD, "Air fryer"):
        assert secret not in logs


def test_gunicorn_logs_a_failed_request_without_its_reset_token(deployment, phone):
    # Django raises on this header before its own error handling, so gunicorn logs the request.
    phone.http.get("/reset-password/MQ/d1-9f", headers={"Content-Type": "a/b; c*=unknown''%41"})

    assert "Error handling request GET /reset-password/[redacted]" in deployment.read_logs()


def test_sign_in_succeeds_without_redis(phone, email, redis_outage):
    assert sign_in(phone.http, email).status_code == 200


def test_push_succeeds_without_redis(phone, redis_outage):
    event = EventFactory()

    assert phone.push_records([event]).json()["acceptedIds"] == [event["id"]]


def test_pull_succeeds_without_redis(phone, redis_outage):
    event = EventFactory()
    phone.push_records([event])

    assert phone.pull_page().json()["entryEvents"] == [event]


def test_notice_mail_is_sent_without_redis(deployment, phone, email, redis_outage):
    phone.http.delete("/account")

    assert "We have deleted" in deployment.smtp_sink.wait_for_text(email)


def test_data_download_is_503_without_redis(phone, redis_outage):
    assert get_error(phone.http.post("/account/exports")) == (503, "service_unavailable")


def test_mail_is_sent_again_after_redis_restarts(deployment, phone, email):
    phone.start_export()

    deployment.redis.stop()
    deployment.redis.start()
    deployment.redis.wait_until_ready()

    assert "/reset-password/" in request_reset_mail(deployment, phone, email)
