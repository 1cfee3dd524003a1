"""Prepares the development database and serves the API on $SERVER_HOST:$PORT."""

import os
import sys

import django
import psycopg
import uvicorn
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command

from dev.database import create_database_if_missing


def main() -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "config.settings.development"
    try:
        create_database_if_missing(settings.DATABASE_URL)
    except (ImproperlyConfigured, psycopg.Error) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Server not started: start PostgreSQL or set DATABASE_URL ({reason})")

    django.setup()
    call_command("migrate", verbosity=0)
    # Models can be imported only after django.setup.
    from dev.demo_account import create_demo_account

    create_demo_account()
    uvicorn.run(
        "config.asgi:application", host=settings.SERVER_HOST, port=settings.PORT, lifespan="off"
    )


if __name__ == "__main__":
    main()
