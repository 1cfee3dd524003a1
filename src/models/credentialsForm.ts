import isEmail from 'validator/lib/isEmail'

export const INVALID_EMAIL_TEXT =
    'Enter an email address, like pat@example.com.'

/** Returns the message for the user, or undefined for a valid address. */
export const validateEmail = (email: string): string | undefined =>
    isEmail(email.trim()) ? undefined : INVALID_EMAIL_TEXT
