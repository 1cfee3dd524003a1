from typing import Any

from django.core.management.base import BaseCommand

from sync.state import reset_all_generations


class Command(BaseCommand):
    help = "Makes every phone upload its records again. Run it after restoring a database dump."

    def handle(self, *args: Any, **options: Any) -> str:
        return f"Accounts with a new sync generation: {reset_all_generations()}"
