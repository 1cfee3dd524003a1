from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.tokens import AuthenticatedRequest
from core.errors import ErrorCode
from core.schema import describe_errors
from exports.serializers import AccountExportSerializer
from exports.services import get_export, open_export_file, start_export

LOOKUP_ERRORS = (ErrorCode.INVALID_TOKEN, ErrorCode.NOT_FOUND)


class ExportListView(APIView):
    @extend_schema(
        operation_id="startAccountExport",
        request=None,
        responses={202: AccountExportSerializer, **describe_errors(ErrorCode.INVALID_TOKEN)},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Starts an export that replaces the previous one, or returns the one in progress."""
        return Response(AccountExportSerializer(start_export(request.user)).data, status=202)


class ExportView(APIView):
    @extend_schema(
        operation_id="getAccountExport",
        responses={200: AccountExportSerializer, **describe_errors(*LOOKUP_ERRORS)},
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Reports an export's progress."""
        return Response(AccountExportSerializer(get_export(request.user, id)).data)


class ExportFileView(APIView):
    @extend_schema(
        operation_id="downloadAccountExport",
        responses={(200, "application/zip"): OpenApiTypes.BINARY}
        | describe_errors(*LOOKUP_ERRORS, ErrorCode.EXPORT_NOT_READY),
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> FileResponse:
        """Serves a ZIP of account.json, entry-events.json, wins.json and links.json."""
        archive = open_export_file(request.user, id)
        return FileResponse(archive, as_attachment=True, filename="luckpenny-data.zip")
