import React, { useEffect } from 'react'
import AppButton from '../components/atoms/AppButton'
import TextCard from '../components/molecules/TextCard'
import PremiumOffer from '../components/organisms/PremiumOffer'
import StackScreenLayout from '../components/organisms/StackScreenLayout'
import { useAppSelector } from '../hooks/useAppStore'
import { useSaveChange } from '../hooks/useSaveChange'
import { selectTier } from '../store/plan/selectors'
import { updatePlan } from '../store/plan/thunks'
import type { RootScreenProps } from '../types/navigation'

const PlanChoiceScreen: React.FC<RootScreenProps<'PlanChoice'>> = ({
    navigation,
}) => {
    const saveChange = useSaveChange()
    const tier = useAppSelector(selectTier)

    useEffect(() => {
        saveChange(updatePlan({ isPlanChoiceResolved: true }))
    }, [saveChange])

    useEffect(() => {
        if (tier === 'premium') {
            navigation.goBack()
        }
    }, [navigation, tier])

    return (
        <StackScreenLayout
            footer={
                <AppButton
                    label="Carry on with Basic, free"
                    variant="outlined"
                    onPress={() => navigation.goBack()}
                />
            }>
            <TextCard
                title="Your free trial has ended"
                text="Everything you have logged is still here. Basic keeps entries, wins, links and stats."
            />
            <PremiumOffer />
        </StackScreenLayout>
    )
}

export default PlanChoiceScreen
