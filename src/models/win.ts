import { v4 as createRandomUuid } from 'uuid'
import type { CategoryId } from './category'
import { addDays, type DayDate, type Instant } from './day'
import type { EditableRecord } from './record'
import type { StatusText } from './text'

export const MAX_ITEM_LENGTH = 120
export const MAX_PROMOTER_LENGTH = 80
export const MAX_NOTES_LENGTH = 500
export const MAX_VALUE_PENCE = 100_000_000

/** The usual limit for sending a prize in the UK advertising code. */
const MAX_DELIVERY_DAYS = 30

export const NOTIFICATION_METHOD_LABELS = {
    email: 'Email',
    dm: 'DM',
    phone: 'Phone',
    text: 'Text',
    post: 'Post',
    announced: 'Announced',
    other: 'Other',
}

export type NotificationMethod = keyof typeof NOTIFICATION_METHOD_LABELS

export const DELIVERY_STATUS_LABELS = {
    pending: 'Waiting',
    received: 'Received',
    not_received: 'Never arrived',
}

export type DeliveryStatus = keyof typeof DELIVERY_STATUS_LABELS

/** The part of a win that the user edits. */
export interface WinFields {
    dayDate: DayDate
    item: string
    /** Null is an unknown value, which is not the same as £0.00. */
    valuePence: number | null
    promoter: string | null
    /** Null only on an imported win whose category is unknown. */
    category: CategoryId | null
    notifiedBy: NotificationMethod
    notes: string | null
    /** Null when delivery is not tracked. */
    deliveryStatus: DeliveryStatus | null
}

export interface Win extends WinFields, EditableRecord {
    /** The entries of an imported win were never logged, so win rates omit it. */
    imported: boolean
    createdAt: Instant
}

export const createWin = (fields: WinFields, now: Date): Win => ({
    id: createRandomUuid(),
    ...fields,
    imported: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    deleted: false,
    syncedAt: null,
})

/** What a win adds to a total. A prize that never arrived adds nothing. */
export const getPrizePence = (win: WinFields): number =>
    win.deliveryStatus === 'not_received' ? 0 : (win.valuePence ?? 0)

export const sumPrizePence = (wins: WinFields[]): number =>
    wins.reduce((total, win) => total + getPrizePence(win), 0)

/** Null when delivery is not tracked. */
export const describeDelivery = (
    { dayDate, deliveryStatus }: WinFields,
    today: DayDate,
): StatusText | null => {
    if (
        deliveryStatus === 'pending' &&
        today > addDays(dayDate, MAX_DELIVERY_DAYS)
    ) {
        return {
            text: `Waiting over ${MAX_DELIVERY_DAYS} days`,
            isUrgent: true,
        }
    }
    return (
        deliveryStatus && {
            text: DELIVERY_STATUS_LABELS[deliveryStatus],
            isUrgent: false,
        }
    )
}
