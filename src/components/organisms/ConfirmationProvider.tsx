import React, { useCallback, useState } from 'react'
import { Keyboard } from 'react-native'
import {
    type Confirmation,
    ConfirmationContext,
    type RequestConfirmation,
} from '../../context/confirmationContext'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'
import AppDialog from '../molecules/AppDialog'

interface PendingConfirmation extends Confirmation {
    resolve: (isConfirmed: boolean) => void
}

const ConfirmationProvider: React.FC<React.PropsWithChildren> = ({
    children,
}) => {
    const [pending, setPending] = useState<PendingConfirmation | null>(null)

    const requestConfirmation = useCallback<RequestConfirmation>(
        confirmation => {
            Keyboard.dismiss()
            return new Promise(resolve =>
                setPending({ ...confirmation, resolve }),
            )
        },
        [],
    )

    const closeDialog = (isConfirmed: boolean): void => {
        pending?.resolve(isConfirmed)
        setPending(null)
    }

    return (
        <ConfirmationContext value={requestConfirmation}>
            {children}
            {pending && (
                <AppDialog
                    title={pending.title}
                    onDismiss={() => closeDialog(false)}
                    actions={
                        <>
                            <AppButton
                                label={pending.cancelLabel ?? 'Cancel'}
                                variant="text"
                                onPress={() => closeDialog(false)}
                            />
                            <AppButton
                                label={pending.confirmLabel}
                                variant="text"
                                color={
                                    pending.isDestructive ? 'error' : 'primary'
                                }
                                onPress={() => closeDialog(true)}
                            />
                        </>
                    }>
                    <AppText color="secondaryText">{pending.message}</AppText>
                </AppDialog>
            )}
        </ConfirmationContext>
    )
}

export default ConfirmationProvider
