import { setGenericPassword } from 'react-native-keychain'
import { tokenStorage } from '../../../src/services/native/tokenStorage'

const mockItems = new Map()

jest.mock('react-native-keychain', () => ({
    ...jest.requireActual(
        '../../../node_modules/react-native-keychain/src/enums',
    ),
    getGenericPassword: async ({ service }) => mockItems.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
        mockItems.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => mockItems.delete(service),
}))

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' }

beforeEach(() => mockItems.clear())

describe('tokenStorage', () => {
    it('reads the tokens that were written', async () => {
        await tokenStorage.writeTokens(TOKENS)

        expect(await tokenStorage.readTokens()).toEqual(TOKENS)
    })

    it('reads null after the tokens are cleared', async () => {
        await tokenStorage.writeTokens(TOKENS)
        await tokenStorage.clearTokens()

        expect(await tokenStorage.readTokens()).toBeNull()
    })

    it('restricts the tokens to this device', async () => {
        await tokenStorage.writeTokens(TOKENS)

        const [, , options] = setGenericPassword.mock.lastCall
        expect(options.accessible).toMatch(/ThisDeviceOnly$/)
    })
})
