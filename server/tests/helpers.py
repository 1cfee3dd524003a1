import io
import json
import re
import time
from zipfile import ZipFile


def wait_until(get_value, timeout_seconds=60):
    """Returns the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} s.")
        time.sleep(0.05)
    return value


def find_reset_path(mail_text):
    return re.search(r"/reset-password/\S+", mail_text)[0]


def read_archive(content):
    """Returns the parsed content of each JSON file in a ZIP, by file name."""
    with ZipFile(io.BytesIO(content)) as archive:
        return {name: json.loads(archive.read(name)) for name in archive.namelist()}
