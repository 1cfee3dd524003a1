import type { Tokens, TokenStorage } from '../../src/types/network'

export class MemoryTokenStorage implements TokenStorage {
    private tokens: Tokens | null = null

    async readTokens(): Promise<Tokens | null> {
        return this.tokens
    }

    async writeTokens(tokens: Tokens): Promise<void> {
        this.tokens = tokens
    }

    async clearTokens(): Promise<void> {
        this.tokens = null
    }
}
