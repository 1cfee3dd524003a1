import { v4 as createRandomUuid } from 'uuid'
import type { CategoryId } from './category'
import type { DayDate } from './day'
import type { EditableRecord } from './record'

export const MAX_TITLE_LENGTH = 80

export const RECURRENCE_LABELS = {
    daily: 'Daily',
    weekly: 'Weekly',
    monthly: 'Monthly',
    oneoff: 'One-off',
}

type Recurrence = keyof typeof RECURRENCE_LABELS

/** The part of a link that the user edits. */
export interface LinkFields {
    title: string
    url: string
    category: CategoryId
    recurrence: Recurrence
    startDate: DayDate
    closingDate: DayDate | null
    /** "Paused" on screen. */
    archived: boolean
}

export interface CompLink extends LinkFields, EditableRecord {
    lastEnteredDate: DayDate | null
    skippedDate: DayDate | null
}

export const createLink = (fields: LinkFields, now: Date): CompLink => ({
    id: createRandomUuid(),
    ...fields,
    lastEnteredDate: null,
    skippedDate: null,
    updatedAt: now.toISOString(),
    deleted: false,
    syncedAt: null,
})
