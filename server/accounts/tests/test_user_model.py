import pytest
from django.db import IntegrityError

from accounts.models import User

pytestmark = pytest.mark.django_db


def test_user_id_is_a_random_uuid():
    assert User.objects.create_user("pat@example.com", "a password").id.version == 4


def test_email_is_stored_in_lower_case():
    assert User.objects.create_user("Pat@Example.com", "a password").email == "pat@example.com"


def test_database_refuses_emails_that_differ_only_in_case():
    User.objects.create(email="pat@example.com")

    with pytest.raises(IntegrityError):
        User.objects.create(email="PAT@example.com")
