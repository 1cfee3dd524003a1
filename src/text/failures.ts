import type { Failure, FailureCode } from '../store/outcome'

const DEFAULT_TEXT = 'Something went wrong at our end. Try again soon.'

const FAILURE_TEXTS: Partial<Record<FailureCode, string>> = {
    device_error: 'Your phone couldn’t do that. Is it out of space?',
    email_taken: 'That email already has an account. Sign in instead.',
    invalid_credentials: 'That email and password don’t match.',
    premium_required: 'Backup is part of Premium.',
    sign_in_required: 'Please sign in again.',
    throttled: 'Too many tries. Wait a while, then try again.',
    unexpected_response: 'Can’t reach Luckpenny. Does your Wi-Fi need a login?',
    unreachable: 'Can’t reach Luckpenny. Check your connection.',
}

/** By the codes of Django's password validators. */
const PASSWORD_TEXTS: Partial<Record<string, string>> = {
    password_entirely_numeric: 'Use more than just numbers.',
    password_too_common: 'That password is too easy to guess.',
    password_too_short: 'Use at least 8 characters.',
    password_too_similar: 'That password is too like your email.',
}

export const describeFailure = ({ code }: Failure): string =>
    FAILURE_TEXTS[code] ?? DEFAULT_TEXT

export const describePasswordError = (code: string): string =>
    PASSWORD_TEXTS[code] ?? 'Try a different password.'
