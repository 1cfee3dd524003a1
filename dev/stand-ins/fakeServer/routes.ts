import { pollExport, readExportFile, startExport } from './exports'
import type { FakeAccount, FakeAccounts } from './fakeAccounts'
import type { FakeServer } from './fakeServer'
import type { FakeRequest } from './httpAdapter'
import { ErrorResponse, type FakeResponse } from './responses'
import { validateEmail } from './validation'

const ID_PATTERN = /[0-9a-f-]{36}/

export const routeAuthRequest = (
    accounts: FakeAccounts,
    { method, path, body }: FakeRequest,
): FakeResponse => {
    switch (`${method} ${path}`) {
        case 'POST /auth/register':
            return {
                status: 201,
                body: accounts.registerAccount(JSON.parse(body)),
            }
        case 'POST /auth/login':
            return { status: 200, body: accounts.signIn(JSON.parse(body)) }
        case 'POST /auth/refresh':
            return {
                status: 200,
                body: accounts.refreshTokens(JSON.parse(body)),
            }
        case 'POST /auth/password-reset':
            validateEmail(JSON.parse(body).email)
            return { status: 204 }
        default:
            throw new ErrorResponse(404, 'not_found')
    }
}

export const routeAccountRequest = (
    server: FakeServer,
    account: FakeAccount,
    { method, path, query, body }: FakeRequest,
): FakeResponse => {
    const { backup } = account
    const id = ID_PATTERN.exec(path)?.[0] ?? ''
    switch (`${method} ${path.replace(ID_PATTERN, '{id}')}`) {
        case 'GET /sync/status':
            return { status: 200, body: backup.getStatus() }
        case 'GET /sync/pull':
            return {
                status: 200,
                body: backup.pullRecords(
                    query.since ?? '',
                    server.pullWindowSize,
                ),
            }
        case 'POST /sync/push':
            if (server.isRefusing) {
                throw new ErrorResponse(400, 'invalid_request')
            }
            return { status: 200, body: backup.pushRecords(JSON.parse(body)) }
        case 'DELETE /sync/data':
            backup.deleteRecords()
            account.accountExport = null
            return { status: 204 }
        case 'DELETE /account':
            server.accounts.accountsById.delete(account.userId)
            return { status: 204 }
        case 'POST /account/exports':
            return { status: 202, body: startExport(account) }
        case 'GET /account/exports/{id}':
            return { status: 200, body: pollExport(account, id) }
        case 'GET /account/exports/{id}/file':
            return { status: 200, body: readExportFile(account, id) }
        default:
            throw new ErrorResponse(404, 'not_found')
    }
}
