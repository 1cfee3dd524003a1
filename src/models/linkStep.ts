import { addDays, type DayDate, toDayDate } from './day'
import { createEntryEvent, type EntryEvent } from './entry'
import type { CompLink } from './link'
import { reviseRecord } from './record'

/** The field of a link that each outcome sets. */
const OUTCOME_FIELDS = {
    entered: 'lastEnteredDate',
    skipped: 'skippedDate',
    closed: 'closingDate',
} as const

export type LinkOutcome = keyof typeof OUTCOME_FIELDS

/** What the user did with a link, and what is needed to undo it. */
export interface LinkStep {
    linkId: string
    outcome: LinkOutcome
    /** The earlier value of the field that the outcome set. */
    previousDate: DayDate | null
    entry: EntryEvent | null
}

export const applyOutcome = (
    link: CompLink,
    outcome: LinkOutcome,
    now: Date,
): { link: CompLink; step: LinkStep } => {
    const today = toDayDate(now)
    const field = OUTCOME_FIELDS[outcome]
    // A link is open for the whole of its closing date.
    const dayDate = outcome === 'closed' ? addDays(today, -1) : today
    const entry =
        outcome === 'entered'
            ? createEntryEvent(
                  { dayDate, category: link.category, linkId: link.id },
                  now,
              )
            : null
    return {
        link: reviseRecord(link, { [field]: dayDate }, now),
        step: { linkId: link.id, outcome, previousDate: link[field], entry },
    }
}

export const revertOutcome = (
    link: CompLink,
    step: LinkStep,
    now: Date,
): CompLink =>
    reviseRecord(
        link,
        { [OUTCOME_FIELDS[step.outcome]]: step.previousDate },
        now,
    )

/** The entry before the last is unknown, so the link is skipped up to yesterday and is due today. */
export const clearLastEntry = (link: CompLink, now: Date): CompLink =>
    reviseRecord(
        link,
        { lastEnteredDate: null, skippedDate: addDays(toDayDate(now), -1) },
        now,
    )
