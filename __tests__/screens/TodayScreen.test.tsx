import { fireEvent, screen } from '@testing-library/react-native'
import {
    advanceTime,
    fillField,
    flushUpdates,
    getButton,
    launchApp,
    pressButton,
    restartApp,
    resumeAppAt,
} from '../support/app'
import { failNextWrite, readStoredEvents } from '../support/storage'
import {
    getDayTotal,
    getTileCount,
    openTileMenu,
    pickDay,
    tapTile,
} from '../support/today'
import { entryEventFactory, linkFactory, YESTERDAY } from '../test-data/records'

describe('50 taps without a pause', () => {
    let services

    beforeEach(async () => {
        services = await launchApp()
        const tile = getButton('Add Website entry')
        for (let index = 0; index < 50; index++) {
            fireEvent.press(tile)
        }
        await flushUpdates()
    })

    it('shows 50', () => {
        expect(getTileCount('website')).toHaveTextContent('50')
    })

    it('shows 50 after a restart', async () => {
        await restartApp(services)

        expect(getTileCount('website')).toHaveTextContent('50')
    })
})

describe('a tap that cannot be stored', () => {
    beforeEach(async () => {
        const services = await launchApp()
        failNextWrite(services.storage)
        await tapTile('Website')
    })

    it('says that it was not saved', () => {
        expect(screen.getByText(/^Not saved/)).toBeOnTheScreen()
    })

    it('is not counted', () => {
        expect(getTileCount('website')).toHaveTextContent('0')
    })

    it('does not affect the next tap', async () => {
        await tapTile('Website')

        expect(getTileCount('website')).toHaveTextContent('1')
    })
})

describe('undo', () => {
    const events = [
        entryEventFactory.build({
            category: 'raffle',
            createdAt: '2027-01-08T09:00:00.000Z',
        }),
        entryEventFactory.build({
            category: 'postal',
            createdAt: '2027-01-08T10:00:00.000Z',
        }),
    ]

    it('beside the total cancels the latest entry of the day', async () => {
        await launchApp({ events })

        await pressButton('Undo last entry')

        expect(getTileCount('postal')).toHaveTextContent('0')
        expect(getTileCount('raffle')).toHaveTextContent('1')
    })

    it('beside the total is disabled at 0', async () => {
        await launchApp()

        expect(getButton('Undo last entry')).toBeDisabled()
    })

    it('in the menu of a tile cancels an entry of that category', async () => {
        await launchApp({ events })

        await openTileMenu('Raffle')
        await pressButton('Undo one (−1)')
        await pressButton('Close')

        expect(getTileCount('raffle')).toHaveTextContent('0')
    })

    it('is an accessibility action of the tile', async () => {
        await launchApp({ events })

        fireEvent(getButton('Add Raffle entry'), 'accessibilityAction', {
            nativeEvent: { actionName: 'undo' },
        })
        await flushUpdates()

        expect(getTileCount('raffle')).toHaveTextContent('0')
    })
})

describe('the shown day', () => {
    it('cannot step past today', async () => {
        await launchApp()

        expect(getButton('Next day')).toBeDisabled()
    })

    it('cannot be picked after today', async () => {
        await launchApp()

        await pressButton('Choose a day')

        expect(screen.getByTestId('date-picker')).toHaveProp(
            'maximumDate',
            new Date('2027-01-08T23:59:59.999'),
        )
    })

    it('steps back one calendar day after the clocks go forward', async () => {
        jest.setSystemTime(new Date('2027-03-29T00:30'))
        await launchApp()

        await pressButton('Previous day')

        expect(screen.getByText('Yesterday, 28 Mar')).toBeVisible()
    })

    it('follows midnight while the app is open', async () => {
        jest.setSystemTime(new Date('2027-01-08T23:59:50'))
        await launchApp()

        await advanceTime(20_000)

        expect(screen.getByText('Today, 9 January')).toBeVisible()
    })

    it('is the new day for a tap just after midnight', async () => {
        const services = await launchApp()
        services.clock.setNow('2027-01-09T00:00:01')

        await tapTile('Website')

        expect(
            await readStoredEvents(services.storage, '2027-01-09'),
        ).toHaveLength(1)
    })

    it('stays picked after 29 minutes in the background', async () => {
        const services = await launchApp()
        await pickDay(YESTERDAY)

        await resumeAppAt(services, '2027-01-08T12:29')

        expect(screen.getByText('Yesterday, 7 Jan')).toBeVisible()
    })

    it('returns to today after 30 minutes in the background', async () => {
        const services = await launchApp()
        await pickDay(YESTERDAY)

        await resumeAppAt(services, '2027-01-08T12:30:01')

        expect(screen.getByText('Today, 8 January')).toBeVisible()
    })
})

describe('3 entries at 23:50, and a tap after resuming at 07:00', () => {
    beforeEach(async () => {
        jest.setSystemTime(new Date('2027-01-07T23:50'))
        const services = await launchApp({
            links: [linkFactory.build({ startDate: YESTERDAY })],
        })
        await tapTile('Instagram', 3)
        await resumeAppAt(services, '2027-01-08T07:00')
        await tapTile('Instagram')
    })

    it('shows 1 for today', () => {
        expect(getDayTotal()).toHaveTextContent('1')
    })

    it('recomputes the links banner', () => {
        expect(getButton('1 link overdue')).toBeVisible()
    })

    it('shows 3 for yesterday', async () => {
        await pressButton('Previous day')

        expect(getDayTotal()).toHaveTextContent('3')
    })
})

describe('Set count on a tile at 3', () => {
    let services

    const setCount = async (text: string) => {
        await fillField('Postal entries', text)
        await pressButton('Save')
    }

    beforeEach(async () => {
        services = await launchApp({
            events: entryEventFactory.buildList(3, { category: 'postal' }),
        })
        await openTileMenu('Postal')
        await pressButton('Set count')
    })

    it.each(['0', '40', '999'])('shows %s', async text => {
        await setCount(text)

        expect(getTileCount('postal')).toHaveTextContent(text)
    })

    it('appends -1 events to lower the count', async () => {
        await setCount('1')

        const events = await readStoredEvents(services.storage)
        expect(events.map(event => event.delta)).toEqual([1, 1, 1, -1, -1])
    })

    it.each(['', '-1', '2.5', '1000'])('refuses %j', async text => {
        await setCount(text)

        expect(screen.getByRole('alert')).toHaveTextContent(
            'Enter a whole number from 0 to 999.',
        )
    })
})

describe('Set count for a past day', () => {
    it('changes that day even after Today has returned to today', async () => {
        const services = await launchApp()
        await pickDay(YESTERDAY)
        await openTileMenu('Postal')
        await pressButton('Set count')
        await resumeAppAt(services, '2027-01-08T12:45')

        await fillField('Postal entries', '5')
        await pressButton('Save')

        expect(
            await readStoredEvents(services.storage, YESTERDAY),
        ).toHaveLength(5)
    })
})
