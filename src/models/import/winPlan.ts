import differenceBy from 'lodash/differenceBy'
import groupBy from 'lodash/groupBy'
import type { Win } from '../win'
import { foldCase, normalizeLine } from './normalize'

// A phone's keyboard types curly apostrophes, and a spreadsheet straight ones.
const getTextKey = (text: string): string =>
    foldCase(normalizeLine(text)).replace(/['’]/g, '')

const getPrizeKey = ({ dayDate, item }: Win): string =>
    dayDate + getTextKey(item)

/** A promoter or value that only one of the wins has is no conflict. */
const hasConflict = (first: Win, second: Win): boolean =>
    (first.valuePence !== null &&
        second.valuePence !== null &&
        first.valuePence !== second.valuePence) ||
    (first.promoter !== null &&
        second.promoter !== null &&
        getTextKey(first.promoter) !== getTextKey(second.promoter))

/**
 * Leaves out the wins that are saved: those with the same id, then those with
 * the same date and prize and no conflict. One saved win matches one at most.
 */
export const findNewWins = (wins: Win[], savedWins: Win[]): Win[] => {
    const candidatesByKey = groupBy(
        differenceBy(savedWins, wins, win => win.id),
        getPrizeKey,
    )
    const newWins: Win[] = []
    for (const win of differenceBy(wins, savedWins, ({ id }) => id)) {
        const candidates = candidatesByKey[getPrizeKey(win)] ?? []
        const matchIndex = candidates.findIndex(
            candidate => !hasConflict(win, candidate),
        )
        if (matchIndex === -1) {
            newWins.push(win)
        } else {
            candidates.splice(matchIndex, 1)
        }
    }
    return newWins
}
