import dayjs from 'dayjs'
import type {
    BillingPlan,
    BillingService,
    Subscription,
} from '../../src/types/billing'
import type { Clock } from '../../src/types/device'
import { createEmitter } from './emitter'

export type BillingOutcome =
    'active' | 'expired' | 'cancelled' | 'pending' | 'error'

export class FakeBilling implements BillingService {
    /** The result of the next purchase. 'error' also fails every other call. */
    outcome: BillingOutcome = 'active'
    subscription: Subscription = { status: 'none' }
    private readonly changes = createEmitter<BillingPlan>()

    constructor(private readonly clock: Clock) {}

    async getPlan(): Promise<BillingPlan> {
        if (this.outcome === 'error') {
            throw new Error('FakeBilling outcome is "error".')
        }
        return { subscription: this.subscription, yearlyPrice: '£14.99' }
    }

    async purchaseYearly(): Promise<BillingPlan> {
        const now = dayjs(this.clock.getNow())
        const status = this.outcome
        if (status === 'pending') {
            this.subscription = { status }
        } else if (status !== 'error') {
            const expiry =
                status === 'expired'
                    ? now.subtract(1, 'day')
                    : now.add(1, 'year')
            this.subscription = { status, expiresAt: expiry.toISOString() }
        }
        const plan = await this.getPlan()
        this.changes.emitValue(plan)
        return plan
    }

    restorePurchases(): Promise<BillingPlan> {
        return this.getPlan()
    }

    onChange(listener: (plan: BillingPlan) => void): () => void {
        return this.changes.addListener(listener)
    }
}
