import {
    LINK_COLLECTION,
    loadRecords,
    WIN_COLLECTION,
} from '../../services/local/collections'
import {
    BACKUP_DOCUMENT,
    LINK_QUEUE_DOCUMENT,
    loadDocument,
    PLAN_DOCUMENT,
    SETTINGS_DOCUMENT,
} from '../../services/local/documents'
import {
    openInstallation,
    UnsupportedFormatError,
} from '../../services/local/installation'
import { loadMonthSummaries } from '../../services/local/summaries'
import { loadAccount } from '../account/sessionThunks'
import { recordsChanged } from '../actions'
import { backupChanged } from '../backup/slice'
import { readClock } from '../calendar/thunks'
import { linkQueueChanged } from '../linkQueue/slice'
import { planChanged } from '../plan/slice'
import { settingsChanged } from '../settings/slice'
import type { AppThunk } from '../types'
import { startupStatusChanged } from './slice'

const loadTodayData =
    (): AppThunk =>
    async (dispatch, _getState, { database }) => {
        const installation = await openInstallation(
            database,
            dispatch(readClock()),
        )
        const plan = await loadDocument(database, PLAN_DOCUMENT)
        dispatch(
            planChanged({
                ...plan,
                trialStartedAt: installation.firstLaunchAt,
            }),
        )
        dispatch(
            settingsChanged(await loadDocument(database, SETTINGS_DOCUMENT)),
        )
        const summaries = await loadMonthSummaries(database)
        dispatch(recordsChanged({ summaries }))
    }

const loadLinksAndWins =
    (): AppThunk =>
    async (dispatch, _getState, { database }) => {
        const links = await loadRecords(database, LINK_COLLECTION)
        dispatch(recordsChanged({ links }))
        dispatch(
            linkQueueChanged(await loadDocument(database, LINK_QUEUE_DOCUMENT)),
        )
        const wins = await loadRecords(database, WIN_COLLECTION)
        dispatch(recordsChanged({ wins }))
    }

/** Fills the store from storage, with what Today needs first. Reads no events. */
export const loadStoredData =
    (): AppThunk =>
    async (dispatch, _getState, { database }) => {
        dispatch(startupStatusChanged('loading'))
        try {
            await dispatch(loadTodayData())
            dispatch(startupStatusChanged('countsLoaded'))
            await dispatch(loadLinksAndWins())
            dispatch(
                backupChanged(await loadDocument(database, BACKUP_DOCUMENT)),
            )
            await dispatch(loadAccount())
            dispatch(startupStatusChanged('ready'))
        } catch (error) {
            console.warn('The stored data was not loaded.', error)
            dispatch(
                startupStatusChanged(
                    error instanceof UnsupportedFormatError
                        ? 'unsupportedFormat'
                        : 'readFailed',
                ),
            )
        }
    }
