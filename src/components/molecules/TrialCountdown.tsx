import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatCount } from '../../models/text'
import { selectTrialDaysLeft } from '../../store/plan/selectors'
import AppText from '../atoms/AppText'

const WARNING_DAY_COUNT = 3

const TrialCountdown: React.FC = () => {
    const daysLeft = useAppSelector(selectTrialDaysLeft)
    if (daysLeft === null) {
        return null
    }
    const duration = formatCount(daysLeft, 'day')
    return (
        <AppText variant="small" color="onDayCard">
            {daysLeft > WARNING_DAY_COUNT
                ? `Free trial: ${duration} left`
                : `Trial: backup and export lock in ${duration}`}
        </AppText>
    )
}

export default TrialCountdown
