import logging
import re

PASSWORD_RESET_PATH = re.compile(r"/reset-password/\S+")


class RedactingFormatter(logging.Formatter):
    """A failed request is logged with its path, and a password reset path contains its token."""

    def format(self, record: logging.LogRecord) -> str:
        return PASSWORD_RESET_PATH.sub("/reset-password/[redacted]", super().format(record))
