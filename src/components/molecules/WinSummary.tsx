import React from 'react'
import { StyleSheet } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { getCategoryLabel } from '../../models/category'
import { formatPounds } from '../../models/money'
import { describeDelivery, type WinFields } from '../../models/win'
import { selectToday } from '../../store/calendar/slice'
import AppText from '../atoms/AppText'
import RecordSummary from './RecordSummary'

interface WinSummaryProps {
    win: WinFields
    dateText: string
}

const WinSummary: React.FC<WinSummaryProps> = ({ win, dateText }) => {
    const today = useAppSelector(selectToday)
    const isCounted = win.deliveryStatus !== 'not_received'
    // Any other category is clear from its icon.
    const categoryText = win.category === null ? getCategoryLabel(null) : null

    return (
        <RecordSummary
            category={win.category}
            title={win.item}
            details={[win.promoter, dateText, categoryText]}
            status={describeDelivery(win, today)}>
            {win.valuePence !== null && (
                <AppText
                    variant="heading"
                    color={isCounted ? 'accent' : 'secondaryText'}
                    style={!isCounted && styles.uncounted}>
                    {formatPounds(win.valuePence)}
                </AppText>
            )}
        </RecordSummary>
    )
}

const styles = StyleSheet.create({
    uncounted: { textDecorationLine: 'line-through' },
})

export default WinSummary
