import type { FakeServer } from '../../dev/stand-ins/fakeServer/fakeServer'
import { loadStoredData } from '../../src/store/startup/thunks'
import { createStore } from '../../src/store/store'
import { startSync } from '../../src/store/sync/thunks'
import type { AppStore, AppThunk } from '../../src/store/types'
import { createTestNetwork } from '../support/network'
import { createTestServices, type TestServices } from '../support/services'

class KilledError extends Error {}

/** The app's real store on a phone whose process can die before any storage or keychain write. */
export class KillablePhone {
    readonly network: ReturnType<typeof createTestNetwork>
    readonly services: TestServices
    store: AppStore
    stopSync: () => void
    /** The writes that succeed before the process dies. */
    remainingWriteCount = Infinity
    private process = { isAlive: false }

    constructor(server: FakeServer) {
        this.network = createTestNetwork(server)
        this.services = createTestServices(this.network)
    }

    async launchIfKilled() {
        if (!this.process.isAlive) {
            this.process = { isAlive: true }
            this.remainingWriteCount = Infinity
            this.store = createStore(this.createProcessServices())
            await this.store.dispatch(loadStoredData())
            this.stopSync = this.store.dispatch(startSync())
        }
    }

    killProcess() {
        this.process.isAlive = false
        this.stopSync()
    }

    /** Resolves to whether `thunk` stored its change before a kill. */
    async saveChange(thunk: AppThunk) {
        try {
            await this.store.dispatch(thunk)
            return true
        } catch (error) {
            if (error instanceof KilledError) {
                return false
            }
            throw error
        }
    }

    private createProcessServices() {
        const { process, services } = this
        const { storage, tokenStorage } = services
        const guardWrite = write => async (value?) => {
            if (process.isAlive && this.remainingWriteCount-- === 0) {
                this.killProcess()
            }
            if (!process.isAlive) {
                throw new KilledError()
            }
            await write(value)
        }

        return {
            ...services,
            storage: {
                getMany: keys => storage.getMany(keys),
                setMany: guardWrite(entries => storage.setMany(entries)),
            },
            tokenStorage: {
                readTokens: () => tokenStorage.readTokens(),
                writeTokens: guardWrite(tokens =>
                    tokenStorage.writeTokens(tokens),
                ),
                clearTokens: guardWrite(() => tokenStorage.clearTokens()),
            },
        }
    }
}
