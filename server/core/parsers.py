from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 8
DEPTH_MESSAGE = f"The JSON body is nested deeper than {MAX_JSON_DEPTH} levels."


class JsonObjectParser(JSONParser):
    """Accepts a JSON object nested at most MAX_JSON_DEPTH levels deep."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> dict[str, Any]:
        try:
            body = super().parse(stream, media_type, parser_context)
        except RecursionError:
            raise ParseError(DEPTH_MESSAGE) from None
        if not isinstance(body, dict):
            raise ParseError("The JSON body must be an object.")
        check_depth(body, MAX_JSON_DEPTH)
        return body


def check_depth(container: dict[str, Any] | list[Any], remaining_depth: int) -> None:
    if remaining_depth == 0:
        raise ParseError(DEPTH_MESSAGE)
    for value in container.values() if isinstance(container, dict) else container:
        if isinstance(value, (dict, list)):
            check_depth(value, remaining_depth - 1)
