"""Settings for one process on a developer's machine. PostgreSQL is the only service needed."""

from .base import *
from .environment import build_database_settings, env, get_integer_variable

# DEBUG stays off, so that the app gets the same JSON errors as in production.
SECRET_KEY = "django-insecure-luckpenny-development-only"

# The address to listen on. An empty one would make uvicorn listen on every interface.
SERVER_HOST = env.str("SERVER_HOST", default="") or "127.0.0.1"
PORT = get_integer_variable("PORT", default=8000)
PUBLIC_URL = f"http://{SERVER_HOST}:{PORT}"
# 10.0.2.2 is the host machine's loopback address as an Android emulator sees it.
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "10.0.2.2", SERVER_HOST]

DATABASE_URL = env.str("DATABASE_URL", default="postgres:///luckpenny")
DATABASES = {"default": build_database_settings(DATABASE_URL)}

# End-to-end tests register many accounts from one address.
THROTTLE_RATES = dict.fromkeys(THROTTLE_RATES, "1000/second")

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True

EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
DEFAULT_FROM_EMAIL = "Luckpenny <hello@luckpenny.test>"

MEDIA_ROOT = BASE_DIR / "media"

OPERATOR = {"name": "Luckpenny Development", "email": "hello@luckpenny.test", "retention_days": 30}
