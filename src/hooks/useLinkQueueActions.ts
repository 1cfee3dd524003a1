import { useNavigation } from '@react-navigation/native'
import { useRef } from 'react'
import type { LinkOutcome } from '../models/linkStep'
import {
    selectCurrentLink,
    selectIsQueueActive,
} from '../store/linkQueue/selectors'
import { advanceLinkQueue, startLinkQueue } from '../store/linkQueue/thunks'
import type { AppThunk } from '../store/types'
import { useOpenUrl } from './useOpenUrl'
import { useSaveChange } from './useSaveChange'

const DOUBLE_TAP_INTERVAL_MS = 400

interface LinkQueueActions {
    startQueue(): void
    advanceQueue(linkId: string, outcome: LinkOutcome): void
}

/** Each action stores its change, and then shows and opens the link that has become current. */
export const useLinkQueueActions = (): LinkQueueActions => {
    const navigation = useNavigation()
    const openUrl = useOpenUrl()
    const saveChange = useSaveChange()
    const isLockedRef = useRef(false)

    const saveAndOpenLink = async (thunk: AppThunk): Promise<void> => {
        // The second press of a double tap would mark a link that the user has not seen.
        if (isLockedRef.current) {
            return
        }
        isLockedRef.current = true
        await saveChange(async (dispatch, getState) => {
            await dispatch(thunk)
            const link = selectCurrentLink(getState())
            if (link && selectIsQueueActive(getState())) {
                navigation.navigate('DueLinkQueue')
                openUrl(link.url)
            }
        })
        setTimeout(() => (isLockedRef.current = false), DOUBLE_TAP_INTERVAL_MS)
    }

    return {
        startQueue: () => saveAndOpenLink(startLinkQueue()),
        advanceQueue: (linkId, outcome) =>
            saveAndOpenLink(advanceLinkQueue(linkId, outcome)),
    }
}
