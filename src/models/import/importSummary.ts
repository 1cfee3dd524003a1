import { formatLongDay, type Instant, toDayDate } from '../day'
import { formatCount } from '../text'

export interface ImportSummary {
    kind: 'wins' | 'links'
    /** Null for pasted text. */
    fileName: string | null
    importedAt: Instant
    addedCount: number
    reopenedCount: number
}

/** Returns a phrase for each count that is not 0. */
const describeCounts = (
    { kind, addedCount, reopenedCount }: ImportSummary,
    addedText: string,
    reopenedText: string,
): string[] => {
    const describeCount = (count: number, text: string): string[] =>
        count === 0
            ? []
            : [
                  `${formatCount(count, kind === 'wins' ? 'win' : 'link')} ${text}`,
              ]
    return [
        ...describeCount(addedCount, addedText),
        ...describeCount(reopenedCount, reopenedText),
    ]
}

/** "12 links imported, 1 link reopened" */
export const describeImportResult = (summary: ImportSummary): string =>
    describeCounts(summary, 'imported', 'reopened').join(', ')

export const describeImportUndo = (summary: ImportSummary): string =>
    describeCounts(
        summary,
        'will be deleted, along with any changes you have made since.',
        'will go back to Done.',
    ).join(' ')

export const describeImportSource = ({
    fileName,
    importedAt,
}: ImportSummary): string =>
    `From ${fileName ?? 'pasted text'} on ${formatLongDay(toDayDate(new Date(importedAt)))}.`
