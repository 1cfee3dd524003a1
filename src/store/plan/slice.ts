import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { Instant } from '../../models/day'
import { DEFAULT_PLAN, type Plan } from '../../models/plan'

export type BillingStatus =
    'loading' | 'available' | 'purchasePending' | 'unavailable'

interface PlanState extends Plan {
    trialStartedAt: Instant
    billingStatus: BillingStatus
    yearlyPrice: string | null
}

const initialState: PlanState = {
    ...DEFAULT_PLAN,
    trialStartedAt: new Date(0).toISOString(),
    billingStatus: 'loading',
    yearlyPrice: null,
}

export const planSlice = createSlice({
    name: 'plan',
    initialState,
    reducers: {
        planChanged: (
            state,
            { payload }: PayloadAction<Partial<PlanState>>,
        ) => ({ ...state, ...payload }),
    },
    selectors: {
        selectPlan: state => state,
    },
})

export const { planChanged } = planSlice.actions
export const { selectPlan } = planSlice.selectors
