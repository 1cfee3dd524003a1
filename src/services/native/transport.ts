import { getAdapter } from 'axios'
import type { Transport } from '../../types/network'

/** React Native's constructor takes request headers; the DOM's does not. */
type NativeWebSocketConstructor = new (
    url: string,
    protocols: undefined,
    options: { headers: Record<string, string> },
) => WebSocket

const openSocket: Transport['openSocket'] = (url, accessToken, handlers) => {
    const NativeWebSocket: NativeWebSocketConstructor = WebSocket
    const socket = new NativeWebSocket(url, undefined, {
        headers: { Authorization: `Bearer ${accessToken}` },
    })
    socket.onopen = () => handlers.onOpen()
    socket.onmessage = event => handlers.onMessage(event.data)
    // React Native follows every error event with a close event.
    socket.onclose = event => handlers.onClose(event.code)

    return () => {
        // Android ignores close() during the handshake, and opens the socket.
        socket.onopen = () => socket.close()
        socket.close()
    }
}

export const createTransport = (apiUrl: string): Transport => ({
    baseUrl: apiUrl.replace(/\/+$/, ''),
    httpAdapter: getAdapter('xhr'),
    openSocket,
})
