from accounts.management.user_command import UserCommand
from accounts.models import User
from sync.deletion import delete_cloud_data


class Command(UserCommand):
    help = "Deletes an account's records, for example to repeat a deletion that a restore undid."

    def handle_user(self, user: User) -> str:
        delete_cloud_data(user)
        return "Deleted the cloud data."
