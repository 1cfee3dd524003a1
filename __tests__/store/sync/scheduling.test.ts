import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import {
    selectFailedCount,
    selectUnsentCount,
} from '../../../src/store/backup/queueSelectors'
import { selectBackupStatus } from '../../../src/store/backup/statusSelectors'
import { turnOffBackup } from '../../../src/store/backup/thunks'
import { reportLifecycleChange } from '../../../src/store/calendar/thunks'
import { selectShownDayTotal } from '../../../src/store/entries/selectors'
import { startSync } from '../../../src/store/sync/thunks'
import {
    loseRequest,
    loseResponse,
    respondWith,
    respondWithLoginPage,
} from '../../support/network'
import {
    addEntries,
    CREDENTIALS,
    getCloudStatus,
    restartPhone,
    startBackedUpPhone,
    waitForSync,
} from '../../support/phone'
import { endTrial, purchasePremium } from '../../support/phonePlan'
import { failNextWrite } from '../../support/storage'
import { entryEventFactory } from '../../test-data/records'

let server
let phone

const countCloudEntries = () => getCloudStatus(server).entryCount

beforeEach(async () => {
    server = new FakeServer()
    phone = await startBackedUpPhone(server)
})

describe('a push', () => {
    it('holds all quick taps, and is followed by one pull', async () => {
        await addEntries(phone, 5)
        await waitForSync()

        expect(phone.network.getPaths()).toEqual(['/sync/push', '/sync/pull'])
        expect(countCloudEntries()).toBe(5)
    })

    it('is not postponed by continuous tapping', async () => {
        for (let tapCount = 1; tapCount <= 50; tapCount++) {
            await addEntries(phone, 1)
            await jest.advanceTimersByTimeAsync(200)

            expect(countCloudEntries()).toBeGreaterThan(tapCount - 6)
        }
    })

    it('starts at once when the app goes to the background', async () => {
        await addEntries(phone, 1)

        phone.dispatch(reportLifecycleChange(false))
        await jest.advanceTimersByTimeAsync(0)

        expect(countCloudEntries()).toBe(1)
    })

    it('waits for the request in flight', async () => {
        server.delayMs = 10_000
        await addEntries(phone, 1)
        await waitForSync()

        await addEntries(phone, 1)
        phone.dispatch(reportLifecycleChange(true))
        await jest.advanceTimersByTimeAsync(5000)

        expect(phone.network.getPaths()).toEqual(['/sync/push'])
    })

    it('is not made while backup is off', async () => {
        await addEntries(phone, 1)
        await phone.dispatch(turnOffBackup())
        await waitForSync()

        expect(phone.network.getPaths()).toEqual([])
    })

    it('waits on the basic plan until an upgrade', async () => {
        endTrial(phone)
        await addEntries(phone, 3)
        await waitForSync()
        expect(phone.network.getPaths()).toEqual([])

        await purchasePremium(phone)
        await waitForSync()

        expect(countCloudEntries()).toBe(3)
    })
})

describe('a pull', () => {
    beforeEach(() =>
        server
            .getBackup(CREDENTIALS.email)
            .writeRecords(entryEventFactory.buildList(2)),
    )

    it('is not made by an idle phone', async () => {
        await jest.advanceTimersByTimeAsync(3_600_000)

        expect(phone.network.getPaths()).toEqual([])
    })

    it('is made at launch', async () => {
        phone.network.openSocket.mockReturnValue(jest.fn())

        phone = await restartPhone(phone)

        expect(phone.select(selectShownDayTotal)).toBe(2)
    })

    it.each([
        ['foreground', () => phone.dispatch(reportLifecycleChange(true))],
        ['reconnection', () => phone.services.connectivity.setConnected(true)],
    ])('is made on %s', async (_name, triggerPull) => {
        triggerPull()
        await jest.advanceTimersByTimeAsync(0)

        expect(phone.select(selectShownDayTotal)).toBe(2)
    })
})

describe('the backoff', () => {
    const getRetryDelaysSeconds = () => {
        const times = phone.network
            .getRequests('/sync/push')
            .map(request => request.sentAtMs / 1000)
        return times.slice(1).map((time, index) => time - times[index])
    }

    it.each([
        ['a lost request', loseRequest],
        ['a lost response', loseResponse],
        ['408', respondWith(408)],
        ['429', respondWith(429)],
        ['500', respondWith(500)],
        ['a Wi-Fi login page', respondWithLoginPage],
        [
            'a response without the ids',
            respondWith(200, { acceptedIds: [], rejectedRecords: [] }),
        ],
    ])('keeps the batch after %s', async (_name, interceptor) => {
        phone.network.interceptNext('/sync/push', interceptor)
        await addEntries(phone, 2)
        await waitForSync()
        expect(phone.select(selectUnsentCount)).toBe(2)

        await jest.advanceTimersByTimeAsync(2000)

        expect(countCloudEntries()).toBe(2)
        expect(phone.select(selectBackupStatus)).toBe('upToDate')
    })

    it('follows a failed storage write', async () => {
        await addEntries(phone, 1)
        failNextWrite(phone.services.storage)

        await jest.advanceTimersByTimeAsync(5000)

        expect(getRetryDelaysSeconds()).toEqual([2])
        expect(phone.select(selectUnsentCount)).toBe(0)
    })

    it('doubles from 2 seconds to 5 minutes', async () => {
        server.isFailing = true
        await addEntries(phone, 1)

        await jest.advanceTimersByTimeAsync(1_200_000)

        expect(getRetryDelaysSeconds()).toEqual([
            2, 4, 8, 16, 32, 64, 128, 256, 300, 300,
        ])
    })

    it('honours Retry-After, whatever is tapped meanwhile', async () => {
        phone.network.interceptNext(
            '/sync/push',
            respondWith(429, '', { 'retry-after': '45' }),
        )
        await addEntries(phone, 1)
        await waitForSync()

        await addEntries(phone, 1)
        await jest.advanceTimersByTimeAsync(60_000)

        expect(getRetryDelaysSeconds()).toEqual([45])
    })

    it.each([
        ['foreground', () => phone.dispatch(reportLifecycleChange(true))],
        ['background', () => phone.dispatch(reportLifecycleChange(false))],
        ['reconnection', () => phone.services.connectivity.setConnected(true)],
    ])('ends on %s', async (_name, triggerRetry) => {
        server.isFailing = true
        await addEntries(phone, 1)
        await jest.advanceTimersByTimeAsync(600_000)
        server.isFailing = false

        triggerRetry()
        await jest.advanceTimersByTimeAsync(0)

        expect(countCloudEntries()).toBe(1)
    })
})

describe('a pull that keeps failing', () => {
    const failPulls = async interceptor => {
        phone.network.interceptAll('/sync/pull', interceptor)
        phone.dispatch(reportLifecycleChange(true))
        await jest.advanceTimersByTimeAsync(600_000)
    }

    it('delays no tap by more than a few seconds', async () => {
        await failPulls(respondWith(400, { code: 'invalid_request' }))

        for (let tapCount = 1; tapCount <= 3; tapCount++) {
            await addEntries(phone, 1)
            await jest.advanceTimersByTimeAsync(3000)

            expect(countCloudEntries()).toBe(tapCount)
        }
    })

    it('delays a push for its Retry-After', async () => {
        await failPulls(respondWith(429, '', { 'retry-after': '900' }))

        await addEntries(phone, 1)
        await jest.advanceTimersByTimeAsync(60_000)

        expect(phone.network.getRequests('/sync/push')).toEqual([])
    })
})

describe("a proxy's 403", () => {
    const respondWithBlockPage = respondWith(403, '<html>Blocked</html>')

    it('is retried when every request gets it', async () => {
        phone.network.interceptAll('/sync/push', respondWithBlockPage)
        phone.network.interceptAll('/sync/status', respondWithBlockPage)
        await addEntries(phone, 2)
        await waitForSync()

        phone.network.clearInterceptors()
        await jest.advanceTimersByTimeAsync(2000)

        expect(countCloudEntries()).toBe(2)
    })

    it('fails the batch when only its push gets it', async () => {
        phone.network.interceptNext('/sync/push', respondWithBlockPage)

        await addEntries(phone, 2)
        await waitForSync()

        expect(phone.select(selectFailedCount)).toBe(2)
    })
})

describe('stopping', () => {
    it('leaves no timer or socket during a backoff', async () => {
        server.isFailing = true
        await addEntries(phone, 1)
        await jest.advanceTimersByTimeAsync(60_000)

        phone.stopSync()
        await jest.advanceTimersByTimeAsync(0)

        expect(jest.getTimerCount()).toBe(0)
        expect(server.sockets.countConnections()).toBe(0)
    })

    it('writes and sends nothing after a request in flight', async () => {
        server.delayMs = 5000
        await addEntries(phone, 1)
        await waitForSync()
        const setMany = jest.spyOn(phone.services.storage, 'setMany')

        phone.stopSync()
        phone.services.connectivity.setConnected(true)
        await jest.advanceTimersByTimeAsync(600_000)

        expect(setMany).not.toHaveBeenCalled()
        expect(phone.network.getPaths()).toEqual(['/sync/push'])
    })

    it('can be followed by another start', async () => {
        phone.stopSync()
        phone.dispatch(startSync())
        await waitForSync()

        await addEntries(phone, 1)
        await waitForSync()

        expect(phone.network.getRequests('/sync/push')).toHaveLength(1)
    })
})
