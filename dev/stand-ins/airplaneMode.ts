import { AxiosError, type InternalAxiosRequestConfig } from 'axios'
import noop from 'lodash/noop'
import once from 'lodash/once'
import type { Transport } from '../../src/types/network'
import type { FakeConnectivity } from './fakeConnectivity'

/** Makes the requests, responses and sockets of `transport` fail while `connectivity` is disconnected. */
export const addAirplaneMode = (
    transport: Transport,
    connectivity: FakeConnectivity,
): Transport => {
    const throwIfDisconnected = (config: InternalAxiosRequestConfig): void => {
        if (!connectivity.isConnected) {
            throw new AxiosError(
                'Network Error',
                AxiosError.ERR_NETWORK,
                config,
            )
        }
    }

    return {
        baseUrl: transport.baseUrl,
        httpAdapter: async config => {
            throwIfDisconnected(config)
            return transport
                .httpAdapter(config)
                .finally(() => throwIfDisconnected(config))
        },
        openSocket: (url, accessToken, handlers) => {
            if (!connectivity.isConnected) {
                Promise.resolve().then(() => handlers.onClose(undefined))
                return noop
            }
            const onClose = once((code: number | undefined) => {
                unsubscribe()
                handlers.onClose(code)
            })
            const closeSocket = transport.openSocket(url, accessToken, {
                ...handlers,
                onClose,
            })
            const unsubscribe = connectivity.onChange(isConnected => {
                if (!isConnected) {
                    closeSocket()
                    onClose(undefined)
                }
            })
            return closeSocket
        },
    }
}
