import logging
import math
from typing import TYPE_CHECKING, Any

from django.conf import settings
from django.core.cache import caches
from django.http import HttpRequest
from django.utils.crypto import salted_hmac
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle, SimpleRateThrottle

from core.errors import ApiError, ErrorCode
from core.locks import acquire_lock

if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


def get_client_address(request: HttpRequest) -> str:
    """Reads X-Forwarded-For only as far as the NUM_PROXIES setting trusts it."""
    # get_ident reads only headers and META, which a Django request also has.
    return str(BaseThrottle().get_ident(request))  # type: ignore[arg-type]


class RateLimit(SimpleRateThrottle):
    """The rate THROTTLE_RATES[scope] for one user id, IP address or email address."""

    cache_alias = "default"

    def __init__(self, scope: str, identity: str) -> None:
        self.scope = scope
        self.rate = settings.THROTTLE_RATES[scope]
        self.cache = caches[self.cache_alias]
        # A keyed hash keeps addresses out of the cache.
        self.key = salted_hmac(scope, identity, algorithm="sha256").hexdigest()
        super().__init__()

    def get_cache_key(self, request: Any, view: Any) -> str | None:
        return self.key

    def count_request(self) -> None:
        """Raises ApiError(THROTTLED) when the request exceeds the rate."""
        # Both arguments only reach get_cache_key.
        if not self.allow_request(None, None):  # type: ignore[arg-type]
            raise ApiError(
                ErrorCode.THROTTLED,
                f"The {self.scope} rate of {self.rate} is exceeded.",
                retry_after_seconds=math.ceil(self.wait() or 1),
            )

    def reset_count(self) -> None:
        self.cache.delete(self.key)


class DatabaseRateLimit(RateLimit):
    """A RateLimit that is exact for concurrent requests, and does not depend on Redis."""

    cache_alias = "database"

    def count_request(self) -> None:
        # The base class reads the history and then writes it, which loses concurrent updates.
        with acquire_lock(self.cache, f"{self.key}.lock"):
            super().count_request()


class RequestRateThrottle(BaseThrottle):
    """Limits the API requests of one user, or of one IP address without a token."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        identity = str(request.user.pk or get_client_address(request))
        try:
            RateLimit("request", identity).count_request()
        except RedisError as error:
            # Backup must continue while Redis is down.
            logger.warning("The request rate was not checked: %s", error)
        return True
