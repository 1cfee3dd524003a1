import type { Schemas } from '../../../src/services/network/schemas'

export interface FakeResponse {
    status: number
    /** Sent as JSON, except that an ArrayBuffer is sent as a ZIP file. */
    body?: unknown
}

/** Thrown to answer a request with the API's error format. */
export class ErrorResponse extends Error implements FakeResponse {
    readonly body: Schemas['ApiError']

    constructor(
        readonly status: number,
        code: Schemas['ErrorCode'],
        extraFields: Partial<Schemas['ApiError']> = {},
    ) {
        super(`The fake server answered with code "${code}".`)
        this.body = { code, message: this.message, ...extraFields }
    }
}

export const createFieldError = (field: string, code: string): ErrorResponse =>
    new ErrorResponse(400, 'invalid_request', {
        fieldErrors: { [field]: [{ code, message: `${field} is invalid.` }] },
    })
