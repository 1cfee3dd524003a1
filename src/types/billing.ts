import type { Instant } from '../models/day'

/** What the phone's app store knows about the yearly plan. */
export type Subscription =
    | { status: 'none' | 'pending' }
    | { status: 'active' | 'cancelled' | 'expired'; expiresAt: Instant }

export interface BillingPlan {
    subscription: Subscription
    /** The yearly price as the store formats it, such as "£14.99". */
    yearlyPrice: string
}

/** Each promise rejects when the store cannot be reached. */
export interface BillingService {
    getPlan(): Promise<BillingPlan>
    /** Opens the purchase sheet. Closing the sheet resolves with the unchanged plan. */
    purchaseYearly(): Promise<BillingPlan>
    restorePurchases(): Promise<BillingPlan>
    /** Reports renewals, refunds and approved purchases. Returns the unsubscribe function. */
    onChange(listener: (plan: BillingPlan) => void): () => void
}
