import NetInfo from '@react-native-community/netinfo'
import { createConnectivityService } from '../../../src/services/native/connectivity'

jest.mock('@react-native-community/netinfo', () => ({
    configure: jest.fn(),
    addEventListener: jest.fn(),
}))

const collectReportedValues = netInfoValues => {
    const reportedValues = []
    createConnectivityService().onChange(value => reportedValues.push(value))
    const [emitState] = NetInfo.addEventListener.mock.lastCall
    netInfoValues.forEach(isConnected => emitState({ isConnected }))
    return reportedValues
}

describe('connectivity service', () => {
    it('disables the reachability requests', () => {
        createConnectivityService()

        const [configuration] = NetInfo.configure.mock.lastCall
        expect(configuration.reachabilityShouldRun()).toBe(false)
    })

    it('reports the first state and then only changes', () => {
        expect(
            collectReportedValues([false, false, true, true, false]),
        ).toEqual([false, true, false])
    })

    it('treats an unknown state as connected', () => {
        expect(collectReportedValues([null])).toEqual([true])
    })
})
