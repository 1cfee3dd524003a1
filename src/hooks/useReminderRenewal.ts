import { useEffect } from 'react'
import { selectIsForeground } from '../store/calendar/slice'
import { renewReminder } from '../store/settings/thunks'
import { useAppSelector } from './useAppStore'
import { useSaveChange } from './useSaveChange'

/** Renews the reminder at launch and on each return to the foreground. */
export const useReminderRenewal = (): void => {
    const saveChange = useSaveChange()
    const isForeground = useAppSelector(selectIsForeground)

    useEffect(() => {
        if (isForeground) {
            saveChange(renewReminder(), 'Your daily reminder couldn’t be set.')
        }
    }, [isForeground, saveChange])
}
