from accounts.models import User
from dev.demo_account import DEMO_EMAIL, DEMO_PASSWORD, create_demo_account
from tests.phone import sign_in


def test_demo_account_can_sign_in(api_client):
    create_demo_account()

    assert sign_in(api_client, DEMO_EMAIL, DEMO_PASSWORD).status_code == 200


def test_second_start_keeps_the_demo_account(db):
    create_demo_account()
    demo_user = User.objects.get()

    create_demo_account()

    assert User.objects.get() == demo_user
