import type { SheetRow } from './sheet'

const OUTCOME_HEADING = /^(wins?|won|result|outcome)\W*(y\/n\W*)?$/i
const WON_ANSWER = /^([1-9]\d*|y|yes|true|won|win)$/i
const NOT_WON_ANSWER = /^(|0|-|n|no|false|lost|pending)$/i

const hasMostlyAnswers = (cells: string[]): boolean =>
    cells.filter(cell => WON_ANSWER.test(cell) || NOT_WON_ANSWER.test(cell))
        .length >
    cells.length / 2

/**
 * Returns the index of a column such as "Wins" or "Won?" that has counts or
 * answers instead of prizes, or -1. A log of entries has one.
 */
export const findOutcomeColumn = (
    headings: string[],
    rows: SheetRow[],
): number =>
    headings.findIndex(
        (heading, index) =>
            OUTCOME_HEADING.test(heading) &&
            hasMostlyAnswers(rows.map(row => row.cells[index]).filter(Boolean)),
    )

/** The check is true for every row of a table that has no outcome column. */
export const createOutcomeCheck = (
    headings: string[],
    rows: SheetRow[],
): ((cells: string[]) => boolean) => {
    const index = findOutcomeColumn(headings, rows)
    return cells => index === -1 || !NOT_WON_ANSWER.test(cells[index] ?? '')
}
