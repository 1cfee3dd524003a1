import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import { createDatabase } from '../../src/services/local/database'
import {
    type Document,
    loadDocument,
    updateDocument,
} from '../../src/services/local/documents'
import type { Subscription } from '../../src/types/billing'
import type { BillingOutcome } from '../stand-ins/fakeBilling'

/** Stored apart from the app's data, so that the stand-ins survive a reload. */
export interface DevSettings {
    clockOffsetMs: number
    billingOutcome: BillingOutcome
    subscription: Subscription
    isNotificationDenied: boolean
    isAirplaneMode: boolean
    isFakeServer: boolean
    isServerFailing: boolean
    isServerRefusing: boolean
    serverDelay: 'none' | 'slow' | 'timeout'
}

const DEV_SETTINGS_DOCUMENT: Document<DevSettings> = {
    key: 'devSettings',
    defaults: {
        clockOffsetMs: 0,
        billingOutcome: 'active',
        subscription: { status: 'none' },
        isNotificationDenied: false,
        isAirplaneMode: false,
        isFakeServer: false,
        isServerFailing: false,
        isServerRefusing: false,
        serverDelay: 'none',
    },
}

const database = createDatabase(createAsyncStorage('luckpenny-dev'))

export const loadDevSettings = (): Promise<DevSettings> =>
    loadDocument(database, DEV_SETTINGS_DOCUMENT)

export const updateDevSettings = (
    changes: Partial<DevSettings>,
): Promise<DevSettings> =>
    updateDocument(database, DEV_SETTINGS_DOCUMENT, changes)
