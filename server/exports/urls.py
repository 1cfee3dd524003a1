from django.urls import path

from exports import views

urlpatterns = [
    path("account/exports", views.ExportListView.as_view()),
    path("account/exports/<uuid:id>", views.ExportView.as_view()),
    path("account/exports/<uuid:id>/file", views.ExportFileView.as_view()),
]
