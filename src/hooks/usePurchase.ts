import { useState } from 'react'
import { useRequestConfirmation } from '../context/confirmationContext'
import { useShowSnackbar } from '../context/snackbarContext'
import { selectIsBackupOn } from '../store/backup/selectors'
import { selectTier } from '../store/plan/selectors'
import { selectPlan } from '../store/plan/slice'
import { type BillingOperation, callBilling } from '../store/plan/thunks'
import type { RootState } from '../store/types'
import { useAppStore } from './useAppStore'
import { useCloudMerge } from './useCloudMerge'
import { useSaveChange } from './useSaveChange'

interface Purchase {
    activeOperation: BillingOperation | null
    runOperation(
        operation: 'purchaseYearly' | 'restorePurchases',
    ): Promise<void>
}

export const usePurchase = (): Purchase => {
    const store = useAppStore()
    const requestConfirmation = useRequestConfirmation()
    const { startBackup } = useCloudMerge()
    const saveChange = useSaveChange()
    const showSnackbar = useShowSnackbar()
    const [activeOperation, setActiveOperation] =
        useState<BillingOperation | null>(null)

    const offerBackup = async (): Promise<void> => {
        const isAccepted = await requestConfirmation({
            title: 'You’re on Premium. Thank you!',
            message:
                'Turn on backup now, and your comps will be ready for a new phone.',
            confirmLabel: 'Turn on backup',
            cancelLabel: 'Not now',
        })
        if (isAccepted) {
            await startBackup()
        }
    }

    const reportResult = (
        state: RootState,
        operation: BillingOperation,
    ): void => {
        const isPremium = selectTier(state) === 'premium'
        if (selectPlan(state).billingStatus === 'unavailable') {
            showSnackbar({ text: 'The store can’t be reached just now.' })
        } else if (isPremium && !selectIsBackupOn(state)) {
            offerBackup()
        } else if (isPremium) {
            showSnackbar({ text: 'You’re on Premium. Thank you!' })
        } else if (operation === 'restorePurchases') {
            showSnackbar({ text: 'The store has no active plan for you.' })
        }
    }

    const runOperation = async (operation: BillingOperation): Promise<void> => {
        setActiveOperation(operation)
        if (await saveChange(callBilling(operation))) {
            reportResult(store.getState(), operation)
        }
        setActiveOperation(null)
    }

    return { activeOperation, runOperation }
}
