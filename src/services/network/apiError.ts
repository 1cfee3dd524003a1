import { type AxiosResponse, isAxiosError, isCancel } from 'axios'
import mapValues from 'lodash/mapValues'
import type { Schemas } from './schemas'

// A 401 that remains after a refresh is not a refusal of the refresh token.
const TEMPORARY_CLIENT_STATUSES = [401, 408, 429]
const MAX_RETRY_AFTER_MS = 60 * 60 * 1000

export type ApiErrorCode =
    | Schemas['ErrorCode']
    /** No network, or no answer within the timeout. */
    | 'unreachable'
    /** The answer is not this API's, such as a Wi-Fi login page. */
    | 'unexpected_response'
    /** There are no tokens, or the server refused the refresh token. */
    | 'sign_in_required'
    /** A sign-out ended the request. */
    | 'cancelled'

/** The server's error codes for each invalid field, by field name. */
export type FieldErrors = Partial<Record<string, string[]>>

interface ApiErrorDetails {
    /** The request got a 4xx status that a repeat would get too. */
    isRefusal?: boolean
    fieldErrors?: FieldErrors
    retryAfterMs?: number
    /** With 'resync_required': the cursor to continue from. */
    cursor?: string
}

export class ApiError extends Error {
    constructor(
        readonly code: ApiErrorCode,
        readonly details: ApiErrorDetails = {},
    ) {
        super(`The request failed with code "${code}".`)
    }
}

export const hasErrorCode = (
    error: unknown,
    ...codes: ApiErrorCode[]
): error is ApiError => error instanceof ApiError && codes.includes(error.code)

export const getErrorDetails = (error: unknown): ApiErrorDetails =>
    error instanceof ApiError ? error.details : {}

/** React Native's AbortSignal has no throwIfAborted method. */
export const throwIfAborted = (signal: AbortSignal): void => {
    if (signal.aborted) {
        throw new ApiError('cancelled')
    }
}

/** `header` is a number of seconds or an HTTP date. */
const parseRetryAfterMs = (header: string): number => {
    const delayMs = /^\d+$/.test(header)
        ? Number(header) * 1000
        : Date.parse(header) - Date.now()
    return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0
}

const parseErrorResponse = ({
    data,
    headers,
    status,
}: AxiosResponse<Partial<Schemas['ApiError']> | null>): ApiError =>
    new ApiError(data?.code ?? 'unexpected_response', {
        isRefusal:
            status >= 400 &&
            status < 500 &&
            !TEMPORARY_CLIENT_STATUSES.includes(status),
        fieldErrors: mapValues(data?.fieldErrors, errors =>
            errors.map(error => error.code),
        ),
        retryAfterMs: parseRetryAfterMs(headers['retry-after'] ?? ''),
        cursor: data?.cursor,
    })

/** Converts an error of axios to an ApiError, and returns any other unchanged. */
export const convertAxiosError = (error: unknown): unknown => {
    if (isCancel(error)) {
        return new ApiError('cancelled')
    }
    if (isAxiosError(error)) {
        return error.response
            ? parseErrorResponse(error.response)
            : new ApiError('unreachable')
    }
    return error
}
