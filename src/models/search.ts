/** Keeps the items whose text contains every word of `query`, in any letter case. */
export const filterByQuery = <T>(
    items: T[],
    query: string,
    getText: (item: T) => string,
): T[] => {
    const words = query.toLowerCase().match(/\S+/g)
    if (words === null) {
        return items
    }
    return items.filter(item => {
        const text = getText(item).toLowerCase()
        return words.every(word => text.includes(word))
    })
}
