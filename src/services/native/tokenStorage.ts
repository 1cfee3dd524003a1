import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain'
import type { TokenStorage } from '../../types/network'

const KEYCHAIN_SERVICE = 'uk.luckpenny.app.tokens'

/** Both tokens are one keychain item, so that they are replaced together. */
export const tokenStorage: TokenStorage = {
    async readTokens() {
        const item = await getGenericPassword({ service: KEYCHAIN_SERVICE })
        return item ? JSON.parse(item.password) : null
    },

    async writeTokens(tokens) {
        await setGenericPassword('tokens', JSON.stringify(tokens), {
            service: KEYCHAIN_SERVICE,
            // iOS: usable by a backup that finishes after the screen locks, and
            // never restored to another phone.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            // Android: needs no biometric permission or prompt.
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        })
    },

    async clearTokens() {
        await resetGenericPassword({ service: KEYCHAIN_SERVICE })
    },
}
