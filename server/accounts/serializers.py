from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from rest_framework import serializers

from accounts.email_address import MAX_EMAIL_LENGTH, parse_email
from accounts.models import User
from accounts.tokens import Session


class AccountEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return parse_email(super().to_internal_value(data))


class PasswordResetRequestSerializer(serializers.Serializer[Any]):
    email = AccountEmailField(max_length=MAX_EMAIL_LENGTH)


class CredentialsSerializer(serializers.Serializer[Any]):
    email = AccountEmailField(max_length=MAX_EMAIL_LENGTH)
    password = serializers.CharField(trim_whitespace=False)


class RegistrationSerializer(CredentialsSerializer):
    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        try:
            validate_password(attrs["password"], User(email=attrs["email"]))
        except ValidationError as error:
            raise ValidationError({"password": error}) from error
        return attrs


class RefreshRequestSerializer(serializers.Serializer[Any]):
    refreshToken = serializers.CharField(source="refresh_token")


class TokenPairSerializer(serializers.Serializer[Session]):
    accessToken = serializers.CharField(source="access_token")
    refreshToken = serializers.CharField(source="refresh_token")


class SessionSerializer(TokenPairSerializer):
    userId = serializers.UUIDField(source="user_id")
