import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface SectionHeaderProps {
    title: string
    /** A count or total, shown at the end. */
    detail?: string
    children?: React.ReactNode
}

const SectionHeader: React.FC<SectionHeaderProps> = ({
    title,
    detail,
    children,
}) => (
    <View accessible role="heading" style={styles.header}>
        <AppText variant="heading" style={styles.title}>
            {title}
        </AppText>
        {children}
        {detail !== undefined && (
            <AppText variant="heading" color="secondaryText">
                {detail}
            </AppText>
        )}
    </View>
)

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        minHeight: 40,
        paddingHorizontal: SPACING.xs,
    },
    title: { flexGrow: 1, flexShrink: 1 },
})

export default SectionHeader
