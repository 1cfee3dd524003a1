import once from 'lodash/once'
import range from 'lodash/range'
import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import { addDays } from '../../../src/models/day'
import { createUndoEvent } from '../../../src/models/entry'
import { selectBackupStatus } from '../../../src/store/backup/statusSelectors'
import {
    deleteCloudData,
    restoreFromCloud,
    turnOnBackup,
} from '../../../src/store/backup/thunks'
import { undoEntry } from '../../../src/store/entries/thunks'
import {
    CREDENTIALS,
    getCloudStatus,
    readRecordSet,
    startSignedInPhone,
    waitForSync,
} from '../../support/phone'
import { readStoredEvents } from '../../support/storage'
import {
    entryEventFactory,
    linkFactory,
    TODAY,
    winFactory,
} from '../../test-data/records'

const SERVER_BODY_LIMIT_BYTES = 10 * 1024 * 1024

let server

const buildSparseEvents = (intervalDays: number) =>
    range(2000).map(index =>
        entryEventFactory.build({
            dayDate: addDays(TODAY, -index * intervalDays),
        }),
    )

beforeEach(() => {
    server = new FakeServer()
})

describe("a restore and a full upload within the storage's limits", () => {
    it.each([
        ['2,000 events on 2,000 days', () => buildSparseEvents(1)],
        ['2,000 events in 2,000 months', () => buildSparseEvents(31)],
        ['20,000 events on one day', () => entryEventFactory.buildList(20_000)],
        [
            'wins and links in every bucket',
            () =>
                range(2000).flatMap(() => [
                    winFactory.build(),
                    linkFactory.build(),
                ]),
        ],
    ])('carry %s', async (_name, buildRecords) => {
        const records = buildRecords()
        const phone = await startSignedInPhone(server)
        const backup = server.getBackup(CREDENTIALS.email)
        backup.writeRecords(records)

        await phone.dispatch(restoreFromCloud())
        await waitForSync()
        await phone.dispatch(deleteCloudData())
        await phone.dispatch(turnOnBackup())
        await waitForSync()

        const storedRecords = await readRecordSet(phone.services.storage)
        expect(Object.values(storedRecords).flat()).toHaveLength(records.length)
        expect(Object.values(backup.getRecords()).flat()).toHaveLength(
            records.length,
        )
        expect(phone.select(selectBackupStatus)).toBe('upToDate')
    })
})

describe('1,000 links of the greatest length', () => {
    it("are pushed in bodies of under a tenth of the server's limit", async () => {
        const links = linkFactory.buildList(1000, {
            title: '🎁'.repeat(80),
            url: `https://example.com/${'🎁'.repeat(2028)}`,
        })
        const phone = await startSignedInPhone(server, { links })

        await phone.dispatch(turnOnBackup())
        await waitForSync()

        const byteCounts = phone.network
            .getRequests('/sync/push')
            .map(({ config }) => Buffer.byteLength(config.data))
        expect(Math.max(...byteCounts)).toBeLessThan(
            SERVER_BODY_LIMIT_BYTES / 10,
        )
        expect(getCloudStatus(server).linkCount).toBe(1000)
    })
})

describe('an undo between two transactions of a merge', () => {
    it('is stored once when the page holds the same undo', async () => {
        const entry = entryEventFactory.build()
        const phone = await startSignedInPhone(server, { events: [entry] })
        server
            .getBackup(CREDENTIALS.email)
            .writeRecords([entry, createUndoEvent(entry)])
        const { storage } = phone.services
        const getMany = storage.getMany.bind(storage)
        const undoOnce = once(() => phone.dispatch(undoEntry()))
        jest.spyOn(storage, 'getMany').mockImplementation(keys => {
            if (keys[0].startsWith('events/')) {
                undoOnce()
            }
            return getMany(keys)
        })

        await phone.dispatch(restoreFromCloud())
        await waitForSync()

        expect(await readStoredEvents(storage)).toHaveLength(2)
    })
})
