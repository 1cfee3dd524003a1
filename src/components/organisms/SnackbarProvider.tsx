import uniqueId from 'lodash/uniqueId'
import React, { useCallback, useState } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import {
    type ShowSnackbar,
    SnackbarContext,
    type SnackbarMessage,
} from '../../context/snackbarContext'
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics'

const DURATION_MS = 6000

const SnackbarProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [message, setMessage] = useState<
        (SnackbarMessage & { id: string }) | null
    >(null)

    const showSnackbar = useCallback<ShowSnackbar>(nextMessage => {
        if (nextMessage === null) {
            setMessage(null)
            return
        }
        // An open keyboard would cover the snackbar.
        Keyboard.dismiss()
        // Paper marks it as a live region, which only Android announces.
        AccessibilityInfo.announceForAccessibility(nextMessage.text)
        setMessage({ ...nextMessage, id: uniqueId() })
    }, [])

    return (
        <SnackbarContext value={showSnackbar}>
            {children}
            {message && (
                <Snackbar
                    // A new key restarts the timeout.
                    key={message.id}
                    visible
                    accessibilityLiveRegion="none"
                    duration={DURATION_MS}
                    action={
                        message.onUndo && {
                            label: 'Undo',
                            onPress: message.onUndo,
                            hitSlop: SPACING.xs,
                        }
                    }
                    onDismiss={() => setMessage(null)}
                    style={styles.snackbar}
                    wrapperStyle={styles.wrapper}>
                    {message.text}
                </Snackbar>
            )}
        </SnackbarContext>
    )
}

const styles = StyleSheet.create({
    snackbar: { borderRadius: RADIUS.control },
    wrapper: { bottom: TAB_BAR_HEIGHT },
})

export default SnackbarProvider
