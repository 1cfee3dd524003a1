from typing import Any

from django.conf import settings
from django.http import HttpRequest


def get_operator_context(request: HttpRequest) -> dict[str, Any]:
    return {"operator": settings.OPERATOR}
