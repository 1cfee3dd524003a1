import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs'
import Share from 'react-native-share'
import { shareFile } from '../../../src/services/native/shareFile'

jest.mock('react-native-share', () => ({ open: jest.fn() }))
jest.mock('@dr.pogodin/react-native-fs', () => ({
    CachesDirectoryPath: '/cache',
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
}))

const FILE = {
    name: 'January 2027.csv',
    mimeType: 'text/csv',
    bytes: Uint8Array.of(0xc2, 0xa3, 0x35),
}

beforeEach(() => jest.clearAllMocks())

describe('shareFile', () => {
    it('writes the bytes to the cache', async () => {
        await shareFile(FILE)

        expect(writeFile).toHaveBeenCalledWith(
            '/cache/exports/January 2027.csv',
            'wqM1',
            'base64',
        )
    })

    it('opens a cancellable share sheet with the encoded file URL', async () => {
        await shareFile(FILE)

        expect(Share.open).toHaveBeenCalledWith({
            url: 'file:///cache/exports/January%202027.csv',
            type: 'text/csv',
            failOnCancel: false,
        })
    })

    it('deletes the previous export', async () => {
        exists.mockResolvedValue(true)

        await shareFile(FILE)

        expect(unlink.mock.calls).toEqual([['/cache/exports']])
    })

    it('deletes nothing on the first export', async () => {
        exists.mockResolvedValue(false)

        await shareFile(FILE)

        expect(unlink).not.toHaveBeenCalled()
    })
})
