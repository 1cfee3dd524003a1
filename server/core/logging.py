import logging
import re

PASSWORD_RESET_PATH = re.compile(r"/reset-password/\S+")


class RedactingFormatter(logging.Formatter):
    """Django logs the path of a refused request, and a password reset path holds its token."""

    def format(self, record: logging.LogRecord) -> str:
        return PASSWORD_RESET_PATH.sub("/reset-password/[redacted]", super().format(record))
