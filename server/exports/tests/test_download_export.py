from tests.factories import EventFactory, LinkFactory, WinFactory
from tests.helpers import read_archive
from tests.phone import EMAIL, get_error


def download_files(phone):
    return read_archive(phone.http.get(f"{phone.start_export()}/file").getvalue())


def test_download_holds_every_record_of_the_account_and_no_other(phone, other_account_phone):
    events = EventFactory.build_batch(3)
    wins = [WinFactory(notes='£5 "off"\n😀'), WinFactory(deleted=True)]
    phone.push_records(events, wins)
    other_account_phone.push_records([EventFactory()], [WinFactory()], [LinkFactory()])

    files = download_files(phone)

    assert files["entry-events.json"] == events
    assert files["wins.json"] == wins
    assert files["links.json"] == []


def test_download_holds_the_account_without_its_password_hash(phone, user):
    account = download_files(phone)["account.json"]

    assert (account["userId"], account["email"]) == (str(user.id), EMAIL)
    assert user.password not in account.values()


def test_download_is_a_zip_attachment_of_known_length(phone, export_path):
    response = phone.http.get(f"{export_path}/file", headers={"Accept": "application/zip"})

    assert response["Content-Type"] == "application/zip"
    assert response["Content-Disposition"] == 'attachment; filename="luckpenny-data.zip"'
    assert int(response["Content-Length"]) == len(response.getvalue())


def test_download_of_a_pending_export_is_409(phone, stop_worker):
    stop_worker()

    assert get_error(phone.http.get(f"{phone.start_export()}/file")) == (409, "export_not_ready")


def test_download_is_not_found_for_another_account(other_account_phone, export_path):
    assert get_error(other_account_phone.http.get(f"{export_path}/file")) == (404, "not_found")


def test_download_is_not_found_when_the_file_is_missing(phone, export_path, list_stored_files):
    list_stored_files()[0].unlink()

    assert get_error(phone.http.get(f"{export_path}/file")) == (404, "not_found")
