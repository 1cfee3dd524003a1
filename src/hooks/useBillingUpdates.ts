import { useEffect } from 'react'
import { useServices } from '../context/servicesContext'
import { selectIsForeground } from '../store/calendar/slice'
import { applyBillingPlan, callBilling } from '../store/plan/thunks'
import { useAppSelector } from './useAppStore'
import { useSaveChange } from './useSaveChange'

/** Keeps the stored plan in step with the phone's app store. */
export const useBillingUpdates = (): void => {
    const { billing } = useServices()
    const saveChange = useSaveChange()
    const isForeground = useAppSelector(selectIsForeground)

    useEffect(() => {
        if (isForeground) {
            saveChange(callBilling('getPlan'))
        }
    }, [isForeground, saveChange])

    useEffect(
        () => billing.onChange(plan => saveChange(applyBillingPlan(plan))),
        [billing, saveChange],
    )
}
