import sys
from urllib.parse import urlsplit

import requests
from aiosmtpd.controller import Controller
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from tests.deployment.environment import build_production_environment
from tests.deployment.processes import Process, find_free_port
from tests.deployment.smtp_sink import SmtpSink

APP_TIMEOUT_SECONDS = 15


def get_test_database_url():
    url = urlsplit(settings.DATABASE_URL)
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


class HttpClient(requests.Session):
    """Sends JSON to a local port, with the header that the TLS proxy adds."""

    def __init__(self, port):
        super().__init__()
        self.base_url = f"http://127.0.0.1:{port}"
        self.headers["X-Forwarded-Proto"] = "https"
        self.trust_env = False

    def request(self, method, url, data=None, **options):
        options |= {"json": data, "timeout": APP_TIMEOUT_SECONDS, "allow_redirects": False}
        return super().request(method, self.base_url + url, **options)


class Deployment:
    """gunicorn, uvicorn and a Celery worker on production settings, with their Redis and SMTP."""

    def __init__(self, directory):
        self.directory = directory
        self.http_port, self.socket_port = find_free_port(), find_free_port()
        redis_port, smtp_port = find_free_port(), find_free_port()
        self.environment = build_production_environment(
            directory, get_test_database_url(), redis_port, smtp_port
        )
        self.smtp_sink = SmtpSink()
        self.smtp_server = Controller(
            self.smtp_sink, "127.0.0.1", smtp_port, server_hostname="localhost"
        )
        self.redis = Process(
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
            ready_text="Ready to accept connections",
            log_path=directory / "redis.log",
        )
        self.python_processes = [
            self.create_python_process(
                f"gunicorn config.wsgi --bind 127.0.0.1:{self.http_port} --no-control-socket",
                ready_text="Booting worker",
            ),
            self.create_python_process(
                f"uvicorn config.asgi:application --port {self.socket_port} --lifespan off",
                ready_text="Uvicorn running",
            ),
            self.create_python_process(
                "celery --app config worker --concurrency 1 --loglevel INFO", ready_text=" ready."
            ),
        ]

    def create_python_process(self, command, ready_text):
        arguments = command.split()
        log_path = self.directory / f"{arguments[0]}.log"
        return Process([sys.executable, "-m", *arguments], ready_text, log_path, self.environment)

    def start(self, exit_stack):
        """Starts everything, and registers on `exit_stack` how to stop it."""
        for service in (self.smtp_server, self.redis, *self.python_processes):
            service.start()
            exit_stack.callback(service.stop)
        for process in (self.redis, *self.python_processes):
            process.wait_until_ready()

    def read_logs(self):
        return "".join(process.read_log() for process in self.python_processes)

    def create_http_client(self):
        return HttpClient(self.http_port)

    def open_socket(self, phone):
        return connect(
            f"ws://127.0.0.1:{self.socket_port}/sync/live",
            additional_headers={"Authorization": phone.http.headers["Authorization"]},
            proxy=None,
        )
