import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import { deleteAccount, signIn } from '../../../src/store/account/thunks'
import {
    selectFailedCount,
    selectUnsentCount,
} from '../../../src/store/backup/queueSelectors'
import { selectBackupStatus } from '../../../src/store/backup/statusSelectors'
import {
    deleteCloudData,
    restoreFromCloud,
    turnOnBackup,
} from '../../../src/store/backup/thunks'
import { selectShownDayTotal } from '../../../src/store/entries/selectors'
import { undoEntry } from '../../../src/store/entries/thunks'
import { selectWinById } from '../../../src/store/wins/selectors'
import { updateWins } from '../../../src/store/wins/thunks'
import { delayResponseBy, loseResponse } from '../../support/network'
import {
    addEntries,
    CREDENTIALS,
    startBackedUpPhone,
    startSignedInPhone,
    waitForSync,
} from '../../support/phone'
import { entryEventFactory, winFactory } from '../../test-data/records'

let server

const getBackup = () => server.getBackup(CREDENTIALS.email)
const countCloudEvents = () => getBackup().getRecords().entryEvents.length
const setConnected = (phone, isConnected) =>
    phone.services.connectivity.setConnected(isConnected)

beforeEach(() => {
    server = new FakeServer()
})

describe('entries', () => {
    it("sends a tap made during the same day's push in the next push", async () => {
        const phone = await startBackedUpPhone(server)
        phone.network.interceptNext('/sync/push', delayResponseBy(5000))
        await addEntries(phone, 1, 'website')
        await waitForSync()

        await addEntries(phone, 1, 'postal')
        await jest.advanceTimersByTimeAsync(10_000)

        const pushes = phone.network.getRequests('/sync/push')
        expect(
            pushes.map(push => JSON.parse(push.config.data).entryEvents),
        ).toMatchObject([[{ category: 'website' }], [{ category: 'postal' }]])
    })

    it('has 12 on both sides after two restores of 10 onto 6 of them and 2 others', async () => {
        const events = entryEventFactory.buildList(12)
        await startBackedUpPhone(server, { events: events.slice(0, 10) })
        const phone = await startSignedInPhone(server, {
            events: events.slice(4),
        })

        await phone.dispatch(restoreFromCloud())
        await waitForSync()
        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        expect(phone.select(selectShownDayTotal)).toBe(12)
        expect(countCloudEvents()).toBe(12)
    })

    it('backs up the taps in and after a push with a rejected win', async () => {
        const phone = await startBackedUpPhone(server, {
            events: entryEventFactory.buildList(5),
            wins: [winFactory.build({ notes: 'Hamper\0' })],
        })
        expect(countCloudEvents()).toBe(5)

        await addEntries(phone, 1)
        await waitForSync()

        expect(countCloudEvents()).toBe(6)
        expect(phone.select(selectFailedCount)).toBe(1)
    })

    it('cancels an entry once when two offline phones undo it', async () => {
        const phones = [
            await startBackedUpPhone(server, {
                events: entryEventFactory.buildList(1),
            }),
            await startBackedUpPhone(server),
        ]
        for (const phone of phones) {
            setConnected(phone, false)
            await phone.dispatch(undoEntry())
        }

        phones.forEach(phone => setConnected(phone, true))
        await addEntries(phones[0], 1)
        await waitForSync()

        expect(phones.map(phone => phone.select(selectShownDayTotal))).toEqual([
            1, 1,
        ])
    })
})

describe('a win on two phones', () => {
    const win = winFactory.build({ valuePence: 1000 })
    let phoneA
    let phoneB

    const editWin = (phone, time, changes) => {
        phone.services.clock.setNow(time)
        return phone.dispatch(updateWins([win.id], changes))
    }

    /** The value of `field` on phone A, on phone B and on the server. */
    const getValues = field => [
        ...[phoneA, phoneB].map(
            phone => phone.select(state => selectWinById(state, win.id))[field],
        ),
        getBackup().getRecords().wins[0][field],
    ]

    beforeEach(async () => {
        phoneA = await startBackedUpPhone(server, { wins: [win] })
        phoneB = await startBackedUpPhone(server)
    })

    it('keeps an edit made while its push is in flight', async () => {
        phoneA.network.interceptNext('/sync/push', delayResponseBy(5000))
        await editWin(phoneA, '2027-01-08T10:00', { item: 'Hamper' })
        await waitForSync()

        await editWin(phoneA, '2027-01-08T10:01', { valuePence: 2000 })
        await jest.advanceTimersByTimeAsync(10_000)

        expect(getValues('valuePence')).toEqual([2000, 2000, 2000])
    })

    it('stays deleted when an earlier offline edit arrives', async () => {
        setConnected(phoneB, false)
        await editWin(phoneB, '2027-01-08T10:00', { valuePence: 2000 })
        await editWin(phoneA, '2027-01-08T10:05', { deleted: true })
        await waitForSync()

        setConnected(phoneB, true)
        await waitForSync()

        expect(getValues('deleted')).toEqual([true, true, true])
    })

    it('keeps an edit made after a save with the clock a year ahead', async () => {
        await editWin(phoneA, '2028-01-08T10:00', { valuePence: 1500 })
        await waitForSync()
        expect(getValues('valuePence')).toEqual([1500, 1500, 1500])

        await editWin(phoneA, '2027-01-08T10:05', { valuePence: 2000 })
        await waitForSync()

        expect(getValues('valuePence')).toEqual([2000, 2000, 2000])
    })

    it("takes the server's copy of two edits made at the same instant", async () => {
        setConnected(phoneB, false)
        await editWin(phoneA, '2027-01-08T10:00', { valuePence: 2000 })
        await editWin(phoneB, '2027-01-08T10:00', { valuePence: 3000 })
        await waitForSync()

        setConnected(phoneB, true)
        await waitForSync()

        expect(getValues('valuePence')).toEqual([2000, 2000, 2000])
    })
})

describe('deleted cloud data', () => {
    it('stays deleted when a first push that lost its response is retried', async () => {
        const phoneA = await startSignedInPhone(server, {
            events: entryEventFactory.buildList(3),
        })
        const phoneB = await startSignedInPhone(server)
        phoneA.network.interceptNext('/sync/push', loseResponse)
        await phoneA.dispatch(turnOnBackup())
        await waitForSync()
        expect(countCloudEvents()).toBe(3)

        await phoneB.dispatch(deleteCloudData())
        await jest.advanceTimersByTimeAsync(600_000)

        expect(countCloudEvents()).toBe(0)
        expect(phoneA.select(selectBackupStatus)).toBe('cloudDeleted')
    })

    it('is uploaded again only when backup is turned on', async () => {
        const phone = await startBackedUpPhone(server, {
            events: entryEventFactory.buildList(10),
        })
        await phone.dispatch(deleteCloudData())
        await addEntries(phone, 1)
        await waitForSync()
        expect(countCloudEvents()).toBe(0)

        await phone.dispatch(turnOnBackup())
        await waitForSync()

        expect(countCloudEvents()).toBe(11)
    })
})

describe("a restore of the server's database", () => {
    it.each([
        ['resets the generations', () => server.resetSyncGenerations()],
        ['forgets to reset the generations', () => {}],
    ])('loses nothing when the operator %s', async (_name, finishRestore) => {
        const phone = await startBackedUpPhone(server, {
            events: entryEventFactory.buildList(10),
        })
        const dump = server.dumpDatabase()
        await addEntries(phone, 5)
        await waitForSync()
        server.restoreDatabase(dump)
        finishRestore()

        await addEntries(phone, 1)
        await waitForSync()

        const newPhone = await startSignedInPhone(server)
        await newPhone.dispatch(restoreFromCloud())
        expect(newPhone.select(selectShownDayTotal)).toBe(16)
    })
})

describe('tokens', () => {
    it('sends 5 entries logged with an expired refresh token after a sign-in', async () => {
        const phone = await startBackedUpPhone(server)
        server.expireAllTokens()
        await addEntries(phone, 5)
        await waitForSync()
        expect(phone.select(selectBackupStatus)).toBe('signInAgain')
        expect(phone.select(selectUnsentCount)).toBe(5)

        await phone.dispatch(signIn(CREDENTIALS))
        await waitForSync()

        expect(countCloudEvents()).toBe(5)
    })

    it('backs off and stays signed in when the refresh times out', async () => {
        const phone = await startBackedUpPhone(server)
        phone.network.interceptAll('/auth/refresh', delayResponseBy(60_000))
        server.expireAccessTokens()
        await addEntries(phone, 1)

        await jest.advanceTimersByTimeAsync(60_000)

        expect(phone.select(selectBackupStatus)).toBe('retrying')
        expect(phone.select(selectUnsentCount)).toBe(1)
    })

    it('asks to sign in again after the account is deleted on another phone', async () => {
        const phoneA = await startBackedUpPhone(server)
        const phoneB = await startBackedUpPhone(server)
        await phoneA.dispatch(deleteAccount())

        await addEntries(phoneB, 1)
        await jest.advanceTimersByTimeAsync(600_000)

        expect(phoneB.network.getPaths()).toEqual([
            '/sync/push',
            '/auth/refresh',
        ])
        expect(phoneB.select(selectBackupStatus)).toBe('signInAgain')
    })
})
