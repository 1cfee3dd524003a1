import groupBy from 'lodash/groupBy'
import uniqBy from 'lodash/uniqBy'
import { getMonth, type Month } from './day'
import { cacheSearchText, filterByQuery, normalizeSearchText } from './search'
import type { Win } from './win'

const MAX_SUGGESTION_COUNT = 3

export interface WinSection {
    key: Month
    data: Win[]
}

/** Keeps the order of `wins`, within and between months. */
export const groupWinsByMonth = (wins: Win[]): WinSection[] =>
    Object.entries(groupBy(wins, win => getMonth(win.dayDate))).map(
        ([key, data]) => ({ key, data }),
    )

const getSearchText = cacheSearchText(
    (win: Win) => `${win.item} ${win.promoter ?? ''} ${win.notes ?? ''}`,
)

export const searchWins = (wins: Win[], query: string): Win[] =>
    filterByQuery(wins, query, getSearchText)

/** Each promoter once, ignoring letter case, in the order of `wins`. */
export const listPromoters = (wins: Win[]): string[] =>
    uniqBy(
        wins.flatMap(win => win.promoter ?? []),
        promoter => promoter.toLowerCase(),
    )

export const suggestPromoters = (
    promoters: string[],
    typedText: string,
): string[] => {
    if (typedText.trim() === '') {
        return []
    }
    return filterByQuery(promoters, typedText, normalizeSearchText)
        .filter(promoter => promoter !== typedText)
        .slice(0, MAX_SUGGESTION_COUNT)
}
