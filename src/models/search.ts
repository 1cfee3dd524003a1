import deburr from 'lodash/deburr'

// An iPhone types curly apostrophes, and many people type none.
const IGNORED_TEXT = /['‘’]|www\./g

export const normalizeSearchText = (text: string): string =>
    deburr(text.toLowerCase()).replace(IGNORED_TEXT, '')

/** Normalises each record's text once, instead of at every keystroke. */
export const cacheSearchText = <T extends object>(
    getText: (record: T) => string,
): ((record: T) => string) => {
    const cache = new WeakMap<T, string>()
    return record => {
        let text = cache.get(record)
        if (text === undefined) {
            text = normalizeSearchText(getText(record))
            cache.set(record, text)
        }
        return text
    }
}

/** Keeps the items whose normalised text contains every word of `query`. */
export const filterByQuery = <T>(
    items: T[],
    query: string,
    getSearchText: (item: T) => string,
): T[] => {
    const words = normalizeSearchText(query).match(/\S+/g)
    if (words === null) {
        return items
    }
    return items.filter(item => {
        const text = getSearchText(item)
        return words.every(word => text.includes(word))
    })
}
