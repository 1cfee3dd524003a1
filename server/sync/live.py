"""Tells a user's open sockets that the backup has changed."""

import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import channel_layers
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
    transaction.on_commit(lambda: async_to_sync(publish_cursor)(state.user_id, cursor), robust=True)


async def publish_cursor(user_id: UUID, cursor: Cursor) -> None:
    """A failure is only logged: phones also pull without a message."""
    message = {"type": "send.cursor", "cursor": str(cursor)}
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await channel_layers["default"].group_send(get_group_name(user_id), message)
    except (RedisError, TimeoutError) as error:
        logger.warning("A live update was not sent: %r", error)
