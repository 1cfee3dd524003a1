import { randomUUID } from 'node:crypto'
import { fetchAccountExport } from '../src/services/data/accountExport'
import {
    getAccountExport,
    requestAccountDeletion,
} from '../src/services/network/accountRequests'
import {
    postCredentials,
    postPasswordReset,
    postRefreshToken,
} from '../src/services/network/authRequests'
import { createAccountClient, createCredentials, SERVERS } from './servers'

describe.each(SERVERS)('%s', (_name, server) => {
    let client

    const refreshTokens = () =>
        postRefreshToken(
            client.publicHttp,
            { refreshToken: client.tokens.refreshToken },
            client.session.getSignal(),
        )

    beforeEach(async () => {
        client = await createAccountClient(server)
    })

    it('signs in with the address in any case', async () => {
        const { email, password } = client.credentials

        const session = await postCredentials(client.publicHttp, 'login', {
            email: email.toUpperCase(),
            password,
        })

        expect(session.userId).toBe(client.userId)
    })

    it.each([
        ['register', {}, 'email_taken'],
        ['login', { password: 'wrong' }, 'invalid_credentials'],
        ['login', { email: 'nobody@example.com' }, 'invalid_credentials'],
    ])('refuses %s with %j as %s', async (route, changes, code) => {
        const request = postCredentials(client.publicHttp, route, {
            ...client.credentials,
            ...changes,
        })

        await expect(request).rejects.toMatchObject({ code })
    })

    it.each([
        ['email', 'pat', 'invalid'],
        ['password', 'xq7!', 'password_too_short'],
        ['password', '73920184652', 'password_entirely_numeric'],
    ])('refuses to register the %s %s as %s', async (field, value, code) => {
        const request = postCredentials(client.publicHttp, 'register', {
            ...createCredentials(),
            [field]: value,
        })

        await expect(request).rejects.toMatchObject({
            code: 'invalid_request',
            details: { fieldErrors: { [field]: [code] } },
        })
    })

    it('accepts a refresh token more than once', async () => {
        await refreshTokens()

        await expect(refreshTokens()).resolves.toHaveProperty('accessToken')
    })

    it('accepts a push that is repeated after a refresh', async () => {
        await client.session.storeTokens({
            ...client.tokens,
            accessToken: 'expired',
        })

        await expect(client.pushBatch({})).resolves.toEqual({
            acceptedIds: [],
            rejectedRecords: [],
        })
    })

    it('answers a password reset alike for a known and an unknown address', async () => {
        for (const email of [client.credentials.email, 'nobody@example.com']) {
            await expect(
                postPasswordReset(client.publicHttp, { email }),
            ).resolves.toBeFalsy()
        }
    })

    it("refuses a deleted account's refresh token", async () => {
        await requestAccountDeletion(client.http)

        await expect(refreshTokens()).rejects.toMatchObject({
            code: 'invalid_token',
        })
    })

    it("serves the account's data as a ZIP", async () => {
        const { bytes } = await fetchAccountExport(client, () => {})
        // Also deletes the file from the server's disk.
        await requestAccountDeletion(client.http)

        expect(String.fromCharCode(...bytes.slice(0, 2))).toBe('PK')
    })

    it('does not find an unknown export', async () => {
        await expect(
            getAccountExport(client.http, randomUUID()),
        ).rejects.toMatchObject({ code: 'not_found' })
    })
})
