import React, { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { DialogContext } from '../../context/dialogContext'

/** Hides its children from screen readers while a dialog is open. Paper does so only on iOS. */
const DialogHost: React.FC<React.PropsWithChildren> = ({ children }) => {
    const [openCount, setOpenCount] = useState(0)

    const registerDialog = useCallback(() => {
        setOpenCount(count => count + 1)
        return () => setOpenCount(count => count - 1)
    }, [])

    return (
        <DialogContext value={registerDialog}>
            <View
                collapsable={false}
                aria-hidden={openCount > 0}
                style={styles.content}>
                {children}
            </View>
        </DialogContext>
    )
}

const styles = StyleSheet.create({
    content: { flex: 1 },
})

export default DialogHost
