from django import forms
from django.contrib.auth.forms import SetPasswordForm

from accounts.email_address import MAX_EMAIL_LENGTH, parse_email
from accounts.models import User


class AccountEmailField(forms.EmailField):
    def to_python(self, value: str | None) -> str:
        return parse_email(value) if value else ""


class EmailForm(forms.Form):
    email = AccountEmailField(
        label="Email address",
        max_length=MAX_EMAIL_LENGTH,
        widget=forms.EmailInput({"autocomplete": "email", "autocapitalize": "none"}),
        error_messages={"required": "Enter your email address."},
    )


class DeleteAccountForm(EmailForm):
    password = forms.CharField(
        label="Password",
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "current-password"}),
        error_messages={"required": "Enter your password."},
    )
    is_confirmed = forms.BooleanField(
        label="I understand that my cloud backup will be deleted for good",
        error_messages={"required": "Tick the box to confirm."},
    )


class NewPasswordForm(SetPasswordForm):  # type: ignore[type-arg]  # Generic only in the stubs.
    def __init__(self, user: User, **kwargs: object) -> None:
        super().__init__(user, **kwargs)
        password, confirmation = self.fields["new_password1"], self.fields["new_password2"]
        password.help_text = "At least 8 characters, and not easy to guess."
        confirmation.label = "New password again"
        confirmation.help_text = ""
