/** The state of a win or link, in the user's words. */
export interface StatusText {
    text: string
    isUrgent: boolean
}

// Group 1 is a valid surrogate pair, which is kept.
const NUL_OR_SURROGATE = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g

/** Trims, and removes what PostgreSQL cannot store: U+0000 and lone surrogates. */
export const sanitizeText = (text: string): string =>
    text.replace(NUL_OR_SURROGATE, '$1').trim()

/** The unit of every length limit, here and on the server. */
export const countCodePoints = (text: string): number => [...text].length

/** Ends with an ellipsis when `text` has more than `maxLength` code points. */
export const truncateText = (text: string, maxLength: number): string =>
    countCodePoints(text) > maxLength
        ? `${[...text]
              .slice(0, maxLength - 1)
              .join('')
              .trimEnd()}…`
        : text

/** Returns the message for the user, or undefined when `text` fits. */
export const validateLength = (
    text: string,
    maxLength: number,
): string | undefined => {
    const length = countCodePoints(sanitizeText(text))
    return length > maxLength
        ? `Use up to ${maxLength} characters. This has ${length}.`
        : undefined
}

/** "1,250". Avoids Intl, whose output in Hermes differs by platform. */
export const formatInteger = (value: number): string =>
    String(value).replace(/\B(?=(\d{3})+$)/g, ',')

/** "1 win", "1,250 wins" */
export const formatCount = (
    count: number,
    singular: string,
    plural: string = `${singular}s`,
): string => `${formatInteger(count)} ${count === 1 ? singular : plural}`

export const formatEntryCount = (count: number): string =>
    formatCount(count, 'entry', 'entries')
