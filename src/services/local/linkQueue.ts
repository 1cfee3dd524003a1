import { type LinkQueue, popStep, pushStep } from '../../models/linkQueue'
import type { RecordChanges } from '../../models/loadedRecords'
import type { Database } from './database'
import { LINK_QUEUE_DOCUMENT, readDocument, writeDocument } from './documents'
import { type StepRequest, writeLinkStep, writeLinkStepUndo } from './linkSteps'

export interface QueueUpdate {
    queue: LinkQueue
    changes: RecordChanges
}

/** Stores the link, its entry and the queue's progress together. Null when nothing changed. */
export const storeQueueStep = (
    database: Database,
    request: StepRequest,
    nextLinkId: string | null,
): Promise<QueueUpdate | null> =>
    database.runTransaction(async transaction => {
        const storedQueue = await readDocument(transaction, LINK_QUEUE_DOCUMENT)
        const storedStep = await writeLinkStep(transaction, request)
        if (storedStep === null) {
            return null
        }
        const queue = await writeDocument(transaction, LINK_QUEUE_DOCUMENT, {
            ...pushStep(storedQueue, storedStep.step),
            currentLinkId: nextLinkId,
        })
        return { queue, changes: storedStep.changes }
    })

/** Null when there is no step to undo. */
export const storeQueueUndo = (
    database: Database,
    now: Date,
): Promise<QueueUpdate | null> =>
    database.runTransaction(async transaction => {
        const storedQueue = await readDocument(transaction, LINK_QUEUE_DOCUMENT)
        const step = storedQueue.undoSteps.at(-1)
        if (step === undefined) {
            return null
        }
        const changes = await writeLinkStepUndo(transaction, step, now)
        const queue = await writeDocument(
            transaction,
            LINK_QUEUE_DOCUMENT,
            popStep(storedQueue, step),
        )
        return { queue, changes }
    })
