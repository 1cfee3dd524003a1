import times from 'lodash/times'
import { FakeServer } from '../../dev/stand-ins/fakeServer/fakeServer'
import { turnOnBackup } from '../../src/store/backup/thunks'
import {
    fetchLastImport,
    importWins,
    undoLastImport,
} from '../../src/store/import/thunks'
import { selectWins } from '../../src/store/wins/selectors'
import { updateWins } from '../../src/store/wins/thunks'
import { readWinContent } from '../support/import'
import {
    startBackedUpPhone,
    startSignedInPhone,
    waitForSync,
} from '../support/phone'
import { failNextWrite, readStoredWins } from '../support/storage'
import { startStore } from '../support/store'

const MUG_ROW = '2/5/26,Mug'
const HAT_ROW = '3/5/26,Hat'

const importRows = async (store, rows: string[]) => {
    const { wins } = await readWinContent(['Date,Prize', ...rows].join('\n'))
    await store.dispatch(importWins('wins.csv', wins))
}

const getWins = store => selectWins(store.getState())

const listItems = store => getWins(store).map(win => win.item)

const renameFirstWin = (store, item: string) =>
    store.dispatch(updateWins([getWins(store)[0].id], { item }))

describe('importing wins', () => {
    let store
    let services

    beforeEach(async () => {
        ;({ store, services } = await startStore())
    })

    it('keeps two identical rows as two wins, however often they are imported', async () => {
        await importRows(store, [MUG_ROW, MUG_ROW])
        await importRows(store, [MUG_ROW, HAT_ROW, MUG_ROW.toUpperCase()])

        expect(listItems(store)).toEqual(['Hat', 'Mug', 'Mug'])
    })

    it('keeps a later edit', async () => {
        await importRows(store, [MUG_ROW])
        await renameFirstWin(store, 'Blue mug')

        await importRows(store, [MUG_ROW])

        expect(listItems(store)).toEqual(['Blue mug'])
    })

    it('undoes only the last import that added something', async () => {
        await importRows(store, [MUG_ROW])
        await importRows(store, [MUG_ROW, HAT_ROW])
        await importRows(store, [HAT_ROW])

        await store.dispatch(undoLastImport())

        expect(listItems(store)).toEqual(['Mug'])
        expect(await store.dispatch(fetchLastImport())).toBeNull()
    })

    it('replaces the tombstone of an undone win with a newer, unsent version', async () => {
        await importRows(store, [MUG_ROW])
        await store.dispatch(undoLastImport())
        const [tombstone] = await readStoredWins(services.storage)

        await importRows(store, [MUG_ROW])

        const [win] = await readStoredWins(services.storage)
        expect(tombstone).toMatchObject({ deleted: true, syncedAt: null })
        expect(win).toMatchObject({
            id: tombstone.id,
            deleted: false,
            syncedAt: null,
        })
        expect(win.updatedAt > tombstone.updatedAt).toBe(true)
    })

    it('stores nothing when the write fails', async () => {
        failNextWrite(services.storage)

        await expect(importRows(store, [MUG_ROW])).rejects.toThrow(
            'Disk is full',
        )

        expect(await readStoredWins(services.storage)).toEqual([])
        expect(await store.dispatch(fetchLastImport())).toBeNull()
    })

    it('stores 20,000 rows in one write, and their undo in another', async () => {
        const setMany = jest.spyOn(services.storage, 'setMany')

        await importRows(
            store,
            times(20_000, index => `${MUG_ROW} ${index}`),
        )
        expect(getWins(store)).toHaveLength(20_000)
        await store.dispatch(undoLastImport())

        expect(getWins(store)).toHaveLength(0)
        expect(setMany).toHaveBeenCalledTimes(2)
    })
})

describe('two phones that share a backup', () => {
    it('keep an edit from the first when the second imports the same file later', async () => {
        const server = new FakeServer()
        const firstPhone = await startBackedUpPhone(server)
        await importRows(firstPhone, [MUG_ROW])
        const [{ id }] = firstPhone.select(selectWins)
        await firstPhone.dispatch(updateWins([id], { item: 'Blue mug' }))
        await waitForSync()

        const secondPhone = await startSignedInPhone(server)
        await importRows(secondPhone, [MUG_ROW])
        await secondPhone.dispatch(turnOnBackup())
        await waitForSync()

        for (const phone of [firstPhone, secondPhone]) {
            expect(phone.select(selectWins)).toMatchObject([
                { item: 'Blue mug' },
            ])
        }
    })

    it('keep an import on the second that is later than an undo on the first', async () => {
        const server = new FakeServer()
        const firstPhone = await startBackedUpPhone(server)
        await importRows(firstPhone, [MUG_ROW])
        await firstPhone.dispatch(undoLastImport())
        await waitForSync()

        const secondPhone = await startSignedInPhone(server)
        await importRows(secondPhone, [MUG_ROW])
        await secondPhone.dispatch(turnOnBackup())
        await waitForSync()

        for (const phone of [firstPhone, secondPhone]) {
            expect(phone.select(selectWins)).toMatchObject([{ item: 'Mug' }])
        }
    })

    it('both follow an import, its undo and a second import', async () => {
        const server = new FakeServer()
        const firstPhone = await startBackedUpPhone(server)
        const secondPhone = await startBackedUpPhone(server)
        const countWinsAfterSync = async () => {
            await waitForSync()
            return secondPhone.select(selectWins).length
        }

        await importRows(firstPhone, [MUG_ROW])
        expect(await countWinsAfterSync()).toBe(1)
        await firstPhone.dispatch(undoLastImport())
        expect(await countWinsAfterSync()).toBe(0)
        await importRows(firstPhone, [MUG_ROW])
        expect(await countWinsAfterSync()).toBe(1)
    })
})
