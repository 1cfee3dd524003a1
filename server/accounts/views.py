from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts import services
from accounts.serializers import (
    CredentialsSerializer,
    PasswordResetRequestSerializer,
    RefreshRequestSerializer,
    RegistrationSerializer,
    SessionSerializer,
    TokenPairSerializer,
)
from accounts.tokens import AuthenticatedRequest, create_session, refresh_session
from core.errors import ErrorCode
from core.schema import BODY_ERRORS, describe_errors
from core.serializers import validate_input
from core.throttling import get_client_address
from core.views import PublicView


class RegisterView(PublicView):
    @extend_schema(
        operation_id="register",
        request=CredentialsSerializer,
        responses={201: SessionSerializer, **describe_errors(*BODY_ERRORS, ErrorCode.EMAIL_TAKEN)},
    )
    def post(self, request: Request) -> Response:
        """Creates an account and signs it in. A weak password is listed in `fieldErrors`."""
        credentials = validate_input(RegistrationSerializer, request.data)
        user = services.register_user(**credentials, client_address=get_client_address(request))
        return Response(SessionSerializer(create_session(user)).data, status=201)


class LoginView(PublicView):
    @extend_schema(
        operation_id="login",
        request=CredentialsSerializer,
        responses={
            200: SessionSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_CREDENTIALS),
        },
    )
    def post(self, request: Request) -> Response:
        """Signs in. The email address is case-insensitive."""
        credentials = validate_input(CredentialsSerializer, request.data)
        user = services.authenticate_user(**credentials, client_address=get_client_address(request))
        return Response(SessionSerializer(create_session(user)).data)


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshTokens",
        request=RefreshRequestSerializer,
        responses={
            200: TokenPairSerializer,
            **describe_errors(*BODY_ERRORS, ErrorCode.INVALID_TOKEN),
        },
    )
    def post(self, request: Request) -> Response:
        """Issues new tokens. The old refresh token stays valid until it expires."""
        body = validate_input(RefreshRequestSerializer, request.data)
        return Response(TokenPairSerializer(refresh_session(body["refresh_token"])).data)


class PasswordResetView(PublicView):
    @extend_schema(
        operation_id="requestPasswordReset",
        request=PasswordResetRequestSerializer,
        responses={204: None, **describe_errors(*BODY_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Mails a link to the reset page. The response is the same for an unknown address."""
        body = validate_input(PasswordResetRequestSerializer, request.data)
        services.request_password_reset(body["email"], get_client_address(request))
        return Response(status=204)


class AccountView(APIView):
    @extend_schema(
        operation_id="deleteAccount",
        responses={204: None, **describe_errors(ErrorCode.INVALID_TOKEN)},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Deletes the account with its records and its export."""
        services.delete_account(request.user)
        return Response(status=204)
