import React from 'react'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { RADIUS, SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'

interface LabelledProgressProps {
    label: string
    /** From 0 to 1. Without it the bar shows only that work is in progress. */
    progress?: number
}

const LabelledProgress: React.FC<LabelledProgressProps> = ({
    label,
    progress,
}) => (
    <View style={styles.container}>
        <AppText
            accessibilityLiveRegion="polite"
            variant="heading"
            style={styles.label}>
            {label}
        </AppText>
        <View style={styles.bar}>
            <ProgressBar
                aria-label={label}
                progress={progress}
                indeterminate={progress === undefined}
                style={styles.bar}
            />
        </View>
    </View>
)

const styles = StyleSheet.create({
    container: { alignSelf: 'stretch', gap: SPACING.sm },
    label: { textAlign: 'center' },
    bar: { height: SPACING.sm, borderRadius: RADIUS.pill },
})

export default LabelledProgress
