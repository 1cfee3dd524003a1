"""Turns environment variables into settings values."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from urllib.parse import urlsplit

import environ
from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required_variable(name: str) -> str:
    # env.str would treat a secret that starts with "$" as a reference to another variable.
    value = os.environ.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"The {name} environment variable is missing or empty.")
    return value


def get_integer_variable(name: str, default: int | None = None) -> int:
    """The variable is required if `default` is None."""
    if default is not None and not os.environ.get(name):
        return default
    value = get_required_variable(name)
    if not value.isdecimal():
        raise ImproperlyConfigured(f"{name} must be a non-negative integer, not {value!r}.")
    return int(value)


@contextmanager
def convert_url_error(name: str) -> Iterator[None]:
    """Replaces urllib's ValueError, which names no variable and can quote part of a password."""
    try:
        yield
    except ValueError:
        raise ImproperlyConfigured(
            f"{name} has an invalid host or port. Percent-encode its user name and password."
        ) from None


def get_required_url(name: str, schemes: list[str]) -> str:
    url = get_required_variable(name)
    with convert_url_error(name):
        parts = urlsplit(url)
        if parts.scheme not in schemes:
            raise ImproperlyConfigured(f"The scheme of {name} must be {' or '.join(schemes)}.")
        # Reading the port also raises ValueError if it is not a number.
        if not parts.hostname or parts.port == 0:
            raise ValueError
    return url


def build_database_settings(database_url: str) -> dict[str, Any]:
    with convert_url_error("DATABASE_URL"):
        database: dict[str, Any] = env.db_url_config(database_url)
    if database.get("ENGINE") != "django.db.backends.postgresql" or not database.get("NAME"):
        raise ImproperlyConfigured("DATABASE_URL must have the form postgres://host/database.")
    database["CONN_HEALTH_CHECKS"] = True
    database.setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": get_integer_variable("DATABASE_POOL_SIZE", default=10),
        # Seconds. A request must fail before the app's own timeout of 15 s.
        "timeout": 5,
    }
    return database


def build_storage_settings() -> dict[str, Any]:
    """An S3-compatible bucket if S3_BUCKET is set, or else the directory STORAGE_DIRECTORY."""
    if not os.environ.get("S3_BUCKET"):
        return {
            "BACKEND": "django.core.files.storage.FileSystemStorage",
            "OPTIONS": {
                "location": get_required_variable("STORAGE_DIRECTORY"),
                "file_permissions_mode": 0o600,
            },
        }
    return {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": get_required_variable("S3_BUCKET"),
            "endpoint_url": get_required_url("S3_ENDPOINT_URL", ["https", "http"]),
            "region_name": os.environ.get("S3_REGION"),
            "access_key": get_required_variable("S3_ACCESS_KEY_ID"),
            "secret_key": get_required_variable("S3_SECRET_ACCESS_KEY"),
            "client_config": Config(connect_timeout=2, read_timeout=5, retries={"max_attempts": 1}),
            # Bytes. By default a download is held in memory in full.
            "max_memory_size": 1024 * 1024,
        },
    }
