import chunk from 'lodash/chunk'
import times from 'lodash/times'
import type { ImportSummary } from '../../models/import/importSummary'
import type { Database, Transaction } from './database'

const SUMMARY_KEY = 'lastImport'

// Part of the stored format. A chunk is at most about 110 kB.
const PATCHES_PER_CHUNK = 500

export interface RecordPatch<T> {
    id: string
    changes: Partial<T>
}

const getChunkKey = (index: number): string => `lastImport/undo/${index}`

const listChunkKeys = ({
    addedCount,
    reopenedCount,
}: ImportSummary): string[] =>
    times(
        Math.ceil((addedCount + reopenedCount) / PATCHES_PER_CHUNK),
        getChunkKey,
    )

export const readLastImport = (
    transaction: Transaction,
): Promise<ImportSummary | null> => transaction.readValue(SUMMARY_KEY, null)

/** Null when there is no import to undo. */
export const loadLastImport = (
    database: Database,
): Promise<ImportSummary | null> => database.runTransaction(readLastImport)

export const readUndoPatches = async <T>(
    transaction: Transaction,
    summary: ImportSummary,
): Promise<RecordPatch<T>[]> =>
    (
        await transaction.readValues<RecordPatch<T>[]>(
            listChunkKeys(summary),
            [],
        )
    ).flat()

export const clearLastImport = async (
    transaction: Transaction,
): Promise<void> => {
    const summary = await readLastImport(transaction)
    if (summary !== null) {
        listChunkKeys(summary).forEach(key => transaction.writeValue(key, []))
        transaction.writeValue(SUMMARY_KEY, null)
    }
}

/** `undoPatches` has one item for each record that `summary` counts. */
export const writeLastImport = async <T>(
    transaction: Transaction,
    summary: ImportSummary,
    undoPatches: RecordPatch<T>[],
): Promise<void> => {
    await clearLastImport(transaction)
    transaction.writeValue(SUMMARY_KEY, summary)
    chunk(undoPatches, PATCHES_PER_CHUNK).forEach((patches, index) =>
        transaction.writeValue(getChunkKey(index), patches),
    )
}
