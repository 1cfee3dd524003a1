from typing import Any
from uuid import UUID

from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import User


class UserCommand(BaseCommand):
    """A command whose one argument is a user id."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("user_id", type=UUID)

    def handle(self, *args: Any, user_id: UUID, **options: Any) -> str:
        user = User.objects.filter(id=user_id).first()
        if user is None:
            raise CommandError(f"No account has user_id={user_id}.")
        return self.handle_user(user)

    def handle_user(self, user: User) -> str:
        """Returns the line to print."""
        raise NotImplementedError
