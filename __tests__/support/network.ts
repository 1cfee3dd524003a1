import {
    AxiosError,
    type AxiosResponse,
    type InternalAxiosRequestConfig,
} from 'axios'
import {
    delayResponse,
    settleResponse,
} from '../../dev/stand-ins/fakeServer/httpAdapter'
import type { Transport } from '../../src/types/network'

/** Stands between a phone and the server. `forwardRequest` lets the request through. */
type Interceptor = (
    forwardRequest: () => Promise<AxiosResponse>,
    config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>

export const passRequest: Interceptor = forwardRequest => forwardRequest()

export const loseRequest: Interceptor = async () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
}

export const loseResponse: Interceptor = (forwardRequest, config) =>
    forwardRequest().finally(() => loseRequest(forwardRequest, config))

export const delayResponseBy =
    (delayMs: number): Interceptor =>
    (forwardRequest, config) =>
        forwardRequest().finally(() => delayResponse(config, delayMs))

/** `headers` has lower-case names, as axios's adapters give them. */
export const respondWith =
    (status: number, data: unknown = '', headers = {}): Interceptor =>
    async (_forwardRequest, config) =>
        settleResponse({ config, data, headers, status, statusText: '' })

export const respondWithLoginPage = respondWith(
    200,
    '<html>Free Wi-Fi</html>',
    {
        'content-type': 'text/html',
    },
)

/** One phone's connection to `server`. It logs each request, and can intercept those for a path. */
export const createTestNetwork = (server: Transport) => {
    const requests: { config: InternalAxiosRequestConfig; sentAtMs: number }[] =
        []
    const interceptors = new Map<string, Interceptor>()
    const singleUseInterceptors = new Map<string, Interceptor[]>()

    return {
        baseUrl: server.baseUrl,
        httpAdapter: (config: InternalAxiosRequestConfig) => {
            requests.push({ config, sentAtMs: Date.now() })
            const interceptor =
                singleUseInterceptors.get(config.url)?.shift() ??
                interceptors.get(config.url) ??
                passRequest
            return interceptor(() => server.httpAdapter(config), config)
        },
        openSocket: jest.fn((url, accessToken, handlers) =>
            server.openSocket(url, accessToken, handlers),
        ),

        interceptAll: (path: string, interceptor: Interceptor) =>
            interceptors.set(path, interceptor),
        /** Applies each of `nextInterceptors` to one request, in order. */
        interceptNext: (path: string, ...nextInterceptors: Interceptor[]) =>
            singleUseInterceptors.set(path, nextInterceptors),
        clearInterceptors: () => {
            interceptors.clear()
            singleUseInterceptors.clear()
        },
        clearRequests: () => requests.splice(0),
        getPaths: () => requests.map(({ config }) => config.url),
        getRequests: (path: string) =>
            requests.filter(({ config }) => config.url === path),
    }
}
