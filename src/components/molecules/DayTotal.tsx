import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { selectShownDayTotal } from '../../store/entries/selectors'
import { SPACING } from '../../theme/metrics'
import AnimatedCount from '../atoms/AnimatedCount'
import AppText from '../atoms/AppText'

const DayTotal: React.FC = () => {
    const total = useAppSelector(selectShownDayTotal)
    return (
        <View accessible style={styles.total}>
            <AnimatedCount
                testID="day-total"
                count={total}
                variant="display"
                color="onDayCard"
            />
            {/* A second line would move the tiles as the total grows. */}
            <AppText
                color="onDayCard"
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.unit}>
                {total === 1 ? 'entry' : 'entries'}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    total: {
        flexDirection: 'row',
        alignItems: 'baseline',
        columnGap: SPACING.sm,
    },
    unit: { flexShrink: 1 },
})

export default DayTotal
