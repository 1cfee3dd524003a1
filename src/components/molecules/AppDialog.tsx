import React, { useEffect } from 'react'
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native'
import { Modal, Portal } from 'react-native-paper'
import { useRegisterDialog } from '../../context/dialogContext'
import { useTheme } from '../../hooks/useTheme'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface AppDialogProps {
    title: string
    /** Buttons, in a row at the end. */
    actions: React.ReactNode
    onDismiss: () => void
    children: React.ReactNode
}

/** Open for as long as it is mounted. Its children are rendered outside the navigator. */
const AppDialog: React.FC<AppDialogProps> = ({
    title,
    actions,
    onDismiss,
    children,
}) => {
    const { colors } = useTheme()
    const registerDialog = useRegisterDialog()
    useEffect(() => registerDialog(), [registerDialog])

    return (
        <Portal>
            <KeyboardAvoidingView
                behavior="padding"
                style={StyleSheet.absoluteFill}>
                <View style={styles.visibleArea}>
                    <Modal
                        visible
                        onDismiss={onDismiss}
                        style={styles.wrapper}
                        contentContainerStyle={[
                            styles.dialog,
                            { backgroundColor: colors.surface },
                        ]}>
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}>
                            <AppText role="heading" variant="title">
                                {title}
                            </AppText>
                            {children}
                            <View style={styles.actions}>{actions}</View>
                        </ScrollView>
                    </Modal>
                </View>
            </KeyboardAvoidingView>
        </Portal>
    )
}

const styles = StyleSheet.create({
    visibleArea: { flex: 1 },
    // Not a maxHeight on the dialog, which Paper applies to an inner view on iOS.
    wrapper: { paddingVertical: SPACING.xl },
    dialog: {
        flexShrink: 1,
        alignSelf: 'center',
        width: '88%',
        maxWidth: 400,

        borderRadius: SPACING.xl,
    },
    content: {
        gap: SPACING.md,
        padding: SPACING.xl,
        paddingBottom: SPACING.md,
    },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        marginRight: -SPACING.md,
    },
})

export default AppDialog
