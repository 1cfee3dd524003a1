import React from 'react'
import PrivacyButton from '../components/molecules/PrivacyButton'
import AccountCards from '../components/organisms/AccountCards'
import BackupCard from '../components/organisms/BackupCard'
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
            <BackupCard />
            {tier !== 'premium' && <PremiumOffer />}
            <AccountCards />
            <PrivacyButton />
        </StackScreenLayout>
    )
}

export default PlanAccountScreen
