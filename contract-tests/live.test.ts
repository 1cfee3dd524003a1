import {
    addEntries,
    readRecordSet,
    signInPhone,
    startPhone,
} from '../__tests__/support/phone'
import {
    entryEventFactory,
    linkFactory,
    winFactory,
} from '../__tests__/test-data/records'
import { selectUnsentCount } from '../src/store/backup/queueSelectors'
import { selectIsRestoring } from '../src/store/backup/selectors'
import { turnOnBackup } from '../src/store/backup/thunks'
import { selectShownEntryCount } from '../src/store/entries/selectors'
import { createAccountClient, createCredentials, SERVERS } from './servers'
import { waitUntil } from './waitUntil'

describe.each(SERVERS)('%s', (_name, server) => {
    const cleanUpFunctions = []

    const openSocket = accessToken => {
        const url = `${server.baseUrl.replace('http', 'ws')}/sync/live`
        const handlers = {
            onOpen: jest.fn(),
            onMessage: jest.fn(),
            onClose: jest.fn(),
        }
        cleanUpFunctions.push(server.openSocket(url, accessToken, handlers))
        return handlers
    }

    const waitForCall = mock => waitUntil(() => mock.mock.calls.length > 0)

    const startSyncingPhone = async (credentials, records?) => {
        const phone = await startPhone(server, records)
        cleanUpFunctions.push(phone.stopSync)
        await signInPhone(phone, credentials)
        await phone.dispatch(turnOnBackup())
        await waitUntil(
            () =>
                !phone.select(selectIsRestoring) &&
                phone.select(selectUnsentCount) === 0,
        )
        return phone
    }

    afterEach(() => cleanUpFunctions.splice(0).forEach(cleanUp => cleanUp()))

    it('sends the socket the cursor that a pull would return', async () => {
        const client = await createAccountClient(server)
        const { onOpen, onMessage } = openSocket(client.tokens.accessToken)
        await waitForCall(onOpen)

        await client.pushBatch({ entryEvents: entryEventFactory.buildList(1) })
        await waitForCall(onMessage)

        const { cursor } = await client.pullPage()
        expect(JSON.parse(onMessage.mock.lastCall[0])).toEqual({ cursor })
    })

    it('closes a socket with an invalid token with code 4401', async () => {
        const { onClose } = openSocket('expired')

        await waitForCall(onClose)

        expect(onClose).toHaveBeenCalledWith(4401)
    })

    it("shows one phone's tap on another", async () => {
        const credentials = createCredentials()
        const phoneA = await startSyncingPhone(credentials)
        const phoneB = await startSyncingPhone(credentials)
        const getCount = () =>
            phoneB.select(state => selectShownEntryCount(state, 'postal'))

        await addEntries(phoneA, 1, 'postal')
        await waitUntil(() => getCount() > 0)

        expect(getCount()).toBe(1)
    })

    it("restores one phone's records on another", async () => {
        const credentials = createCredentials()
        const oldPhone = await startSyncingPhone(credentials, {
            events: entryEventFactory.buildList(2500),
            wins: winFactory.buildList(150),
            links: linkFactory.buildList(150),
        })

        const newPhone = await startSyncingPhone(credentials)

        expect(await readRecordSet(newPhone.services.storage)).toEqual(
            await readRecordSet(oldPhone.services.storage),
        )
    })
})
