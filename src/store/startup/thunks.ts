import {
    LINK_COLLECTION,
    loadRecords,
    WIN_COLLECTION,
} from '../../services/local/collections'
import { loadDocument, SETTINGS_DOCUMENT } from '../../services/local/documents'
import {
    openInstallation,
    UnsupportedFormatError,
} from '../../services/local/installation'
import { loadMonthSummaries } from '../../services/local/summaries'
import { recordsChanged } from '../actions'
import { readClock } from '../calendar/thunks'
import { settingsChanged } from '../settings/slice'
import type { AppThunk } from '../types'
import { startupStatusChanged } from './slice'

/** Fills the store from storage, with what Today needs first. Reads no events. */
export const loadStoredData =
    (): AppThunk =>
    async (dispatch, _getState, { database }) => {
        dispatch(startupStatusChanged('loading'))
        try {
            await openInstallation(database, dispatch(readClock()))
            dispatch(
                settingsChanged(
                    await loadDocument(database, SETTINGS_DOCUMENT),
                ),
            )
            const summaries = await loadMonthSummaries(database)
            dispatch(recordsChanged({ summaries }))
            dispatch(startupStatusChanged('countsLoaded'))

            const links = await loadRecords(database, LINK_COLLECTION)
            dispatch(recordsChanged({ links }))
            const wins = await loadRecords(database, WIN_COLLECTION)
            dispatch(recordsChanged({ wins }))
            dispatch(startupStatusChanged('ready'))
        } catch (error) {
            dispatch(
                startupStatusChanged(
                    error instanceof UnsupportedFormatError
                        ? 'unsupportedFormat'
                        : 'readFailed',
                ),
            )
        }
    }
