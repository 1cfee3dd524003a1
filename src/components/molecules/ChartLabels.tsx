import React from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '../atoms/AppText'

// A label has only its bar's width. The chart's text alternative has every figure.
const MAX_FONT_SCALE = 1.3

interface ChartLabelsProps {
    labels: string[]
    /** Centres each label on a bar. Otherwise the labels span the chart from edge to edge. */
    isPerBar: boolean
}

const ChartLabels: React.FC<ChartLabelsProps> = ({ labels, isPerBar }) => (
    <View style={styles.row}>
        {labels.map((label, index) => (
            <AppText
                key={index}
                variant="small"
                color="secondaryText"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={isPerBar && styles.barLabel}>
                {label}
            </AppText>
        ))}
    </View>
)

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    barLabel: { flex: 1, textAlign: 'center' },
})

export default ChartLabels
