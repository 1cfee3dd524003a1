import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../../hooks/useTheme'
import { formatShare } from '../../models/statsFormat'
import type { ColorName } from '../../theme/colors'
import { RADIUS, SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface ShareBarProps {
    label: string
    /** From 0 to 1. */
    share: number
    color: ColorName
}

const ShareBar: React.FC<ShareBarProps> = ({ label, share, color }) => {
    const { colors } = useTheme()
    return (
        <View style={styles.row}>
            <AppText variant="small" color="secondaryText" style={styles.label}>
                {label}
            </AppText>
            <View
                style={[styles.track, { backgroundColor: colors.background }]}>
                <View
                    style={[
                        styles.bar,
                        {
                            width: `${share * 100}%`,
                            backgroundColor: colors[color],
                        },
                    ]}
                />
            </View>
            <AppText variant="small" style={styles.share}>
                {formatShare(share)}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    label: { minWidth: 44 },
    track: { flex: 1, borderRadius: RADIUS.pill },
    bar: { height: SPACING.sm, borderRadius: RADIUS.pill },
    share: { minWidth: 36, textAlign: 'right' },
})

export default ShareBar
