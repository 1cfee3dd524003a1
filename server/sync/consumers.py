import asyncio
import json
from datetime import datetime
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from rest_framework.exceptions import AuthenticationFailed

from accounts.tokens import read_authorization
from sync.live import get_group_name

# Tells the app to refresh its access token before it reconnects.
INVALID_TOKEN_CLOSE_CODE = 4401


class LiveConsumer(AsyncWebsocketConsumer):
    """Sends `{ cursor }` after each change to the user's backup, until the access token expires."""

    expiry_task: asyncio.Task[None] | None = None

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        finally:
            # Not in disconnect, which is skipped when the channel layer fails.
            if self.expiry_task:
                self.expiry_task.cancel()

    async def connect(self) -> None:
        header = dict(self.scope["headers"]).get(b"authorization", b"")
        try:
            authorization = await database_sync_to_async(read_authorization)(header)
        except AuthenticationFailed:
            # A close before the accept reaches the client as HTTP 403, without the code.
            await self.accept()
            await self.close(INVALID_TOKEN_CLOSE_CODE)
            return

        group_name = get_group_name(authorization.user_id)
        await self.channel_layer.group_add(group_name, self.channel_name)
        # The base class leaves these groups on disconnect.
        self.groups = [group_name]
        await self.accept()
        self.expiry_task = asyncio.create_task(self.close_at(authorization.expires_at))

    async def close_at(self, expires_at: datetime) -> None:
        await asyncio.sleep((expires_at - timezone.now()).total_seconds())
        await self.close(INVALID_TOKEN_CLOSE_CODE)

    async def send_cursor(self, message: dict[str, str]) -> None:
        await self.send(json.dumps({"cursor": message["cursor"]}))
