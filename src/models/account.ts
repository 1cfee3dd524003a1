export interface Account {
    userId: string
    email: string
}

/** Who is signed in on this phone. The tokens are in the keychain. */
export interface SignIn {
    account: Account | null
}

export const DEFAULT_SIGN_IN: SignIn = { account: null }

/** Keyboards add a space after a suggested address, and the server ignores case. */
export const normalizeEmail = (email: string): string =>
    email.trim().toLowerCase()
