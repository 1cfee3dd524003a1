import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios'
import has from 'lodash/has'
import { ApiError, convertAxiosError } from './apiError'

/**
 * Resolves to the response body, or rejects with an ApiError. A Wi-Fi login page
 * answers any request with 200, so a success must also satisfy `isExpected`.
 */
export const sendRequest = async <Body>(
    http: AxiosInstance,
    config: AxiosRequestConfig,
    isExpected: (response: AxiosResponse) => boolean,
): Promise<Body> => {
    const response = await http.request<Body>(config).catch(error => {
        throw convertAxiosError(error)
    })
    if (!isExpected(response)) {
        throw new ApiError('unexpected_response')
    }
    return response.data
}

export const requestJson = <Body>(
    http: AxiosInstance,
    config: AxiosRequestConfig,
    requiredKeys: (keyof Body)[],
): Promise<Body> =>
    sendRequest(http, config, response =>
        requiredKeys.every(key => has(response.data, key)),
    )

export const requestNoContent = (
    http: AxiosInstance,
    config: AxiosRequestConfig,
): Promise<void> =>
    sendRequest(http, config, response => response.status === 204)
