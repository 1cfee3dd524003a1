import { fireEvent } from '@testing-library/react-native'
import AppText from '../../src/components/atoms/AppText'
import {
    advanceTime,
    flushUpdates,
    getButton,
    launchApp,
    openTab,
} from '../support/app'
import {
    entryEventFactory,
    linkFactory,
    winFactory,
} from '../test-data/records'

// Every visible component renders AppText, so its calls show what rendered.
jest.mock('../../src/components/atoms/AppText', () =>
    jest.fn(jest.requireActual('../../src/components/atoms/AppText').default),
)

const getRenderedTexts = () =>
    jest.mocked(AppText).mock.calls.map(([props]) => props.children)

describe('with every tab mounted', () => {
    beforeEach(async () => {
        await launchApp({
            events: entryEventFactory.buildList(5),
            wins: winFactory.buildList(3),
            links: linkFactory.buildList(3),
        })
        for (const name of ['Links', 'Wins', 'Stats', 'More', 'Today']) {
            await openTab(name)
        }
        await advanceTime(1000)
        jest.mocked(AppText).mockClear()
    })

    it('renders only the total and the tile after a tap', async () => {
        fireEvent.press(getButton('Add Instagram entry'))
        await flushUpdates()

        expect(getRenderedTexts()).toEqual([6, 'entries', 1, 'Instagram'])
    })

    it('renders nothing while idle', async () => {
        await advanceTime(60_000)

        expect(getRenderedTexts()).toEqual([])
    })
})
