import {
    ApiError,
    type ApiErrorCode,
    type FieldErrors,
} from '../services/network/apiError'

export type FailureCode =
    | ApiErrorCode
    /** This phone's data was last backed up to another account. */
    | 'merge_not_confirmed'
    | 'premium_required'
    /** The phone's storage, keychain or share sheet failed. */
    | 'device_error'

export interface Failure {
    isSuccess: false
    code: FailureCode
    fieldErrors: FieldErrors
}

/** The result of an account or backup thunk, none of which rejects. */
export type Outcome<Value = void> = { isSuccess: true; value: Value } | Failure

export const createFailure = (
    code: FailureCode,
    fieldErrors: FieldErrors = {},
): Failure => ({
    isSuccess: false,
    code,
    fieldErrors,
})

export const captureOutcome = async <Value>(
    operation: () => Promise<Value>,
): Promise<Outcome<Value>> => {
    try {
        return { isSuccess: true, value: await operation() }
    } catch (error) {
        if (error instanceof ApiError) {
            return createFailure(error.code, error.details.fieldErrors)
        }
        console.warn('An account or backup operation failed.', error)
        return createFailure('device_error')
    }
}
