import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import {
    selectAccount,
    selectIsSignedIn,
    selectMustSignInAgain,
} from '../../../src/store/account/slice'
import {
    registerAccount,
    requestPasswordReset,
    signIn,
    signOut,
} from '../../../src/store/account/thunks'
import { selectShownDayTotal } from '../../../src/store/entries/selectors'
import { respondWithLoginPage } from '../../support/network'
import {
    addEntries,
    CREDENTIALS,
    getCloudStatus,
    OTHER_CREDENTIALS,
    restartPhone,
    startBackedUpPhone,
    startPhone,
    startSignedInPhone,
    waitForSync,
} from '../../support/phone'
import { createTestServices } from '../../support/services'
import { failNextWrite } from '../../support/storage'
import { startStore } from '../../support/store'
import { entryEventFactory } from '../../test-data/records'

let server

beforeEach(() => {
    server = new FakeServer()
})

describe('registerAccount', () => {
    it('signs in with the trimmed, lower-case address', async () => {
        const phone = await startPhone(server)

        await phone.dispatch(
            registerAccount({ ...CREDENTIALS, email: 'Pat@Example.com ' }),
        )

        expect(phone.select(selectAccount).email).toBe('pat@example.com')
        expect(phone.select(selectIsSignedIn)).toBe(true)
    })

    it("reports a field's error codes", async () => {
        const phone = await startPhone(server)

        const outcome = await phone.dispatch(
            registerAccount({ ...CREDENTIALS, password: 'short' }),
        )

        expect(outcome).toEqual({
            isSuccess: false,
            code: 'invalid_request',
            fieldErrors: { password: ['password_too_short'] },
        })
    })

    it('keeps the tokens out of storage', async () => {
        const { services } = await startSignedInPhone(server)

        const { accessToken, refreshToken } =
            await services.tokenStorage.readTokens()
        const storedText = [...services.storage.values.values()].join()
        expect(storedText).not.toContain(accessToken)
        expect(storedText).not.toContain(refreshToken)
    })
})

describe('signIn', () => {
    it('reports a wrong password without a refresh', async () => {
        const phone = await startBackedUpPhone(server)

        const outcome = await phone.dispatch(
            signIn({ ...CREDENTIALS, password: 'wrong' }),
        )

        expect(outcome.code).toBe('invalid_credentials')
        expect(phone.network.getPaths()).toEqual(['/auth/login'])
    })

    it('reports airplane mode', async () => {
        const phone = await startPhone(server)
        phone.services.connectivity.setConnected(false)

        expect((await phone.dispatch(signIn(CREDENTIALS))).code).toBe(
            'unreachable',
        )
    })

    it('leaves no tokens with the previous account when the write fails', async () => {
        const phone = await startBackedUpPhone(server)
        server.accounts.registerAccount(OTHER_CREDENTIALS)
        failNextWrite(phone.services.storage)

        const outcome = await phone.dispatch(signIn(OTHER_CREDENTIALS))

        expect(outcome.code).toBe('device_error')
        expect(await phone.services.tokenStorage.readTokens()).toBeNull()
        expect(phone.select(selectMustSignInAgain)).toBe(true)
    })
})

describe('signOut', () => {
    it('clears the tokens and keeps the records', async () => {
        let phone = await startBackedUpPhone(server, {
            events: entryEventFactory.buildList(3),
        })

        await phone.dispatch(signOut())
        expect(await phone.services.tokenStorage.readTokens()).toBeNull()
        phone = await restartPhone(phone)

        expect(phone.select(selectAccount)).toBeNull()
        expect(phone.select(selectShownDayTotal)).toBe(3)
    })

    it('does not ask to sign in again while it is in progress', async () => {
        const phone = await startBackedUpPhone(server)

        const outcome = phone.dispatch(signOut())

        expect(phone.select(selectMustSignInAgain)).toBe(false)
        await outcome
    })

    it('keeps the queue and the cursor for the next sign-in', async () => {
        const phone = await startBackedUpPhone(server, {
            events: entryEventFactory.buildList(3),
        })
        await phone.dispatch(signOut())
        await addEntries(phone, 1)

        await phone.dispatch(signIn(CREDENTIALS))
        await waitForSync()

        const [push] = phone.network.getRequests('/sync/push')
        expect(JSON.parse(push.config.data).entryEvents).toHaveLength(1)
        expect(getCloudStatus(server).entryCount).toBe(4)
    })

    it('discards a response that arrives afterwards', async () => {
        const phone = await startBackedUpPhone(server)
        phone.network.interceptNext('/sync/pull', forwardRequest =>
            forwardRequest().finally(() => phone.dispatch(signOut())),
        )

        await startBackedUpPhone(server, {
            events: entryEventFactory.buildList(3),
        })

        expect(phone.network.getPaths()).toEqual(['/sync/pull'])
        expect(phone.select(selectShownDayTotal)).toBe(0)
    })
})

describe('requestPasswordReset', () => {
    it('sends the trimmed address', async () => {
        const phone = await startPhone(server)

        await phone.dispatch(requestPasswordReset('pat@example.com '))

        const [request] = phone.network.getRequests('/auth/password-reset')
        expect(JSON.parse(request.config.data)).toEqual({
            email: 'pat@example.com',
        })
    })

    it('does not take a Wi-Fi login page for success', async () => {
        const phone = await startPhone(server)
        phone.network.interceptNext(
            '/auth/password-reset',
            respondWithLoginPage,
        )

        const outcome = await phone.dispatch(
            requestPasswordReset(CREDENTIALS.email),
        )

        expect(outcome.code).toBe('unexpected_response')
    })
})

describe('a launch', () => {
    it('keeps the user signed in', async () => {
        const phone = await restartPhone(await startSignedInPhone(server))

        expect(phone.select(selectIsSignedIn)).toBe(true)
    })

    it('clears the tokens of an earlier installation', async () => {
        const services = createTestServices(server)
        await services.tokenStorage.writeTokens(
            server.accounts.registerAccount(CREDENTIALS),
        )

        await startStore({ services })

        expect(await services.tokenStorage.readTokens()).toBeNull()
    })

    it.each([
        ['missing', async () => null],
        ['unreadable', () => Promise.reject(new Error('Decryption failed.'))],
    ])(
        'asks to sign in again when the tokens are %s',
        async (_name, readTokens) => {
            let phone = await startBackedUpPhone(server)
            jest.spyOn(
                phone.services.tokenStorage,
                'readTokens',
            ).mockImplementation(readTokens)

            phone = await restartPhone(phone)

            expect(phone.select(selectMustSignInAgain)).toBe(true)
            expect(phone.select(selectAccount).email).toBe(CREDENTIALS.email)
        },
    )
})
