import type { DayDate } from './day'
import type { LinkOutcome, LinkStep } from './linkStep'

// Bounds the stored value, which is rewritten at every step.
const MAX_UNDO_STEP_COUNT = 20

/**
 * The progress through a day's due links. The links that remain are not
 * listed here: they are the ones that are still due.
 */
export interface LinkQueue {
    /** Null when the queue has not been started. */
    dayDate: DayDate | null
    /** Keeps the opened link on screen when a sync or a share adds one that sorts before it. */
    currentLinkId: string | null
    outcomeCounts: Record<LinkOutcome, number>
    /** Oldest first. */
    undoSteps: LinkStep[]
}

export const EMPTY_LINK_QUEUE: LinkQueue = {
    dayDate: null,
    currentLinkId: null,
    outcomeCounts: { entered: 0, skipped: 0, closed: 0 },
    undoSteps: [],
}

export const countSteps = ({ outcomeCounts }: LinkQueue): number =>
    outcomeCounts.entered + outcomeCounts.skipped + outcomeCounts.closed

export const pushStep = (queue: LinkQueue, step: LinkStep): LinkQueue => ({
    ...queue,
    outcomeCounts: {
        ...queue.outcomeCounts,
        [step.outcome]: queue.outcomeCounts[step.outcome] + 1,
    },
    undoSteps: [...queue.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT),
})

/** `step` must be the last of `queue.undoSteps`. */
export const popStep = (queue: LinkQueue, step: LinkStep): LinkQueue => ({
    ...queue,
    currentLinkId: step.linkId,
    outcomeCounts: {
        ...queue.outcomeCounts,
        [step.outcome]: queue.outcomeCounts[step.outcome] - 1,
    },
    undoSteps: queue.undoSteps.slice(0, -1),
})

/** "18 entered, 2 skipped". Omits outcomes other than entered that did not occur. */
export const formatOutcomeCounts = ({ outcomeCounts }: LinkQueue): string =>
    Object.entries(outcomeCounts)
        .filter(([outcome, count]) => outcome === 'entered' || count > 0)
        .map(([outcome, count]) => `${count} ${outcome}`)
        .join(', ')
