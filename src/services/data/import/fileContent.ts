import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js'
import isUtf8 from 'isutf8'
import {
    BYTES_PER_MEGABYTE,
    MAX_FILE_MEGABYTES,
    ImportRefusedError,
} from '../../../models/import/limits'
import type { PickedFile } from '../../../types/device'

/** Refuses an oversized file without loading it. */
export const readFileBytes = async (file: PickedFile): Promise<Uint8Array> => {
    if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
        throw new ImportRefusedError(
            `This file is over ${MAX_FILE_MEGABYTES} MB. Split it up and import each part.`,
        )
    }
    const bytes = await file.readBytes()
    if (bytes.length === 0) {
        throw new ImportRefusedError('This file is empty.')
    }
    return bytes
}

export const hasSignature = (bytes: Uint8Array, signature: string): boolean =>
    String.fromCharCode(...bytes.subarray(0, signature.length)) === signature

export const decodeText = (bytes: Uint8Array): string =>
    legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252')
