import axios from 'axios'
import type { Transport } from '../../src/types/network'

/** Reaches the server through serverProxy.mts. */
export const browserTransport: Transport = {
    baseUrl: `${window.location.origin}/api`,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: (url, accessToken, handlers) => {
        const socket = new WebSocket(`${url}?accessToken=${accessToken}`)
        socket.onopen = () => handlers.onOpen()
        socket.onmessage = event => handlers.onMessage(event.data)
        socket.onclose = event => handlers.onClose(event.code)
        return () => socket.close()
    },
}
