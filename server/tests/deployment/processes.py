import socket
import subprocess

from django.conf import settings

from tests.helpers import wait_until


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


class Process:
    """A child process that is ready once its log contains `ready_text`."""

    def __init__(self, command, ready_text, log_path, environment=None):
        self.command = command
        self.ready_text = ready_text
        self.log_path = log_path
        self.environment = environment

    def start(self):
        with self.log_path.open("w") as log_file:
            self.child = subprocess.Popen(
                self.command,
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    def stop(self):
        self.child.terminate()
        try:
            self.child.wait(timeout=30)
        finally:
            self.child.kill()

    def read_log(self):
        return self.log_path.read_text()

    def wait_until_ready(self):
        wait_until(lambda: self.child.poll() is not None or self.ready_text in self.read_log())
        assert self.child.poll() is None, self.read_log()
