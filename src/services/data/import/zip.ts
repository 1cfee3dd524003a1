import { hasSignature } from './fileContent'

const END_RECORD_SIGNATURE = 0x06054b50
const END_RECORD_LENGTH = 22
const ENTRY_HEADER_LENGTH = 46

export const isZipArchive = (bytes: Uint8Array): boolean =>
    hasSignature(bytes, 'PK\x03\x04')

/**
 * Sums the sizes in the central directory, because SheetJS unpacks every entry
 * without a limit. Throws a RangeError for a truncated archive.
 */
export const getUnpackedByteCount = (bytes: Uint8Array): number => {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
    const readUint16 = (offset: number): number => view.getUint16(offset, true)
    const readUint32 = (offset: number): number => view.getUint32(offset, true)

    let endOffset = bytes.length - END_RECORD_LENGTH
    while (readUint32(endOffset) !== END_RECORD_SIGNATURE) {
        endOffset -= 1
    }
    const entryCount = readUint16(endOffset + 8)
    let entryOffset = readUint32(endOffset + 16)
    let byteCount = 0
    for (let index = 0; index < entryCount; index += 1) {
        byteCount += readUint32(entryOffset + 24)
        const nameLength = readUint16(entryOffset + 28)
        const extraLength = readUint16(entryOffset + 30)
        const commentLength = readUint16(entryOffset + 32)
        entryOffset +=
            ENTRY_HEADER_LENGTH + nameLength + extraLength + commentLength
    }
    return byteCount
}
