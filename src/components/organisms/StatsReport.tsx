import React, { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useFocusedSelector } from '../../hooks/useFocusedSelector'
import { computeChart } from '../../models/chart'
import { createChoices } from '../../models/choice'
import { formatLongDay } from '../../models/day'
import type { Period } from '../../models/period'
import { selectStats } from '../../store/stats/selectors'
import { SPACING } from '../../theme/metrics'
import Card from '../atoms/Card'
import InlineNote from '../molecules/InlineNote'
import PeriodPicker from '../molecules/PeriodPicker'
import SectionHeader from '../molecules/SectionHeader'
import WinSummary from '../molecules/WinSummary'
import CategoryStatsRow from './CategoryStatsRow'
import EntryChart from './EntryChart'
import StatGrid from './StatGrid'

const PERIOD_CHOICES = createChoices({
    last7Days: '7 days',
    last30Days: '30 days',
    month: 'Month',
    year: 'Year',
    all: 'All',
})

const StatsReport: React.FC = () => {
    const [period, setPeriod] = useState<Period>({
        kind: 'last7Days',
        offset: 0,
    })
    const stats = useFocusedSelector(state => selectStats(state, period))
    const { activeRange, categories, loggedDays, topPrize } = stats

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <PeriodPicker
                choices={PERIOD_CHOICES}
                period={period}
                onChange={setPeriod}
            />
            <StatGrid stats={stats} />
            {stats.winCount > stats.ratedWinCount && (
                <InlineNote text="Imported wins count in wins and prize value, but not in win rates." />
            )}
            {activeRange && loggedDays.length > 0 && (
                <EntryChart chart={computeChart(loggedDays, activeRange)} />
            )}
            {categories.length === 0 ? (
                <InlineNote text="Nothing was logged in this period. Try a longer one." />
            ) : (
                <View>
                    <SectionHeader title="Where your time goes" />
                    <Card>
                        {categories.map(totals => (
                            <CategoryStatsRow
                                key={String(totals.category)}
                                totals={totals}
                                overallTotals={stats}
                            />
                        ))}
                    </Card>
                </View>
            )}
            {topPrize && (
                <View>
                    <SectionHeader title="Top prize" />
                    <Card>
                        <WinSummary
                            win={topPrize}
                            dateText={formatLongDay(topPrize.dayDate)}
                        />
                    </Card>
                </View>
            )}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    content: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.xl,
    },
})

export default StatsReport
