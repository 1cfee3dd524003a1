import asyncio
from contextlib import asynccontextmanager

import pytest
from channels.db import database_sync_to_async
from channels.layers import BaseChannelLayer, InMemoryChannelLayer
from channels.testing import WebsocketCommunicator

from config.asgi import application
from tests.factories import EventFactory
from tests.phone import create_access_token

pytestmark = pytest.mark.usefixtures("committing_db")

TIMEOUT_SECONDS = 10
INVALID_TOKEN_CLOSE = {"type": "websocket.close", "code": 4401}


@asynccontextmanager
async def open_socket(access_token):
    headers = [(b"authorization", f"Bearer {access_token}".encode())] if access_token else []
    socket = WebsocketCommunicator(application, "/sync/live", headers)
    await socket.connect(TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect()


@pytest.fixture
async def socket(user):
    async with open_socket(create_access_token(user)) as socket:
        yield socket


async def test_push_sends_only_the_new_cursor(phone, socket):
    await database_sync_to_async(phone.push_records)([EventFactory()])
    await database_sync_to_async(phone.pull_page)()

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"cursor": phone.cursor}


async def test_deleting_cloud_data_sends_another_cursor(phone, socket):
    await database_sync_to_async(phone.http.delete)("/sync/data")

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["cursor"] != phone.cursor


async def test_push_without_a_change_sends_nothing(phone, socket):
    await database_sync_to_async(phone.push_records)()

    assert await socket.receive_nothing()


async def test_another_accounts_push_sends_nothing(other_account_phone, socket):
    await database_sync_to_async(other_account_phone.push_records)([EventFactory()])

    assert await socket.receive_nothing()


@pytest.mark.parametrize("access_token", [None, "not.a.token", "two words"])
async def test_socket_without_a_valid_token_closes_with_4401(access_token):
    async with open_socket(access_token) as socket:
        assert await socket.receive_output(TIMEOUT_SECONDS) == INVALID_TOKEN_CLOSE


async def test_socket_closes_with_4401_when_its_token_expires(user):
    async with open_socket(create_access_token(user, lifetime_seconds=3)) as socket:
        assert await socket.receive_nothing()
        assert await socket.receive_output(TIMEOUT_SECONDS) == INVALID_TOKEN_CLOSE


async def test_socket_on_another_path_is_refused():
    socket = WebsocketCommunicator(application, "/sync/pull")

    is_connected, _ = await socket.connect(TIMEOUT_SECONDS)
    await socket.disconnect()

    assert not is_connected


def test_push_succeeds_when_the_channel_layer_hangs(phone, monkeypatch):
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", lambda *_: asyncio.Event().wait())

    assert phone.push_records([EventFactory()]).status_code == 200


def test_pushes_to_an_external_layer_share_one_event_loop(phone, settings, monkeypatch):
    loops = []

    async def record_loop(*_):
        loops.append(asyncio.get_running_loop())

    settings.CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.BaseChannelLayer"}}
    monkeypatch.setattr(BaseChannelLayer, "group_send", record_loop)

    phone.push_records([EventFactory()])
    phone.push_records([EventFactory()])

    first_loop, second_loop = loops
    assert first_loop is second_loop
