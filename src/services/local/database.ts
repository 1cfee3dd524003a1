import { Mutex } from 'async-mutex'
import chunk from 'lodash/chunk'
import type { KeyValueStorage } from '../../types/device'

// AsyncStorage binds each key as an SQLite variable, and their number is limited.
const MAX_KEYS_PER_READ = 400

export interface Transaction {
    /**
     * Returns the values in the order of `keys`, including this transaction's
     * writes. Only a missing key gives `defaultValue`: an unreadable one rejects.
     */
    readValues<T>(keys: string[], defaultValue: T): Promise<T[]>
    readValue<T>(key: string, defaultValue: T): Promise<T>
    writeValue(key: string, value: unknown): void
}

export interface Database {
    /**
     * Runs `operation` after all earlier transactions, then stores its writes
     * atomically. If `operation` or the write rejects, nothing is stored.
     */
    runTransaction<T>(
        operation: (transaction: Transaction) => Promise<T>,
    ): Promise<T>
}

const createTransaction = (
    storage: KeyValueStorage,
    pendingWrites: Record<string, string>,
): Transaction => {
    const readValues = async <T>(
        keys: string[],
        defaultValue: T,
    ): Promise<T[]> => {
        const values: T[] = []
        for (const keyBatch of chunk(keys, MAX_KEYS_PER_READ)) {
            const storedValues = await storage.getMany(keyBatch)
            for (const key of keyBatch) {
                const json = pendingWrites[key] ?? storedValues[key] ?? null
                values.push(json === null ? defaultValue : JSON.parse(json))
            }
        }
        return values
    }

    return {
        readValues,
        readValue: async (key, defaultValue) =>
            (await readValues([key], defaultValue))[0],
        writeValue: (key, value) => {
            pendingWrites[key] = JSON.stringify(value)
        },
    }
}

export const createDatabase = (storage: KeyValueStorage): Database => {
    // AsyncStorage gives concurrent calls no order.
    const mutex = new Mutex()
    return {
        runTransaction: operation =>
            mutex.runExclusive(async () => {
                const pendingWrites: Record<string, string> = {}
                const result = await operation(
                    createTransaction(storage, pendingWrites),
                )
                if (Object.keys(pendingWrites).length > 0) {
                    await storage.setMany(pendingWrites)
                }
                return result
            }),
    }
}
