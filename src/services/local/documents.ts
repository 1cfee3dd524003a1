import isEqual from 'lodash/isEqual'
import { DEFAULT_SIGN_IN, type SignIn } from '../../models/account'
import { type Backup, DEFAULT_BACKUP } from '../../models/backup'
import { EMPTY_LINK_QUEUE, type LinkQueue } from '../../models/linkQueue'
import { DEFAULT_PLAN, type Plan } from '../../models/plan'
import { DEFAULT_SETTINGS, type Settings } from '../../models/settings'
import type { Database, Transaction } from './database'

/** A small object under one key. A field that was never stored reads as its default. */
export interface Document<T> {
    key: string
    defaults: T
}

export const SETTINGS_DOCUMENT: Document<Settings> = {
    key: 'settings',
    defaults: DEFAULT_SETTINGS,
}

export const PLAN_DOCUMENT: Document<Plan> = {
    key: 'plan',
    defaults: DEFAULT_PLAN,
}

export const LINK_QUEUE_DOCUMENT: Document<LinkQueue> = {
    key: 'linkQueue',
    defaults: EMPTY_LINK_QUEUE,
}

export const SIGN_IN_DOCUMENT: Document<SignIn> = {
    key: 'signIn',
    defaults: DEFAULT_SIGN_IN,
}

export const BACKUP_DOCUMENT: Document<Backup> = {
    key: 'backup',
    defaults: DEFAULT_BACKUP,
}

export const readDocument = async <T>(
    transaction: Transaction,
    { key, defaults }: Document<T>,
): Promise<T> => ({
    ...defaults,
    ...(await transaction.readValue(key, {})),
})

/** Stores `changes` over the stored fields, and returns the whole document. */
export const writeDocument = async <T>(
    transaction: Transaction,
    document: Document<T>,
    changes: Partial<T>,
): Promise<T> => {
    const storedValue = await readDocument(transaction, document)
    const value = { ...storedValue, ...changes }
    if (!isEqual(value, storedValue)) {
        transaction.writeValue(document.key, value)
    }
    return value
}

export const loadDocument = <T>(
    database: Database,
    document: Document<T>,
): Promise<T> =>
    database.runTransaction(transaction => readDocument(transaction, document))

export const updateDocument = <T>(
    database: Database,
    document: Document<T>,
    changes: Partial<T>,
): Promise<T> =>
    database.runTransaction(transaction =>
        writeDocument(transaction, document, changes),
    )
