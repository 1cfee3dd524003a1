from django.contrib.auth import get_user_model
from django.db import OperationalError
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.serializers import ApiErrorSerializer, HealthSerializer


class HealthView(APIView):
    permission_classes = []

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: ApiErrorSerializer}
    )
    def get(self, request: Request) -> Response:
        """Reports whether the database answers."""
        try:
            get_user_model().objects.exists()
        except OperationalError:
            error = {"code": "service_unavailable", "message": "The database is unavailable."}
            return Response(error, status=503)
        return Response({"status": "ok"})
