import groupBy from 'lodash/groupBy'
import range from 'lodash/range'
import unionBy from 'lodash/unionBy'
import uniq from 'lodash/uniq'
import type { CompLink } from '../../models/link'
import { type EditableRecord, reviseRecord } from '../../models/record'
import type { Win } from '../../models/win'
import type { Database, Transaction } from './database'

// Part of the stored format: a record's bucket is the last two hexadecimal digits of its id.
const BUCKET_SUFFIXES = range(256).map(index =>
    index.toString(16).padStart(2, '0'),
)

/** Wins or links, tombstones included. */
export interface Collection<T extends EditableRecord> {
    name: 'wins' | 'links'
    readAllRecords(transaction: Transaction): Promise<T[]>
    /** Omits ids that are not stored. The result has no particular order. */
    readRecords(transaction: Transaction, ids: string[]): Promise<T[]>
    /** Inserts or replaces by id. */
    writeRecords(transaction: Transaction, records: T[]): Promise<void>
}

const createCollection = <T extends EditableRecord>(
    name: Collection<T>['name'],
): Collection<T> => {
    const getBucketKey = (id: string): string => `${name}/${id.slice(-2)}`

    return {
        name,
        readAllRecords: async transaction => {
            const keys = BUCKET_SUFFIXES.map(getBucketKey)
            return (await transaction.readValues<T[]>(keys, [])).flat()
        },
        readRecords: async (transaction, ids) => {
            const idSet = new Set(ids)
            const buckets = await transaction.readValues<T[]>(
                uniq(ids.map(getBucketKey)),
                [],
            )
            return buckets.flat().filter(record => idSet.has(record.id))
        },
        writeRecords: async (transaction, records) => {
            const recordsByKey = groupBy(records, record =>
                getBucketKey(record.id),
            )
            const keys = Object.keys(recordsByKey)
            const buckets = await transaction.readValues<T[]>(keys, [])
            keys.forEach((key, index) =>
                transaction.writeValue(
                    key,
                    unionBy(
                        recordsByKey[key],
                        buckets[index],
                        record => record.id,
                    ),
                ),
            )
        },
    }
}

export const WIN_COLLECTION = createCollection<Win>('wins')
export const LINK_COLLECTION = createCollection<CompLink>('links')

/** Returns the stored version of each of `items` that has one. */
export const readRecordsById = async <T extends EditableRecord>(
    transaction: Transaction,
    collection: Collection<T>,
    items: { id: string }[],
): Promise<Map<string, T>> => {
    const ids = items.map(item => item.id)
    const records = await collection.readRecords(transaction, ids)
    return new Map(records.map(record => [record.id, record]))
}

export const loadRecords = <T extends EditableRecord>(
    database: Database,
    collection: Collection<T>,
): Promise<T[]> => database.runTransaction(collection.readAllRecords)

export const storeRecords = <T extends EditableRecord>(
    database: Database,
    collection: Collection<T>,
    records: T[],
): Promise<void> =>
    database.runTransaction(transaction =>
        collection.writeRecords(transaction, records),
    )

/** Applies `changes` to the stored version of each record, and returns the new versions. */
export const updateRecords = <T extends EditableRecord>(
    database: Database,
    collection: Collection<T>,
    ids: string[],
    changes: Partial<T>,
    now: Date,
): Promise<T[]> =>
    database.runTransaction(async transaction => {
        const storedRecords = await collection.readRecords(transaction, ids)
        const records = storedRecords.map(record =>
            reviseRecord(record, changes, now),
        )
        await collection.writeRecords(transaction, records)
        return records
    })
