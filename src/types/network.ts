import type { AxiosAdapter } from 'axios'

export interface SocketHandlers {
    onOpen(): void
    onMessage(text: string): void
    /** Also called when the connection fails. */
    onClose(code: number | undefined): void
}

/** How the app reaches its server. */
export interface Transport {
    /** The server's http(s) address, without a final slash. */
    baseUrl: string
    httpAdapter: AxiosAdapter
    /** Opens a WebSocket with an Authorization header. Returns the function that closes it. */
    openSocket(
        url: string,
        accessToken: string,
        handlers: SocketHandlers,
    ): () => void
}

export interface ConnectivityService {
    /** Reports the current state first, then each change. Returns the unsubscribe function. */
    onChange(listener: (isConnected: boolean) => void): () => void
}

export interface Tokens {
    accessToken: string
    refreshToken: string
}

export interface TokenStorage {
    readTokens(): Promise<Tokens | null>
    writeTokens(tokens: Tokens): Promise<void>
    clearTokens(): Promise<void>
}
