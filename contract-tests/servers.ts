import { getAdapter } from 'axios'
import { randomUUID } from 'node:crypto'
import WebSocket from 'ws'
import { FakeServer } from '../dev/stand-ins/fakeServer/fakeServer'
import { MemoryTokenStorage } from '../dev/stand-ins/memoryTokenStorage'
import { postCredentials } from '../src/services/network/authRequests'
import { createApiClient } from '../src/services/network/client'
import { pullRecords, pushRecords } from '../src/services/network/syncRequests'
import type { Transport } from '../src/types/network'

const realServer: Transport = {
    baseUrl: process.env.CONTRACT_SERVER_URL,
    httpAdapter: getAdapter('fetch'),
    openSocket: (url, accessToken, handlers) => {
        const socket = new WebSocket(url, {
            headers: { Authorization: `Bearer ${accessToken}` },
        })
        socket.on('open', () => handlers.onOpen())
        socket.on('message', data => handlers.onMessage(String(data)))
        socket.on('close', code => handlers.onClose(code))
        // A close event follows each error event.
        socket.on('error', () => {})
        return () => socket.close()
    },
}

export const SERVERS: [string, Transport][] = [
    ['the fake server', new FakeServer()],
    ['the real server', realServer],
]

export const createCredentials = () => ({
    email: `${randomUUID()}@example.com`,
    password: 'lucky-hamper-27',
})

/** The app's API client, signed in to a new account. */
export const createAccountClient = async (server: Transport) => {
    const credentials = createCredentials()
    const client = createApiClient(server, new MemoryTokenStorage(), () => {})
    const { userId, ...tokens } = await postCredentials(
        client.publicHttp,
        'register',
        credentials,
    )
    await client.session.storeTokens(tokens)
    const { cursor: firstCursor } = await pullRecords(client.http, null)
    return {
        ...client,
        credentials,
        firstCursor,
        tokens,
        userId,
        pullPage: (cursor = null) => pullRecords(client.http, cursor),
        pushBatch: request =>
            pushRecords(client.http, {
                cursor: firstCursor,
                entryEvents: [],
                wins: [],
                links: [],
                ...request,
            }),
    }
}
