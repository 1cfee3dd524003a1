import { useNavigation } from '@react-navigation/native'
import { useShowSnackbar } from '../context/snackbarContext'
import type { LinkOutcome } from '../models/linkStep'
import {
    selectCurrentLink,
    selectIsQueueActive,
} from '../store/linkQueue/selectors'
import { advanceLinkQueue, startLinkQueue } from '../store/linkQueue/thunks'
import type { AppThunk } from '../store/types'
import { useDoubleTapGuard } from './useDoubleTapGuard'
import { useOpenUrl } from './useOpenUrl'
import { useSaveChange } from './useSaveChange'

interface LinkQueueActions {
    startQueue(): void
    advanceQueue(linkId: string, outcome: LinkOutcome): void
}

/** Each action stores its change, and then shows and opens the link that has become current. */
export const useLinkQueueActions = (): LinkQueueActions => {
    const navigation = useNavigation()
    const openUrl = useOpenUrl()
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()

    const saveAndOpenLink = useDoubleTapGuard((thunk: AppThunk) =>
        saveChange(async (dispatch, getState) => {
            await dispatch(thunk)
            const link = selectCurrentLink(getState())
            if (link && selectIsQueueActive(getState())) {
                // An earlier snackbar would cover the queue's buttons.
                showSnackbar(null)
                navigation.navigate('DueLinkQueue')
                openUrl(link.url)
            }
        }),
    )

    return {
        startQueue: () => saveAndOpenLink(startLinkQueue()),
        advanceQueue: (linkId, outcome) =>
            saveAndOpenLink(advanceLinkQueue(linkId, outcome)),
    }
}
