import { toDayDate } from '../../models/day'
import type { RecordChanges } from '../../models/loadedRecords'
import { canEnterLink } from '../../models/linkSchedule'
import {
    applyOutcome,
    clearLastEntry,
    type LinkOutcome,
    type LinkStep,
    revertOutcome,
} from '../../models/linkStep'
import { LINK_COLLECTION } from './collections'
import type { Database, Transaction } from './database'
import { writeLatestEntryUndo } from './entries'
import { appendEvents } from './events'

interface StoredStep {
    step: LinkStep
    changes: RecordChanges
}

export interface StepRequest {
    linkId: string
    outcome: LinkOutcome
    now: Date
}

/** For any outcome, returns null and writes nothing when the link cannot be entered today. */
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

export const writeLinkStepUndo = async (
    transaction: Transaction,
    step: LinkStep,
    now: Date,
): Promise<RecordChanges> => {
    const [storedLink] = await LINK_COLLECTION.readRecords(transaction, [
        step.linkId,
    ])
    const links = [revertOutcome(storedLink, step, now)]
    await LINK_COLLECTION.writeRecords(transaction, links)
    const { entry } = step
    const summaries = entry
        ? await writeLatestEntryUndo(
              transaction,
              entry.dayDate,
              event =>
                  event.linkId === entry.linkId &&
                  event.createdAt === entry.createdAt,
          )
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
): Promise<RecordChanges> =>
    database.runTransaction(transaction =>
        writeLinkStepUndo(transaction, step, now),
    )

/** Takes back the link's last entry when its step is no longer known. */
export const storeLinkNotEntered = (
    database: Database,
    linkId: string,
    now: Date,
): Promise<RecordChanges> =>
    database.runTransaction(async transaction => {
        const [storedLink] = await LINK_COLLECTION.readRecords(transaction, [
            linkId,
        ])
        if (storedLink.lastEnteredDate === null) {
            return { links: [] }
        }
        const links = [clearLastEntry(storedLink, now)]
        await LINK_COLLECTION.writeRecords(transaction, links)
        const summaries = await writeLatestEntryUndo(
            transaction,
            storedLink.lastEnteredDate,
            event => event.linkId === linkId,
        )
        return { links, summaries }
    })
