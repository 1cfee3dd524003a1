"""Settings for pytest, which creates the database test_<name in DATABASE_URL>."""

from . import api
from .development import *

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
THROTTLE_RATES = api.THROTTLE_RATES
REST_FRAMEWORK["TEST_REQUEST_DEFAULT_FORMAT"] = "json"
