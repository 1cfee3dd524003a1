from django.db import OperationalError, connection


def test_health_is_ok_when_the_database_answers(client, db):
    response = client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_health_is_503_when_the_database_fails(client, db):
    def fail_query(*arguments):
        raise OperationalError("connection lost")

    with connection.execute_wrapper(fail_query):
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
