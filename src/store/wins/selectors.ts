import { createSelector } from '@reduxjs/toolkit'
import { sortByKey } from '../../models/sort'
import type { Win } from '../../models/win'
import { listPromoters } from '../../models/winList'
import type { RootState } from '../types'

/** The wins that are not deleted, newest first. */
export const selectWins = createSelector(
    [(state: RootState) => state.wins],
    (records): Win[] => {
        const wins = records.filter(win => !win.deleted)
        return sortByKey(
            wins,
            win => win.dayDate + win.createdAt + win.id,
        ).reverse()
    },
)

export const selectWinById = (
    state: RootState,
    id: string | undefined,
): Win | undefined => state.wins.find(win => win.id === id)

export const selectPromoters = createSelector([selectWins], listPromoters)

export const selectHasWins = (state: RootState): boolean =>
    state.wins.some(win => !win.deleted)
