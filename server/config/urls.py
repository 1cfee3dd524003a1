from django.urls import include, path

from core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("sync.urls")),
    path("", include("exports.urls")),
]
