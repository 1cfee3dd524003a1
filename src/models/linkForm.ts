import type { DayDate } from './day'
import { type LinkFields, MAX_TITLE_LENGTH } from './link'
import { formatTitle, trimSeparators } from './linkTitle'
import { sanitizeText, truncateText, validateLength } from './text'
import {
    addMissingScheme,
    findFirstUrl,
    getHost,
    MAX_URL_LENGTH,
    parseHttpUrl,
    suggestCategory,
} from './url'

/** The words of `text` that are not addresses, or else the host of `url`. */
export const suggestTitle = (text: string, url: string): string => {
    const words = sanitizeText(text)
        .split(/\s+/, MAX_TITLE_LENGTH)
        .filter(word => findFirstUrl(word) === null)
    return formatTitle(trimSeparators(words.join(' ')), getHost(url))
}

/** `sharedText` and `sharedTitle` come from another app, and can be anything. */
export const createLinkFormValues = (
    today: DayDate,
    sharedText: string = '',
    sharedTitle: string = '',
): LinkFields => {
    const url =
        findFirstUrl(sharedText) ?? truncateText(sharedText, MAX_URL_LENGTH)
    return {
        title: suggestTitle(sharedTitle || sharedText, url),
        url,
        category: suggestCategory(url),
        recurrence: 'daily',
        startDate: today,
        closingDate: null,
        archived: false,
    }
}

/** Keeps only the editable fields, as they are stored. */
export const toLinkFields = (values: LinkFields): LinkFields => ({
    title: sanitizeText(values.title),
    url: addMissingScheme(values.url),
    category: values.category,
    recurrence: values.recurrence,
    startDate: values.startDate,
    closingDate: values.closingDate,
    archived: values.archived,
})

// Each validator returns the message for the user, or undefined for a valid value.

export const validateTitle = (title: string): string | undefined =>
    sanitizeText(title) === ''
        ? 'Give this comp a title.'
        : validateLength(title, MAX_TITLE_LENGTH)

export const validateUrl = (url: string): string | undefined => {
    if (parseHttpUrl(url) !== null) {
        return undefined
    }
    return (
        validateLength(addMissingScheme(url), MAX_URL_LENGTH) ??
        'Enter a web address, like www.example.com/win.'
    )
}

/** Unchanged dates stay valid: "Closed" on a link's first day sets `closingDate` to the day before. */
export const validateClosingDate = (
    { startDate, closingDate }: LinkFields,
    storedLink: LinkFields | undefined,
): string | undefined => {
    const isUnchanged =
        startDate === storedLink?.startDate &&
        closingDate === storedLink.closingDate
    return closingDate !== null && closingDate < startDate && !isUnchanged
        ? 'Choose a day on or after the start date.'
        : undefined
}
