import type { BillingService } from '../../types/billing'

const rejectAsUnavailable = (): Promise<never> =>
    Promise.reject(new Error('This build has no store billing integration.'))

/** Reports the store as unreachable, and never grants premium. */
export const unavailableBilling: BillingService = {
    getPlan: rejectAsUnavailable,
    purchaseYearly: rejectAsUnavailable,
    restorePurchases: rejectAsUnavailable,
    onChange: () => () => {},
}
