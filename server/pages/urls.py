from django.urls import URLPattern, path
from django.views.generic import TemplateView

from pages import views


def create_static_route(name: str, template_name: str) -> URLPattern:
    return path(name, TemplateView.as_view(template_name=template_name), name=name)


urlpatterns = [
    path("delete-account", views.DeleteAccountView.as_view(), name="delete-account"),
    path("forgotten-password", views.ForgottenPasswordView.as_view(), name="forgotten-password"),
    path(
        "reset-password/<uidb64>/<token>", views.ResetPasswordView.as_view(), name="reset-password"
    ),
    create_static_route("account-deleted", "pages/account_deleted.html"),
    create_static_route("password-changed", "pages/password_changed.html"),
    create_static_route("privacy", "pages/privacy.html"),
    create_static_route("reset-link-sent", "pages/reset_link_sent.html"),
]
