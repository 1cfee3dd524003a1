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
    // Each storage call crosses to a native thread, so a key is fetched only once.
    const storedValues: Record<string, string | null> = {}

    const readValues = async <T>(
        keys: string[],
        defaultValue: T,
    ): Promise<T[]> => {
        const unreadKeys = keys.filter(key => !(key in storedValues))
        for (const keyBatch of chunk(unreadKeys, MAX_KEYS_PER_READ)) {
            Object.assign(storedValues, await storage.getMany(keyBatch))
        }
        return keys.map(key => {
            const json = pendingWrites[key] ?? storedValues[key] ?? null
            return json === null ? defaultValue : JSON.parse(json)
        })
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
