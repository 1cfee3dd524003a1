from collections import defaultdict

from drf_spectacular.utils import OpenApiResponse

from core.errors import STATUS_BY_ERROR_CODE, ErrorCode
from core.serializers import ApiErrorSerializer

BODY_ERRORS = (
    ErrorCode.INVALID_REQUEST,
    ErrorCode.REQUEST_TOO_LARGE,
    ErrorCode.UNSUPPORTED_MEDIA_TYPE,
)


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Returns the OpenAPI responses for `codes` and for the errors common to throttled routes."""
    codes_by_status = defaultdict(list)
    for code in (*codes, ErrorCode.THROTTLED, ErrorCode.SERVICE_UNAVAILABLE):
        codes_by_status[STATUS_BY_ERROR_CODE[code]].append(f"`{code}`")
    return {
        status: OpenApiResponse(ApiErrorSerializer, " or ".join(codes_by_status[status]))
        for status in sorted(codes_by_status)
    }
