import isEqual from 'lodash/isEqual'
import sumBy from 'lodash/sumBy'
import type { Restore } from '../../../models/backup'
import { type EditableRecord, isSynced } from '../../../models/record'
import {
    type Collection,
    LINK_COLLECTION,
    readRecordsById,
    WIN_COLLECTION,
} from '../../local/collections'
import type { Schemas } from '../../network/schemas'
import { type SyncContext, writeInTransactions } from './context'
import { mergeEvents } from './mergeEvents'

type Page = Schemas['PullResponse']

const shouldStore = (
    pulled: EditableRecord,
    stored: EditableRecord | undefined,
): boolean => {
    if (stored === undefined) {
        return true
    }
    const isUnchanged =
        isSynced(stored) &&
        isEqual(stored, { ...pulled, syncedAt: stored.syncedAt })
    // The server keeps the first of two versions with one updatedAt, so its copy wins a tie.
    return pulled.updatedAt >= stored.updatedAt && !isUnchanged
}

const mergeRecords = <T extends EditableRecord>(
    context: SyncContext,
    collection: Collection<T>,
    pulledRecords: T[],
): Promise<void> =>
    writeInTransactions(
        context,
        pulledRecords,
        async (transaction, records) => {
            const storedById = await readRecordsById(
                transaction,
                collection,
                records,
            )
            const newerRecords = records.filter(record =>
                shouldStore(record, storedById.get(record.id)),
            )
            await collection.writeRecords(transaction, newerRecords)
            return { [collection.name]: newerRecords }
        },
    )

/** Merges a pulled page into storage by id. Merging it again changes nothing. */
export const mergePage = async (
    context: SyncContext,
    page: Page,
): Promise<void> => {
    const syncedAt = context.clock.getNow().toISOString()
    const wins = page.wins.map(win => ({ ...win, syncedAt }))
    const links = page.links.map(link => ({ ...link, syncedAt }))

    await mergeEvents(context, page.entryEvents, syncedAt)
    await mergeRecords(context, WIN_COLLECTION, wins)
    await mergeRecords(context, LINK_COLLECTION, links)
}

/** Returns the state of `restore` once `page` is merged, which is null after the last page. */
export const advanceRestore = (
    restore: Restore | null,
    page: Page,
): Restore | null => {
    if (restore === null || !page.hasMore) {
        return null
    }
    const pageRecordCount =
        sumBy(page.entryEvents, event => event.delta) +
        [...page.wins, ...page.links].filter(record => !record.deleted).length
    return {
        ...restore,
        restoredCount: restore.restoredCount + pageRecordCount,
    }
}
