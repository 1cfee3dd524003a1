import isEmail from 'validator/lib/isEmail'
import { CATEGORY_IDS } from '../../../src/models/category'
import type { Schemas } from '../../../src/services/network/schemas'
import { createFieldError } from './responses'

const MIN_PASSWORD_LENGTH = 8

export type ApiRecord = Schemas['EntryEvent' | 'Win' | 'CompLink']

export const validateEmail = (email: string): void => {
    if (!isEmail(email)) {
        throw createFieldError('email', 'invalid')
    }
}

/** Unlike the real server, accepts a common password and one like the email address. */
export const validateNewPassword = (password: string): void => {
    if (password.length < MIN_PASSWORD_LENGTH) {
        throw createFieldError('password', 'password_too_short')
    }
    if (/^\d+$/.test(password)) {
        throw createFieldError('password', 'password_entirely_numeric')
    }
}

/** Checks two of the real server's rules: a known category, and no U+0000 in any text. */
export const isValidRecord = (record: ApiRecord): boolean =>
    (record.category === null || CATEGORY_IDS.includes(record.category)) &&
    !Object.values(record).some(
        value => typeof value === 'string' && value.includes('\0'),
    )
