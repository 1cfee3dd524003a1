import { createRequiredContext } from './requiredContext'

export interface Confirmation {
    title: string
    message: string
    confirmLabel: string
    cancelLabel?: string
    isDestructive?: boolean
}

/** Resolves to true when the user confirms, and to false when the dialog is dismissed. */
export type RequestConfirmation = (
    confirmation: Confirmation,
) => Promise<boolean>

export const [ConfirmationContext, useRequestConfirmation] =
    createRequiredContext<RequestConfirmation>('ConfirmationContext')
