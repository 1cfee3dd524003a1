import { toDayDate } from '../../models/day'
import type { MonthSummaries } from '../../models/daySummary'
import { createUndoEvent, type EntryEvent } from '../../models/entry'
import type { CompLink } from '../../models/link'
import { canEnterLink } from '../../models/linkSchedule'
import {
    applyOutcome,
    type LinkOutcome,
    type LinkStep,
    revertOutcome,
} from '../../models/linkStep'
import { LINK_COLLECTION } from './collections'
import type { Database, Transaction } from './database'
import { appendEvents, readDayEvents } from './events'

export interface LinkChanges {
    links: CompLink[]
    summaries?: MonthSummaries
}

export interface StoredStep {
    step: LinkStep
    changes: LinkChanges
}

export interface StepRequest {
    linkId: string
    outcome: LinkOutcome
    now: Date
}

/** Returns null and writes nothing when the link cannot be entered today. */
export const writeLinkStep = async (
    transaction: Transaction,
    { linkId, outcome, now }: StepRequest,
): Promise<StoredStep | null> => {
    const [storedLink] = await LINK_COLLECTION.readRecords(transaction, [
        linkId,
    ])
    if (!canEnterLink(storedLink, toDayDate(now))) {
        return null
    }
    const { link, step } = applyOutcome(storedLink, outcome, now)
    await LINK_COLLECTION.writeRecords(transaction, [link])
    const summaries = step.entry
        ? await appendEvents(transaction, [step.entry])
        : undefined
    return { step, changes: { links: [link], summaries } }
}

const cancelEntry = async (
    transaction: Transaction,
    entry: EntryEvent,
): Promise<MonthSummaries> => {
    const undoEvent = createUndoEvent(entry)
    const dayEvents = await readDayEvents(transaction, entry.dayDate)
    // Undo on Today can have cancelled it already.
    const isCancelled = dayEvents.some(event => event.id === undoEvent.id)
    return appendEvents(transaction, isCancelled ? [] : [undoEvent])
}

export const writeLinkStepUndo = async (
    transaction: Transaction,
    step: LinkStep,
    now: Date,
): Promise<LinkChanges> => {
    const [storedLink] = await LINK_COLLECTION.readRecords(transaction, [
        step.linkId,
    ])
    const links = [revertOutcome(storedLink, step, now)]
    await LINK_COLLECTION.writeRecords(transaction, links)
    const summaries = step.entry
        ? await cancelEntry(transaction, step.entry)
        : undefined
    return { links, summaries }
}

export const storeLinkStep = (
    database: Database,
    request: StepRequest,
): Promise<StoredStep | null> =>
    database.runTransaction(transaction => writeLinkStep(transaction, request))

export const storeLinkStepUndo = (
    database: Database,
    step: LinkStep,
    now: Date,
): Promise<LinkChanges> =>
    database.runTransaction(transaction =>
        writeLinkStepUndo(transaction, step, now),
    )
