import { createWin, type Win, type WinFields } from '../../models/win'
import {
    storeRecords,
    updateRecords,
    WIN_COLLECTION,
} from '../../services/local/collections'
import { recordsChanged } from '../actions'
import { confettiStarted } from '../celebration/slice'
import { selectSettings } from '../settings/slice'
import type { AppThunk } from '../types'

const celebrateWin =
    (): AppThunk<void> =>
    (dispatch, getState, { sounds }) => {
        const { confettiOn, soundOn } = selectSettings(getState())
        if (soundOn) {
            sounds.playSound('fanfare')
        }
        if (confettiOn) {
            dispatch(confettiStarted())
        }
    }

export const addWin =
    (fields: WinFields): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const wins = [createWin(fields, clock.getNow())]
        await storeRecords(database, WIN_COLLECTION, wins)
        dispatch(recordsChanged({ wins }))
        dispatch(celebrateWin())
    }

export const updateWins =
    (ids: string[], changes: Partial<Win>): AppThunk =>
    async (dispatch, _getState, { clock, database }) => {
        const wins = await updateRecords(
            database,
            WIN_COLLECTION,
            ids,
            changes,
            clock.getNow(),
        )
        dispatch(recordsChanged({ wins }))
    }
