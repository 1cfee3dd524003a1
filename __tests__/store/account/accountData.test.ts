import { FakeServer } from '../../../dev/stand-ins/fakeServer/fakeServer'
import {
    selectAccount,
    selectDownloadProgress,
    selectIsSignedIn,
} from '../../../src/store/account/slice'
import {
    deleteAccount,
    downloadAccountData,
    signOut,
} from '../../../src/store/account/thunks'
import { selectBackupStatus } from '../../../src/store/backup/statusSelectors'
import { selectShownDayTotal } from '../../../src/store/entries/selectors'
import { respondWith, respondWithLoginPage } from '../../support/network'
import { CREDENTIALS, startBackedUpPhone } from '../../support/phone'
import { endTrial } from '../../support/phonePlan'
import { entryEventFactory } from '../../test-data/records'

let server
let phone

beforeEach(async () => {
    server = new FakeServer()
    phone = await startBackedUpPhone(server, {
        events: entryEventFactory.buildList(3),
    })
})

describe('deleteAccount', () => {
    it("signs out and keeps the phone's records", async () => {
        await phone.dispatch(deleteAccount())

        expect(server.accounts.findByEmail(CREDENTIALS.email)).toBeUndefined()
        expect(phone.select(selectAccount)).toBeNull()
        expect(phone.select(selectBackupStatus)).toBe('off')
        expect(phone.select(selectShownDayTotal)).toBe(3)
    })

    it('stays signed in when the server did not answer', async () => {
        phone.network.interceptNext('/account', respondWithLoginPage)

        const outcome = await phone.dispatch(deleteAccount())

        expect(outcome.code).toBe('unexpected_response')
        expect(phone.select(selectIsSignedIn)).toBe(true)
    })
})

describe('downloadAccountData', () => {
    it('reports progress until it ends', async () => {
        phone.dispatch(downloadAccountData())
        expect(phone.select(selectDownloadProgress)).toBe(0)

        await jest.advanceTimersByTimeAsync(1000)
        expect(phone.select(selectDownloadProgress)).toBe(0.5)

        await jest.advanceTimersByTimeAsync(1000)
        expect(phone.select(selectDownloadProgress)).toBeNull()
    })

    it('shares the ZIP on the basic plan', async () => {
        endTrial(phone)

        phone.dispatch(downloadAccountData())
        await jest.advanceTimersByTimeAsync(2000)

        const [file] = phone.services.files.shareFile.mock.lastCall
        expect(file).toMatchObject({
            name: 'luckpenny-data.zip',
            mimeType: 'application/zip',
        })
        expect(String.fromCharCode(...file.bytes.slice(0, 2))).toBe('PK')
    })

    it('reports an export that the server could not write', async () => {
        phone.network.interceptNext(
            '/account/exports',
            respondWith(202, { id: '1', status: 'failed', progressPercent: 0 }),
        )

        const outcome = await phone.dispatch(downloadAccountData())

        expect(outcome.code).toBe('server_error')
        expect(phone.select(selectDownloadProgress)).toBeNull()
    })

    it('does not share a Wi-Fi login page', async () => {
        const outcome = phone.dispatch(downloadAccountData())
        await jest.advanceTimersByTimeAsync(0)
        const { id } = server.accounts.findByEmail(
            CREDENTIALS.email,
        ).accountExport
        phone.network.interceptNext(
            `/account/exports/${id}/file`,
            respondWithLoginPage,
        )

        await jest.advanceTimersByTimeAsync(2000)

        expect((await outcome).code).toBe('unexpected_response')
        expect(phone.services.files.shareFile).not.toHaveBeenCalled()
    })

    it('is cancelled by a sign-out', async () => {
        const outcome = phone.dispatch(downloadAccountData())
        await jest.advanceTimersByTimeAsync(500)

        await phone.dispatch(signOut())
        await jest.advanceTimersByTimeAsync(2000)

        expect((await outcome).code).toBe('cancelled')
        expect(phone.services.files.shareFile).not.toHaveBeenCalled()
    })
})
