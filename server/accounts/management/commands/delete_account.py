from accounts.management.user_command import UserCommand
from accounts.models import User
from accounts.services import delete_account


class Command(UserCommand):
    help = "Deletes an account, for example to repeat a deletion that a database restore undid."

    def handle_user(self, user: User) -> str:
        delete_account(user)
        return "Deleted the account."
