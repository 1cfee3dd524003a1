import React from 'react'
import { StyleSheet, View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { useSaveChange } from '../../hooks/useSaveChange'
import { useTheme } from '../../hooks/useTheme'
import { useTodayNotice } from '../../hooks/useTodayNotice'
import { selectIsPastDayShown } from '../../store/calendar/slice'
import { selectShownDayTotal } from '../../store/entries/selectors'
import { undoEntry } from '../../store/entries/thunks'
import { SPACING } from '../../theme/metrics'
import AppButton from '../atoms/AppButton'
import Card from '../atoms/Card'
import DayTotal from '../molecules/DayTotal'
import NoticeStrip from '../molecules/NoticeStrip'
import TrialCountdown from '../molecules/TrialCountdown'

const DayCard: React.FC = () => {
    const { colors } = useTheme()
    const saveChange = useSaveChange()
    const notice = useTodayNotice()
    const isPastDayShown = useAppSelector(selectIsPastDayShown)
    const hasEntries = useAppSelector(state => selectShownDayTotal(state) > 0)
    const backgroundColor = isPastDayShown
        ? colors.pastDayCard
        : colors.todayCard

    return (
        <Card style={{ backgroundColor }}>
            <View style={styles.totalRow}>
                <View style={styles.total}>
                    <DayTotal />
                    <TrialCountdown />
                </View>
                <AppButton
                    label="Undo"
                    aria-label="Undo last entry"
                    icon="undo"
                    variant="text"
                    color="onDayCard"
                    disabled={!hasEntries}
                    onPress={() => saveChange(undoEntry())}
                />
            </View>
            <NoticeStrip notice={notice} />
        </Card>
    )
}

const styles = StyleSheet.create({
    totalRow: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 68,
        paddingLeft: SPACING.lg,
    },
    total: { flex: 1, paddingVertical: SPACING.xs },
})

export default DayCard
