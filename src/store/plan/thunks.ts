import type { Plan } from '../../models/plan'
import { PLAN_DOCUMENT, updateDocument } from '../../services/local/documents'
import type { BillingPlan, Subscription } from '../../types/billing'
import type { AppThunk } from '../types'
import { planChanged } from './slice'

export type BillingOperation = 'getPlan' | 'purchaseYearly' | 'restorePurchases'

const toPlanChanges = (subscription: Subscription): Partial<Plan> => {
    switch (subscription.status) {
        case 'active':
        case 'cancelled':
            return {
                premiumExpiresAt: subscription.expiresAt,
                willRenew: subscription.status === 'active',
                isPlanChoiceResolved: true,
            }
        case 'expired':
        case 'none':
            return { premiumExpiresAt: null, willRenew: false }
        case 'pending':
            return {}
    }
}

export const updatePlan =
    (changes: Partial<Plan>): AppThunk =>
    async (dispatch, _getState, { database }) => {
        dispatch(
            planChanged(await updateDocument(database, PLAN_DOCUMENT, changes)),
        )
    }

export const applyBillingPlan =
    ({ subscription, yearlyPrice }: BillingPlan): AppThunk =>
    async dispatch => {
        await dispatch(updatePlan(toPlanChanges(subscription)))
        const billingStatus =
            subscription.status === 'pending' ? 'purchasePending' : 'available'
        dispatch(planChanged({ billingStatus, yearlyPrice }))
    }

/** Keeps the last known plan when the store cannot be reached. Rejects only when a write fails. */
export const callBilling =
    (operation: BillingOperation): AppThunk =>
    (dispatch, _getState, { billing }) =>
        billing[operation]().then(
            billingPlan => dispatch(applyBillingPlan(billingPlan)),
            () => {
                dispatch(planChanged({ billingStatus: 'unavailable' }))
            },
        )
