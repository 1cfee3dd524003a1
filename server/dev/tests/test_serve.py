import os
import socket
import subprocess
import sys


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
