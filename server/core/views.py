from django.contrib.auth import get_user_model
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ApiErrorSerializer, HealthSerializer


class PublicView(APIView):
    """A route without sign-in. It ignores `Authorization`, which may hold an expired token."""

    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    throttle_classes = []

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: ApiErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        """Reports whether the database answers."""
        get_user_model().objects.exists()
        return Response({"status": "ok"})
