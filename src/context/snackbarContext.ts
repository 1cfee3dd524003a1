import { createRequiredContext } from './requiredContext'

export interface SnackbarMessage {
    text: string
    onUndo?: () => void
}

export const [SnackbarContext, useShowSnackbar] =
    createRequiredContext<(message: SnackbarMessage) => void>('SnackbarContext')
