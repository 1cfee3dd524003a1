import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import { MemoryTokenStorage } from '../../../dev/stand-ins/memoryTokenStorage'
import { createApiClient } from '../../../src/services/network/client'
import {
    deleteSyncData,
    getSyncStatus,
} from '../../../src/services/network/syncRequests'
import {
    createTestNetwork,
    delayResponseBy,
    loseRequest,
    respondWith,
    respondWithLoginPage,
} from '../../support/network'
import { CREDENTIALS } from '../../support/phone'

let server
let network
let tokenStorage
let onSessionExpired
let client

const getStatusError = () => getSyncStatus(client.http).catch(error => error)

beforeEach(async () => {
    server = new FakeServer()
    network = createTestNetwork(server)
    tokenStorage = new MemoryTokenStorage()
    onSessionExpired = jest.fn()
    client = createApiClient(network, tokenStorage, onSessionExpired)
    await client.session.storeTokens(
        server.accounts.registerAccount(CREDENTIALS),
    )
})

describe('a request', () => {
    it('times out after 15 seconds', async () => {
        server.delayMs = 60_000
        const onError = jest.fn()
        getSyncStatus(client.http).catch(onError)

        await jest.advanceTimersByTimeAsync(14_999)
        expect(onError).not.toHaveBeenCalled()
        await jest.advanceTimersByTimeAsync(1)
        expect(onError.mock.calls[0][0].code).toBe('unreachable')
    })

    it.each([
        ['/sync/status', getSyncStatus],
        ['/sync/data', deleteSyncData],
    ])('to %s fails on a Wi-Fi login page', async (path, sendRequest) => {
        network.interceptNext(path, respondWithLoginPage)

        await expect(sendRequest(client.http)).rejects.toMatchObject({
            code: 'unexpected_response',
        })
    })

    it.each([
        [400, true],
        [403, true],
        [413, true],
        [408, false],
        [429, false],
        [500, false],
        [502, false],
    ])(
        'with status %i and no JSON has isRefusal %s',
        async (status, isRefusal) => {
            network.interceptNext(
                '/sync/status',
                respondWith(status, '<html></html>'),
            )

            expect((await getStatusError()).details.isRefusal).toBe(isRefusal)
        },
    )

    it.each([
        ['30', 30_000],
        ['Fri, 08 Jan 2027 12:01:00 GMT', 60_000],
        ['99999999999', 3_600_000],
        ['soon', 0],
    ])('reads Retry-After "%s" as %i ms', async (header, retryAfterMs) => {
        network.interceptNext(
            '/sync/status',
            respondWith(429, '', { 'retry-after': header }),
        )

        expect((await getStatusError()).details.retryAfterMs).toBe(retryAfterMs)
    })
})

describe('an expired access token', () => {
    beforeEach(() => server.expireAccessTokens())

    it('is refreshed once for concurrent requests', async () => {
        await Promise.all([
            getSyncStatus(client.http),
            getSyncStatus(client.http),
        ])

        expect(network.getRequests('/auth/refresh')).toHaveLength(1)
    })

    it('is not refreshed again for a late 401', async () => {
        network.interceptNext('/sync/status', delayResponseBy(5000))
        const requests = Promise.all([
            getSyncStatus(client.http),
            getSyncStatus(client.http),
        ])

        await jest.advanceTimersByTimeAsync(5000)
        await requests

        expect(network.getRequests('/auth/refresh')).toHaveLength(1)
    })

    it('is replaced in the keychain', async () => {
        await getSyncStatus(client.http)

        const { accessToken } = await tokenStorage.readTokens()
        expect(server.accounts.findByAccessToken(accessToken)).toBeDefined()
    })

    it('repeats the request only once', async () => {
        network.interceptAll(
            '/sync/status',
            respondWith(401, { code: 'invalid_token' }),
        )

        await getStatusError()

        expect(network.getPaths()).toEqual([
            '/sync/status',
            '/auth/refresh',
            '/sync/status',
        ])
        expect(onSessionExpired).not.toHaveBeenCalled()
    })

    it('ends the session when the refresh token is refused', async () => {
        server.expireAllTokens()

        expect((await getStatusError()).code).toBe('sign_in_required')
        expect(onSessionExpired).toHaveBeenCalledTimes(1)
        expect(await tokenStorage.readTokens()).toBeNull()
    })

    it.each([
        ['is lost', loseRequest],
        ['gets 503', respondWith(503)],
        ['gets 429', respondWith(429, { code: 'throttled' })],
        ["gets a proxy's 401", respondWith(401, '<html></html>')],
        ["gets a proxy's 403", respondWith(403, '<html></html>')],
        ['gets a Wi-Fi login page', respondWithLoginPage],
    ])(
        'is a temporary failure when the refresh %s',
        async (_name, interceptor) => {
            network.interceptNext('/auth/refresh', interceptor)

            expect((await getStatusError()).details.isRefusal).toBeFalsy()
            expect(onSessionExpired).not.toHaveBeenCalled()
        },
    )

    it('is not replaced after a sign-out during the refresh', async () => {
        network.interceptNext('/auth/refresh', async forwardRequest => {
            await client.session.clearTokens()
            return forwardRequest()
        })

        expect((await getStatusError()).code).toBe('cancelled')
        expect(await tokenStorage.readTokens()).toBeNull()
    })
})
