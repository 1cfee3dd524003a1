import React from 'react'
import { useAppSelector } from '../../hooks/useAppStore'
import { formatLongDay, toDayDate } from '../../models/day'
import { formatCount } from '../../models/text'
import { selectTier, selectTrialDaysLeft } from '../../store/plan/selectors'
import { selectPlan } from '../../store/plan/slice'
import BillingStatusNote from '../molecules/BillingStatusNote'
import TextCard from '../molecules/TextCard'

const CurrentPlanCard: React.FC = () => {
    const tier = useAppSelector(selectTier)
    const trialDaysLeft = useAppSelector(selectTrialDaysLeft)
    const { premiumExpiresAt, willRenew } = useAppSelector(selectPlan)

    if (tier === 'premium' && premiumExpiresAt !== null) {
        const expiryDay = formatLongDay(toDayDate(new Date(premiumExpiresAt)))
        return (
            <TextCard
                title="Premium"
                text={
                    willRenew
                        ? `Renews on ${expiryDay}. You can cancel it in your phone’s app store.`
                        : `Cancelled. You keep Premium until ${expiryDay}.`
                }>
                <BillingStatusNote />
            </TextCard>
        )
    }
    if (trialDaysLeft !== null) {
        return (
            <TextCard
                title={`Free trial: ${formatCount(trialDaysLeft, 'day')} left`}
                text="After that, backup and export lock. Everything else stays free, and nothing is charged."
            />
        )
    }
    return (
        <TextCard
            title="Basic"
            text="Entries, wins, links and stats are free. Backup and export are locked."
        />
    )
}

export default CurrentPlanCard
