import logging

from core.logging import RedactingFormatter


def test_formatter_removes_a_password_reset_token():
    record = logging.makeLogRecord({"msg": "Forbidden: %s", "args": ("/reset-password/MQ/d1-9f",)})

    assert RedactingFormatter().format(record) == "Forbidden: /reset-password/[redacted]"
