import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatShortDay } from '../../models/day'
import { formatPounds } from '../../models/money'
import { countActiveDays, type Stats } from '../../models/stats'
import {
    formatDailyAverage,
    formatOdds,
    formatWinRate,
    NO_VALUE,
} from '../../models/statsFormat'
import { formatCount, formatInteger } from '../../models/text'
import { selectToday } from '../../store/calendar/slice'
import { SPACING } from '../../theme/metrics'
import StatTile from '../molecules/StatTile'

interface StatGridProps {
    stats: Stats
    /** Shows only entries, wins and prize value. */
    isTotalsOnly?: boolean
}

const StatGrid: React.FC<StatGridProps> = ({ stats, isTotalsOnly = false }) => {
    const today = useAppSelector(selectToday)
    const { activeRange, bestDay } = stats

    return (
        <View style={styles.grid}>
            <View style={styles.row}>
                <StatTile
                    label="Entries"
                    value={formatInteger(stats.entryCount)}
                />
                <StatTile label="Wins" value={formatInteger(stats.winCount)} />
                <StatTile
                    label="Prize value"
                    value={formatPounds(stats.prizePence)}
                    color="accent"
                />
            </View>
            {!isTotalsOnly && (
                <View style={styles.row}>
                    <StatTile
                        label="Daily average"
                        value={formatDailyAverage(stats)}
                        detail={
                            activeRange &&
                            formatCount(countActiveDays(stats), 'day')
                        }
                    />
                    <StatTile
                        label="Best day"
                        value={
                            bestDay
                                ? formatInteger(bestDay.entryCount)
                                : NO_VALUE
                        }
                        detail={
                            bestDay && formatShortDay(bestDay.dayDate, today)
                        }
                    />
                    <StatTile
                        label="Win rate"
                        value={formatWinRate(stats)}
                        detail={formatOdds(stats)}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    grid: { gap: SPACING.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default StatGrid
