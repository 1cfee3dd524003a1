/** One line with single spaces and composed accents. */
export const normalizeLine = (text: string): string =>
    text.replace(/\s+/g, ' ').normalize()

/** Lower case, with full-width and other compatibility forms replaced. */
export const foldCase = (text: string): string =>
    text.normalize('NFKC').toLowerCase()

/** The runs of letters and of digits, in lower case. */
export const splitWords = (text: string): string[] =>
    foldCase(text).match(/[a-z]+|\d+/g) ?? []

/**
 * Returns a lookup that ignores letter case, spaces, punctuation and `stopWords`.
 * Each item of `aliases` is a comma-separated list.
 */
export const createAliasLookup = <Value extends string>(
    aliases: Record<Value, string>,
    stopWords: string[],
): ((text: string) => Value | null) => {
    const getKey = (text: string): string =>
        splitWords(text)
            .filter(word => !stopWords.includes(word))
            .join('') || text.trim()
    const valuesByKey = new Map(
        (Object.keys(aliases) as Value[]).flatMap(value =>
            aliases[value].split(',').map(alias => [getKey(alias), value]),
        ),
    )
    return text => valuesByKey.get(getKey(text)) ?? null
}
