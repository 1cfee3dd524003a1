import dayjs from 'dayjs'
import { v4 as createRandomUuid } from 'uuid'
import type { Schemas } from '../../../src/services/network/schemas'
import type { FakeAccount } from './fakeAccounts'
import { ErrorResponse } from './responses'

type AccountExport = Schemas['AccountExport']

const PERCENT_PER_POLL = 50
// A ZIP of no files is only its 22-byte end record.
const EMPTY_ZIP_BYTES = [0x50, 0x4b, 0x05, 0x06, ...new Array(18).fill(0)]

const getExport = (
    { accountExport }: FakeAccount,
    id: string,
): AccountExport => {
    if (accountExport?.id !== id) {
        throw new ErrorResponse(404, 'not_found')
    }
    return accountExport
}

export const startExport = (account: FakeAccount): AccountExport => {
    if (account.accountExport?.status !== 'pending') {
        account.accountExport = {
            id: createRandomUuid(),
            status: 'pending',
            progressPercent: 0,
            expiresAt: dayjs().add(7, 'day').toISOString(),
        }
    }
    return account.accountExport
}

/** An export is ready at its second poll. */
export const pollExport = (account: FakeAccount, id: string): AccountExport => {
    const accountExport = getExport(account, id)
    if (accountExport.status === 'pending') {
        accountExport.progressPercent += PERCENT_PER_POLL
        accountExport.status =
            accountExport.progressPercent < 100 ? 'pending' : 'ready'
    }
    return accountExport
}

/** Unlike the real server's, the ZIP is empty. */
export const readExportFile = (
    account: FakeAccount,
    id: string,
): ArrayBuffer => {
    if (getExport(account, id).status !== 'ready') {
        throw new ErrorResponse(409, 'export_not_ready')
    }
    return new Uint8Array(EMPTY_ZIP_BYTES).buffer
}
