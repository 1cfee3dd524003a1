from django.utils import timezone

from exports.models import PROGRESS_TIMEOUT, AccountExport
from tests.phone import get_error


def test_start_export_returns_a_pending_export(phone, stop_worker):
    stop_worker()

    response = phone.http.post("/account/exports")

    assert (response.status_code, response.json()["status"]) == (202, "pending")


def test_start_export_returns_the_one_in_progress(phone, stop_worker):
    stop_worker()

    assert phone.start_export() == phone.start_export()


def test_start_export_replaces_one_that_has_timed_out(phone, stop_worker):
    stop_worker()
    first_path = phone.start_export()

    AccountExport.objects.update(updated_at=timezone.now() - PROGRESS_TIMEOUT)

    assert phone.start_export() != first_path


def test_start_export_deletes_the_previous_file(
    committing_db, phone, export_path, list_stored_files
):
    export_id = phone.http.post("/account/exports").json()["id"]

    assert [path.stem for path in list_stored_files()] == [export_id]


def test_start_export_is_503_and_stores_nothing_when_the_broker_is_down(phone, stop_broker):
    stop_broker()

    assert get_error(phone.http.post("/account/exports")) == (503, "service_unavailable")
    assert not AccountExport.objects.exists()


def test_start_export_is_throttled(phone, export_path, set_throttle_rates):
    set_throttle_rates(export="1/hour")

    assert get_error(phone.http.post("/account/exports")) == (429, "throttled")
