from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> Any:
    """Returns the validated data, or raises ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.CharField(help_text="Always `ok`.")


class FieldErrorSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(
        help_text="Such as `required`, `blank`, `invalid` or `max_length`. A new password can get "
        "`password_too_short` (under 8 characters), `password_too_common`, "
        "`password_entirely_numeric` and `password_too_similar` (to the email address)."
    )
    message = serializers.CharField()


class ApiErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField([(code.value, code.name) for code in ErrorCode])
    message = serializers.CharField(help_text="Technical English, not for display.")
    fieldErrors = serializers.DictField(
        child=FieldErrorSerializer(many=True),
        required=False,
        help_text="With `invalid_request`: the errors of each invalid field, by its name.",
    )
    cursor = serializers.CharField(
        required=False, help_text="With `resync_required`: the cursor to continue from."
    )
