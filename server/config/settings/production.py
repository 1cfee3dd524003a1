"""The default settings. A process does not start while a required variable is missing."""

import ssl

from .base import *
from .environment import (
    build_database_settings,
    build_storage_settings,
    env,
    get_integer_variable,
    get_required_url,
    get_required_variable,
)

SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
PUBLIC_URL = get_required_url("PUBLIC_URL", ["https"]).rstrip("/")
OPERATOR = {
    "name": get_required_variable("OPERATOR_NAME"),
    "email": get_required_variable("OPERATOR_EMAIL"),
    "retention_days": get_integer_variable("RETENTION_DAYS", default=30),
}

DATABASES = {"default": build_database_settings(get_required_variable("DATABASE_URL"))}
STORAGES = {"default": build_storage_settings()}

# Every use of Redis has a short timeout, so that requests are answered while it is down.
REDIS_URL = get_required_url("REDIS_URL", ["redis", "rediss"])
CACHES["default"] = {
    "BACKEND": "django.core.cache.backends.redis.RedisCache",
    "LOCATION": REDIS_URL,
    "OPTIONS": {"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # Must exceed the layer's blocking read of 5 s, or redis-py ends every idle socket.
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 10}]},
    }
}
CELERY_BROKER_URL = REDIS_URL
if REDIS_URL.startswith("rediss:"):
    # Unlike the cache and the channel layer, Celery verifies no certificate by default.
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 2,
}
CELERY_TASK_PUBLISH_RETRY = False
# A worker keeps reconnecting, however long the outage.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

smtp = env.email_url_config(get_required_url("EMAIL_URL", ["smtp", "smtp+tls", "smtp+ssl"]))
EMAIL_HOST = smtp["EMAIL_HOST"]
EMAIL_PORT = smtp["EMAIL_PORT"]
EMAIL_HOST_USER = smtp["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = smtp["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = smtp.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = smtp.get("EMAIL_USE_SSL", False)
# Seconds. Below the app's timeout of 15 s, because a request sends its own notice without Redis.
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = get_required_variable("DEFAULT_FROM_EMAIL")

# No default is safe: too low throttles all users as one, too high trusts a forged address.
REST_FRAMEWORK["NUM_PROXIES"] = get_integer_variable("PROXY_COUNT")
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
# A load balancer probes a process directly, without TLS.
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
