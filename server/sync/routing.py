from channels.routing import URLRouter
from channels.security.websocket import WebsocketDenier
from django.urls import path, re_path

from sync.consumers import LiveConsumer

# Django's stubs type path and re_path for HTTP views only.
websocket_router = URLRouter(
    [
        path("sync/live", LiveConsumer.as_asgi()),  # type: ignore[arg-type, list-item]
        re_path("", WebsocketDenier.as_asgi()),  # type: ignore[arg-type, list-item]
    ]
)
