import NetInfo from '@react-native-community/netinfo'
import type { ConnectivityService } from '../../types/network'
import { skipRepeatedValues } from './skipRepeatedValues'

export const createConnectivityService = (): ConnectivityService => {
    // On iOS, NetInfo otherwise polls a Google host. configure() removes every
    // listener, so it must run before the first subscription.
    NetInfo.configure({ reachabilityShouldRun: () => false })

    return {
        onChange(listener) {
            // NetInfo also reports changes of detail, such as the network type.
            const reportChange = skipRepeatedValues(listener)
            // isConnected is null when unknown, which must not suspend backup.
            return NetInfo.addEventListener(({ isConnected }) =>
                reportChange(isConnected !== false),
            )
        },
    }
}
