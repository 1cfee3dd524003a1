import { readFile, unlink } from '@dr.pogodin/react-native-fs'
import { keepLocalCopy, pick } from '@react-native-documents/picker'
import { pickFile } from '../../../src/services/native/pickFile'

jest.mock('@dr.pogodin/react-native-fs', () => ({
    readFile: jest.fn(async () => 'wqM1'),
    stat: async () => ({ size: 42 }),
    unlink: jest.fn(),
}))
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: error => 'code' in error,
    keepLocalCopy: jest.fn(async () => [
        { status: 'success', localUri: 'file:///cache/import' },
    ]),
    pick: jest.fn(),
}))

const pickDocument = overrides => {
    pick.mockResolvedValue([
        {
            uri: 'content://documents/1',
            name: 'wins.csv',
            size: 3,
            ...overrides,
        },
    ])
    return pickFile()
}

beforeEach(() => jest.clearAllMocks())

describe('pickFile', () => {
    it('reports the name and size without reading the file', async () => {
        expect(await pickDocument()).toMatchObject({
            name: 'wins.csv',
            byteCount: 3,
        })
        expect(readFile).not.toHaveBeenCalled()
    })

    it('reads the bytes of the file', async () => {
        const file = await pickDocument()

        expect([...(await file.readBytes())]).toEqual([0xc2, 0xa3, 0x35])
    })

    it.each([
        ['file:///inbox/My%20wins%20%231.csv', 'file:///inbox/My wins #1.csv'],
        [
            'content://documents/primary%3Awins',
            'content://documents/primary%3Awins',
        ],
    ])('reads %s from %s', async (uri, expectedPath) => {
        const file = await pickDocument({ uri })

        await file.readBytes()

        expect(readFile).toHaveBeenCalledWith(expectedPath, 'base64')
    })

    it('resolves to null when the user cancels', async () => {
        pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

        expect(await pickFile()).toBeNull()
    })

    it('rejects when the picker fails', async () => {
        pick.mockRejectedValue({ code: 'NULL_PRESENTER' })

        await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' })
    })

    describe('when the provider reports no size', () => {
        it('measures a copy', async () => {
            expect(await pickDocument({ size: null })).toMatchObject({
                byteCount: 42,
            })
        })

        it('deletes the copy', async () => {
            await pickDocument({ size: null })

            expect(unlink.mock.calls).toEqual([['file:///cache/import']])
        })

        it('rejects when copying fails', async () => {
            keepLocalCopy.mockResolvedValueOnce([
                { status: 'error', copyError: 'No space left' },
            ])

            await expect(pickDocument({ size: null })).rejects.toThrow(
                'No space left',
            )
        })
    })
})
