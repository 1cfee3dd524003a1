from accounts.models import User
from accounts.services import create_account

DEMO_EMAIL = "demo@luckpenny.test"
DEMO_PASSWORD = "lucky-penny-2027"


def create_demo_account() -> None:
    """Creates the test login, with no records, unless it exists."""
    if not User.objects.filter(email=DEMO_EMAIL).exists():
        create_account(DEMO_EMAIL, DEMO_PASSWORD)
