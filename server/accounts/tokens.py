"""Issues and reads JWTs. This is the only module that imports simplejwt."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.models import User


class AuthenticatedRequest(Request):
    """The type of a request that has passed the IsAuthenticated permission."""

    user: User


@dataclass(frozen=True)
class Session:
    access_token: str
    refresh_token: str
    user_id: UUID


@dataclass(frozen=True)
class Authorization:
    user_id: UUID
    expires_at: datetime


def create_session(user: User) -> Session:
    refresh_token = RefreshToken.for_user(user)
    return Session(str(refresh_token.access_token), str(refresh_token), user.id)


def refresh_session(refresh_token: str) -> Session:
    """Issues new tokens. `refresh_token` stays valid, so a lost response can be retried."""
    try:
        # simplejwt annotates the encoded token as Token.
        token = RefreshToken(refresh_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise AuthenticationFailed from error
    # Unlike simplejwt's refresh serializer, get_user refuses a deleted user or changed password.
    user: User = JWTAuthentication().get_user(token)  # type: ignore[assignment]
    return create_session(user)


def read_authorization(header: bytes) -> Authorization:
    """Raises AuthenticationFailed unless `header` is `Bearer <valid access token>`."""
    authentication = JWTAuthentication()
    encoded_token = authentication.get_raw_token(header)
    if encoded_token is None:
        raise AuthenticationFailed
    token = authentication.get_validated_token(encoded_token)
    user: User = authentication.get_user(token)  # type: ignore[assignment]
    return Authorization(user.id, datetime.fromtimestamp(token["exp"], UTC))
