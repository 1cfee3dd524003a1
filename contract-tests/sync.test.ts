import omit from 'lodash/omit'
import {
    entryEventFactory,
    linkFactory,
    NOW,
    winFactory,
} from '../__tests__/test-data/records'
import { createUndoEvent } from '../src/models/entry'
import {
    deleteSyncData,
    getSyncStatus,
} from '../src/services/network/syncRequests'
import { createAccountClient, SERVERS } from './servers'

const removeMarks = records => records.map(record => omit(record, 'syncedAt'))
const buildEvents = count => removeMarks(entryEventFactory.buildList(count))
const buildWins = changes => removeMarks([winFactory.build(changes)])

describe.each(SERVERS)('%s', (_name, server) => {
    let client

    beforeEach(async () => {
        client = await createAccountClient(server)
    })

    it('returns records and tombstones exactly as they were pushed', async () => {
        const records = {
            entryEvents: buildEvents(2),
            wins: buildWins({ item: '🎁 £5', category: null, imported: true }),
            links: removeMarks([linkFactory.build({ deleted: true })]),
        }

        await client.pushBatch(records)

        expect(await client.pullPage()).toEqual({
            ...records,
            cursor: expect.any(String),
            hasMore: false,
        })
    })

    it('accepts a duplicate without storing it', async () => {
        const entryEvents = buildEvents(1)
        await client.pushBatch({ entryEvents })
        const { cursor } = await client.pullPage()

        const { acceptedIds } = await client.pushBatch({ entryEvents })

        expect(acceptedIds).toEqual([entryEvents[0].id])
        expect(await client.pullPage(cursor)).toMatchObject({
            entryEvents: [],
            cursor,
        })
    })

    it.each([
        ['2027-01-08T11:59:59.999Z', 'First'],
        [NOW, 'First'],
        ['2027-01-08T12:00:00.001Z', 'Second'],
    ])(
        "accepts a version from %s over one from noon, and keeps '%s'",
        async (updatedAt, item) => {
            const [win] = buildWins({ item: 'First', updatedAt: NOW })
            await client.pushBatch({ wins: [win] })

            const { acceptedIds } = await client.pushBatch({
                wins: [{ ...win, item: 'Second', updatedAt }],
            })

            expect(acceptedIds).toEqual([win.id])
            expect((await client.pullPage()).wins).toMatchObject([{ item }])
        },
    )

    it.each([{ notes: 'Hamper\0' }, { category: 'fax' }])(
        'rejects only the win with %j',
        async changes => {
            const wins = buildWins(changes)

            const response = await client.pushBatch({
                entryEvents: buildEvents(5),
                wins,
            })

            expect(response.acceptedIds).toHaveLength(5)
            expect(response.rejectedRecords).toMatchObject([{ id: wins[0].id }])
        },
    )

    it('refuses a push of 1,001 records', async () => {
        const request = client.pushBatch({
            entryEvents: buildEvents(1000),
            wins: buildWins({}),
        })

        await expect(request).rejects.toMatchObject({
            code: 'request_too_large',
            details: { isRefusal: true },
        })
    })

    it('returns 2,000 records a page', async () => {
        for (const count of [1000, 1000, 1]) {
            await client.pushBatch({ entryEvents: buildEvents(count) })
        }

        const firstPage = await client.pullPage()
        const lastPage = await client.pullPage(firstPage.cursor)

        expect([firstPage.entryEvents.length, firstPage.hasMore]).toEqual([
            2000,
            true,
        ])
        expect([lastPage.entryEvents.length, lastPage.hasMore]).toEqual([
            1,
            false,
        ])
    })

    it('counts neither undone entries nor tombstones', async () => {
        const entries = entryEventFactory.buildList(3)
        await client.pushBatch({
            entryEvents: removeMarks([...entries, createUndoEvent(entries[0])]),
            wins: [...buildWins({}), ...buildWins({ deleted: true })],
        })

        expect(await getSyncStatus(client.http)).toEqual({
            entryCount: 2,
            winCount: 1,
            linkCount: 0,
            lastBackupAt: expect.stringMatching(/\.\d{3}Z$/),
        })
    })

    it('holds nothing after a deletion', async () => {
        await client.pushBatch({
            entryEvents: buildEvents(1),
            wins: buildWins({}),
        })

        await deleteSyncData(client.http)

        expect(await getSyncStatus(client.http)).toEqual({
            entryCount: 0,
            winCount: 0,
            linkCount: 0,
            lastBackupAt: null,
        })
    })

    it('refuses a cursor from before a deletion', async () => {
        await deleteSyncData(client.http)

        await expect(client.pushBatch({})).rejects.toMatchObject({
            code: 'backup_deleted',
        })
        await expect(client.pullPage(client.firstCursor)).rejects.toMatchObject(
            { code: 'backup_deleted' },
        )
    })

    it("answers another generation's cursor with one at the start", async () => {
        const entryEvents = buildEvents(1)
        await client.pushBatch({ entryEvents })
        const { firstCursor } = await createAccountClient(server)

        const error = await client.pullPage(firstCursor).catch(reason => reason)

        expect(error.code).toBe('resync_required')
        expect(await client.pullPage(error.details.cursor)).toMatchObject({
            entryEvents,
        })
    })

    it('reports a deletion ahead of another generation', async () => {
        const { firstCursor } = await createAccountClient(server)
        await deleteSyncData(client.http)

        await expect(client.pullPage(firstCursor)).rejects.toMatchObject({
            code: 'backup_deleted',
        })
    })

    it('refuses a push without a cursor', async () => {
        await expect(client.pushBatch({ cursor: '' })).rejects.toMatchObject({
            code: 'invalid_request',
        })
    })
})
