import os
import socket
import subprocess
import sys
from contextlib import ExitStack

import pytest
import requests

from dev.demo_account import DEMO_EMAIL
from tests.deployment.deployment import get_test_database_url
from tests.deployment.processes import Process, find_free_port

LOOPBACK_ALIAS = "127.0.0.2"


@pytest.fixture
def start_server(committing_db, tmp_path):
    """Returns the function that starts the server, which returns its port and its process."""
    with ExitStack() as exit_stack:

        def start_process(server_host):
            port = find_free_port()
            environment = os.environ | {
                "DATABASE_URL": get_test_database_url(),
                "PORT": str(port),
                "SERVER_HOST": server_host,
            }
            command = [sys.executable, "-m", "dev.serve"]
            process = Process(command, "Uvicorn running", tmp_path / "server.log", environment)
            process.start()
            exit_stack.callback(process.stop)
            process.wait_until_ready()
            return port, process

        yield start_process


def test_server_listens_on_the_loopback_address_when_server_host_is_empty(start_server):
    port, process = start_server("")

    assert f"Uvicorn running on http://127.0.0.1:{port}" in process.read_log()


@pytest.mark.skipif(sys.platform == "darwin", reason="macOS has no loopback alias by default")
def test_reset_mail_requested_at_server_host_links_to_it(start_server):
    port, process = start_server(LOOPBACK_ALIAS)
    base_url = f"http://{LOOPBACK_ALIAS}:{port}"

    with requests.Session() as http:
        http.trust_env = False
        http.post(f"{base_url}/auth/password-reset", json={"email": DEMO_EMAIL})

    assert f"{base_url}/reset-password/" in process.read_log()


def test_serve_prints_one_line_when_postgresql_is_unreachable(settings):
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"postgres://127.0.0.1:{closed_socket.getsockname()[1]}/luckpenny"

        result = subprocess.run(
            [sys.executable, "-m", "dev.serve"],
            cwd=settings.BASE_DIR,
            env=os.environ | {"DATABASE_URL": database_url},
            capture_output=True,
            text=True,
        )

    [line] = (result.stdout + result.stderr).splitlines()
    assert "DATABASE_URL" in line
    assert result.returncode == 1
