import cloneDeep from 'lodash/cloneDeep'
import noop from 'lodash/noop'
import type { SocketHandlers, Transport } from '../../../src/types/network'
import { FakeAccounts } from './fakeAccounts'
import type { FakeBackup } from './fakeBackup'
import { FakeSockets } from './fakeSockets'
import { createHttpAdapter, type FakeRequest } from './httpAdapter'
import { ErrorResponse, type FakeResponse } from './responses'
import { routeAccountRequest, routeAuthRequest } from './routes'

type DatabaseDump = FakeAccounts['accountsById']

/** The server's API in memory. contract-tests/ holds it to the real server's behaviour. */
export class FakeServer implements Transport {
    /** Delays each response. The request takes effect at once, even if it then times out. */
    delayMs = 0
    /** Answers every request with 503, and fails new sockets. */
    isFailing = false
    /** Answers every push with 400. */
    isRefusing = false
    pullWindowSize = 2000

    readonly accounts = new FakeAccounts()
    readonly sockets = new FakeSockets()
    readonly baseUrl = 'https://server.test'
    readonly httpAdapter = createHttpAdapter(this)

    openSocket(
        _url: string,
        accessToken: string,
        handlers: SocketHandlers,
    ): () => void {
        if (this.isFailing) {
            this.sockets.refuseConnection(handlers)
            return noop
        }
        const account = this.accounts.findByAccessToken(accessToken)
        return this.sockets.acceptConnection(account?.userId, handlers)
    }

    handleRequest(request: FakeRequest): FakeResponse {
        if (this.isFailing) {
            return new ErrorResponse(503, 'service_unavailable')
        }
        try {
            return request.path.startsWith('/auth/')
                ? routeAuthRequest(this.accounts, request)
                : this.handleAccountRequest(request)
        } catch (error) {
            if (error instanceof ErrorResponse) {
                return error
            }
            throw error
        }
    }

    getBackup(email: string): FakeBackup {
        const account = this.accounts.findByEmail(email)
        if (!account) {
            throw new Error(`No account has email "${email}".`)
        }
        return account.backup
    }

    expireAccessTokens(): void {
        this.accounts.userIdsByAccessToken.clear()
        this.sockets.expireConnections()
    }

    /** Makes every phone sign in again, as a password reset does. */
    expireAllTokens(): void {
        this.accounts.userIdsByRefreshToken.clear()
        this.expireAccessTokens()
    }

    dumpDatabase(): DatabaseDump {
        return cloneDeep(this.accounts.accountsById)
    }

    restoreDatabase(dump: DatabaseDump): void {
        this.accounts.accountsById = cloneDeep(dump)
    }

    /** The operator's last step of a database restore. */
    resetSyncGenerations(): void {
        this.accounts.accountsById.forEach(({ backup }) =>
            backup.replaceGeneration(),
        )
    }

    private handleAccountRequest(request: FakeRequest): FakeResponse {
        const account = this.accounts.findByAccessToken(request.accessToken)
        if (!account) {
            return new ErrorResponse(401, 'invalid_token')
        }
        const previousCursor = account.backup.getCursor()
        const response = routeAccountRequest(this, account, request)
        const cursor = account.backup.getCursor()
        if (cursor !== previousCursor) {
            this.sockets.publishCursor(account.userId, cursor)
        }
        return response
    }
}
