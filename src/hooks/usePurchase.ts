import { useState } from 'react'
import { useShowSnackbar } from '../context/snackbarContext'
import { selectTier } from '../store/plan/selectors'
import { selectPlan } from '../store/plan/slice'
import { type BillingOperation, callBilling } from '../store/plan/thunks'
import { useSaveChange } from './useSaveChange'

interface Purchase {
    activeOperation: BillingOperation | null
    runOperation(
        operation: 'purchaseYearly' | 'restorePurchases',
    ): Promise<void>
}

export const usePurchase = (): Purchase => {
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()
    const [activeOperation, setActiveOperation] =
        useState<BillingOperation | null>(null)

    const runOperation = async (operation: BillingOperation): Promise<void> => {
        setActiveOperation(operation)
        await saveChange(async (dispatch, getState) => {
            await dispatch(callBilling(operation))
            const { billingStatus } = selectPlan(getState())
            if (billingStatus === 'unavailable') {
                showSnackbar({ text: 'The store can’t be reached just now.' })
            } else if (selectTier(getState()) === 'premium') {
                showSnackbar({ text: 'You’re on Premium. Thank you!' })
            } else if (operation === 'restorePurchases') {
                showSnackbar({ text: 'The store has no active plan for you.' })
            }
        })
        setActiveOperation(null)
    }

    return { activeOperation, runOperation }
}
