import React from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface SectionHeaderProps {
    title: string
    /** A count or total. */
    detail?: string
    /** A button or legend, shown at the end. */
    children?: React.ReactNode
}

const SectionHeader: React.FC<SectionHeaderProps> = ({
    title,
    detail,
    children,
}) => (
    <View style={[styles.row, styles.header]}>
        <View accessible role="heading" style={[styles.row, styles.heading]}>
            <AppText variant="heading">{title}</AppText>
            {detail !== undefined && (
                <AppText variant="heading" color="secondaryText">
                    {detail}
                </AppText>
            )}
        </View>
        {children}
    </View>
)

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
    },
    header: { minHeight: 40, paddingHorizontal: SPACING.xs },
    heading: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'space-between',
        columnGap: SPACING.sm,
    },
})

export default SectionHeader
