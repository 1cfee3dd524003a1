import { zipSync } from 'fflate'
import { unpackArchive } from '../../../../src/services/data/import/zip'

describe('a ZIP entry that understates its size', () => {
    it('is not unpacked beyond that size', () => {
        const bytes = Buffer.from(
            zipSync({ 'sheet.xml': new Uint8Array(5000) }),
        )
        const declaredSizeOffset = bytes.indexOf('PK\x01\x02') + 24
        bytes.writeUInt32LE(100, declaredSizeOffset)

        expect(unpackArchive(bytes)['sheet.xml']).toHaveLength(100)
    })
})
