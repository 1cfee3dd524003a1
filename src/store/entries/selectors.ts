import some from 'lodash/some'
import type { CategoryId } from '../../models/category'
import {
    type DaySummary,
    getDaySummary,
    getDayTotal,
    getEntryCount,
    type MonthSummaries,
} from '../../models/daySummary'
import { selectShownDay } from '../calendar/slice'
import type { RootState } from '../types'

export const selectMonthSummaries = (state: RootState): MonthSummaries =>
    state.summaries

const selectShownDaySummary = (state: RootState): DaySummary =>
    getDaySummary(state.summaries, selectShownDay(state))

export const selectShownEntryCount = (
    state: RootState,
    category: CategoryId,
): number => getEntryCount(selectShownDaySummary(state), category)

export const selectShownDayTotal = (state: RootState): number =>
    getDayTotal(selectShownDaySummary(state))

export const selectHasEntries = (state: RootState): boolean =>
    some(state.summaries, monthSummary =>
        some(monthSummary, summary => getDayTotal(summary) > 0),
    )
