"""Settings for one process on a developer's machine. PostgreSQL is the only service needed."""

from .base import *
from .environment import build_database_settings, env

DEBUG = True
SECRET_KEY = "django-insecure-luckpenny-development-only"
# 10.0.2.2 is the host machine's loopback address as an Android emulator sees it.
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "10.0.2.2"]

DATABASE_URL = env.str("DATABASE_URL", default="postgres:///luckpenny")
DATABASES = {"default": build_database_settings(DATABASE_URL)}
