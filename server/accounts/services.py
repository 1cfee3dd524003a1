import logging
from contextlib import suppress

from django.contrib.auth import authenticate
from django.db import IntegrityError, transaction

from accounts.attempts import Action, count_attempt, get_email_limit
from accounts.mail import send_templated_mail
from accounts.models import User
from accounts.tasks import send_notice_mail, send_password_reset_mail
from core.errors import ApiError, ErrorCode
from core.tasks import queue_task
from exports.services import delete_export
from sync.models import SyncState
from sync.state import lock_sync_state

logger = logging.getLogger(__name__)


def register_user(email: str, password: str, client_address: str) -> User:
    count_attempt(Action.REGISTRATION, email, client_address)
    # Checked first, because PostgreSQL logs a refused INSERT with its email and password hash.
    if not User.objects.filter(email=email).exists():
        # A concurrent registration can still violate the unique constraint.
        with suppress(IntegrityError):
            return create_account(email, password)
    raise ApiError(ErrorCode.EMAIL_TAKEN, "An account with this email exists.")


@transaction.atomic
def create_account(email: str, password: str) -> User:
    user = User.objects.create_user(email, password)
    SyncState.objects.create(user=user)
    return user


def authenticate_user(email: str, password: str, client_address: str) -> User:
    count_attempt(Action.SIGN_IN, email, client_address)
    user = authenticate(username=email, password=password)
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "No account has this email and password.")
    return user


def request_password_reset(email: str, client_address: str) -> None:
    count_attempt(Action.PASSWORD_RESET, email, client_address)
    # The task looks the account up, so the response time does not show whether it exists.
    queue_task(send_password_reset_mail, email)


def complete_password_reset(user: User) -> None:
    """Runs after the new password is saved, which itself revokes every token."""
    # A user who forgot a password has often exhausted the sign-in rate.
    get_email_limit(Action.SIGN_IN, user.email).reset_count()
    send_notice_on_commit("password_changed", user.email)


def delete_account(user: User) -> None:
    user_id = user.id
    with transaction.atomic():
        # Waits for a push in progress, whose rows the cascade would otherwise miss.
        lock_sync_state(user)
        delete_export(user)
        user.delete()
    logger.info("Deleted account: user_id=%s", user_id)
    send_notice_on_commit("account_deleted", user.email)


def send_notice_on_commit(template_name: str, email: str) -> None:
    """Logs a failure instead of raising it, because the change is already committed."""

    def send_notice() -> None:
        try:
            queue_task(send_notice_mail, template_name, email)
        except ApiError:
            # The user cannot request a notice again, so it gets one attempt without the broker.
            send_templated_mail(template_name, email)

    transaction.on_commit(send_notice, robust=True)
