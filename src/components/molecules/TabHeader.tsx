import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING, TAB_HEADER_HEIGHT } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface TabHeaderProps {
    title: string
    /** Icon buttons, shown at the end. */
    children?: React.ReactNode
}

const TabHeader: React.FC<TabHeaderProps> = ({ title, children }) => (
    <View style={styles.header}>
        <AppText role="heading" variant="headline" style={styles.title}>
            {title}
        </AppText>
        {children}
    </View>
)

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: TAB_HEADER_HEIGHT,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
    },
    title: { flex: 1 },
})

export default TabHeader
