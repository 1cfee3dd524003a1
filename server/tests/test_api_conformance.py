"""Sends requests generated from openapi.yaml to the application, in this process."""

import uuid

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.services import create_account
from config.wsgi import application
from tests.phone import PASSWORD, create_access_token, create_phone

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
schema.app = application


@pytest.fixture(autouse=True)
def raise_throttle_rates(set_throttle_rates):
    set_throttle_rates(**dict.fromkeys(settings.THROTTLE_RATES, "1000/second"))


@schema.parametrize()
@hypothesis.seed(2027)
@hypothesis.settings(
    max_examples=30,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gets_a_documented_response(committing_db, case):
    # A new account for each request, because some requests delete it.
    user = create_account(f"{uuid.uuid4()}@example.com", PASSWORD)
    phone = create_phone(user)
    # A generated cursor is never valid, so no generated record would reach the database.
    if isinstance(case.body, dict) and isinstance(case.body.get("cursor"), str):
        case.body["cursor"] = phone.cursor
    # Schemathesis's in-process transport does not decompress responses.
    headers = {
        "Authorization": f"Bearer {create_access_token(user)}",
        "Accept-Encoding": "identity",
    }

    response = case.call(headers=headers)

    case.validate_response(response, checks=CHECKS)
