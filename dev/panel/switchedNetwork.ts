import type { Transport } from '../../src/types/network'
import type { Services } from '../../src/types/services'
import { addAirplaneMode } from '../stand-ins/airplaneMode'
import { FakeConnectivity } from '../stand-ins/fakeConnectivity'
import { FakeServer } from '../stand-ins/fakeServer/fakeServer'
import type { DevSettings } from './devSettings'

const SERVER_DELAYS_MS = { none: 0, slow: 3000, timeout: 20_000 }

type NetworkServices = Pick<Services, 'connectivity' | 'transport'>

interface SwitchedNetwork extends NetworkServices {
    applySettings(settings: DevSettings): void
}

/** Adds airplane mode, and the choice between the real server and the fake one. */
export const createSwitchedNetwork = (
    platform: NetworkServices,
): SwitchedNetwork => {
    const connectivity = new FakeConnectivity()
    const fakeServer = new FakeServer()
    let server = platform.transport
    let isAirplaneMode = false
    let isPlatformConnected = true

    const updateConnectivity = (): void =>
        connectivity.setConnected(isPlatformConnected && !isAirplaneMode)

    platform.connectivity.onChange(isConnected => {
        isPlatformConnected = isConnected
        updateConnectivity()
    })

    const transport: Transport = {
        baseUrl: platform.transport.baseUrl,
        httpAdapter: config => server.httpAdapter(config),
        openSocket: (...parameters) => server.openSocket(...parameters),
    }

    return {
        connectivity,
        transport: addAirplaneMode(transport, connectivity),
        applySettings: settings => {
            server = settings.isFakeServer ? fakeServer : platform.transport
            fakeServer.delayMs = SERVER_DELAYS_MS[settings.serverDelay]
            fakeServer.isFailing = settings.isServerFailing
            fakeServer.isRefusing = settings.isServerRefusing
            isAirplaneMode = settings.isAirplaneMode
            updateConnectivity()
        },
    }
}
