import React from 'react'
import LoadingIndicator from '../components/atoms/LoadingIndicator'
import TextCard from '../components/molecules/TextCard'
import ExportForm from '../components/organisms/ExportForm'
import PremiumOffer from '../components/organisms/PremiumOffer'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { selectHasPremiumFeatures } from '../store/plan/selectors'
import { selectIsReady } from '../store/startup/slice'

const ExportScreen: React.FC = () => {
    const isReady = useAppSelector(selectIsReady)
    const hasPremiumFeatures = useAppSelector(selectHasPremiumFeatures)

    if (!hasPremiumFeatures) {
        return (
            <StackScreenLayout>
                <TextCard
                    title="Upgrade to export"
                    text="Spreadsheets are part of Premium. Everything you have logged is still here."
                />
                <PremiumOffer />
            </StackScreenLayout>
        )
    }
    return isReady ? <ExportForm /> : <LoadingIndicator />
}

export default ExportScreen
