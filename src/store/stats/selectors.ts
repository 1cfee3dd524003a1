import { createSelector } from '@reduxjs/toolkit'
import { getDateRange, type Period } from '../../models/period'
import { computeStats, listLoggedDays } from '../../models/stats'
import { selectToday } from '../calendar/slice'
import { selectMonthSummaries } from '../entries/selectors'
import type { RootState } from '../types'
import { selectWins } from '../wins/selectors'

const selectLoggedDays = createSelector([selectMonthSummaries], listLoggedDays)

export const selectStats = createSelector(
    [
        selectLoggedDays,
        selectWins,
        selectToday,
        (_state: RootState, period: Period) => period,
    ],
    (loggedDays, wins, today, period) =>
        computeStats(loggedDays, wins, getDateRange(period, today)),
)
