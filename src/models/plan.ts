import clamp from 'lodash/clamp'
import { type Instant, MS_PER_DAY } from './day'

const TRIAL_DAY_COUNT = 14

export type Tier = 'trial' | 'premium' | 'basic'

/** The last that the phone's app store said, kept for when it cannot be reached. */
export interface Plan {
    premiumExpiresAt: Instant | null
    willRenew: boolean
    /** Set by a purchase, or by showing the choice of plan, which is shown once. */
    isPlanChoiceResolved: boolean
}

export const DEFAULT_PLAN: Plan = {
    premiumExpiresAt: null,
    willRenew: false,
    isPlanChoiceResolved: false,
}

/** Rounded up, from 0 to 14. The trial lasts 14 × 24 hours, not 14 calendar days. */
export const getTrialDaysLeft = (
    trialStartedAt: Instant,
    nowMs: number,
): number => {
    const elapsedDays = (nowMs - Date.parse(trialStartedAt)) / MS_PER_DAY
    return Math.ceil(clamp(TRIAL_DAY_COUNT - elapsedDays, 0, TRIAL_DAY_COUNT))
}

export const getTier = (
    plan: Plan,
    trialStartedAt: Instant,
    nowMs: number,
): Tier => {
    if (
        plan.premiumExpiresAt !== null &&
        Date.parse(plan.premiumExpiresAt) > nowMs
    ) {
        return 'premium'
    }
    return getTrialDaysLeft(trialStartedAt, nowMs) > 0 ? 'trial' : 'basic'
}
