from django.core.management import call_command


def test_openapi_file_matches_the_serializers(settings, tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", "--file", generated_path)

    assert (settings.BASE_DIR / "openapi.yaml").read_text() == generated_path.read_text(), (
        "openapi.yaml is stale. Run: poetry -C server run python manage.py spectacular "
        "--settings config.settings.development --file openapi.yaml"
    )


def test_migrations_match_the_models(db, capsys):
    call_command("makemigrations", "--dry-run", "--no-input")

    assert capsys.readouterr().out == "No changes detected\n"
