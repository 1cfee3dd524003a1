import React from 'react'
import { View } from 'react-native'
import { useAppSelector } from '../../hooks/useAppStore'
import { usePurchase } from '../../hooks/usePurchase'
import { selectPlan } from '../../store/plan/slice'
import AppButton from '../atoms/AppButton'
import AppText from '../atoms/AppText'
import Card from '../atoms/Card'
import BillingStatusNote from '../molecules/BillingStatusNote'
import InlineNote from '../molecules/InlineNote'

const PremiumOffer: React.FC = () => {
    const { yearlyPrice } = useAppSelector(selectPlan)
    const { activeOperation, runOperation } = usePurchase()

    return (
        <Card isPadded>
            <AppText role="heading" variant="title">
                Luckpenny Premium
            </AppText>
            <InlineNote
                icon="cloud-check-outline"
                text="Every tap backed up, ready for a new phone"
            />
            <InlineNote
                icon="file-table-outline"
                text="Spreadsheets of your entries and wins"
            />
            <AppText variant="caption" color="secondaryText">
                Renews every year until you cancel it in your phone’s app store.
            </AppText>
            <BillingStatusNote />
            <View>
                <AppButton
                    label={
                        yearlyPrice === null
                            ? 'Upgrade'
                            : `Upgrade for ${yearlyPrice} a year`
                    }
                    isLoading={activeOperation === 'purchaseYearly'}
                    disabled={activeOperation !== null}
                    onPress={() => runOperation('purchaseYearly')}
                />
                <AppButton
                    label="Restore purchases"
                    variant="text"
                    isLoading={activeOperation === 'restorePurchases'}
                    disabled={activeOperation !== null}
                    onPress={() => runOperation('restorePurchases')}
                />
            </View>
        </Card>
    )
}

export default PremiumOffer
