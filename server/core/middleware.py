from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

Handler = Callable[[HttpRequest], HttpResponse]

# The pages have inline styles, an inline icon and no scripts.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; "
    "base-uri 'none'"
)


def add_security_headers(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        # A phone's HTTP cache would otherwise keep tokens and records on disk.
        response["Cache-Control"] = "no-store"
        return response

    return handle_request
