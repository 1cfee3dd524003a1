import type { Settings, TimeOfDay } from '../../models/settings'
import {
    SETTINGS_DOCUMENT,
    updateDocument,
} from '../../services/local/documents'
import type { AppThunk } from '../types'
import { selectSettings, settingsChanged } from './slice'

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

export const disableReminder =
    (): AppThunk =>
    async (dispatch, _getState, { reminders }) => {
        await reminders.cancelReminder()
        await dispatch(updateSettings({ reminderTime: null }))
    }

/** Leaves the reminder off when notifications are not allowed. */
export const enableReminder =
    (time: TimeOfDay): AppThunk =>
    async (dispatch, _getState, { reminders }) => {
        const isAllowed = await reminders.requestPermission()
        await (isAllowed
            ? reminders.scheduleReminder(time)
            : reminders.cancelReminder())
        await dispatch(
            updateSettings({
                reminderTime: isAllowed ? time : null,
                isReminderDenied: !isAllowed,
            }),
        )
    }

/** Android's daily repeat moves by an hour at a clock change, and a permission can be withdrawn. */
export const renewReminder = (): AppThunk => async (dispatch, getState) => {
    const { reminderTime } = selectSettings(getState())
    if (reminderTime !== null) {
        await dispatch(enableReminder(reminderTime))
    }
}
