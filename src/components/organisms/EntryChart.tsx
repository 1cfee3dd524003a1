import React, { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarChart, type barDataItem } from 'react-native-gifted-charts'
import { useTheme } from '../../hooks/useTheme'
import type { Bar, Chart } from '../../models/chart'
import { formatInteger } from '../../models/text'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import ChartLabels from '../molecules/ChartLabels'

const PLOT_HEIGHT = 88
const MAX_BAR_WIDTH = 36
// Keeps the first days of a new year visible beside whole years.
const MIN_BAR_SHARE = 0.04
// With more bars than this, a label for each would not fit.
const MAX_LABELLED_BAR_COUNT = 7

const describeBar = (bar: Bar): string =>
    `${bar.description}: ${formatInteger(bar.entryCount)}`

interface EntryChartProps {
    chart: Chart
}

const EntryChart: React.FC<EntryChartProps> = ({ chart: { bars, unit } }) => {
    const { colors } = useTheme()
    const [width, setWidth] = useState(0)
    const title = `Entries per ${unit}`
    const maxCount = Math.max(...bars.map(bar => bar.entryCount))
    const columnWidth = width / bars.length
    const barWidth = Math.min(columnWidth * 0.7, MAX_BAR_WIDTH)
    const spacing = columnWidth - barWidth
    const isFullyLabelled = bars.length <= MAX_LABELLED_BAR_COUNT
    const labelledBars = isFullyLabelled
        ? bars
        : [bars[0], bars[Math.floor(bars.length / 2)], bars[bars.length - 1]]
    const data = bars.map(({ entryCount }): barDataItem => ({
        value:
            entryCount === 0
                ? 0
                : Math.max(entryCount, maxCount * MIN_BAR_SHARE),
        frontColor:
            entryCount === maxCount ? colors.primary : colors.primaryMuted,
    }))

    return (
        <Card
            accessible
            role="img"
            aria-label={`${title}. ${bars.map(describeBar).join('. ')}`}
            style={styles.card}>
            <View style={styles.header}>
                <AppText variant="small" color="secondaryText">
                    {title}
                </AppText>
                {!isFullyLabelled && (
                    <AppText variant="small" color="secondaryText">
                        Highest: {formatInteger(maxCount)}
                    </AppText>
                )}
            </View>
            {isFullyLabelled && (
                <ChartLabels
                    labels={bars.map(bar => formatInteger(bar.entryCount))}
                    isPerBar
                />
            )}
            <View
                onLayout={event => setWidth(event.nativeEvent.layout.width)}
                style={styles.plot}>
                <BarChart
                    data={data}
                    width={width}
                    height={PLOT_HEIGHT}
                    maxValue={maxCount}
                    barWidth={barWidth}
                    barBorderRadius={barWidth / 5}
                    spacing={spacing}
                    // gifted-charts applies this twice, and half a gap centres the bars.
                    initialSpacing={spacing / 4}
                    endSpacing={0}
                    yAxisExtraHeight={0}
                    yAxisLabelWidth={0}
                    yAxisThickness={0}
                    xAxisLabelsHeight={0}
                    xAxisColor={colors.divider}
                    hideYAxisText
                    hideRules
                    disablePress
                    disableScroll
                />
            </View>
            <ChartLabels
                labels={labelledBars.map(bar => bar.axisLabel)}
                isPerBar={isFullyLabelled}
            />
        </Card>
    )
}

const styles = StyleSheet.create({
    card: { gap: SPACING.xs, padding: SPACING.md },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
    },
    plot: { height: PLOT_HEIGHT + 2, overflow: 'hidden' },
})

export default EntryChart
