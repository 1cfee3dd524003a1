import math
from typing import Any

from django.contrib.auth.forms import SetPasswordForm
from django.contrib.auth.views import PasswordResetConfirmView
from django.forms import Form
from django.http import HttpResponse
from django.template.defaultfilters import pluralize
from django.urls import reverse_lazy
from django.views.generic import FormView

from accounts import services
from accounts.models import User
from core.errors import ApiError, ErrorCode
from core.throttling import get_client_address
from pages.forms import DeleteAccountForm, EmailForm, NewPasswordForm


def get_user_message(error: ApiError) -> str:
    if error.code == ErrorCode.INVALID_CREDENTIALS:
        return (
            "That email address and password do not match an account. "
            "If you have just deleted yours, look out for our email confirming it."
        )
    if error.retry_after_seconds:
        minute_count = math.ceil(error.retry_after_seconds / 60)
        return f"Too many attempts. Try again in {minute_count} minute{pluralize(minute_count)}."
    return "We could not do that just now. Please try again in a few minutes."


class ServiceFormView(FormView):  # type: ignore[type-arg]  # Generic only in the stubs.
    """Submits a valid form to a service, and shows a refusal above the form."""

    def form_valid(self, form: Form) -> HttpResponse:
        try:
            self.submit_fields(form.cleaned_data, get_client_address(self.request))
        except ApiError as error:
            form.add_error(None, get_user_message(error))
            return self.form_invalid(form)
        return super().form_valid(form)

    def submit_fields(self, fields: dict[str, Any], client_address: str) -> None:
        raise NotImplementedError


class DeleteAccountView(ServiceFormView):
    form_class = DeleteAccountForm
    template_name = "pages/delete_account.html"
    success_url = reverse_lazy("account-deleted")

    def submit_fields(self, fields: dict[str, Any], client_address: str) -> None:
        user = services.authenticate_user(fields["email"], fields["password"], client_address)
        try:
            services.delete_account(user)
        except ApiError as error:
            # INVALID_TOKEN: a concurrent request deleted the account, as after a double click.
            if error.code != ErrorCode.INVALID_TOKEN:
                raise


class ForgottenPasswordView(ServiceFormView):
    form_class = EmailForm
    template_name = "pages/forgotten_password.html"
    success_url = reverse_lazy("reset-link-sent")

    def submit_fields(self, fields: dict[str, Any], client_address: str) -> None:
        services.request_password_reset(fields["email"], client_address)


class ResetPasswordView(PasswordResetConfirmView):
    form_class = NewPasswordForm
    template_name = "pages/reset_password.html"
    success_url = reverse_lazy("password-changed")

    def form_valid(self, form: "SetPasswordForm[User]") -> HttpResponse:
        response = super().form_valid(form)
        services.complete_password_reset(form.user)
        return response
