from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.tokens import AuthenticatedRequest
from core.errors import ErrorCode
from core.schema import BODY_ERRORS, describe_errors
from core.serializers import validate_input
from sync.deletion import delete_cloud_data
from sync.pull import pull_page
from sync.push import push_records
from sync.serializers import (
    PullQuerySerializer,
    PullResponseSerializer,
    PushRequestSerializer,
    PushResponseSerializer,
    SyncStatusSerializer,
)
from sync.status import get_sync_status

CURSOR_ERRORS = (ErrorCode.BACKUP_DELETED, ErrorCode.RESYNC_REQUIRED)


class StatusView(APIView):
    @extend_schema(
        operation_id="getSyncStatus",
        responses={200: SyncStatusSerializer, **describe_errors(ErrorCode.INVALID_TOKEN)},
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Summarises what the backup holds."""
        return Response(SyncStatusSerializer(get_sync_status(request.user)).data)


class PushView(APIView):
    @extend_schema(
        operation_id="pushRecords",
        request=PushRequestSerializer,
        responses={
            200: PushResponseSerializer,
            **describe_errors(
                *BODY_ERRORS, *CURSOR_ERRORS, ErrorCode.INVALID_TOKEN, ErrorCode.QUOTA_EXCEEDED
            ),
        },
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Stores up to 1,000 records. An invalid record is rejected and the rest are stored."""
        batch = validate_input(PushRequestSerializer, request.data)
        push_records(request.user, batch["cursor"], batch["records"])
        result = {
            "accepted_ids": [record.record_id for record in batch["records"]],
            "rejected_records": batch["rejected_records"],
        }
        return Response(PushResponseSerializer(result).data)


class PullView(APIView):
    @extend_schema(
        operation_id="pullRecords",
        parameters=[PullQuerySerializer],
        responses={
            200: PullResponseSerializer,
            **describe_errors(*CURSOR_ERRORS, ErrorCode.INVALID_REQUEST, ErrorCode.INVALID_TOKEN),
        },
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """Returns up to 2,000 records written after `since`, tombstones included."""
        query = validate_input(PullQuerySerializer, request.query_params)
        return Response(PullResponseSerializer(pull_page(request.user, query.get("since"))).data)


class DataView(APIView):
    @extend_schema(
        operation_id="deleteCloudData",
        responses={204: None, **describe_errors(ErrorCode.INVALID_TOKEN)},
    )
    def delete(self, request: AuthenticatedRequest) -> Response:
        """Deletes every record and the export. Earlier cursors then get `backup_deleted`."""
        delete_cloud_data(request.user)
        return Response(status=204)
