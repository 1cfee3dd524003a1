"""Turns environment variables into settings values."""

from typing import Any

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required_variable(name: str) -> str:
    # env.str would treat a secret that starts with "$" as a reference to another variable.
    value: str = env.ENVIRON.get(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"The {name} environment variable is missing or empty.")
    return value


def build_database_settings(database_url: str) -> dict[str, Any]:
    database: dict[str, Any] = env.db_url_config(database_url)
    if database.get("ENGINE") != "django.db.backends.postgresql" or not database.get("NAME"):
        raise ImproperlyConfigured("DATABASE_URL must have the form postgres://host/database.")
    database["CONN_HEALTH_CHECKS"] = True
    database.setdefault("OPTIONS", {})["pool"] = {
        "min_size": 1,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        # Seconds. A request must fail before the app's own timeout of 15 s.
        "timeout": 5,
    }
    return database
