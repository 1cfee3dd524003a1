import type { SocketHandlers } from '../../../src/types/network'

const NORMAL_CLOSE_CODE = 1000
const INVALID_TOKEN_CLOSE_CODE = 4401

interface Connection {
    userId: string | undefined
    handlers: SocketHandlers
}

// A socket's events are asynchronous. Jest's fake timers would hold back queueMicrotask.
const emitEvent = (callHandler: () => void): void => {
    Promise.resolve().then(callHandler)
}

export class FakeSockets {
    private readonly connections = new Set<Connection>()

    countConnections(): number {
        return this.connections.size
    }

    /** `userId` is undefined for an invalid token. Returns the function that closes the socket. */
    acceptConnection(
        userId: string | undefined,
        handlers: SocketHandlers,
    ): () => void {
        const connection = { userId, handlers }
        this.connections.add(connection)
        emitEvent(() => handlers.onOpen())
        if (userId === undefined) {
            this.closeConnection(connection, INVALID_TOKEN_CLOSE_CODE)
        }
        return () => this.closeConnection(connection, NORMAL_CLOSE_CODE)
    }

    refuseConnection(handlers: SocketHandlers): void {
        emitEvent(() => handlers.onClose(undefined))
    }

    publishCursor(userId: string, cursor: string): void {
        for (const connection of this.connections) {
            if (connection.userId === userId) {
                emitEvent(() =>
                    connection.handlers.onMessage(JSON.stringify({ cursor })),
                )
            }
        }
    }

    expireConnections(): void {
        this.connections.forEach(connection =>
            this.closeConnection(connection, INVALID_TOKEN_CLOSE_CODE),
        )
    }

    private closeConnection(connection: Connection, code: number): void {
        if (this.connections.delete(connection)) {
            emitEvent(() => connection.handlers.onClose(code))
        }
    }
}
