import noop from 'lodash/noop'
import { getBackoffMs } from '../../models/backoff'
import type { Transport } from '../../types/network'
import type { Session } from './session'

const INVALID_TOKEN_CLOSE_CODE = 4401
// The server accepts a socket before it refuses the token, so opening is not yet a success.
const STABLE_CONNECTION_MS = 30_000

interface LiveHandlers {
    /** Called on each connection. Messages sent while there was none are lost. */
    onOpen(): void
    onCursor(cursor: string): void
}

const parseCursor = (text: string): string | undefined => {
    try {
        return JSON.parse(text).cursor
    } catch {
        return undefined
    }
}

/** Keeps /sync/live connected until the returned function is called. */
export const openLiveSocket = (
    transport: Transport,
    session: Session,
    handlers: LiveHandlers,
): (() => void) => {
    const url = `${transport.baseUrl.replace(/^http/, 'ws')}/sync/live`
    let isActive = true
    let failureCount = 0
    let closeSocket = noop
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined

    const scheduleReconnect = (): void => {
        if (isActive) {
            const delayMs = failureCount === 0 ? 0 : getBackoffMs(failureCount)
            failureCount += 1
            reconnectTimer = setTimeout(connectSocket, delayMs)
        }
    }

    const connectSocket = (): void => {
        const { accessToken } = session.getTokens()
        let openedAtMs = Infinity
        closeSocket = transport.openSocket(url, accessToken, {
            onOpen: () => {
                openedAtMs = Date.now()
                if (isActive) {
                    handlers.onOpen()
                }
            },
            onMessage: text => {
                const cursor = parseCursor(text)
                if (isActive && cursor !== undefined) {
                    handlers.onCursor(cursor)
                }
            },
            onClose: async code => {
                if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) {
                    failureCount = 0
                }
                if (isActive && code === INVALID_TOKEN_CLOSE_CODE) {
                    // After a failed refresh the next connection is refused too, which retries it.
                    await session.refreshTokens(accessToken).catch(noop)
                }
                scheduleReconnect()
            },
        })
    }

    connectSocket()
    return () => {
        isActive = false
        clearTimeout(reconnectTimer)
        closeSocket()
    }
}
