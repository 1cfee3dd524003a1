import groupBy from 'lodash/groupBy'
import { getMonth, type Month } from './day'
import type { Win } from './win'

export interface WinSection {
    key: Month
    data: Win[]
}

/** Keeps the order of `wins`, within and between months. */
export const groupWinsByMonth = (wins: Win[]): WinSection[] =>
    Object.entries(groupBy(wins, win => getMonth(win.dayDate))).map(
        ([key, data]) => ({ key, data }),
    )
