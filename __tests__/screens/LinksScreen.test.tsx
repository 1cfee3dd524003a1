import { fireEvent, screen } from '@testing-library/react-native'
import {
    fillField,
    flushUpdates,
    getButton,
    launchApp,
    openTab,
    pressButton,
} from '../support/app'
import { getSectionCounts, openLinks } from '../support/links'
import {
    failNextWrite,
    readStoredEvents,
    readStoredWins,
} from '../support/storage'
import { getDayTotal, pickDay } from '../support/today'
import { linkFactory, TODAY, YESTERDAY } from '../test-data/records'

const overdueLink = linkFactory.build({
    title: 'Spa draw',
    url: 'https://www.spa.example/win',
    category: 'email',
    startDate: YESTERDAY,
})

describe('Open', () => {
    it('launches the URL and logs nothing', async () => {
        const services = await openLinks([overdueLink])

        await pressButton('Open Spa draw')

        expect(services.linking.openUrl).toHaveBeenCalledWith(
            'https://www.spa.example/win',
        )
        expect(await readStoredEvents(services.storage)).toEqual([])
    })

    it('refuses a stored URL that is not http(s)', async () => {
        const services = await openLinks([{ ...overdueLink, url: 'tel:0123' }])

        await pressButton('Open Spa draw')

        expect(services.linking.openUrl).not.toHaveBeenCalled()
    })

    it('says when the phone cannot open the URL', async () => {
        const services = await openLinks([overdueLink])
        services.linking.openUrl.mockRejectedValue(
            new Error('No activity found.'),
        )

        await pressButton('Open Spa draw')

        expect(
            screen.getByText('Your phone couldn’t open that link.'),
        ).toBeOnTheScreen()
    })
})

describe('Mark entered', () => {
    it('logs one entry after a double tap', async () => {
        const services = await openLinks([overdueLink])

        const button = getButton('Mark entered: Spa draw')
        fireEvent.press(button)
        fireEvent.press(button)
        await flushUpdates()

        expect(await readStoredEvents(services.storage)).toMatchObject([
            { linkId: overdueLink.id },
        ])
    })

    it('ignores a second tap that lands on the next row', async () => {
        const services = await openLinks([
            overdueLink,
            linkFactory.build({ title: 'Next' }),
        ])

        await pressButton('Mark entered: Spa draw')
        await pressButton('Mark entered: Next')

        expect(await readStoredEvents(services.storage)).toHaveLength(1)
    })

    it('logs on the real today while Today shows a past day', async () => {
        const services = await launchApp({ links: [overdueLink] })
        await pickDay(YESTERDAY)
        await openTab('Links')

        await pressButton('Mark entered: Spa draw')

        expect(await readStoredEvents(services.storage, TODAY)).toHaveLength(1)
    })

    it('stores the link and its entry in one write', async () => {
        const services = await openLinks([overdueLink])
        const setMany = jest.spyOn(services.storage, 'setMany')

        await pressButton('Mark entered: Spa draw')

        expect(setMany).toHaveBeenCalledTimes(1)
    })

    it('leaves the link overdue when the write fails', async () => {
        const services = await openLinks([overdueLink])
        failNextWrite(services.storage)

        await pressButton('Mark entered: Spa draw')

        expect(getSectionCounts()).toEqual({ Overdue: 1 })
    })
})

describe('a link that was just marked entered', () => {
    let services

    beforeEach(async () => {
        services = await openLinks([overdueLink])
        await pressButton('Mark entered: Spa draw')
    })

    it('is overdue again after an undo', async () => {
        await pressButton('Undo')

        expect(getSectionCounts()).toEqual({ Overdue: 1 })
    })

    it('has its entry cancelled by an undo', async () => {
        await pressButton('Undo')

        expect(await readStoredEvents(services.storage)).toMatchObject([
            { delta: 1 },
            { delta: -1 },
        ])
    })

    it('leaves no Undo over the tiles of Today', async () => {
        await openTab('Today')

        expect(screen.queryByText('Entered Spa draw')).toBeNull()
    })

    it('is due today after its entry is undone on Today', async () => {
        await openTab('Today')

        await pressButton('Undo last entry')

        expect(getButton('1 link due')).toBeVisible()
    })

    it('is due today after Not entered', async () => {
        await pressButton('Spa draw')
        await pressButton('Not entered after all')

        expect(getSectionCounts()).toEqual({ 'Due today': 1 })
    })

    it('has its entry cancelled once by Not entered and then an undo', async () => {
        await pressButton('Spa draw')
        await pressButton('Not entered after all')
        await pressButton('Undo')

        expect(await readStoredEvents(services.storage)).toMatchObject([
            { delta: 1 },
            { delta: -1 },
        ])
    })

    it('keeps its entry when deleted', async () => {
        await pressButton('Spa draw')
        await pressButton('Delete')
        await pressButton('Delete')
        expect(screen.getByText('No links yet')).toBeVisible()

        await openTab('Today')

        expect(getDayTotal()).toHaveTextContent('1')
    })
})

describe('the menu of a link', () => {
    let services

    beforeEach(async () => {
        services = await openLinks([overdueLink])
        await pressButton('Spa draw')
    })

    it('pauses it', async () => {
        await pressButton('Pause')

        expect(getSectionCounts()).toEqual({ Paused: 1 })
    })

    it('edits it', async () => {
        await pressButton('Edit')
        await fillField('Title', 'Spa weekend')
        await pressButton('Save')

        expect(screen.getByText('Spa weekend')).toBeVisible()
    })

    it('fills in a win from it', async () => {
        await pressButton('I won this')
        await pressButton('Save')

        expect(await readStoredWins(services.storage)).toMatchObject([
            { item: 'Spa draw', promoter: 'spa.example', category: 'email' },
        ])
    })
})

describe('a closed link', () => {
    it('is due again after Reopen', async () => {
        await openLinks([{ ...overdueLink, closingDate: YESTERDAY }])

        await pressButton('Spa draw')
        await pressButton('Reopen')

        expect(getSectionCounts()).toEqual({ Overdue: 1 })
    })
})

describe('the list', () => {
    it.each(['DRAW', 'www.spa.example'])('finds a link by %j', async query => {
        await openLinks([overdueLink, linkFactory.build()])

        await pressButton('Search links')
        await fillField('Search links', query)

        expect(getSectionCounts()).toEqual({ Overdue: 1 })
    })

    it('renders only the first rows of 2,000 links', async () => {
        await openLinks(linkFactory.buildList(2000))

        expect(screen.getAllByText(/^Comp /).length).toBeLessThan(30)
    })
})

describe('Clear Done', () => {
    beforeEach(async () => {
        await openLinks([
            overdueLink,
            ...linkFactory.buildList(2, { closingDate: YESTERDAY }),
        ])
        await pressButton('Clear Done')
    })

    it('deletes only the finished links', () => {
        expect(getSectionCounts()).toEqual({ Overdue: 1 })
    })

    it('can be undone', async () => {
        await pressButton('Undo')

        expect(getSectionCounts()).toEqual({ Overdue: 1, Done: 2 })
    })
})

describe('2 links due, 1 overdue and 1 paused', () => {
    beforeEach(() =>
        launchApp({
            links: [
                ...linkFactory.buildList(2),
                overdueLink,
                linkFactory.build({ archived: true }),
            ],
        }),
    )

    it('has a banner on Today that leads to Links', async () => {
        await pressButton('2 links due, 1 overdue')

        expect(screen.getByText('Spa draw')).toBeVisible()
    })

    it('has a badge of 3 on the tab', () => {
        expect(getButton(/^Links, tab/)).toHaveTextContent(/3/)
    })
})
