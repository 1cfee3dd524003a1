"""The default settings. A process does not start while a required variable is missing."""

from .base import *
from .environment import build_database_settings, get_required_variable

SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}
