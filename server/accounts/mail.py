from django.conf import settings
from django.core.mail import send_mail
from django.template.loader import render_to_string

SUBJECTS = {
    "account_deleted": "Your Luckpenny account has been deleted",
    "password_changed": "Your Luckpenny password has been changed",
    "password_reset": "Reset your Luckpenny password",
}


def send_templated_mail(template_name: str, email: str, **variables: object) -> None:
    """Sends templates/mail/<template_name> as text and HTML. Raises OSError if SMTP fails."""
    subject = SUBJECTS[template_name]
    context = {
        "subject": subject,
        "email": email,
        "operator": settings.OPERATOR,
        "public_url": settings.PUBLIC_URL,
        **variables,
    }
    send_mail(
        subject,
        render_to_string(f"mail/{template_name}.txt", context),
        from_email=None,
        recipient_list=[email],
        html_message=render_to_string(f"mail/{template_name}.html", context),
    )
