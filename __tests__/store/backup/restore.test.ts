import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import {
    selectIsBackupOn,
    selectLastBackupAt,
    selectRestoreProgress,
} from '../../../src/store/backup/selectors'
import { selectBackupStatus } from '../../../src/store/backup/statusSelectors'
import {
    fetchCloudSummary,
    restoreFromCloud,
    turnOnBackup,
} from '../../../src/store/backup/thunks'
import {
    delayResponseBy,
    loseRequest,
    passRequest,
} from '../../support/network'
import {
    addEntries,
    CREDENTIALS,
    normalizeRecordSet,
    readRecordSet,
    restartPhone,
    startSignedInPhone,
    waitForSync,
} from '../../support/phone'
import { endTrial } from '../../support/phonePlan'
import {
    entryEventFactory,
    linkFactory,
    NOW,
    winFactory,
} from '../../test-data/records'

let backup
let phone

beforeEach(async () => {
    const server = new FakeServer()
    server.pullWindowSize = 4
    phone = await startSignedInPhone(server)
    backup = server.getBackup(CREDENTIALS.email)
    backup.writeRecords([
        ...entryEventFactory.buildList(8),
        winFactory.build(),
        winFactory.build({ deleted: true }),
        linkFactory.build(),
    ])
})

describe('fetchCloudSummary', () => {
    it('says what the cloud holds', async () => {
        const outcome = await phone.dispatch(fetchCloudSummary())

        expect(outcome.value).toEqual({
            entryCount: 8,
            winCount: 1,
            linkCount: 1,
            lastBackupAt: NOW,
        })
    })
})

describe('restoreFromCloud', () => {
    it('stores every record and tombstone', async () => {
        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        expect(await readRecordSet(phone.services.storage)).toEqual(
            normalizeRecordSet(backup.getRecords()),
        )
    })

    it("turns backup on, with the cloud's last backup time", async () => {
        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        expect(phone.select(selectBackupStatus)).toBe('upToDate')
        expect(phone.select(selectLastBackupAt)).toBe(NOW)
    })

    it('reports progress after each page', async () => {
        phone.network.interceptNext(
            '/sync/pull',
            passRequest,
            delayResponseBy(100),
            delayResponseBy(100),
        )

        await phone.dispatch(restoreFromCloud())
        expect(phone.select(selectRestoreProgress)).toBe(0.4)
        expect(phone.select(selectBackupStatus)).toBe('restoring')

        await jest.advanceTimersByTimeAsync(100)
        expect(phone.select(selectRestoreProgress)).toBe(0.8)

        await jest.advanceTimersByTimeAsync(100)
        expect(phone.select(selectRestoreProgress)).toBeNull()
    })

    it('resumes from its cursor after a restart, on the basic plan too', async () => {
        endTrial(phone)
        phone.network.interceptNext('/sync/pull', passRequest, loseRequest)
        await phone.dispatch(restoreFromCloud())
        await waitForSync()
        phone.network.clearRequests()

        phone = await restartPhone(phone)

        expect(phone.network.getPaths()).toEqual(['/sync/pull', '/sync/pull'])
        expect(
            (await readRecordSet(phone.services.storage)).entryEvents,
        ).toHaveLength(8)
    })

    it('merges and uploads nothing on the basic plan', async () => {
        await addEntries(phone, 2)
        endTrial(phone)

        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        expect(
            (await readRecordSet(phone.services.storage)).entryEvents,
        ).toHaveLength(10)
        expect(phone.select(selectIsBackupOn)).toBe(false)
        expect(backup.getStatus().entryCount).toBe(8)
    })

    it('does not upload what the cloud already holds', async () => {
        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        expect(phone.network.getRequests('/sync/push')).toEqual([])
    })

    it('does not block pushes while its pages time out', async () => {
        phone.network.interceptNext('/sync/pull', passRequest)
        phone.network.interceptAll('/sync/pull', delayResponseBy(60_000))
        await phone.dispatch(restoreFromCloud())

        await addEntries(phone, 2)
        await jest.advanceTimersByTimeAsync(20_000)

        expect(backup.getStatus().entryCount).toBe(10)
    })

    it('is not retried when its first page fails', async () => {
        phone.network.interceptNext('/sync/pull', loseRequest)

        const outcome = await phone.dispatch(restoreFromCloud())
        await jest.advanceTimersByTimeAsync(600_000)

        expect(outcome.code).toBe('unreachable')
        expect(phone.select(selectBackupStatus)).toBe('off')
    })
})

describe('turnOnBackup', () => {
    it('is refused on the basic plan', async () => {
        endTrial(phone)

        expect((await phone.dispatch(turnOnBackup())).code).toBe(
            'premium_required',
        )
    })
})
