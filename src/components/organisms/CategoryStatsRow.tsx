import React from 'react'
import { StyleSheet, View } from 'react-native'
import { getCategoryLabel } from '../../models/category'
import { formatPounds } from '../../models/money'
import type { CategoryTotals, Totals } from '../../models/stats'
import { computeShare, formatWinRate } from '../../models/statsFormat'
import { formatCount, formatEntryCount } from '../../models/text'
import { SPACING } from '../../theme/metrics'
import AppText from '../atoms/AppText'
import RecordSummary from '../molecules/RecordSummary'
import ShareBar from '../molecules/ShareBar'

interface CategoryStatsRowProps {
    totals: CategoryTotals
    overallTotals: Totals
}

const CategoryStatsRow: React.FC<CategoryStatsRowProps> = ({
    totals,
    overallTotals,
}) => {
    const { category, entryCount, prizePence, winCount } = totals
    return (
        <View accessible role="summary">
            <RecordSummary
                category={category}
                title={getCategoryLabel(category)}
                details={[
                    formatEntryCount(entryCount),
                    formatCount(winCount, 'win'),
                    formatWinRate(totals),
                ]}>
                {prizePence > 0 && (
                    <AppText variant="captionStrong" color="accent">
                        {formatPounds(prizePence)}
                    </AppText>
                )}
            </RecordSummary>
            <View style={styles.shares}>
                <ShareBar
                    label="Entries"
                    color="primary"
                    share={computeShare(entryCount, overallTotals.entryCount)}
                />
                {overallTotals.winCount > 0 && (
                    <ShareBar
                        label="Wins"
                        color="accent"
                        share={computeShare(winCount, overallTotals.winCount)}
                    />
                )}
                {overallTotals.prizePence > 0 && (
                    <ShareBar
                        label="Value"
                        color="accentMuted"
                        share={computeShare(
                            prizePence,
                            overallTotals.prizePence,
                        )}
                    />
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    shares: {
        marginTop: -SPACING.xs,
        paddingHorizontal: SPACING.md,
        paddingBottom: SPACING.md,
    },
})

export default CategoryStatsRow
