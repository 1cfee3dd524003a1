from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("sync.urls")),
    path("", include("exports.urls")),
    path("", include("pages.urls")),
]

handler400 = "pages.error_views.handle_bad_request"
handler404 = "pages.error_views.handle_not_found"
handler500 = "pages.error_views.handle_server_error"
