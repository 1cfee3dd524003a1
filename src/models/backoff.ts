const FIRST_DELAY_MS = 2000
const MAX_DELAY_MS = 5 * 60 * 1000

/** The delay after `failureCount` consecutive failures, which is at least 1. */
export const getBackoffMs = (failureCount: number): number =>
    Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS)
