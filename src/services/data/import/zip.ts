import { type Unzipped, unzipSync } from 'fflate'
import {
    BYTES_PER_MEGABYTE,
    ImportRefusedError,
} from '../../../models/import/limits'
import { hasSignature } from './fileContent'

const MAX_UNPACKED_BYTE_COUNT = 30 * BYTES_PER_MEGABYTE

export const isZipArchive = (bytes: Uint8Array): boolean =>
    hasSignature(bytes, 'PK\x03\x04')

/** fflate allocates only the size that an entry declares, so a false size cannot exhaust memory. */
export const unpackArchive = (bytes: Uint8Array): Unzipped => {
    let byteCount = 0
    return unzipSync(bytes, {
        filter: ({ originalSize, size }) => {
            byteCount += Math.max(originalSize, size)
            if (byteCount > MAX_UNPACKED_BYTE_COUNT) {
                throw new ImportRefusedError(
                    'This workbook is too big to open. Save your wins as a CSV file and import that.',
                )
            }
            return true
        },
    })
}
