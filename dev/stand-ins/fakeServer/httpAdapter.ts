import {
    type AxiosAdapter,
    AxiosError,
    type AxiosResponse,
    CanceledError,
    type InternalAxiosRequestConfig,
} from 'axios'
import type { FakeResponse } from './responses'

export interface FakeRequest {
    method: string
    path: string
    query: Partial<Record<string, string>>
    accessToken: string
    /** JSON, or empty. */
    body: string
}

interface RequestHandler {
    delayMs: number
    handleRequest(request: FakeRequest): FakeResponse
}

const toFakeRequest = (config: InternalAxiosRequestConfig): FakeRequest => ({
    method: String(config.method).toUpperCase(),
    path: String(config.url),
    query: config.params ?? {},
    accessToken: String(config.headers.Authorization).replace('Bearer ', ''),
    body: config.data ?? '',
})

const toAxiosResponse = (
    config: InternalAxiosRequestConfig,
    { status, body }: FakeResponse,
): AxiosResponse => {
    const isFile = body instanceof ArrayBuffer
    return {
        config,
        status,
        statusText: '',
        headers: {
            'content-type': isFile ? 'application/zip' : 'application/json',
        },
        data: isFile ? body : JSON.stringify(body),
    }
}

/** Rejects, as axios's own adapters do, if the request times out or is cancelled first. */
export const delayResponse = (
    config: InternalAxiosRequestConfig,
    delayMs: number,
): Promise<void> =>
    new Promise((resolve, reject) => {
        const timeoutMs = config.timeout || Infinity
        const cancelRequest = (): void => {
            clearTimeout(timer)
            reject(new CanceledError())
        }
        const timer = setTimeout(
            () => {
                config.signal?.removeEventListener?.('abort', cancelRequest)
                if (delayMs < timeoutMs) {
                    resolve()
                } else {
                    reject(
                        new AxiosError(
                            'Timeout',
                            AxiosError.ECONNABORTED,
                            config,
                        ),
                    )
                }
            },
            Math.min(delayMs, timeoutMs),
        )
        config.signal?.addEventListener?.('abort', cancelRequest)
    })

/** Returns `response`, or throws it as an AxiosError if its status is a failure. */
export const settleResponse = (response: AxiosResponse): AxiosResponse => {
    const { config, status } = response
    if (config.validateStatus?.(status) === false) {
        throw new AxiosError(
            `Status ${status}`,
            AxiosError.ERR_BAD_RESPONSE,
            config,
            undefined,
            response,
        )
    }
    return response
}

export const createHttpAdapter =
    (handler: RequestHandler): AxiosAdapter =>
    async config => {
        const response = toAxiosResponse(
            config,
            handler.handleRequest(toFakeRequest(config)),
        )
        if (handler.delayMs > 0) {
            await delayResponse(config, handler.delayMs)
        }
        return settleResponse(response)
    }
