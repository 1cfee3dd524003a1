import type { CategoryId } from './category'
import type { DayDate } from './day'
import type { CompLink } from './link'
import { formatDecimalPounds, formatPounds, parsePence } from './money'
import { sanitizeText, truncateText, validateLength } from './text'
import { getHost, suggestCategory } from './url'
import {
    type DeliveryStatus,
    MAX_ITEM_LENGTH,
    MAX_NOTES_LENGTH,
    MAX_PROMOTER_LENGTH,
    MAX_VALUE_PENCE,
    type NotificationMethod,
    type WinFields,
} from './win'

export interface WinFormValues {
    item: string
    pounds: string
    promoter: string
    category: CategoryId | null
    notifiedBy: NotificationMethod | null
    dayDate: DayDate
    notes: string
    deliveryStatus: DeliveryStatus | null
}

export const createWinFormValues = (dayDate: DayDate): WinFormValues => ({
    item: '',
    pounds: '',
    promoter: '',
    category: null,
    notifiedBy: null,
    dayDate,
    notes: '',
    deliveryStatus: 'pending',
})

export const prefillWinFormValues = (
    link: CompLink,
    today: DayDate,
): WinFormValues => ({
    ...createWinFormValues(today),
    item: link.title,
    // A social network's host does not name the promoter.
    promoter:
        suggestCategory(link.url) === 'website'
            ? truncateText(getHost(link.url), MAX_PROMOTER_LENGTH)
            : '',
    category: link.category,
})

export const toWinFormValues = (win: WinFields): WinFormValues => ({
    item: win.item,
    pounds: win.valuePence === null ? '' : formatDecimalPounds(win.valuePence),
    promoter: win.promoter ?? '',
    category: win.category,
    notifiedBy: win.notifiedBy,
    dayDate: win.dayDate,
    notes: win.notes ?? '',
    deliveryStatus: win.deliveryStatus,
})

/** `values` must have passed the validators below. */
export const toWinFields = (values: WinFormValues): WinFields => ({
    item: sanitizeText(values.item),
    valuePence: parsePence(values.pounds),
    promoter: sanitizeText(values.promoter) || null,
    category: values.category,
    notifiedBy: values.notifiedBy ?? 'other',
    dayDate: values.dayDate,
    notes: sanitizeText(values.notes) || null,
    deliveryStatus: values.deliveryStatus,
})

// Each validator returns the message for the user, or undefined for a valid value.

export const validateItem = (item: string): string | undefined =>
    sanitizeText(item) === ''
        ? 'Say what you won.'
        : validateLength(item, MAX_ITEM_LENGTH)

export const validatePounds = (pounds: string): string | undefined => {
    if (pounds.trim() === '') {
        return undefined
    }
    const pence = parsePence(pounds)
    if (pence === null) {
        return 'Enter pounds and pence, like 45.50.'
    }
    return pence > MAX_VALUE_PENCE
        ? `Enter up to ${formatPounds(MAX_VALUE_PENCE)}.`
        : undefined
}

export const validatePromoter = (promoter: string): string | undefined =>
    validateLength(promoter, MAX_PROMOTER_LENGTH)

export const validateNotes = (notes: string): string | undefined =>
    validateLength(notes, MAX_NOTES_LENGTH)
