import { useShowSnackbar } from '../context/snackbarContext'
import type { DeliveryStatus, Win } from '../models/win'
import { updateWins } from '../store/wins/thunks'
import { useDoubleTapGuard } from './useDoubleTapGuard'
import { useSaveChange } from './useSaveChange'

export const useMarkReceived = (): ((win: Win) => void) => {
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()

    const saveStatus = (
        win: Win,
        deliveryStatus: DeliveryStatus,
    ): Promise<boolean> => saveChange(updateWins([win.id], { deliveryStatus }))

    return useDoubleTapGuard(async (win: Win) => {
        if (await saveStatus(win, 'received')) {
            showSnackbar({
                text: 'Marked as received',
                onUndo: () => saveStatus(win, 'pending'),
            })
        }
    })
}
