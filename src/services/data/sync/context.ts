import type { AxiosInstance } from 'axios'
import chunk from 'lodash/chunk'
import type {
    LoadedRecords,
    RecordChanges,
} from '../../../models/loadedRecords'
import type { Clock } from '../../../types/device'
import type { Database, Transaction } from '../../local/database'
import { throwIfAborted } from '../../network/apiError'

/**
 * The most event chunks, wins or links in one transaction. A tap waits for the
 * transaction before it, and a storage call takes a limited number of keys.
 */
export const ITEMS_PER_TRANSACTION = 32

/** What one push or pull works with. Only one is in use at a time. */
export interface SyncContext {
    clock: Clock
    database: Database
    http: AxiosInstance
    /** Aborts on a sign-out, and when syncing stops. */
    signal: AbortSignal
    /** The in-memory copy of storage, which saves reading every summary and bucket. */
    getLoadedRecords(): LoadedRecords
    onRecordsChanged(changes: RecordChanges): void
}

/** Runs `operation` over `items` in a series of short transactions, and reports each one's changes. */
export const writeInTransactions = async <Item>(
    context: SyncContext,
    items: Item[],
    operation: (
        transaction: Transaction,
        items: Item[],
    ) => Promise<RecordChanges>,
): Promise<void> => {
    throwIfAborted(context.signal)
    for (const transactionItems of chunk(items, ITEMS_PER_TRANSACTION)) {
        context.onRecordsChanged(
            await context.database.runTransaction(transaction =>
                operation(transaction, transactionItems),
            ),
        )
        throwIfAborted(context.signal)
    }
}
