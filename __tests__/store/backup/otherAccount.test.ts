import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import { signOut } from '../../../src/store/account/thunks'
import {
    selectIsBackupOn,
    selectNeedsMergeConfirmation,
} from '../../../src/store/backup/selectors'
import {
    deleteCloudData,
    restoreFromCloud,
    turnOnBackup,
} from '../../../src/store/backup/thunks'
import {
    addEntries,
    CREDENTIALS,
    getCloudStatus,
    OTHER_CREDENTIALS,
    signInPhone,
    startBackedUpPhone,
    startSignedInPhone,
    waitForSync,
} from '../../support/phone'
import { entryEventFactory } from '../../test-data/records'

let server
let phone

const countCloudEntries = ({ email }) =>
    getCloudStatus(server, email).entryCount

const switchAccount = async credentials => {
    await phone.dispatch(signOut())
    await signInPhone(phone, credentials)
    await waitForSync()
}

beforeEach(async () => {
    server = new FakeServer()
    phone = await startBackedUpPhone(server, {
        events: entryEventFactory.buildList(3),
    })
    await addEntries(phone, 1)
    await switchAccount(OTHER_CREDENTIALS)
})

describe('after a sign-in to another account', () => {
    it('has backup off and uploads nothing', () => {
        expect(phone.select(selectIsBackupOn)).toBe(false)
        expect(countCloudEntries(OTHER_CREDENTIALS)).toBe(0)
    })

    it.each([
        ['turnOnBackup', turnOnBackup],
        ['restoreFromCloud', restoreFromCloud],
    ])('refuses %s without a confirmation', async (_name, createThunk) => {
        const outcome = await phone.dispatch(createThunk())
        await waitForSync()

        expect(outcome.code).toBe('merge_not_confirmed')
        expect(countCloudEntries(OTHER_CREDENTIALS)).toBe(0)
    })

    it('uploads every record once the merge is confirmed', async () => {
        await phone.dispatch(turnOnBackup({ isMergeConfirmed: true }))
        await waitForSync()

        expect(countCloudEntries(OTHER_CREDENTIALS)).toBe(4)
        expect(phone.select(selectNeedsMergeConfirmation)).toBe(false)
    })

    it("continues the first account's backup on a return to it", async () => {
        await switchAccount(CREDENTIALS)

        expect(countCloudEntries(CREDENTIALS)).toBe(4)
    })

    it("deletes cloud data without turning the first account's backup off", async () => {
        await phone.dispatch(deleteCloudData())
        await switchAccount(CREDENTIALS)

        expect(phone.select(selectIsBackupOn)).toBe(true)
    })
})

describe('selectNeedsMergeConfirmation', () => {
    it('is false for records that were never backed up', async () => {
        phone = await startSignedInPhone(server, {
            events: entryEventFactory.buildList(1),
        })

        expect(phone.select(selectNeedsMergeConfirmation)).toBe(false)
    })

    it('is false for a phone without records', async () => {
        phone = await startBackedUpPhone(new FakeServer())
        await switchAccount(OTHER_CREDENTIALS)

        expect(phone.select(selectNeedsMergeConfirmation)).toBe(false)
    })
})
