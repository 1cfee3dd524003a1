import React from 'react'
import CurrentPlanCard from '../components/organisms/CurrentPlanCard'
import PremiumOffer from '../components/organisms/PremiumOffer'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { selectTier } from '../store/plan/selectors'

const PlanAccountScreen: React.FC = () => {
    const tier = useAppSelector(selectTier)
    return (
        <StackScreenLayout>
            <CurrentPlanCard />
            {tier !== 'premium' && <PremiumOffer />}
        </StackScreenLayout>
    )
}

export default PlanAccountScreen
