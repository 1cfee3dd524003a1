import axios, {
    type AxiosInstance,
    type InternalAxiosRequestConfig,
    isAxiosError,
} from 'axios'
import type { TokenStorage, Transport } from '../../types/network'
import { Session } from './session'

const TIMEOUT_MS = 15_000
const BEARER_PREFIX = 'Bearer '

export interface ApiClient {
    /** For the /auth routes, which take no access token. */
    publicHttp: AxiosInstance
    /** Sends the access token. After a 401 it refreshes the token and repeats the request once. */
    http: AxiosInstance
    session: Session
}

/** `onSessionExpired` is called when the server refuses the refresh token. */
export const createApiClient = (
    transport: Transport,
    tokenStorage: TokenStorage,
    onSessionExpired: () => void,
): ApiClient => {
    const defaults = {
        adapter: transport.httpAdapter,
        baseURL: transport.baseUrl,
        timeout: TIMEOUT_MS,
    }
    const publicHttp = axios.create(defaults)
    const http = axios.create(defaults)
    const session = new Session(publicHttp, tokenStorage, onSessionExpired)

    const authorizeRequest = (
        config: InternalAxiosRequestConfig,
    ): InternalAxiosRequestConfig => {
        config.headers.Authorization =
            BEARER_PREFIX + session.getTokens().accessToken
        config.signal ??= session.getSignal()
        return config
    }

    http.interceptors.request.use(authorizeRequest)
    http.interceptors.response.use(undefined, async (error: unknown) => {
        if (!isAxiosError(error) || error.response?.status !== 401) {
            throw error
        }
        const { config } = error.response
        await session.refreshTokens(
            String(config.headers.Authorization).slice(BEARER_PREFIX.length),
        )
        // publicHttp has no interceptors, so a second 401 is final.
        return publicHttp.request(authorizeRequest(config))
    })

    return { publicHttp, http, session }
}
