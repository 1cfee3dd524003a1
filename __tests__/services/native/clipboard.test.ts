import Clipboard from '@react-native-clipboard/clipboard'
import { clipboard } from '../../../src/services/native/clipboard'

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }))

describe('clipboard', () => {
    it('returns the copied text', async () => {
        Clipboard.getString.mockResolvedValue('https://example.com/win')

        expect(await clipboard.readText()).toBe('https://example.com/win')
    })

    it('returns an empty string for an Android item without text', async () => {
        Clipboard.getString.mockResolvedValue('null')

        expect(await clipboard.readText()).toBe('')
    })
})
