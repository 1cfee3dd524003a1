"""Tells a user's open sockets that the backup has changed."""

import asyncio
import logging
from functools import cache
from threading import Thread
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import InMemoryChannelLayer, channel_layers
from django.db import transaction
from redis import RedisError

from sync.cursor import Cursor, get_latest_cursor
from sync.models import SyncState

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1


def get_group_name(user_id: UUID) -> str:
    return f"sync.{user_id}"


def publish_cursor_on_commit(state: SyncState) -> None:
    cursor = get_latest_cursor(state)
    transaction.on_commit(lambda: publish_cursor(state.user_id, cursor), robust=True)


def publish_cursor(user_id: UUID, cursor: Cursor) -> None:
    if isinstance(channel_layers["default"], InMemoryChannelLayer):
        # Its queues are not thread-safe, and async_to_sync runs on the loop of their sockets.
        async_to_sync(send_cursor)(user_id, cursor)
    else:
        asyncio.run_coroutine_threadsafe(send_cursor(user_id, cursor), get_redis_loop()).result()


@cache
def get_redis_loop() -> asyncio.AbstractEventLoop:
    """Redis connections belong to a loop, and under WSGI async_to_sync creates one a call."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, daemon=True).start()
    return loop


async def send_cursor(user_id: UUID, cursor: Cursor) -> None:
    """A failure is only logged: phones also pull without a message."""
    message = {"type": "send.cursor", "cursor": str(cursor)}
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers["default"].group_send(get_group_name(user_id), message)
    except (RedisError, TimeoutError) as error:
        logger.warning("A live update was not sent: %r", error)
