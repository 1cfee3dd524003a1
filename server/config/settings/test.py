"""Settings for pytest, which creates the database test_<name in DATABASE_URL>."""

from . import api
from .development import *

DEBUG = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
THROTTLE_RATES = api.THROTTLE_RATES
