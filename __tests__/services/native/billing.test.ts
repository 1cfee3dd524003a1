import { unavailableBilling } from '../../../src/services/native/billing'

describe('unavailableBilling', () => {
    it.each(['getPlan', 'purchaseYearly', 'restorePurchases'])(
        'rejects %s',
        async methodName => {
            await expect(unavailableBilling[methodName]()).rejects.toThrow(
                'no store billing',
            )
        },
    )
})
