import { v4 as createRandomUuid } from 'uuid'
import type { Schemas } from '../../../src/services/network/schemas'
import { FakeBackup } from './fakeBackup'
import { ErrorResponse } from './responses'
import { validateEmail, validateNewPassword } from './validation'

export interface FakeAccount extends Readonly<Schemas['Credentials']> {
    readonly userId: string
    readonly backup: FakeBackup
    accountExport: Schemas['AccountExport'] | null
}

export class FakeAccounts {
    /** The fake server's database. Tokens are outside it, as signed tokens are. */
    accountsById = new Map<string, FakeAccount>()
    readonly userIdsByAccessToken = new Map<string, string>()
    readonly userIdsByRefreshToken = new Map<string, string>()

    findByEmail(email: string): FakeAccount | undefined {
        return [...this.accountsById.values()].find(
            account => account.email === email.toLowerCase(),
        )
    }

    findByAccessToken(accessToken: string): FakeAccount | undefined {
        return this.accountsById.get(
            this.userIdsByAccessToken.get(accessToken) ?? '',
        )
    }

    registerAccount({
        email,
        password,
    }: Schemas['Credentials']): Schemas['Session'] {
        validateEmail(email)
        validateNewPassword(password)
        if (this.findByEmail(email)) {
            throw new ErrorResponse(409, 'email_taken')
        }
        const userId = createRandomUuid()
        this.accountsById.set(userId, {
            userId,
            email: email.toLowerCase(),
            password,
            backup: new FakeBackup(),
            accountExport: null,
        })
        return { ...this.issueTokens(userId), userId }
    }

    signIn({ email, password }: Schemas['Credentials']): Schemas['Session'] {
        validateEmail(email)
        const account = this.findByEmail(email)
        if (account?.password !== password) {
            throw new ErrorResponse(401, 'invalid_credentials')
        }
        return { ...this.issueTokens(account.userId), userId: account.userId }
    }

    refreshTokens({
        refreshToken,
    }: Schemas['RefreshRequest']): Schemas['TokenPair'] {
        const userId = this.userIdsByRefreshToken.get(refreshToken)
        if (userId === undefined || !this.accountsById.has(userId)) {
            throw new ErrorResponse(401, 'invalid_token')
        }
        return this.issueTokens(userId)
    }

    private issueTokens(userId: string): Schemas['TokenPair'] {
        const accessToken = createRandomUuid()
        const refreshToken = createRandomUuid()
        this.userIdsByAccessToken.set(accessToken, userId)
        this.userIdsByRefreshToken.set(refreshToken, userId)
        return { accessToken, refreshToken }
    }
}
