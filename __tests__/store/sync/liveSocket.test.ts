import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import { signOut } from '../../../src/store/account/thunks'
import { selectBackupStatus } from '../../../src/store/backup/statusSelectors'
import { turnOffBackup } from '../../../src/store/backup/thunks'
import { reportLifecycleChange } from '../../../src/store/calendar/thunks'
import { selectShownDayTotal } from '../../../src/store/entries/selectors'
import {
    addEntries,
    CREDENTIALS,
    startBackedUpPhone,
    waitForSync,
} from '../../support/phone'
import { endTrial } from '../../support/phonePlan'

let server
let phone

const sendMessage = (text: string) =>
    phone.network.openSocket.mock.lastCall[2].onMessage(text)

beforeEach(async () => {
    server = new FakeServer()
    phone = await startBackedUpPhone(server)
})

describe('the live socket', () => {
    it("is at the server's wss address", () => {
        expect(phone.network.openSocket.mock.lastCall[0]).toBe(
            'wss://server.test/sync/live',
        )
    })

    it('shows a tap on the other phone within 3 seconds on a slow network', async () => {
        const otherPhone = await startBackedUpPhone(server)
        server.delayMs = 900

        await addEntries(otherPhone, 1)
        await jest.advanceTimersByTimeAsync(3000)

        expect(phone.select(selectShownDayTotal)).toBe(1)
    })

    it.each([
        [
            'in the background',
            () => phone.dispatch(reportLifecycleChange(false)),
        ],
        ['offline', () => phone.services.connectivity.setConnected(false)],
        ['with backup off', () => phone.dispatch(turnOffBackup())],
        ['on the basic plan', () => endTrial(phone)],
        ['after a sign-out', () => phone.dispatch(signOut())],
    ])('is closed %s', async (_name, changeState) => {
        await changeState()
        await jest.advanceTimersByTimeAsync(600_000)

        expect(server.sockets.countConnections()).toBe(0)
    })

    it('opens again in the foreground', async () => {
        phone.dispatch(reportLifecycleChange(false))
        phone.dispatch(reportLifecycleChange(true))
        await waitForSync()

        expect(server.sockets.countConnections()).toBe(1)
    })

    it('refreshes an expired token, reconnects and pulls', async () => {
        server.expireAccessTokens()
        await waitForSync()

        expect(phone.network.getPaths()).toEqual([
            '/auth/refresh',
            '/sync/pull',
        ])
        expect(server.sockets.countConnections()).toBe(1)
    })

    it('stops when the refresh token is refused', async () => {
        server.expireAllTokens()
        await jest.advanceTimersByTimeAsync(600_000)

        expect(phone.network.openSocket).toHaveBeenCalledTimes(1)
        expect(phone.select(selectBackupStatus)).toBe('signInAgain')
    })

    it('backs off when each connection opens and is then refused', async () => {
        phone.network.openSocket
            .mockClear()
            .mockImplementation((url, _accessToken, handlers) =>
                server.openSocket(url, 'invalid', handlers),
            )

        server.sockets.expireConnections()
        await jest.advanceTimersByTimeAsync(60_000)

        // At 0, 2, 6, 14 and 30 seconds.
        expect(phone.network.openSocket).toHaveBeenCalledTimes(5)
    })

    it("causes no pull for the phone's own cursor", async () => {
        sendMessage(
            JSON.stringify({
                cursor: server.getBackup(CREDENTIALS.email).getCursor(),
            }),
        )
        await waitForSync()

        expect(phone.network.getPaths()).toEqual([])
    })

    it.each(['<html>', 'null', '{}'])('ignores the message %s', async text => {
        sendMessage(text)
        await waitForSync()

        expect(phone.network.getPaths()).toEqual([])
    })
})
