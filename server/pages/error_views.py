"""Errors raised outside the API's views: a page for a browser, and JSON for anything else."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render

from core.errors import ApiError, ErrorCode


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    error = ApiError(ErrorCode.INVALID_REQUEST, "The Host header, query or body is invalid.")
    return render_error(request, error, "pages/error.html")


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    error = ApiError(ErrorCode.NOT_FOUND, "No route has this path.")
    return render_error(request, error, "pages/not_found.html")


def handle_server_error(request: HttpRequest) -> HttpResponse:
    error = ApiError(ErrorCode.SERVER_ERROR, "The server failed to handle the request.")
    return render_error(request, error, "pages/error.html")


def render_error(request: HttpRequest, error: ApiError, template_name: str) -> HttpResponse:
    if request.get_preferred_type(["application/json", "text/html"]) == "text/html":
        return render(request, template_name, status=error.status_code)
    return error.build_response()
