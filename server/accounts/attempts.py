"""Throttles the actions that take an email address. Counters are in the database, not Redis."""

from enum import StrEnum, auto

from core.throttling import RateLimit


class Action(StrEnum):
    REGISTRATION = auto()
    SIGN_IN = auto()
    PASSWORD_RESET = auto()


def count_attempt(action: Action, email: str, client_address: str) -> None:
    # The IP address comes first, so a throttled client cannot use up anyone's email limit.
    RateLimit(f"{action}_by_address", client_address, cache_alias="database").count_request()
    get_email_limit(action, email).count_request()


def get_email_limit(action: Action, email: str) -> RateLimit:
    return RateLimit(f"{action}_by_email", email, cache_alias="database")
