import { createSelector } from '@reduxjs/toolkit'
import orderBy from 'lodash/orderBy'
import type { Win } from '../../models/win'
import type { RootState } from '../types'

/** The wins that are not deleted, newest first. */
export const selectWins = createSelector(
    [(state: RootState) => state.wins],
    (wins): Win[] =>
        orderBy(
            wins.filter(win => !win.deleted),
            win => win.dayDate + win.createdAt + win.id,
            'desc',
        ),
)

export const selectWinById = (
    state: RootState,
    id: string | undefined,
): Win | undefined => state.wins.find(win => win.id === id)
