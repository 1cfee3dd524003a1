import type { Settings } from '../../models/settings'
import {
    SETTINGS_DOCUMENT,
    updateDocument,
} from '../../services/local/documents'
import type { AppThunk } from '../types'
import { settingsChanged } from './slice'

export const updateSettings =
    (changes: Partial<Settings>): AppThunk =>
    async (dispatch, _getState, { database }) => {
        const settings = await updateDocument(
            database,
            SETTINGS_DOCUMENT,
            changes,
        )
        dispatch(settingsChanged(settings))
    }
