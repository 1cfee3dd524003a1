import { screen } from '@testing-library/react-native'
import {
    advanceTime,
    pressButton,
    restartApp,
    resumeAppAt,
} from '../support/app'
import { getSectionCounts, openLinks } from '../support/links'
import { readStoredEvents } from '../support/storage'
import { linkFactory, YESTERDAY } from '../test-data/records'

const TOMORROW = '2027-01-09'

const firstLink = linkFactory.build({
    title: 'Closes soon',
    closingDate: '2027-01-10',
})
const secondLink = linkFactory.build({
    title: 'Always open',
    startDate: YESTERDAY,
})

let services

/** Waits first, as a user does who enters the comp in the browser. */
const finishLink = async (buttonName: string | RegExp) => {
    await advanceTime(1000)
    await pressButton(buttonName)
}

beforeEach(async () => {
    services = await openLinks([
        secondLink,
        firstLink,
        linkFactory.build({ archived: true }),
    ])
    await pressButton('Start 2 links')
})

describe('Start', () => {
    it('opens the link that closes soonest', () => {
        expect(services.linking.openUrl.mock.calls).toEqual([[firstLink.url]])
    })

    it('shows the position', () => {
        expect(screen.getByText('1 of 2')).toBeVisible()
    })
})

describe('Entered, open next', () => {
    beforeEach(() => finishLink('Entered, open next'))

    it('logs the link', async () => {
        expect(await readStoredEvents(services.storage)).toMatchObject([
            { linkId: firstLink.id },
        ])
    })

    it('opens the next link', () => {
        expect(services.linking.openUrl).toHaveBeenLastCalledWith(
            secondLink.url,
        )
    })

    it('ignores the second press of a double tap', async () => {
        await pressButton(/^Entered/)

        expect(screen.getByText('2 of 2')).toBeVisible()
    })

    it('returns to the next link after the app is killed', async () => {
        await restartApp(services)

        expect(screen.getByText('Always open')).toBeVisible()
        expect(screen.getByText('2 of 2')).toBeVisible()
    })

    it('shows the first link again after Undo', async () => {
        await pressButton('Undo')

        expect(screen.getByText('Closes soon')).toBeVisible()
        expect(screen.getByText('1 of 2')).toBeVisible()
    })

    it('cancels the entry on Undo', async () => {
        await pressButton('Undo')

        expect(await readStoredEvents(services.storage)).toMatchObject([
            { delta: 1 },
            { delta: -1 },
        ])
    })
})

describe('one link skipped and one closed', () => {
    beforeEach(async () => {
        await finishLink('Skip today')
        await finishLink('Closed')
    })

    it('ends with a summary', () => {
        expect(
            screen.getByText(/^0 entered, 1 skipped, 1 closed/),
        ).toBeVisible()
    })

    it('logs nothing', async () => {
        expect(await readStoredEvents(services.storage)).toEqual([])
    })

    it('has the skipped link due tomorrow and the closed one done', async () => {
        await pressButton('Done')
        await resumeAppAt(services, `${TOMORROW}T08:00`)

        expect(getSectionCounts()).toEqual({
            'Due today': 1,
            Paused: 1,
            Done: 1,
        })
    })

    it('does not resume after the user has left', async () => {
        await pressButton('Done')

        await restartApp(services)

        expect(screen.getByText('Today, 8 January')).toBeVisible()
    })
})

describe('on a new day', () => {
    it('does not mark last night’s link', async () => {
        services.clock.setNow(`${TOMORROW}T00:00:01`)

        await pressButton('Entered, open next')

        expect(await readStoredEvents(services.storage, TOMORROW)).toEqual([])
    })

    it('starts afresh', async () => {
        await finishLink('Entered, open next')
        await resumeAppAt(services, `${TOMORROW}T08:00`)

        await pressButton('Start 2 links')

        expect(screen.getByText('1 of 2')).toBeVisible()
    })

    it('can be left with Done', async () => {
        await resumeAppAt(services, `${TOMORROW}T08:00`)

        await pressButton('Done')

        expect(getSectionCounts()).toEqual({ Overdue: 2, Paused: 1 })
    })

    it('opens Today after a restart', async () => {
        services.clock.setNow(`${TOMORROW}T08:00`)

        await restartApp(services)

        expect(screen.getByText('Today, 9 January')).toBeVisible()
    })
})
