import { screen } from '@testing-library/react-native'
import { CATEGORY_IDS } from '../../src/models/category'
import { getButton, launchApp, openTab, pressButton } from '../support/app'
import { readStoredEvents } from '../support/storage'
import {
    getDayTotal,
    getTileCount,
    openTileMenu,
    pickDay,
    tapTile,
} from '../support/today'
import { YESTERDAY } from '../test-data/records'

describe('a fresh install', () => {
    beforeEach(() => launchApp())

    it('shows 0 on all 12 tiles', () => {
        const counts = CATEGORY_IDS.map(
            category => getTileCount(category).props.children,
        )

        expect(counts).toEqual(Array(12).fill(0))
    })

    it('has 14 days of trial left', () => {
        expect(screen.getByText('Free trial: 14 days left')).toBeVisible()
    })

    it('has no links', async () => {
        await openTab('Links')

        expect(screen.getByText('No links yet')).toBeVisible()
    })

    it('has no stats', async () => {
        await openTab('Stats')

        expect(screen.getByText('Log an entry to see stats.')).toBeVisible()
    })

    it('has no wins', async () => {
        await openTab('Wins')

        expect(
            screen.getByText(
                'No wins yet — your first one will be celebrated here.',
            ),
        ).toBeVisible()
    })
})

describe('three taps on Instagram', () => {
    let services

    beforeEach(async () => {
        services = await launchApp()
        await tapTile('Instagram', 3)
    })

    it('shows 3 on the tile', () => {
        expect(getTileCount('instagram')).toHaveTextContent('3')
    })

    it('gives 3 to a screen reader', () => {
        expect(getButton('Add Instagram entry')).toHaveAccessibilityValue({
            text: '3',
        })
    })

    it('shows a day total of 3', () => {
        expect(getDayTotal()).toHaveTextContent('3')
    })

    it('plays the sound for each tap', () => {
        expect(services.sounds.playSound.mock.calls).toEqual([
            ['tap'],
            ['tap'],
            ['tap'],
        ])
    })

    it('triggers the haptic for each tap', () => {
        expect(services.haptics.triggerHaptic).toHaveBeenCalledTimes(3)
    })
})

describe('an undo on a tile at 0', () => {
    let services

    beforeEach(async () => {
        services = await launchApp()
        await openTileMenu('Instagram')
        await pressButton('Undo one (−1)')
        await pressButton('Close')
    })

    it('leaves the count at 0', () => {
        expect(getTileCount('instagram')).toHaveTextContent('0')
    })

    it('stores no event', async () => {
        expect(await readStoredEvents(services.storage)).toEqual([])
    })
})

describe('two taps on Website with yesterday picked', () => {
    beforeEach(async () => {
        await launchApp()
        await pickDay(YESTERDAY)
        await tapTile('Website', 2)
    })

    it('shows 2 for yesterday', () => {
        expect(screen.getByText('Yesterday, 7 Jan')).toBeVisible()
        expect(getTileCount('website')).toHaveTextContent('2')
    })

    it('counts both in the last 7 days', async () => {
        await openTab('Stats')

        expect(screen.getByLabelText('Entries')).toHaveAccessibilityValue({
            text: '2',
        })
    })

    it('leaves today at 0', async () => {
        await pressButton('Back to today')

        expect(getDayTotal()).toHaveTextContent('0')
    })
})
