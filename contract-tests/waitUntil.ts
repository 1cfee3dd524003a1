import { setTimeout as sleep } from 'node:timers/promises'

const POLL_INTERVAL_MS = 50
const TIMEOUT_MS = 60_000

export const waitUntil = async (
    isSatisfied: () => boolean | Promise<boolean>,
) => {
    const deadlineMs = Date.now() + TIMEOUT_MS
    while (!(await isSatisfied())) {
        if (Date.now() > deadlineMs) {
            throw new Error(
                `Not satisfied within ${TIMEOUT_MS} ms: ${isSatisfied}`,
            )
        }
        await sleep(POLL_INTERVAL_MS)
    }
}
