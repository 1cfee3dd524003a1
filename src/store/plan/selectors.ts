import { getTier, getTrialDaysLeft, type Tier } from '../../models/plan'
import { selectNowMs } from '../calendar/slice'
import type { RootState } from '../types'

export const selectTier = (state: RootState): Tier =>
    getTier(state.plan, state.plan.trialStartedAt, selectNowMs(state))

/** Null unless the tier is 'trial'. */
export const selectTrialDaysLeft = (state: RootState): number | null =>
    selectTier(state) === 'trial'
        ? getTrialDaysLeft(state.plan.trialStartedAt, selectNowMs(state))
        : null

/** The premium features are continuous backup and the CSV export. */
export const selectHasPremiumFeatures = (state: RootState): boolean =>
    selectTier(state) !== 'basic'

export const selectIsPlanChoiceDue = (state: RootState): boolean =>
    selectTier(state) === 'basic' && !state.plan.isPlanChoiceResolved
