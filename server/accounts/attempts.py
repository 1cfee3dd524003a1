"""Throttles the actions that take an email address. Counters are in the database, not Redis."""

from enum import StrEnum, auto

from core.throttling import DatabaseRateLimit


class Action(StrEnum):
    REGISTRATION = auto()
    SIGN_IN = auto()
    PASSWORD_RESET = auto()


def count_attempt(action: Action, email: str, client_address: str) -> None:
    # The IP address comes first, so a throttled client cannot exhaust anyone's email limit.
    DatabaseRateLimit(f"{action}_by_address", client_address).count_request()
    get_email_limit(action, email).count_request()


def get_email_limit(action: Action, email: str) -> DatabaseRateLimit:
    return DatabaseRateLimit(f"{action}_by_email", email)
