"""Settings for pytest, which creates the database test_<name in DATABASE_URL>."""

from .development import *

DEBUG = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
