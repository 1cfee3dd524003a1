import { act, screen } from '@testing-library/react-native'
import {
    launchApp,
    openFromMore,
    pressButton,
    restartApp,
    resumeAppAt,
    toggleSwitch,
} from '../support/app'
import { getDayTotal } from '../support/today'

const AFTER_TRIAL = '2027-01-23T12:00'

let services

const purchaseWithOutcome = async outcome => {
    await openFromMore('Plan & account')
    services.billing.outcome = outcome
    await pressButton(/^Upgrade for/)
}

beforeEach(async () => {
    services = await launchApp()
})

describe('the end of the trial', () => {
    it('says on Today what will lock, three days before', async () => {
        await resumeAppAt(services, '2027-01-19T13:00')

        expect(
            screen.getByText('Trial: backup and export lock in 3 days'),
        ).toBeVisible()
    })

    it('offers the choice of plan', async () => {
        await resumeAppAt(services, AFTER_TRIAL)

        expect(screen.getByText('Your free trial has ended')).toBeVisible()
    })

    it('makes the backup switch ask for Premium, not a sign-in', async () => {
        await resumeAppAt(services, AFTER_TRIAL)
        await restartApp(services)
        await openFromMore('Plan & account')

        await toggleSwitch('Backup')

        expect(
            screen.getByText('Upgrade to Premium to turn backup on.'),
        ).toBeOnTheScreen()
    })

    it('offers the choice only once', async () => {
        await resumeAppAt(services, AFTER_TRIAL)

        await restartApp(services)

        expect(getDayTotal()).toBeVisible()
    })
})

describe('a purchase', () => {
    it.each([
        ['active', /^Renews on 8 January 2028/],
        ['cancelled', 'Cancelled. You keep Premium until 8 January 2028.'],
        ['expired', /^Upgrade for/],
        ['pending', /^Your purchase is waiting for approval/],
        ['error', /^The store is unavailable/],
    ])('with the outcome %s shows %p', async (outcome, expectedText) => {
        await purchaseWithOutcome(outcome)

        // The offer of backup covers the screen after a successful purchase.
        expect(
            screen.getByText(expectedText, { includeHiddenElements: true }),
        ).toBeOnTheScreen()
    })

    it('at the end of the trial offers backup', async () => {
        await resumeAppAt(services, AFTER_TRIAL)

        await pressButton(/^Upgrade for/)
        await pressButton('Turn on backup')

        expect(screen.getByLabelText('Email')).toBeVisible()
    })

    it('made outside the app applies at once', async () => {
        await openFromMore('Plan & account')

        await act(() => services.billing.purchaseYearly())

        expect(screen.getByText('Premium')).toBeVisible()
    })

    it('made on another phone is restored', async () => {
        await openFromMore('Plan & account')
        services.billing.subscription = {
            status: 'active',
            expiresAt: '2027-06-01T12:00:00.000Z',
        }

        await pressButton('Restore purchases')
        await pressButton('Not now')

        expect(screen.getByText(/^Renews on 1 June 2027/)).toBeVisible()
    })
})

describe('a premium plan', () => {
    beforeEach(() => act(() => services.billing.purchaseYearly()))

    it.each([
        ['the store is unreachable', { outcome: 'error' }],
        ['a purchase is pending', { subscription: { status: 'pending' } }],
    ])('is kept when %s', async (_description, billingState) => {
        Object.assign(services.billing, billingState)

        await restartApp(services)
        await openFromMore('Plan & account')

        expect(screen.getByText('Premium')).toBeVisible()
    })

    it('becomes basic when it expires', async () => {
        await resumeAppAt(services, '2028-01-09T12:00')

        await openFromMore('Plan & account')

        expect(screen.getByText('Basic')).toBeVisible()
    })
})
