from django.urls import path
from django.views.decorators.gzip import gzip_page

from sync import views

urlpatterns = [
    path("sync/status", views.StatusView.as_view()),
    path("sync/push", gzip_page(views.PushView.as_view())),
    path("sync/pull", gzip_page(views.PullView.as_view())),
    path("sync/data", views.DataView.as_view()),
]
