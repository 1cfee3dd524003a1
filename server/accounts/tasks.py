from celery import shared_task
from django.conf import settings
from django.contrib.auth.tokens import default_token_generator
from django.urls import reverse
from django.utils.encoding import force_bytes
from django.utils.http import urlsafe_base64_encode

from accounts.mail import send_templated_mail
from accounts.models import User

# SMTP errors are OSErrors. Delays double from 2 s to 10 min, 79 min in all.
mail_task = shared_task(
    autoretry_for=(OSError,), retry_backoff=2, retry_jitter=False, max_retries=15
)


@mail_task
def send_password_reset_mail(email: str) -> None:
    user = User.objects.filter(email=email, is_active=True).first()
    if user is None:
        return
    encoded_user_id = urlsafe_base64_encode(force_bytes(user.id))
    token = default_token_generator.make_token(user)
    send_templated_mail(
        "password_reset",
        user.email,
        reset_url=settings.PUBLIC_URL + reverse("reset-password", args=[encoded_user_id, token]),
        validity_hours=settings.PASSWORD_RESET_TIMEOUT // 3600,
    )


@mail_task
def send_notice_mail(template_name: str, email: str) -> None:
    send_templated_mail(template_name, email)
