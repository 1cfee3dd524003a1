import { readClock } from '../../src/store/calendar/thunks'
import { callBilling } from '../../src/store/plan/thunks'
import type { Phone } from './phone'

const MS_PER_DAY = 24 * 60 * 60 * 1000

const advanceClock = (phone: Phone, dayCount: number) => {
    phone.services.clock.offsetMs += dayCount * MS_PER_DAY
    phone.dispatch(readClock())
}

export const endTrial = (phone: Phone) => advanceClock(phone, 15)

export const endPremium = (phone: Phone) => advanceClock(phone, 400)

export const purchasePremium = (phone: Phone) =>
    phone.dispatch(callBilling('purchaseYearly'))
