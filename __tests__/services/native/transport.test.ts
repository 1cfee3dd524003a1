import { createTransport } from '../../../src/services/native/transport'

// Jest has no XMLHttpRequest, which axios's adapter requires.
jest.mock('axios', () => ({ getAdapter: jest.fn() }))

const SOCKET_URL = 'wss://api.example.com/sync/live'

const openSocket = () => {
    const socket = { close: jest.fn() }
    global.WebSocket = jest.fn(() => socket)
    const handlers = {
        onOpen: jest.fn(),
        onMessage: jest.fn(),
        onClose: jest.fn(),
    }
    const transport = createTransport('https://api.example.com')
    const closeSocket = transport.openSocket(SOCKET_URL, 'token', handlers)
    return { socket, handlers, closeSocket }
}

describe('createTransport', () => {
    it('removes a final slash from apiUrl', () => {
        expect(createTransport('https://example.com/api/').baseUrl).toBe(
            'https://example.com/api',
        )
    })
})

describe('openSocket', () => {
    it('sends the access token in the Authorization header', () => {
        openSocket()

        expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, undefined, {
            headers: { Authorization: 'Bearer token' },
        })
    })

    it('reports the text of a message', () => {
        const { socket, handlers } = openSocket()

        socket.onmessage({ data: '{}' })

        expect(handlers.onMessage).toHaveBeenCalledWith('{}')
    })

    it('reports the close code', () => {
        const { socket, handlers } = openSocket()

        socket.onclose({ code: 4401 })

        expect(handlers.onClose).toHaveBeenCalledWith(4401)
    })

    it('closes a socket that opens after it was closed', () => {
        const { socket, handlers, closeSocket } = openSocket()

        closeSocket()
        socket.onopen()

        expect(socket.close).toHaveBeenCalledTimes(2)
        expect(handlers.onOpen).not.toHaveBeenCalled()
    })
})
