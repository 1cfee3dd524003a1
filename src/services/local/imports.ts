import pick from 'lodash/pick'
import { reviseImportedRecord } from '../../models/import/importedRecord'
import type { ImportSummary } from '../../models/import/importSummary'
import type { RecordChanges } from '../../models/loadedRecords'
import { type EditableRecord, reviseRecord } from '../../models/record'
import {
    type Collection,
    LINK_COLLECTION,
    readRecordsById,
    WIN_COLLECTION,
} from './collections'
import type { Database, Transaction } from './database'
import {
    clearLastImport,
    readLastImport,
    readUndoPatches,
    type RecordPatch,
    writeLastImport,
} from './lastImport'

interface ImportRequest<T> extends Pick<ImportSummary, 'fileName'> {
    /** A record whose id is stored and not deleted is skipped. */
    records: T[]
    /** Changes to stored records. An undo reverts them instead of deleting the record. */
    reopenings: RecordPatch<T>[]
}

/**
 * Stores the records and their undo atomically, and returns the records that
 * changed. When none did, the previous import can still be undone.
 */
export const storeImport = <T extends EditableRecord>(
    database: Database,
    collection: Collection<T>,
    { fileName, records, reopenings }: ImportRequest<T>,
    now: Date,
): Promise<T[]> =>
    database.runTransaction(async transaction => {
        const storedRecords = await readRecordsById(transaction, collection, [
            ...records,
            ...reopenings,
        ])
        const changedRecords: T[] = []
        const undoPatches: RecordPatch<EditableRecord>[] = []

        for (const record of records) {
            const stored = storedRecords.get(record.id)
            if (!stored || stored.deleted) {
                changedRecords.push(
                    reviseImportedRecord(stored ?? record, record, now),
                )
                undoPatches.push({ id: record.id, changes: { deleted: true } })
            }
        }
        const addedCount = changedRecords.length

        for (const { id, changes } of reopenings) {
            const stored = storedRecords.get(id)
            if (stored && !stored.deleted) {
                changedRecords.push(reviseRecord(stored, changes, now))
                undoPatches.push({
                    id,
                    changes: pick(stored, Object.keys(changes)),
                })
            }
        }

        if (changedRecords.length > 0) {
            const summary = {
                kind: collection.name,
                fileName,
                importedAt: now.toISOString(),
                addedCount,
                reopenedCount: changedRecords.length - addedCount,
            }
            await collection.writeRecords(transaction, changedRecords)
            await writeLastImport(transaction, summary, undoPatches)
        }
        return changedRecords
    })

const revertRecords = async <T extends EditableRecord>(
    transaction: Transaction,
    collection: Collection<T>,
    summary: ImportSummary,
    now: Date,
): Promise<T[]> => {
    const patches = await readUndoPatches<T>(transaction, summary)
    const storedRecords = await readRecordsById(
        transaction,
        collection,
        patches,
    )
    const records = patches.flatMap(({ id, changes }) => {
        const stored = storedRecords.get(id)
        return stored && !stored.deleted
            ? [reviseImportedRecord(stored, changes, now)]
            : []
    })
    await collection.writeRecords(transaction, records)
    await clearLastImport(transaction)
    return records
}

/** Reverts the last import atomically, and returns the records that changed. */
export const storeImportUndo = (
    database: Database,
    now: Date,
): Promise<RecordChanges> =>
    database.runTransaction(async transaction => {
        const summary = await readLastImport(transaction)
        if (summary === null) {
            return {}
        }
        return summary.kind === 'wins'
            ? {
                  wins: await revertRecords(
                      transaction,
                      WIN_COLLECTION,
                      summary,
                      now,
                  ),
              }
            : {
                  links: await revertRecords(
                      transaction,
                      LINK_COLLECTION,
                      summary,
                      now,
                  ),
              }
    })
