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
            <AppText color="onDayCard">
                {total === 1 ? 'entry' : 'entries'}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    total: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACING.sm,
    },
})

export default DayTotal
