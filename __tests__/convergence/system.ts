import times from 'lodash/times'
import { FakeServer } from '../../dev/stand-ins/fakeServer/fakeServer'
import { selectIsSignedIn } from '../../src/store/account/slice'
import { signIn } from '../../src/store/account/thunks'
import { selectIsBackupOn } from '../../src/store/backup/selectors'
import { turnOnBackup } from '../../src/store/backup/thunks'
import { reportLifecycleChange } from '../../src/store/calendar/thunks'
import { updatePlan } from '../../src/store/plan/thunks'
import { CREDENTIALS } from '../support/phone'
import { KillablePhone } from './killablePhone'

export const PHONE_COUNT = 3

// Outlasts a chain of requests that each time out.
const SETTLE_DURATION_MS = 120_000

const applyToPhones = async (
    phones: KillablePhone[],
    action: (phone: KillablePhone) => unknown,
) => {
    phones.forEach(action)
    await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS)
}

/** Turning backup on queues everything and would hide a lost record, so it is done only where needed. */
const resumeBackups = async (phones: KillablePhone[]) => {
    await applyToPhones(
        phones.filter(({ store }) => !selectIsSignedIn(store.getState())),
        ({ store }) => store.dispatch(signIn(CREDENTIALS)),
    )
    await applyToPhones(
        phones.filter(({ store }) => !selectIsBackupOn(store.getState())),
        ({ store }) => store.dispatch(turnOnBackup()),
    )
}

/** Three premium phones that back up to one account. */
export const startSystem = async () => {
    const server = new FakeServer()
    // Makes most restores span several pages.
    server.pullWindowSize = 3
    server.accounts.registerAccount(CREDENTIALS)

    const phones = times(PHONE_COUNT, () => new KillablePhone(server))
    for (const phone of phones) {
        await phone.launchIfKilled()
        await phone.store.dispatch(
            updatePlan({ premiumExpiresAt: '2099-01-01T00:00:00.000Z' }),
        )
    }
    await resumeBackups(phones)
    return {
        server,
        phones,
        dump: server.dumpDatabase(),
        pendingRestoreCount: 0,
    }
}

export type System = Awaited<ReturnType<typeof startSystem>>

/** Ends every fault, and lets the phones finish syncing. */
export const settleSystem = async ({ phones }: System) => {
    for (const phone of phones) {
        phone.remainingWriteCount = Infinity
    }
    await Promise.all(phones.map(phone => phone.launchIfKilled()))
    await applyToPhones(phones, phone => {
        phone.network.clearInterceptors()
        phone.services.connectivity.setConnected(true)
        phone.store.dispatch(reportLifecycleChange(true))
    })
    await resumeBackups(phones)
    // A phone whose backup was off has only now found that its tokens expired.
    await resumeBackups(phones)
}
