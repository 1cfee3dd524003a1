import type { KeyValueStorage } from '../../src/types/device'

// Margins below the sizes at which AsyncStorage fails on Android.
const MAX_VALUE_BYTES = 256 * 1024
const MAX_KEYS_PER_CALL = 500

const checkKeyCount = (keyCount: number): void => {
    if (keyCount > MAX_KEYS_PER_CALL) {
        throw new Error(
            `Call has ${keyCount} keys; the limit is ${MAX_KEYS_PER_CALL}.`,
        )
    }
}

const checkValueSize = (key: string, value: string): void => {
    const byteCount = Buffer.byteLength(value)
    if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(
            `Value of "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}.`,
        )
    }
}

/** Storage for tests and benchmarks, which run on Node. */
export class MemoryStorage implements KeyValueStorage {
    readonly values = new Map<string, string>()

    async getMany(keys: string[]): Promise<Record<string, string | null>> {
        checkKeyCount(keys.length)
        return Object.fromEntries(
            keys.map(key => [key, this.values.get(key) ?? null]),
        )
    }

    async setMany(entries: Record<string, string>): Promise<void> {
        const pairs = Object.entries(entries)
        checkKeyCount(pairs.length)
        pairs.forEach(([key, value]) => checkValueSize(key, value))
        pairs.forEach(([key, value]) => this.values.set(key, value))
    }
}
