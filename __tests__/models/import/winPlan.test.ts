import { findNewWins } from '../../../src/models/import/winPlan'
import { winFactory } from '../../test-data/records'

const buildMug = (changes = {}) =>
    winFactory.build({
        dayDate: '2026-05-02',
        item: 'Mug',
        promoter: 'Sainsbury’s',
        valuePence: 600,
        ...changes,
    })

describe('findNewWins', () => {
    it.each([
        { item: 'MUG' },
        { promoter: "sainsbury's" },
        { promoter: null },
        { valuePence: null },
    ])('matches a saved win that differs by %j', changes => {
        expect(findNewWins([buildMug()], [buildMug(changes)])).toEqual([])
    })

    it.each([
        { dayDate: '2026-05-03' },
        { item: 'Hat' },
        { promoter: 'Asda' },
        { valuePence: 700 },
    ])('does not match a saved win that differs by %j', changes => {
        const win = buildMug()

        expect(findNewWins([win], [buildMug(changes)])).toEqual([win])
    })

    it('matches one saved win to only one of two identical wins', () => {
        const wins = [buildMug(), buildMug()]

        expect(findNewWins(wins, [buildMug()])).toEqual([wins[1]])
    })

    it('matches by id before content', () => {
        const wins = [buildMug(), buildMug()]

        expect(findNewWins(wins, [wins[1]])).toEqual([wins[0]])
    })
})
