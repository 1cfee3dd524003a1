import { createSelector } from '@reduxjs/toolkit'
import { getDateRange, type Period } from '../../models/period'
import { computeStats } from '../../models/stats'
import { selectToday } from '../calendar/slice'
import { selectMonthSummaries } from '../entries/selectors'
import type { RootState } from '../types'
import { selectWins } from '../wins/selectors'

export const selectStats = createSelector(
    [
        selectMonthSummaries,
        selectWins,
        selectToday,
        (_state: RootState, period: Period) => period,
    ],
    (summaries, wins, today, period) =>
        computeStats(summaries, wins, getDateRange(period, today)),
)
