import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs'
import { fromBase64 } from '@exodus/bytes/base64.js'
import {
    errorCodes,
    isErrorWithCode,
    keepLocalCopy,
    pick,
} from '@react-native-documents/picker'
import type { PickedFile } from '../../types/device'

/** react-native-fs opens a content:// URI as it is, but does not percent-decode a file:// URI. */
const toReadablePath = (uri: string): string =>
    uri.startsWith('file://') ? decodeURIComponent(uri) : uri

/** Measures a temporary copy, because some Android providers report no size. */
const measureByteCount = async (uri: string): Promise<number> => {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'import' }],
        destination: 'cachesDirectory',
    })
    // keepLocalCopy resolves even when it fails.
    if (copy.status === 'error') {
        throw new Error(`Failed to copy the picked file: ${copy.copyError}`)
    }
    const path = toReadablePath(copy.localUri)
    const { size } = await stat(path)
    await unlink(path)
    return size
}

export const pickFile = async (): Promise<PickedFile | null> => {
    try {
        // No type filter, because providers disagree on the MIME type of a CSV file.
        const [{ uri, name, size }] = await pick()
        return {
            name: name ?? 'Untitled',
            byteCount: size ?? (await measureByteCount(uri)),
            readBytes: async () =>
                fromBase64(await readFile(toReadablePath(uri), 'base64')),
        }
    } catch (error) {
        if (
            isErrorWithCode(error) &&
            error.code === errorCodes.OPERATION_CANCELED
        ) {
            return null
        }
        throw error
    }
}
