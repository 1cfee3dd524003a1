import { readClock } from '../../src/store/calendar/thunks'
import { callBilling } from '../../src/store/plan/thunks'
import type { Phone } from './phone'

const MS_PER_DAY = 24 * 60 * 60 * 1000

export const endTrial = (phone: Phone) => {
    phone.services.clock.offsetMs += 15 * MS_PER_DAY
    phone.dispatch(readClock())
}

export const purchasePremium = (phone: Phone) =>
    phone.dispatch(callBilling('purchaseYearly'))
