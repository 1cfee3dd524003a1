import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import {
    selectFailedCount,
    selectUnsentCount,
} from '../../../src/store/backup/queueSelectors'
import { selectLastBackupAt } from '../../../src/store/backup/selectors'
import {
    selectBackupNotice,
    selectBackupStatus,
} from '../../../src/store/backup/statusSelectors'
import {
    deleteCloudData,
    dismissBackupNotice,
    retryBackup,
    turnOffBackup,
    turnOnBackup,
} from '../../../src/store/backup/thunks'
import { undoEntry } from '../../../src/store/entries/thunks'
import { updateWins } from '../../../src/store/wins/thunks'
import {
    addEntries,
    getCloudStatus,
    restartPhone,
    startBackedUpPhone,
    startPhone,
    waitForSync,
} from '../../support/phone'
import { endPremium, endTrial, purchasePremium } from '../../support/phonePlan'
import { winFactory } from '../../test-data/records'

const win = winFactory.build()

let server
let phone

/** Leaves one entry and one edit failed. */
const refuseChanges = async () => {
    server.isRefusing = true
    await addEntries(phone, 1)
    await phone.dispatch(updateWins([win.id], { valuePence: 100 }))
    await waitForSync()
    server.isRefusing = false
}

const failPush = async () => {
    server.isFailing = true
    await addEntries(phone, 1)
    await waitForSync()
}

const expireTokens = async () => {
    server.expireAllTokens()
    await waitForSync()
}

const endTrialWithBackupOff = async () => {
    await phone.dispatch(turnOffBackup())
    endTrial(phone)
}

const deleteOnOtherPhone = async () => {
    const otherPhone = await startBackedUpPhone(server)
    await otherPhone.dispatch(deleteCloudData())
    await waitForSync()
}

beforeEach(async () => {
    server = new FakeServer()
    phone = await startBackedUpPhone(server, { wins: [win] })
})

describe('the backup status', () => {
    it.each([
        ['upToDate', null, waitForSync],
        ['sending', null, () => addEntries(phone, 1)],
        [
            'offline',
            null,
            () => phone.services.connectivity.setConnected(false),
        ],
        ['retrying', null, failPush],
        ['locked', null, endTrialWithBackupOff],
        ['planEnded', 'planEnded', () => endTrial(phone)],
        ['off', 'off', () => phone.dispatch(turnOffBackup())],
        ['failed', 'failed', refuseChanges],
        ['signInAgain', 'signInAgain', expireTokens],
        ['cloudDeleted', 'cloudDeleted', deleteOnOtherPhone],
    ])('can be %s, with the notice %s', async (status, notice, changeState) => {
        await changeState()

        expect(phone.select(selectBackupStatus)).toBe(status)
        expect(phone.select(selectBackupNotice)).toBe(notice)
    })

    it.each([
        ['off', () => phone.dispatch(turnOffBackup())],
        ['planEnded', () => endTrial(phone)],
    ])(
        'is %s when signing in again would not resume backup',
        async (status, changeState) => {
            await expireTokens()

            await changeState()

            expect(phone.select(selectBackupStatus)).toBe(status)
        },
    )
})

describe('the last backup time', () => {
    it('is that of the last accepted push', async () => {
        phone.services.clock.setNow('2027-01-08T15:00:00Z')

        await addEntries(phone, 1)
        await waitForSync()
        await refuseChanges()

        expect(phone.select(selectLastBackupAt)).toBe(
            '2027-01-08T15:00:01.000Z',
        )
    })
})

describe('the backup notice', () => {
    it('is absent on a phone without records', async () => {
        phone = await startPhone(server)

        expect(phone.select(selectBackupNotice)).toBeNull()
    })

    it('is absent on the phone that deleted the cloud data', async () => {
        await phone.dispatch(deleteCloudData())
        await waitForSync()

        expect(phone.select(selectBackupNotice)).toBeNull()
    })

    it.each([
        ['off', () => phone.dispatch(turnOffBackup())],
        ['planEnded', () => endTrial(phone)],
        ['failed', refuseChanges],
        ['signInAgain', expireTokens],
        ['cloudDeleted', deleteOnOtherPhone],
    ])('%s stays dismissed after a restart', async (_notice, changeState) => {
        await changeState()

        await phone.dispatch(dismissBackupNotice())
        phone = await restartPhone(phone)

        expect(phone.select(selectBackupNotice)).toBeNull()
    })

    it('shows when premium lapses', async () => {
        await purchasePremium(phone)

        endPremium(phone)

        expect(phone.select(selectBackupNotice)).toBe('planEnded')
    })

    it('shows again when a dismissed reason ends and returns', async () => {
        await phone.dispatch(turnOffBackup())
        await phone.dispatch(dismissBackupNotice())

        await phone.dispatch(turnOnBackup())
        await phone.dispatch(turnOffBackup())

        expect(phone.select(selectBackupNotice)).toBe('off')
    })

    it('shows again when more records fail after a dismissal', async () => {
        await refuseChanges()
        await phone.dispatch(dismissBackupNotice())

        await refuseChanges()

        expect(phone.select(selectBackupNotice)).toBe('failed')
    })
})

describe('failed records', () => {
    beforeEach(refuseChanges)

    it('stay failed after a restart', async () => {
        phone = await restartPhone(phone)

        expect(phone.select(selectFailedCount)).toBe(2)
        expect(phone.select(selectUnsentCount)).toBe(0)
    })

    it('do not block later changes', async () => {
        await addEntries(phone, 3)
        await waitForSync()

        expect(getCloudStatus(server).entryCount).toBe(3)
    })

    it('are sent by retryBackup', async () => {
        await phone.dispatch(retryBackup())
        await waitForSync()

        expect(getCloudStatus(server).entryCount).toBe(1)
        expect(phone.select(selectBackupStatus)).toBe('upToDate')
    })

    it('do not pass their mark to an edit or an undo', async () => {
        await phone.dispatch(updateWins([win.id], { valuePence: 200 }))
        await phone.dispatch(undoEntry())

        expect(phone.select(selectUnsentCount)).toBe(2)
    })
})
