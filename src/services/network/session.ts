import type { AxiosInstance } from 'axios'
import type { Tokens, TokenStorage } from '../../types/network'
import {
    ApiError,
    getErrorDetails,
    hasErrorCode,
    throwIfAborted,
} from './apiError'
import { postRefreshToken } from './authRequests'

/** The tokens of the signed-in account, and the means to cancel its requests. */
export class Session {
    private tokens: Tokens | null = null
    private pendingRefresh: Promise<void> | null = null
    private abortController = new AbortController()

    constructor(
        private readonly publicHttp: AxiosInstance,
        private readonly tokenStorage: TokenStorage,
        private readonly onExpired: () => void,
    ) {}

    async loadTokens(): Promise<void> {
        // Android rejects an item that its system backup brought from another phone.
        this.tokens = await this.tokenStorage.readTokens().catch(() => null)
    }

    storeTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
        this.tokens = { accessToken, refreshToken }
        return this.tokenStorage.writeTokens(this.tokens)
    }

    /** Also cancels the requests in flight. */
    clearTokens(): Promise<void> {
        this.tokens = null
        this.cancelRequests()
        return this.tokenStorage.clearTokens()
    }

    hasTokens(): boolean {
        return this.tokens !== null
    }

    getTokens(): Tokens {
        if (this.tokens === null) {
            throw new ApiError('sign_in_required')
        }
        return this.tokens
    }

    /** The signal aborts at the next cancelRequests call. */
    getSignal(): AbortSignal {
        return this.abortController.signal
    }

    cancelRequests(): void {
        this.abortController.abort()
        this.abortController = new AbortController()
    }

    /** Replaces `refusedAccessToken`. All callers that had that token share one request. */
    async refreshTokens(refusedAccessToken: string): Promise<void> {
        const { accessToken, refreshToken } = this.getTokens()
        if (accessToken === refusedAccessToken) {
            this.pendingRefresh ??= this.requestTokens(refreshToken).finally(
                () => {
                    this.pendingRefresh = null
                },
            )
            await this.pendingRefresh
        }
    }

    private async requestTokens(refreshToken: string): Promise<void> {
        const signal = this.getSignal()
        try {
            const tokens = await postRefreshToken(
                this.publicHttp,
                { refreshToken },
                signal,
            )
            throwIfAborted(signal)
            await this.storeTokens(tokens)
        } catch (error) {
            if (hasErrorCode(error, 'invalid_token', 'invalid_request')) {
                this.tokens = null
                this.onExpired()
                await this.tokenStorage.clearTokens()
                throw new ApiError('sign_in_required')
            }
            // The caller must not take this for a refusal of its own request.
            throw getErrorDetails(error).isRefusal
                ? new ApiError('unexpected_response')
                : error
        }
    }
}
