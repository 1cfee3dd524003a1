import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { sha1 } from '@noble/hashes/legacy.js'
import { stringify as formatUuid } from 'uuid'

/**
 * Returns the version 5 UUID of `name`. An import hashes every row, and
 * without a JIT the uuid package's own v5 is much slower.
 */
export const deriveUuid = (name: string, namespace: Uint8Array): string => {
    const bytes = sha1
        .create()
        .update(namespace)
        .update(utf8fromStringLoose(name))
        .digest()
    // The version and the variant replace the high bits of these bytes.
    bytes[6] = 0x50 + (bytes[6] % 0x10)
    bytes[8] = 0x80 + (bytes[8] % 0x40)
    return formatUuid(bytes)
}
