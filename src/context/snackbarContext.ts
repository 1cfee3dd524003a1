import { createRequiredContext } from './requiredContext'

export interface SnackbarMessage {
    text: string
    onUndo?: () => void
}

/** Replaces the current message. Null only hides it. */
export type ShowSnackbar = (message: SnackbarMessage | null) => void

export const [SnackbarContext, useShowSnackbar] =
    createRequiredContext<ShowSnackbar>('SnackbarContext')
